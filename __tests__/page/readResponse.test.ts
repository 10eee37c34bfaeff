import { decodeHtml } from '../../src/page/decodeHtml';
import { readResponse } from '../../src/page/readResponse';
import { getTexts, PAGE_URL } from './pageFixtures';

/** Each character of `text` is one byte. */
function createBytes(text) {
  return Uint8Array.from(text, character => character.charCodeAt(0));
}

function read(body, contentType, status = 200) {
  return readResponse({
    url: PAGE_URL,
    status,
    contentType,
    bytes: createBytes(body),
  });
}

describe('decodeHtml', () => {
  it.each([
    ['UTF-8 by default', '\xc3\xa9', null, 'é'],
    [
      'the charset of the header',
      '\x80',
      'text/html; charset="ISO-8859-1"',
      '€',
    ],
    ['a meta charset', '<meta charset=shift_jis>\x8a\x43', 'text/html', '海'],
    [
      'the header before a meta charset',
      '<meta charset=utf-8>\xe0',
      'text/html;charset=windows-1251',
      'а',
    ],
    [
      'a byte order mark before the header',
      '\xff\xfe\xe9\x00',
      'text/html; charset=utf-8',
      'é',
    ],
    [
      'UTF-8 for an unknown charset',
      '\xc3\xa9',
      'text/html; charset=none',
      'é',
    ],
    ['a replacement for an invalid byte', '\xc3\xa9\xff', null, '\ufffd'],
    ['windows-1252 for undeclared single-byte text', 'caf\xe9', null, 'é'],
    [
      'a meta charset after a long head',
      `<script>${' '.repeat(2000)}</script><meta charset="koi8-r">\xc1`,
      null,
      'а',
    ],
  ])('uses %s', (_, body, contentType, expectedCharacter) => {
    expect(decodeHtml(createBytes(body), contentType).at(-1)).toBe(
      expectedCharacter,
    );
  });
});

describe('readResponse', () => {
  it.each([
    ['HTML', '<p>a</p>', 'TEXT/HTML; charset=utf-8', ['a']],
    ['HTML without a content type', '<!doctype html><p>a', null, ['a']],
    ['plain text', '<b>a\r\nb\r\n\r\nc', 'text/plain', ['<b>a\nb', 'c']],
    ['JSON', '{\n  "a": 1\n}', 'application/json', ['{\n  "a": 1\n}']],
  ])('shows %s', (_, body, contentType, expectedTexts) => {
    expect(getTexts(read(body, contentType).page)).toEqual(expectedTexts);
  });

  it('shows an image', () => {
    expect(read('GIF89a', 'image/gif').page.blocks).toMatchObject([
      { kind: 'image', source: PAGE_URL },
    ]);
  });

  it("shows the server's error page", () => {
    expect(getTexts(read('<h1>Not here</h1>', 'text/html', 404).page)).toEqual([
      'Not here',
    ]);
  });

  it.each([
    ['', 'text/html'],
    ['<script></script>', 'text/html'],
    ['\x00', 'application/octet-stream'],
  ])('reports an HTTP error whose body is %j', (body, contentType) => {
    expect(read(body, contentType, 503)).toEqual({
      kind: 'httpError',
      status: 503,
    });
  });

  it.each([
    ['application/pdf', 'application/pdf'],
    [null, 'application/octet-stream'],
  ])('reports a PDF of type %s as unsupported', (contentType, mimeType) => {
    expect(read('%PDF-1.7', contentType)).toEqual({
      kind: 'unsupportedType',
      mimeType,
    });
  });

  it.each(['', '<div></div>'])('reports the empty page %j', body => {
    expect(read(body, 'text/html')).toEqual({ kind: 'emptyPage' });
  });

  it('returns a page that only redirects', () => {
    expect(
      read('<meta http-equiv="refresh" content="0;url=/a">', 'text/html').kind,
    ).toBe('page');
  });
});
