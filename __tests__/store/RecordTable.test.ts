import { RecordTable } from '../../src/store/RecordTable';

const FIRST = { record: 1 };
const SECOND = { record: 2 };
// The ids end alike, so they share a bucket.
const TABLE = new RecordTable().withEntries([
  ['a00', FIRST],
  ['b00', FIRST],
]);

it('leaves the original table unchanged by an edit', () => {
  TABLE.withEntries([['a00', SECOND]]);
  expect(TABLE.get('a00')).toBe(FIRST);
});

it.each([
  ['an addition', 'c11', undefined, SECOND],
  ['a replacement', 'a00', FIRST, SECOND],
  ['a removal', 'a00', FIRST, undefined],
])('reports %s as the only change', (_description, id, previous, current) => {
  expect(TABLE.withEntries([[id, current]]).getChanges(TABLE)).toEqual([
    { id, previous, current },
  ]);
});

it('reports every record as removed in an unrelated empty table', () => {
  expect(new RecordTable().getChanges(TABLE).map(({ id }) => id)).toEqual([
    'a00',
    'b00',
  ]);
});
