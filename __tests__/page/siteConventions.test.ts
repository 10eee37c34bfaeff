import { extractArticle } from '../../src/page/extractArticle';
import {
  createLinks,
  createParagraphs,
  createProse,
  describeVisibleBlocks,
  getHrefs,
  getTexts,
  PAGE_URL,
  parse,
} from './pageFixtures';

const BODY = createParagraphs('Ferries', 'Fares', 'Tides', 'Piers');

describe('content that is hidden until a script runs', () => {
  it.each([
    'style="display: none"',
    'style="visibility: hidden"',
    'aria-hidden="true"',
    'class="page hidden"',
  ])('shows in a wrapper with %s', attribute => {
    const page = parse(
      `<p>Loading</p><div ${attribute}><h1>Ferries</h1>${BODY}</div>`,
    );
    expect(getTexts(page)).toContain(createProse('Piers'));
  });

  it('keeps its own hidden elements hidden', () => {
    const page = parse(`<main hidden>${BODY}<p hidden>Error</p></main>`);
    expect(getTexts(page)).not.toContain('Error');
  });

  it('stays hidden beside visible content', () => {
    const page = parse(`${BODY}<div hidden><h1>Terms</h1>${BODY}${BODY}</div>`);
    expect(getTexts(page)).not.toContain('Terms');
  });

  it('reaches reader mode', () => {
    expect(
      getTexts(extractArticle(`<main hidden>${BODY}</main>`, PAGE_URL)),
    ).toHaveLength(4);
  });
});

describe('content in the markup of site chrome', () => {
  it.each([
    ['a warning', '<main><p>a</p><aside><p>Expected</p></aside></main>'],
    [
      'a recipe for cookies',
      '<ul class="cookie-ingredients"><li>Oats<li>Eggs<li>Expected</ul>',
    ],
    [
      'a chapter',
      '<section id="modal-windows"><h2>Modal windows</h2><p>a<p>Expected</section>',
    ],
    [
      'an introduction',
      '<header><h1>Hello</h1><p>Expected</p><a href="/a">Work</a></header>',
    ],
    [
      "a teaser's header",
      '<header><h2><a href="/a">Expected</a></h2><p>5 May<p>Harbour<p>3 min</header>',
    ],
    ["a teaser's footer", '<p>a</p><footer><a href="/a">Expected</a></footer>'],
  ])('shows %s', (_, html) => {
    expect(describeVisibleBlocks(parse(html + BODY))).toContain('Expected');
  });

  it('still collapses a cookie notice', () => {
    const page = parse(
      `${BODY}<div id="cookie-banner"><p>Cookies?</p>${createLinks('Yes', 'No')}</div>`,
    );
    expect(describeVisibleBlocks(page)).not.toContain('Cookies?');
  });
});

describe('manuals', () => {
  it("drops a heading's permalink symbol", () => {
    expect(
      getTexts(
        parse('<h2>Setup<a class="headerlink" href="#setup">¶</a></h2>'),
      ),
    ).toEqual(['Setup']);
  });

  it("removes a heading's link to its own anchor", () => {
    expect(
      getHrefs(parse('<h2 id="setup"><a href="#setup">Setup</a></h2>')),
    ).toEqual([]);
  });

  it('does not repeat the summary inside a details section', () => {
    expect(
      getTexts(parse('<details><summary>Fares</summary>a</details>')),
    ).toEqual(['a']);
  });
});

describe('Chinese text', () => {
  it('counts as an article with fewer characters', () => {
    const paragraph =
      '<p>记者从港务局获悉，受台风影响停航三天的渡轮今天上午恢复运营，首班船载客二百余人，秩序良好。</p>';
    expect(parse(paragraph.repeat(6)).hasArticle).toBe(true);
  });

  it('keeps headlines in view that are as short as a Latin menu entry', () => {
    const headline = '台风过后渡轮恢复运营首班船载客二百人';
    const page = parse(
      `${BODY}<p>要闻</p>${createLinks(...Array(6).fill(headline))}`,
    );
    expect(describeVisibleBlocks(page)).toContain(headline);
  });
});

it('names a link by its hidden text when it has no other', () => {
  expect(
    getTexts(parse('<a href="/a"><span aria-hidden="true">Next</span></a>')),
  ).toEqual(['Next']);
});

it.each([
  ['<iframe src="/club"></iframe>', ['/club']],
  ['<p>a</p><iframe src="/advert"></iframe>', []],
  ['<noscript><iframe src="/tracker"></iframe></noscript>', []],
])(
  'links to an inline frame only when it is the whole page: %s',
  (html, expectedHrefs) => {
    expect(getHrefs(parse(html))).toEqual(expectedHrefs);
  },
);

it('keeps a long row of page numbers in view', () => {
  const results =
    `<h2><a href="/a">Result</a></h2>${createParagraphs('Tides')}`.repeat(3);
  const page = parse(
    `${results}<div>1</div>${createLinks('2', '3', '4', '5', 'Next')}`,
  );
  expect(describeVisibleBlocks(page)).toContain('Next');
});
