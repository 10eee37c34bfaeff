import { MAX_LABEL_LENGTH } from '../../src/page/html/text';
import { MAX_BLOCK_COUNT } from '../../src/page/pageModel';
import { readResponse } from '../../src/page/readResponse';
import { PAGE_URL, parse } from './pageFixtures';

const LONG_TEXT = 'a'.repeat(MAX_LABEL_LENGTH * 2);

it('shortens a very long title', () => {
  expect(parse(`<title>${LONG_TEXT}</title>`).title).toHaveLength(
    MAX_LABEL_LENGTH,
  );
});

it('shortens very long alternative text', () => {
  const [image] = parse(`<img src="a.jpg" alt="${LONG_TEXT}">`).blocks;
  expect(image.caption).toHaveLength(MAX_LABEL_LENGTH);
});

it('cuts off a file with too many paragraphs', () => {
  const { page } = readResponse({
    url: PAGE_URL,
    status: 200,
    contentType: 'text/plain',
    bytes: Buffer.from('a\n\n'.repeat(MAX_BLOCK_COUNT + 1)),
  });
  expect([page.blocks.length, page.isTruncated]).toEqual([
    MAX_BLOCK_COUNT,
    true,
  ]);
});
