import {
  findAnchorBlock,
  getVisibleBlocks,
} from '../../src/page/visibleBlocks';
import {
  createLinks,
  createParagraphs,
  createProse,
  describeVisibleBlocks,
  getHrefs,
  getTexts,
  parse,
} from './pageFixtures';

const MENU = createLinks('Home', 'News', 'Sport', 'Weather', 'Travel', 'About');
const HEADLINE = 'The ferry returns to the islands';
const TITLE = `<title>${HEADLINE} | Harbour Post</title>`;
const BODY = createParagraphs('Ferries', 'Fares', 'Tides');
const BODY_TEXTS = ['Ferries', 'Fares', 'Tides'].map(createProse);

function createResults(count) {
  return Array.from(
    { length: count },
    (_, index) =>
      `<h2><a href="/${index}">Result ${index}</a></h2><p>${createProse('Tides')}</p>`,
  ).join('');
}

describe('marked site chrome', () => {
  it.each([
    [`<nav>${MENU}</nav>`, 'navigation'],
    [`<aside>${MENU}</aside>`, 'sidebar'],
    [`<footer>${MENU}</footer>`, 'footer'],
    [`<div role="contentinfo">${MENU}</div>`, 'footer'],
    [`<div id="leftSidebar">${createLinks('a', 'b', 'c')}</div>`, 'sidebar'],
    ['<ul class="share-buttons"><li>Mail<li>Print<li>Copy</ul>', 'sharing'],
  ])('collapses %s', (html, role) => {
    expect(
      describeVisibleBlocks(
        parse(`<p>${createProse('A')}</p>${html}<p>${createProse('B')}</p>`),
      ),
    ).toEqual([createProse('A'), `[${role}]`, createProse('B')]);
  });

  it('keeps collapsed links in the page', () => {
    expect(
      getHrefs(parse(`<nav>${createLinks('a', 'b')}</nav>${BODY}`)),
    ).toEqual(['/a', '/b']);
  });

  it('merges adjacent chrome into one row', () => {
    const page = parse(`<header>${MENU}</header><nav>${MENU}</nav>${BODY}`);
    expect(describeVisibleBlocks(page)).toEqual([
      '[navigation]',
      ...BODY_TEXTS,
    ]);
  });

  it.each([
    [
      'a wrapper named after its sidebar',
      `<div class="has-sidebar">${BODY}</div>`,
    ],
    ['a header without its end tag', `<header>${BODY}`],
    ['a dialog that is the whole page', `<div class="modal">${BODY}</div>`],
    [
      'the dishes of a restaurant',
      `${BODY}<ul class="menu"><li>Cod<li>Crab<li>Kelp</ul>`,
    ],
    [
      'pagination',
      `${createResults(3)}<nav aria-label="Pagination">${createLinks('2', '3', 'Next')}</nav>`,
    ],
    [
      'the header of a teaser',
      `<article><header><h2><a href="/a">Tides</a></h2></header></article>${BODY}`,
    ],
    ['a page of only navigation', `<nav>${MENU}</nav>`],
  ])('does not collapse %s', (_, html) => {
    expect(
      parse(html).blocks.filter(block => block.kind === 'section'),
    ).toEqual([]);
  });
});

