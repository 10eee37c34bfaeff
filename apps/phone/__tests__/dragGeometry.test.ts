import {
  clampScrollOffset,
  getDropIndex,
  getRowShift,
  getScrollSpeed,
} from '../src/components/bookmarks/dragGeometry';

/** The group spans 1,000 to 4,000 dp, and the row is 200 dp below the viewport's top. */
const layout = {
  rowOffset: 1600,
  rowHeight: 60,
  indexInGroup: 10,
  groupSize: 50,
  scrollOffset: 1400,
  viewportHeight: 600,
};

it.each([
  [29, 10],
  [31, 11],
  [-125, 8],
  [-5000, 0],
  [5000, 49],
])('drops a row moved by %d dp at index %d', (distance, expectedIndex) => {
  expect(getDropIndex(layout, distance)).toBe(expectedIndex);
});

it.each([
  [1, 2, -1],
  [2, 2, -1],
  [3, 2, 0],
  [-1, 2, 0],
  [-2, -2, 1],
  [-3, -2, 0],
])(
  'with a row at %d and a drop at %d, shifts by %d',
  (rowIndex, dropIndex, expectedShift) => {
    expect(getRowShift(rowIndex, dropIndex)).toBe(expectedShift);
  },
);

describe('auto-scroll', () => {
  it.each([
    [100, 0],
    [340, 1],
    [-200, -1],
  ])(
    'at a finger distance of %d dp has direction %d',
    (fingerDistance, expectedSign) => {
      expect(Math.sign(getScrollSpeed(layout, fingerDistance, 0))).toBe(
        expectedSign,
      );
    },
  );

  it('ignores the edge that the finger moves away from', () => {
    expect(getScrollSpeed({ ...layout, scrollOffset: 1600 }, 10, 0)).toBe(0);
  });

  it('accelerates while the row is held', () => {
    expect(getScrollSpeed(layout, 340, 2000)).toBe(
      4 * getScrollSpeed(layout, 340, 0),
    );
  });

  it.each([
    [0, 944],
    [2000, 2000],
    [9000, 3456],
  ])('limits offset %d to %d, within the group', (offset, expectedOffset) => {
    expect(clampScrollOffset(layout, offset)).toBe(expectedOffset);
  });
});
