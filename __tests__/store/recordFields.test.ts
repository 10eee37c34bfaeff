import { createPageFields } from '../../src/store/recordFields';

// A device normalizes each pulled record again, and must get the sender's title.
it('leaves no trailing space in a title that it cuts', () => {
  const title = `${'a'.repeat(119)} b`;
  expect(createPageFields({ url: 'https://example.org/', title }).title).toBe(
    'a'.repeat(119),
  );
});
