import { extractArticle } from '../../src/page/extractArticle';
import {
  createLinks,
  createParagraphs,
  createProse,
  getHrefs,
  getImages,
  getTexts,
  PAGE_URL,
} from './pageFixtures';

const HEADLINE = 'The ferry returns to the islands';
const FIRST_HALF = createParagraphs('Ferries', 'Fares');
const SECOND_HALF = createParagraphs('Tides', 'Piers');
const BODY = FIRST_HALF + SECOND_HALF;
const BODY_TEXTS = ['Ferries', 'Fares', 'Tides', 'Piers'].map(createProse);

function extract(content) {
  const navigation = `<nav>${createLinks('Home', 'News')}</nav>`;
  return extractArticle(
    `<title>${HEADLINE} | Harbour Post</title>${navigation}<main><h1>${HEADLINE}</h1>${content}</main><footer>Contact</footer>`,
    PAGE_URL,
  );
}

it('returns the text without the site around it', () => {
  expect(getTexts(extract(BODY))).toEqual(BODY_TEXTS);
});

it("returns the title without the site's name", () => {
  expect(extract(BODY).title).toBe(HEADLINE);
});

it.each([
  '<p class="byline">By A. Writer</p>',
  '<meta name="author" content="A. Writer">',
  '<script type="application/ld+json">{"@context":"https://schema.org","@type":"NewsArticle","author":{"name":"A. Writer"}}</script>',
])('reads the byline from %s', html => {
  expect(extract(html + BODY).byline).toBe('A. Writer');
});

it('returns null for a results page', () => {
  expect(
    extract(
      `<h2><a href="/a">Result</a></h2>${createParagraphs('Tides')}`.repeat(10),
    ),
  ).toBeNull();
});

it('leaves links as the page wrote them', () => {
  expect(
    getHrefs(
      extract(
        `${BODY}<p>The timetable is <a href="../times">online</a> now.</p>`,
      ),
    ),
  ).toEqual(['../times']);
});

it('keeps an image with its caption out of the running text', () => {
  const article = extract(
    `${FIRST_HALF}<figure><img data-src="a.jpg"><figcaption>At <a href="/a">the pier</a></figcaption></figure>${SECOND_HALF}`,
  );
  expect(article.blocks[2]).toMatchObject({
    source: 'a.jpg',
    caption: 'At the pier',
  });
});

it('adds the lead image from outside the text', () => {
  const article = extract(
    `<div class="media"><img src="a.jpg" width="800"></div><div>${BODY}</div>`,
  );
  expect(getImages(article)).toMatchObject([{ source: 'a.jpg' }]);
});

it.each([
  '<p><a href="/a">Ten more ferries to see</a></p>',
  '<p>Related: the best of <a href="/a">our ferry news</a></p>',
  '<p>Advertisement</p>',
  `<div class="newsletter-box">${createParagraphs('Mail')}</div>`,
])('removes %s from inside the text', html => {
  expect(getTexts(extract(FIRST_HALF + html + SECOND_HALF))).toEqual(
    BODY_TEXTS,
  );
});

it('removes a dateline', () => {
  expect(getTexts(extract(`<p>5 May 2024, 10:30</p>${BODY}`))).toEqual(
    BODY_TEXTS,
  );
});

it('removes an appendix of related stories', () => {
  expect(
    getTexts(
      extract(`${BODY}<h2>You may also like</h2>${createParagraphs('Buses')}`),
    ),
  ).toEqual(BODY_TEXTS);
});

it('prefers a short article to long comments', () => {
  const comments = `<div class="article-comments">${createParagraphs('Opinions').repeat(60)}</div>`;
  expect(getTexts(extract(`<div>${BODY}</div>${comments}`))).toEqual(
    BODY_TEXTS,
  );
});

it('keeps text whose wrapper has a misleading name', () => {
  expect(getTexts(extract(`<div class="social-extra">${BODY}</div>`))).toEqual(
    BODY_TEXTS,
  );
});

it('joins the parts of a split article', () => {
  const wrapPart = part =>
    `<div class="row"><div class="grid"><div class="copy">${part}</div></div></div>`;
  const article = extract(
    wrapPart(BODY.repeat(3)) + wrapPart(createParagraphs('Gulls')),
  );
  expect(getTexts(article).at(-1)).toBe(createProse('Gulls'));
});

it('keeps the order of deeply nested text', () => {
  const nestedParagraphs = BODY_TEXTS.map(text => `<div>${text}`).join('');
  expect(getTexts(extract('<div>'.repeat(200) + nestedParagraphs))).toEqual(
    BODY_TEXTS,
  );
});

it('falls back to the visible text when Readability finds none', () => {
  expect(getTexts(extractArticle(`<nav>${BODY}`, PAGE_URL))).toEqual(
    BODY_TEXTS,
  );
});

it.each([
  'We started the newsletter in a shed.',
  'Subscribe to the channel before you publish.',
  'Copyright law was the reason.',
  'The picture was licensed by Getty Images',
])('keeps the sentence "%s"', sentence => {
  expect(
    getTexts(extract(`${FIRST_HALF}<p>${sentence}</p>${SECOND_HALF}`)),
  ).toContain(sentence);
});

it.each([
  [
    'an opening line with a year',
    `<p>The timetable for 2026</p>${BODY}`,
    'The timetable for 2026',
  ],
  [
    'an opening list item with a time',
    `<ul><li>Depart at 10:30</ul>${BODY}`,
    'Depart at 10:30',
  ],
  ['a short closing line', `${BODY}<p>Fat: 4 g</p>`, 'Fat: 4 g'],
  [
    'a linked ingredient',
    `${BODY}<ul><li>Two large eggs<li>One cup of rolled oats<li><a href="/b">Butter</a></ul>`,
    'Butter',
  ],
  [
    'a heading whose id names a widget',
    `${FIRST_HALF}<h2 id="sharing">Sharing</h2>${SECOND_HALF}`,
    'Sharing',
  ],
  [
    'a chapter whose id names a widget',
    `${BODY}<section id="writing-comments"><h2>Writing comments</h2>${createParagraphs('Syntax')}</section>`,
    createProse('Syntax'),
  ],
])('keeps %s', (_, html, expectedText) => {
  expect(getTexts(extract(html))).toContain(expectedText);
});
