import { MAX_BLOCK_LENGTH } from '../../src/page/blocks/splitLongText';
import { getHrefs, getTexts, PAGE_URL, parse } from './pageFixtures';

describe('running text', () => {
  it.each([
    ['collapses white space', '<p>  High \n\t tide </p>', ['High tide']],
    [
      'keeps one space between elements',
      '<b>High </b> <i> tide</i>',
      ['High tide'],
    ],
    ['keeps a word whole across elements', '<b>T</b>ide', ['Tide']],
    [
      'decodes entities',
      'Fish &amp; chips&hellip; &#8364;5',
      ['Fish & chips… €5'],
    ],
    ['decodes an entity once', '&amp;lt;', ['&lt;']],
    ['keeps a line break', 'High<br>tide', ['High\ntide']],
    [
      'starts a paragraph after two line breaks',
      'High<br> <br>tide',
      ['High', 'tide'],
    ],
    ['splits text around a block', '<div>a<p>b</p>c</div>', ['a', 'b', 'c']],
    [
      'separates adjacent links',
      '<a href="/a">one</a><a href="/b">two</a>',
      ['one two'],
    ],
    [
      'separates adjacent phrases',
      '<span>May 5</span><span>Updated</span>',
      ['May 5 Updated'],
    ],
    [
      'adds the marks of an inline quotation',
      'He said <q>ahoy</q>.',
      ['He said “ahoy”.'],
    ],
    [
      'keeps the indentation of code',
      '<pre>\n  if (a)\n    b();\n</pre>',
      ['  if (a)\n    b();'],
    ],
    [
      'shows noscript content',
      '<noscript><p>Timetable</p></noscript>',
      ['Timetable'],
    ],
    [
      'drops a separator on a line of its own',
      '<p>a</p><p>•</p><p>b</p>',
      ['a', 'b'],
    ],
  ])('%s', (_, html, expectedTexts) => {
    expect(getTexts(parse(html))).toEqual(expectedTexts);
  });

  it.each([
    ['strong', 'isBold'],
    ['em', 'isItalic'],
    ['code', 'isCode'],
    ['del', 'isStruck'],
    ['sub', 'isSmall'],
  ])('styles the text of <%s> with %s', (name, flag) => {
    expect(parse(`<${name}>a</${name}>b`).blocks[0].spans).toEqual([
      { text: 'a', [flag]: true },
      { text: 'b' },
    ]);
  });

  it.each([
    ['<h3>a</h3>', { kind: 'heading', level: 3 }],
    ['<pre>a</pre>', { kind: 'code' }],
    [
      '<blockquote><p>a</p></blockquote>',
      { kind: 'paragraph', isQuoted: true },
    ],
  ])('formats %s', (html, expectedFormat) => {
    expect(parse(html).blocks).toMatchObject([expectedFormat]);
  });

  it('splits a very long paragraph between words', () => {
    const text = 'tide '.repeat(MAX_BLOCK_LENGTH).trim();
    const texts = getTexts(parse(`<p>${text}</p>`));
    expect(Math.max(...texts.map(part => part.length))).toBeLessThanOrEqual(
      MAX_BLOCK_LENGTH,
    );
    expect(texts.join(' ')).toBe(text);
  });

  it('never splits a surrogate pair', () => {
    const texts = getTexts(parse(`a${'🌊'.repeat(MAX_BLOCK_LENGTH)}`));
    expect(texts.every(text => text.isWellFormed())).toBe(true);
  });
});

describe('hidden content', () => {
  it.each([
    '<script>a</script>',
    '<style>a{}</style>',
    '<template><p>a</p></template>',
    '<svg><title>a</title></svg>',
    '<p hidden>a</p>',
    '<p aria-hidden="true">a</p>',
    '<div style="color: red; display: none"><p>a</p></div>',
    '<p class="note hidden">a</p>',
    '<dialog>a</dialog>',
    '<button>a</button>',
  ])('drops %s', html => {
    expect(getTexts(parse(`${html}<p>b</p>`))).toEqual(['b']);
  });

  it.each([
    '<body style="display: none">a</body>',
    '<div hidden id="S:1">a</div>',
    '<div hidden="until-found">a</div>',
    '<p class="overflow-hidden">a</p>',
    '<h3><button>a</button></h3>',
  ])('keeps %s', html => {
    expect(getTexts(parse(html))).toEqual(['a']);
  });
});

