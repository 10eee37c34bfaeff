import { decode, encode } from 'fast-png';
import assert from 'node:assert/strict';
import vm from 'node:vm';
import { buildBundle } from './buildBundle';
import { createHermesContext } from './createHermesContext';

const PAGE_URL = 'https://example.org/';
const PARAGRAPH = `<p>${'The Moon pulls hardest on the water nearest to it. '.repeat(12)}</p>`;
const ARTICLE = `<title>Tides</title><article><h1>Tides</h1>${PARAGRAPH.repeat(3)}</article>`;

/** Calls each domain entry point from a release bundle, with only the features of Hermes. */
export function checkDomainModules(): void {
  const { code } = buildBundle(
    'domain',
    'scripts/bundles/domainEntry.js',
    'android',
  );
  const context = createHermesContext({});
  vm.runInContext(code, context);
  const { entryPoints } = context;
  const ContextBytes = vm.runInContext('Uint8Array', context);

  assert.equal(
    entryPoints.classifyInput('bücher.example', '').url,
    'https://xn--bcher-kva.example/',
  );

  const shiftJisBytes = ContextBytes.of(0x92, 0xaa);
  assert.equal(
    entryPoints.decodeHtml(shiftJisBytes, 'text/html; charset=shift_jis'),
    '潮',
  );

  assert.equal(
    entryPoints.encodeEntries([['q', '潮']], 'shift_jis'),
    'q=%92%AA',
  );

  assert.equal(entryPoints.parsePage(ARTICLE, PAGE_URL).title, 'Tides');

  assert.match(
    JSON.stringify(entryPoints.extractArticle(ARTICLE, PAGE_URL).blocks),
    /The Moon pulls/,
  );

  const keys = ['g', 'h'].map((value, index) => ({
    value,
    x: index * 20,
    y: 0,
    width: 20,
    height: 30,
  }));
  assert.equal(entryPoints.resolveKey(keys, { x: 19, y: 15 }, 't').value, 'h');

  const png = encode({
    width: 128,
    height: 128,
    data: new Uint8Array(128 * 128 * 4),
  });
  assert.equal(
    decode(
      Uint8Array.from(entryPoints.createFaviconPng(ContextBytes.from(png))),
    ).width,
    64,
  );

  assert.equal(
    entryPoints.parseBookmarkFile(`<DT><A HREF="${PAGE_URL}">A</A>`)
      .bookmarks[0].url,
    PAGE_URL,
  );

  console.log('The domain entry points run with only the features of Hermes.');
}
