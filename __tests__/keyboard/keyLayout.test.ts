import layout from '../../keyboards/en.json';
import { applyShift } from '../../src/keyboard/editorState';
import { getKeyRows, getVariants } from '../../src/keyboard/keyLayout';
import { languages } from '../fixtures/languageLetters.json';

const letters = layout.rows.flat();
const lowerCaseVariants = letters.flatMap(getVariants);
const upperCaseVariants = letters.flatMap(letter =>
  getVariants(letter.toUpperCase()),
);

it.each([
  ['lower', lowerCaseVariants, /^\p{Ll}$/u],
  ['upper', upperCaseVariants, /^\p{Lu}$/u],
])(
  'has exactly 162 distinct %s-case variants',
  (_, variants, letterPattern) => {
    expect(variants).toHaveLength(162);
    expect(
      new Set(variants.filter(variant => letterPattern.test(variant))).size,
    ).toBe(162);
  },
);

it('is checked against 26 languages', () => {
  expect(Object.keys(languages)).toHaveLength(26);
});

describe.each(Object.entries(languages))('language %s', (locale, alphabet) => {
  it('has every lower-case letter', () => {
    expect(lowerCaseVariants).toEqual(expect.arrayContaining([...alphabet]));
  });

  it('has every upper-case letter', () => {
    const capitals = [...alphabet, 'i'].map(letter =>
      letter === 'ß' ? 'ẞ' : letter.toLocaleUpperCase(locale),
    );
    expect([...upperCaseVariants, 'I']).toEqual(
      expect.arrayContaining(capitals),
    );
  });
});

it('reaches every printable ASCII character', () => {
  const printable = Array.from({ length: 95 }, (_, index) =>
    String.fromCharCode(32 + index),
  );
  const reachable = (['letters', 'digits', 'symbols'] as const)
    .flatMap(mode => getKeyRows(mode).flat())
    .flatMap(key => [key.value, applyShift(key.value, 'once')]);
  expect(reachable).toEqual(expect.arrayContaining(printable));
});

it.each(['q', '1', '.', 'shift'])('has no variants for %s', value => {
  expect(getVariants(value)).toEqual([]);
});