describe('pages without semantic markup', () => {
  it.each([`<h1>${HEADLINE}</h1>`, `<div><b>${HEADLINE}</b></div>`])(
    'puts the headline %s after one row',
    headline => {
      const page = parse(
        `${TITLE}<h1>Harbour Post</h1>${MENU}<p>Tuesday</p>${headline}${BODY}`,
      );
      expect(describeVisibleBlocks(page)).toEqual([
        '[navigation]',
        HEADLINE,
        ...BODY_TEXTS,
      ]);
    },
  );

  it('puts the first result after the search form', () => {
    const page = parse(
      `<a href="/">Logo</a><form><input name="q"><input type="submit"></form>${createResults(3)}`,
    );
    expect(describeVisibleBlocks(page).slice(0, 2)).toEqual([
      '[search]',
      'Result 0',
    ]);
  });

  it('keeps the results before one that repeats the title', () => {
    const page = parse(
      `${TITLE}${MENU}${createResults(3)}<h2><a href="/a">${HEADLINE}</a></h2>`,
    );
    expect(describeVisibleBlocks(page)).toContain('Result 0');
  });

  it('collapses the links after an article', () => {
    expect(
      describeVisibleBlocks(parse(`${BODY}${MENU}<p>© Harbour Post</p>`)),
    ).toEqual([...BODY_TEXTS, '[footer]']);
  });

  it.each([
    ['a page of short links', MENU],
    ['links under a heading', `${BODY}<h2>See also</h2>${MENU}`],
    [
      'a search form that is the content',
      '<a href="/">Logo</a><form><input name="q"></form><h2>Private search</h2>',
    ],
  ])('does not collapse %s', (_, html) => {
    expect(
      parse(html).blocks.filter(block => block.kind === 'section'),
    ).toEqual([]);
  });
});

describe('details', () => {
  it('gives each closed element a row named by its summary', () => {
    const page = parse(
      '<details><summary>Fares</summary>a</details><details><summary>Pets</summary>b</details>',
    );
    expect(
      getVisibleBlocks(page.blocks, new Set()).map(block => block.label),
    ).toEqual(['Fares', 'Pets']);
  });

  it('shows an open element', () => {
    expect(
      describeVisibleBlocks(
        parse('<details open><summary>Fares</summary>a</details>'),
      ),
    ).toEqual(['Fares', 'a']);
  });
});

it('shows the blocks of an expanded section', () => {
  const { blocks } = parse(
    '<nav><a href="/">Home</a></nav><p>a</p><footer>b</footer>',
  );
  expect(
    getTexts({ blocks: getVisibleBlocks(blocks, new Set([blocks[0].id])) }),
  ).toEqual(['Home', 'a']);
});

describe('findAnchorBlock', () => {
  const { blocks } = parse(
    '<p>a</p><a name="old"></a><h2 id="été">b</h2><p>c <span id="inline">d</span></p>',
  );

  it.each([
    ['old', 1],
    ['%C3%A9t%C3%A9', 1],
    ['inline', 2],
    ['top', 0],
  ])('finds #%s', (fragment, expectedIndex) => {
    expect(findAnchorBlock(blocks, fragment)).toBe(blocks[expectedIndex]);
  });

  it.each(['missing', '%'])('returns null for #%s', fragment => {
    expect(findAnchorBlock(blocks, fragment)).toBeNull();
  });
});

it('gives each link of a one-line menu its own block', () => {
  const { blocks } = parse(
    '<nav><a href="/a">Home</a> | <a href="/b">News</a></nav><p>a</p>',
  );
  expect(blocks.slice(1, 3).map(block => block.href)).toEqual(['/a', '/b']);
});

it('keeps numbered page links in view', () => {
  const page = parse(`${createResults(3)}<nav>${createLinks('2', '3')}</nav>`);
  expect(describeVisibleBlocks(page).slice(-2)).toEqual(['2', '3']);
});

it('keeps a challenge in view when the page has little else', () => {
  const page = parse(
    `<p>Select every duck, to show that you are not a robot.</p><form class="modal">${'<input type="checkbox">'.repeat(3)}</form>`,
  );
  expect(describeVisibleBlocks(page)).toContain('[field]');
});

it('collapses a menu of pictures', () => {
  const menu = ['a', 'b', 'c']
    .map(name => `<a href="/${name}"><img src="${name}.gif"></a>`)
    .join('');
  expect(describeVisibleBlocks(parse(menu + BODY))).toEqual([
    '[navigation]',
    ...BODY_TEXTS,
  ]);
});
