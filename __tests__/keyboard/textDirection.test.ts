import { isRightToLeft, splitSegments } from '../../src/keyboard/textDirection';

it.each([
  ['', false],
  ['tide', false],
  ['tide מזג', false],
  ['מזג tide', true],
  ['12 مد', true],
])('isRightToLeft("%s") is %s', (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});

it.each([
  ['Latin text into characters', 'a b', ['a', ' ', 'b']],
  ['right-to-left text into words', 'مد بحر', ['مد', ' ', 'بحر']],
  ['around a right-to-left phrase', 'a مد بحر', ['a', ' ', 'مد بحر']],
  ['around a Latin phrase', 'مد high tide', ['مد', ' ', 'high tide']],
])('splits %s', (_, text, expected) => {
  const segments = splitSegments(text, 0, isRightToLeft(text));
  expect(segments.map(segment => segment.text)).toEqual(expected);
});

it('gives each segment the caret index after it', () => {
  const segments = splitSegments('🌊 مد', 10, false);
  expect(segments.map(segment => segment.endIndex)).toEqual([11, 12, 14]);
});
