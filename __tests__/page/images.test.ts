import { selectImageUrl } from '../../src/page/selectImageUrl';
import { getImages, getTexts, PAGE_URL, parse } from './pageFixtures';

const PLACEHOLDER = 'data:image/gif;base64,R0lGODlhAQABAAAAACw=';

function selectUrl(html, targetPixelWidth = 384) {
  return selectImageUrl(getImages(parse(html))[0], PAGE_URL, targetPixelWidth);
}

describe('sources', () => {
  it.each([
    ['a protocol-relative URL', '<img src="//example.org/a.png">'],
    [
      'data-src over a placeholder',
      `<img src="${PLACEHOLDER}" data-src="/a.png" width="1" height="1">`,
    ],
    ['data-srcset', `<img srcset="${PLACEHOLDER}" data-srcset="/a.png 400w">`],
    [
      'the smallest adequate width',
      '<img srcset="/l.png 900w, /s.png 200w,/a.png 400w">',
    ],
    [
      'the largest when none is adequate',
      '<img srcset="/a.png 200w, /s.png 100w">',
    ],
    [
      'a density that is adequate',
      '<img width="200" src="/s.png" srcset="/a.png 2x, /l.png 3x">',
    ],
    [
      'src when density 1 is adequate',
      '<img width="600" src="/a.png" srcset="/l.png 2x">',
    ],
    [
      'the picture source for narrow screens',
      '<picture><source media="(min-width: 800px)" srcset="/l.png"><source type="image/avif" srcset="/a.avif"><source srcset="/a.png"><img src="/l.png"></picture>',
    ],
    [
      'the noscript twin of a lazy image',
      '<img src="/blur.jpg"><noscript><img src="/a.png"></noscript>',
    ],
  ])('selects %s', (_, html) => {
    expect(selectUrl(html)).toBe('https://example.org/a.png');
  });

  it('keeps the commas inside a srcset URL', () => {
    expect(
      selectUrl('<img srcset="/w_400,q_80/a.jpg 400w, /l.jpg 900w">'),
    ).toBe('https://example.org/w_400,q_80/a.jpg');
  });

  it('returns an inline image unchanged', () => {
    const source = `data:image/png;base64,${'A'.repeat(2000)}`;
    expect(selectUrl(`<img src="${source}">`)).toBe(source);
  });

  it('rejects a srcset entry with another scheme', () => {
    expect(selectUrl('<img srcset="file:///a.png 400w">')).toBeNull();
  });
});

it.each([
  ['a tracking pixel', '<img src="/t.gif" width="1" height="1">'],
  ['a noscript beacon', '<noscript><img src="/track?id=1"></noscript><p>b</p>'],
  ['a beacon at the end of the page', '<img src="/t/page">'],
  ['an icon', '<img src="/a.png" style="width: 16px">'],
  ['a spacer', '<img src="/spacer.gif">'],
  ['a local file', '<img src="file:///a.png">'],
])('drops %s', (_, html) => {
  expect(getImages(parse(`<p>a</p>${html}`))).toEqual([]);
});

it('keeps the declared size and the link', () => {
  expect(
    getImages(
      parse('<a href="/a"><img src="a.png" width="300" height="200"></a>'),
    ),
  ).toMatchObject([{ width: 300, height: 200, href: '/a' }]);
});

it('shows an emoji image as its character', () => {
  expect(
    getTexts(parse('Ahoy <img class="emoji" alt="🌊" src="a.png">')),
  ).toEqual(['Ahoy 🌊']);
});

it('shows a repeated image once', () => {
  expect(getImages(parse('<img src="a.png"><img src="a.png">'))).toHaveLength(
    1,
  );
});

describe('captions', () => {
  it('keeps the alternative text as a fallback', () => {
    expect(parse('<img src="a.png" alt="A ferry">').blocks).toMatchObject([
      { caption: 'A ferry', isCaptionVisible: false },
    ]);
  });

  it.each([
    '<figure><img src="a.png" alt="Boat"><figcaption>A ferry</figcaption></figure>',
    '<div class="wp-caption"><img src="a.png"><p class="wp-caption-text">A ferry</p></div>',
    '<img src="a.png" alt="A ferry"><p>A ferry</p>',
  ])('moves the caption of %s into the image', html => {
    expect(parse(html).blocks).toMatchObject([
      { caption: 'A ferry', isCaptionVisible: true },
    ]);
  });

  it('keeps a caption with a link as a note', () => {
    const { blocks } = parse(
      '<figure><img src="a.png"><figcaption><a href="/a">Ferries</a></figcaption></figure>',
    );
    expect(blocks[1]).toMatchObject({ kind: 'note', href: '/a' });
  });
});

it('keeps a flat picture that is all of a link', () => {
  expect(
    getImages(
      parse('<a href="/a"><img src="a.gif" width="75" height="15"></a>'),
    ),
  ).toMatchObject([{ href: '/a' }]);
});

it('keeps only the description of an SVG image', () => {
  expect(
    getImages(parse('<img src="a.svg" alt="A chart of the tides">')),
  ).toMatchObject([{ source: '', caption: 'A chart of the tides' }]);
});

it('shows a formula image as its source text', () => {
  expect(
    getTexts(
      parse('Let <img class="math" alt="{\\displaystyle x=1}" src="a.svg">.'),
    ),
  ).toEqual(['Let x=1.']);
});
