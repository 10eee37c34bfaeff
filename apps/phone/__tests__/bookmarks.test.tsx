import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { selectBookmarks } from '../../../src/bookmarks/bookmarkSelectors';
import { updateSettings } from '../../../src/settings/updateSettings';
import {
  advanceTime,
  enterText,
  getButton,
  NEWS,
  performRowAction,
  pressButton,
  RECIPES,
  renderPhoneApp,
  TIDES,
} from './support/renderPhoneApp';

jest.useFakeTimers();

const bookmarks = [TIDES, NEWS, RECIPES];

async function renderBookmarks(options = {}) {
  const phone = await renderPhoneApp({ bookmarks, ...options });
  const readBookmarks = async () =>
    selectBookmarks(await phone.readStoredState());
  const readTitles = async () =>
    (await readBookmarks()).map(({ title }) => title);
  return { ...phone, readBookmarks, readTitles };
}

it('shows the empty state without a search field', async () => {
  await renderPhoneApp();
  expect(
    screen.getByText('No bookmarks yet — add one from a page or history.'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Search bookmarks')).toBeNull();
});

it('moves a starred bookmark to the favourites', async () => {
  const { readTitles } = await renderBookmarks();
  await pressButton('Add to favourites: Morning news');
  expect(screen.getByText('Favourites')).toBeOnTheScreen();
  expect(await readTitles()).toEqual([NEWS.title, TIDES.title, RECIPES.title]);
});

it.each([
  ['app', 'Top favourite'],
  ['topFavorite', 'On watch face'],
] as const)(
  'marks only the top favourite when the target is %s',
  async (complicationTarget, badge) => {
    await renderPhoneApp({
      bookmarks: bookmarks.map(page => ({ ...page, isFavorite: true })),
      seedStore: store =>
        store.dispatch(updateSettings({ complicationTarget })),
    });
    expect(getButton(new RegExp(badge))).toHaveAccessibleName(
      `Tide times, tides.example, ${badge}`,
    );
  },
);

describe('search', () => {
  it('ignores case and accents', async () => {
    await renderBookmarks();
    await enterText('Search bookmarks', 'CREME');
    expect(screen.getByTestId('page-title')).toHaveTextContent(RECIPES.title);
  });

  it('names a query without results', async () => {
    await renderBookmarks();
    await enterText('Search bookmarks', 'lighthouse');
    expect(screen.getByText(/Nothing matches “lighthouse”/)).toBeOnTheScreen();
  });

  it('shows every row again when cleared', async () => {
    await renderBookmarks();
    await enterText('Search bookmarks', 'lighthouse');
    await pressButton('Clear search');
    expect(screen.getAllByTestId('page-title')).toHaveLength(3);
  });

  it('offers no reordering of results', async () => {
    await renderBookmarks();
    await enterText('Search bookmarks', 'example');
    expect(screen.queryByTestId('drag-handle')).toBeNull();
    expect(getButton(/^Morning news/).props.accessibilityActions).toEqual([
      { name: 'delete', label: 'Delete' },
    ]);
  });
});

describe('screen-reader actions', () => {
  it.each([
    ['moveUp', RECIPES, [TIDES, RECIPES, NEWS]],
    ['moveDown', TIDES, [NEWS, TIDES, RECIPES]],
    ['moveToTop', RECIPES, [RECIPES, TIDES, NEWS]],
    ['moveToBottom', TIDES, [NEWS, RECIPES, TIDES]],
    ['delete', NEWS, [TIDES, RECIPES]],
  ])('performs %s', async (actionName, page, expectedPages) => {
    const { readBookmarks } = await renderBookmarks();
    await performRowAction(page.title, actionName);
    expect(await readBookmarks()).toMatchObject(expectedPages);
  });

  it('offers the first row no upward move', async () => {
    await renderBookmarks();
    expect(getButton(/^Tide times/).props.accessibilityActions).toMatchObject([
      { name: 'moveDown' },
      { name: 'moveToBottom' },
      { name: 'delete' },
    ]);
  });
});

describe('drag', () => {
  it.each([
    ['stays within its group', State.END, [TIDES, RECIPES, NEWS]],
    ['changes nothing when canceled', State.CANCELLED, [TIDES, NEWS, RECIPES]],
  ])('to the top %s', async (_name, state, expectedPages) => {
    const { readBookmarks } = await renderBookmarks({
      bookmarks: [{ ...TIDES, isFavorite: true }, NEWS, RECIPES],
    });
    const lastListIndex = 4;
    await act(async () =>
      fireGestureHandler(getByGestureTestId(`drag-${lastListIndex}`), [
        { absoluteY: 500, state: State.BEGAN },
        { absoluteY: 0, state: State.ACTIVE },
        { absoluteY: 0, state },
      ]),
    );
    await advanceTime(100);
    expect(await readBookmarks()).toMatchObject(expectedPages);
  });
});

describe('deletion', () => {
  it.each([
    ['a long swipe', { translationX: -200 }, State.END, 2],
    [
      'a short, fast swipe',
      { translationX: -60, velocityX: -1500 },
      State.END,
      2,
    ],
    ['a short, slow swipe', { translationX: -60 }, State.END, 3],
    ['a canceled swipe', { translationX: -200 }, State.CANCELLED, 3],
  ])(
    'after %s leaves the expected rows',
    async (_name, event, state, expectedCount) => {
      const { readBookmarks } = await renderBookmarks();
      const [{ id }] = await readBookmarks();
      await act(async () =>
        fireGestureHandler(getByGestureTestId(`delete-swipe-${id}`), [
          { ...event, state: State.BEGAN },
          { ...event, state: State.ACTIVE },
          { ...event, state },
        ]),
      );
      await advanceTime(500);
      expect(await readBookmarks()).toHaveLength(expectedCount);
    },
  );

  it('restores the position with Undo', async () => {
    const { readBookmarks } = await renderBookmarks();
    await performRowAction(NEWS.title, 'delete');
    await pressButton('Undo');
    expect(await readBookmarks()).toMatchObject(bookmarks);
  });

  it('does not confirm a deletion that storage refused', async () => {
    const { storage } = await renderBookmarks();
    jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('Disk full'));
    await performRowAction(NEWS.title, 'delete');
    expect(screen.getByText(/the change isn't saved yet/)).toBeOnTheScreen();
  });
});
