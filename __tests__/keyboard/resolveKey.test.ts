import fc from 'fast-check';
import { createKeyboardGeometry } from '../../src/keyboard/keyboardGeometry';
import { resolveKey } from '../../src/keyboard/resolveKey';

const keys = createKeyboardGeometry({ width: 192, height: 192, isRound: true })
  .keysByMode.letters;

/** `fractionX` and `fractionY` run from 0 to 1 across the key. */
function resolveTap(value, fractionX, fractionY, precedingText) {
  const key = keys.find(candidate => candidate.value === value);
  const point = {
    x: key.x + key.width * fractionX,
    y: key.y + key.height * fractionY,
  };
  return resolveKey(keys, point, precedingText).value;
}

it.each([
  ['a word', 'th', 'w', 'e'],
  ['a capitalized word', 'Th', 'w', 'e'],
  ['a later word', 'over th', 'w', 'e'],
  ['a top-level domain', 'example.c', 'i', 'o'],
  ['a host after its scheme', 'https://example.c', 'i', 'o'],
])(
  'gives a border tap to the likelier letter of %s',
  (_, precedingText, value, expected) => {
    expect(resolveTap(value, 0.9, 0.5, precedingText)).toBe(expected);
  },
);

it.each([
  ['govern', 'm'],
  ['moder', 'n'],
  ['perfor', 'm'],
])('uses the whole prefix %s, beyond the 4-gram', (precedingText, expected) => {
  expect(resolveTap('n', 0.99, 0.5, precedingText)).toBe(expected);
});

it('corrects across rows', () => {
  expect(resolveTap('d', 0.4, 0.05, 'th')).toBe('e');
});

it.each([
  ['a URL path', 'example.org/th'],
  ['a URL path after a scheme', 'https://example.org/th'],
  ['a query string', 'example.org?th'],
  ['a word with an accent', 'éth'],
])('does not correct in %s', (_, precedingText) => {
  expect(resolveTap('w', 0.9, 0.5, precedingText)).toBe('w');
});

it('keeps a tap on the border of a function key', () => {
  expect(resolveTap('backspace', 0.02, 0.5, 'fro')).toBe('backspace');
});

it('never turns a letter into a function key', () => {
  expect(resolveTap('v', 0.5, 0.98, 'the')).not.toBe(' ');
});

it('always gives a key its central half', () => {
  const fractions = fc.double({ min: 0.2501, max: 0.7499, noNaN: true });
  fc.assert(
    fc.property(
      fc.constantFrom(...keys),
      fractions,
      fractions,
      fc.stringMatching(/^[a-z. ]{0,5}$/),
      (key, x, y, text) => resolveTap(key.value, x, y, text) === key.value,
    ),
    { seed: 1, numRuns: 500 },
  );
});

it('accepts plain bounds with gaps and upper-case values', () => {
  const bounds = [
    { value: 'W', x: 0, y: 0, width: 18, height: 26 },
    { value: 'E', x: 20, y: 0, width: 18, height: 26 },
  ];
  expect(resolveKey(bounds, { x: 18.5, y: 13 }, 'TH')).toBe(bounds[1]);
});
