import { groupByDay } from '../../src/history/groupByDay';

const NOW = new Date('2027-01-10T00:05').getTime();

it.each([
  [
    'visits around midnight',
    ['2027-01-10T00:03', '2027-01-09T23:58'],
    [
      ['Today', 1],
      ['Yesterday', 1],
    ],
  ],
  [
    'a future visit',
    ['2027-03-01T09:00', '2027-01-10T00:00', '2027-01-09T12:00'],
    [
      ['Today', 2],
      ['Yesterday', 1],
    ],
  ],
  [
    'earlier days',
    ['2027-01-08T18:00', '2027-01-08T09:00', '2026-12-31T09:00'],
    [
      ['Fri 8 January', 2],
      ['31 December 2026', 1],
    ],
  ],
  ['no visits', [], []],
])('groups %s', (_description, localTimes, expectedGroups) => {
  const entries = localTimes.map(time => ({
    visitedAt: new Date(time).getTime(),
  }));
  const groups = groupByDay(entries, NOW);
  expect(groups.map(group => [group.title, group.entries.length])).toEqual(
    expectedGroups,
  );
});
