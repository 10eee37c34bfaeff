import { getDisplayHost, normalizeUrl } from '../../src/url/webUrl';

it.each([
  ['/favicon.ico', 'https://example.org/favicon.ico'],
  ['../i.png', 'https://example.org/i.png'],
  ['//cdn.example.org/i.png', 'https://cdn.example.org/i.png'],
  ['HTTPS://Example.org:443', 'https://example.org/'],
  [' java\nscript:alert(1)', null],
  ['file:///etc/hosts', null],
])('resolves %j to %s', (input, expectedUrl) => {
  expect(normalizeUrl(input, 'https://example.org/a/b.html')).toBe(expectedUrl);
});

it.each([
  ['https://www.example.org/@user', 'example.org'],
  ['https://www.example/', 'www.example'],
  ['http://[::1]:8080/', '[::1]:8080'],
])('displays the host of %s as %s', (url, host) => {
  expect(getDisplayHost(url)).toBe(host);
});
