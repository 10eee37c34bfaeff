import { getInitial } from '../../src/favicons/letterTile';

it.each([
  ['tide times', 'T'],
  ['“éclair”', 'É'],
  ['ßeta', 'ß'],
  ['潮汐', '潮'],
  ['🌊', '🌊'],
  ['', '?'],
])('gives %j the initial %s', (title, initial) => {
  expect(getInitial(title)).toBe(initial);
});