describe('links', () => {
  it('marks a block that one link fills', () => {
    expect(
      parse('<p> <a href="/a">High <b>tide</b></a> </p>').blocks[0].href,
    ).toBe('/a');
  });

  it('leaves a block with further text unmarked', () => {
    expect(
      parse('<p><a href="/a">High</a> tide</p>').blocks[0].href,
    ).toBeUndefined();
  });

  it('decodes entities in href, but not parameter names that resemble one', () => {
    expect(getHrefs(parse('<a href="?a=1&amp;b=2&copy=3">a</a>'))).toEqual([
      '?a=1&b=2&copy=3',
    ]);
  });

  it.each([
    'mailto:a@example.org',
    ' JAVA\nSCRIPT:run()',
    '&#100;ata:text/html,a',
    '#',
  ])('shows a link to %j as plain text', href => {
    expect(parse(`<a href="${href}">a</a>`).blocks[0].spans).toEqual([
      { text: 'a' },
    ]);
  });

  it.each([
    '<a href="/" aria-label="Home"><svg></svg></a>',
    '<a href="/"><img src="h.png" width="16" alt="Home"></a>',
  ])('names the icon link %s', html => {
    expect(parse(html).blocks[0].spans).toEqual([{ text: 'Home', href: '/' }]);
  });

  it('leaves a result one link, on its heading', () => {
    const page = parse('<a href="/a"><h2>Tides</h2><p>example.org/a</p></a>');
    expect(page.blocks.map(block => block.href)).toEqual(['/a', undefined]);
  });

  it('links to the frames of a frameset', () => {
    expect(
      getHrefs(
        parse('<frameset><frame src="a.html"><frame src="b.html"></frameset>'),
      ),
    ).toEqual(['a.html', 'b.html']);
  });
});

describe('lists', () => {
  it.each([
    ['<ul><li>a<li>b</ul>', ['•', '•']],
    ['<ol start="9"><li>a<li>b</ol>', ['9.', '10.']],
    ['<ol start="2" reversed><li>a<li>b</ol>', ['2.', '1.']],
    ['<ol><li value="5">a<li>b</ol>', ['5.', '6.']],
    ['<ol><li>a<ul><li>b</ul><li>c</ol>', ['1.', '•', '2.']],
    ['<ul><li><p>a</p><p>b</p></ul>', ['•', undefined]],
    ['<ul><li></li></ul><p>a</p>', [undefined]],
    ['<ol><li><h2>a</h2>b</ol>', [undefined, undefined]],
  ])('marks the items of %s', (html, expectedMarkers) => {
    expect(parse(html).blocks.map(block => block.marker)).toEqual(
      expectedMarkers,
    );
  });

  it.each([
    ['<ul><li>a<ul><li>b</ul></ul>c', [1, 2, undefined]],
    ['<dl><dt>a<dd>b</dl>', [undefined, 1]],
  ])('indents %s', (html, expectedDepths) => {
    expect(parse(html).blocks.map(block => block.listDepth)).toEqual(
      expectedDepths,
    );
  });
});

describe('text direction', () => {
  it.each([
    ['<html dir="rtl"><p>2024</p>', true],
    ['<p>«مرحبا» world</p>', true],
    ['<p>Hello שלום</p>', undefined],
    ['<div dir="rtl"><p dir="ltr">Hello</p></div>', undefined],
    ['<div dir="rtl"><pre>run()</pre></div>', undefined],
  ])('of %s', (html, isRightToLeft) => {
    expect(parse(html).blocks[0].isRightToLeft).toBe(isRightToLeft);
  });
});

it('shows a byline as a note', () => {
  expect(parse('<p class="post-meta">5 May</p>').blocks[0].kind).toBe('note');
});

it('drops the icon of a share link', () => {
  expect(
    parse(
      '<a href="https://twitter.com/intent/tweet" title="Post"><img src="t.png"></a>',
    ).blocks,
  ).toEqual([]);
});

it("removes a headline's link to its own page", () => {
  expect(getHrefs(parse(`<h1><a href="${PAGE_URL}">Tides</a></h1>`))).toEqual(
    [],
  );
});
