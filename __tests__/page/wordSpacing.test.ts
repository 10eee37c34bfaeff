import { getTexts, parse } from './pageFixtures';

it.each([
  ['<cite>(Harbour Post)</cite>A calm day', '(Harbour Post) A calm day'],
  ['<span>example.org</span>Tide tables', 'example.org Tide tables'],
  ['<b>Pier:</b>North', 'Pier: North'],
  ['<a href="/a">Boots</a><span>$19</span>', 'Boots $19'],
  ['<del>€50</del><ins>€40</ins>', '€50 €40'],
  ['<span>In stock</span><span>12</span>', 'In stock 12'],
])('separates the phrases of %s', (html, expectedText) => {
  expect(getTexts(parse(html))).toEqual([expectedText]);
});

it.each([
  ['Java<b>Script</b>', 'JavaScript'],
  ['<strong>Java</strong>Script', 'JavaScript'],
  ['<code><span>http.</span><span>Client</span></code>', 'http.Client'],
  ['Array<wbr>List', 'ArrayList'],
  ['Na<sub>2</sub>Cl', 'Na2Cl'],
])('keeps the word %s whole', (html, expectedText) => {
  expect(getTexts(parse(html))).toEqual([expectedText]);
});
