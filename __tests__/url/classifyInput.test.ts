import fc from 'fast-check';
import { classifyInput } from '../../src/url/classifyInput';
import addressInputs from '../fixtures/addressInputs.json';

const SEARCH_PREFIX = 'https://search.example/?q=';
const TEMPLATE = `${SEARCH_PREFIX}{q}`;

it.each(addressInputs)(
  'classifies $input as $kind: $note',
  ({ input, kind, expected }) => {
    const url = kind === 'search' ? SEARCH_PREFIX + expected : expected;
    expect(classifyInput(input, TEMPLATE)).toEqual({
      kind,
      url: url ?? undefined,
    });
  },
);

it.each([
  ['example.org:8080', 'https://example.org:8080/'],
  ['bücher.example', 'https://xn--bcher-kva.example/'],
  ['\u200eexample.org\u200b', 'https://example.org/'],
  ['example。org', 'https://example.org/'],
  ['xn--e1afmkfd.xn--p1ai', 'https://xn--e1afmkfd.xn--p1ai/'],
  ['user:secret@example.org', 'https://example.org/'],
  ['https://user:secret@example.org', 'https://example.org/'],
])('opens %s as %s', (input, url) => {
  expect(classifyInput(input, TEMPLATE)).toEqual({ kind: 'url', url });
});

it.each([
  'define:tide',
  'site:example.org',
  '10.0.1',
  'name@example.org',
  'from:name@example.org',
  'http: status codes',
  'data: a definition',
  'wait...what',
  '.com',
])('searches for %s', input => {
  expect(classifyInput(input, TEMPLATE)).toEqual({
    kind: 'search',
    url: SEARCH_PREFIX + encodeURIComponent(input),
  });
});

it.each(['htp://example.org', 'VBScript:MsgBox(1)', 'tel:555'])(
  'refuses the scheme of %s',
  input => {
    expect(classifyInput(input, TEMPLATE).kind).toBe('unsupportedScheme');
  },
);

it('never yields a URL of another scheme', () => {
  const inputs = fc.oneof(fc.string({ unit: 'binary' }), fc.string());
  fc.assert(
    fc.property(
      fc.constantFrom('', 'http:', 'a.bc/', 'x:'),
      inputs,
      (prefix, text) => {
        const { url = 'https://' } = classifyInput(prefix + text, TEMPLATE);
        expect(url).toMatch(/^https?:\/\//);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
