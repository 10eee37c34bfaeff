import { screen } from '@testing-library/react-native';
import { selectBookmarks } from '../../../src/bookmarks/bookmarkSelectors';
import { selectHistory } from '../../../src/history/historySelectors';
import { selectSettings } from '../../../src/settings/settingsSelectors';
import { updateSettings } from '../../../src/settings/updateSettings';
import {
  advanceTime,
  confirmDialog,
  enterText,
  getButton,
  NEWS,
  openSection,
  performRowAction,
  pressButton,
  RECIPES,
  renderPhoneApp,
  TIDES,
  type RenderOptions,
} from './support/renderPhoneApp';

jest.useFakeTimers();

async function renderHistory(options: RenderOptions = {}) {
  const phone = await renderPhoneApp({ history: [TIDES, RECIPES], ...options });
  await openSection('History');
  return phone;
}

it('shows the empty state without Clear all', async () => {
  await renderHistory({ history: [] });
  expect(screen.getByText('No history.')).toBeOnTheScreen();
  expect(screen.queryByText('Clear all')).toBeNull();
});

it('turns history on from the empty state', async () => {
  const { readStoredState } = await renderHistory({
    history: [],
    seedStore: store =>
      store.dispatch(updateSettings({ historyEnabled: false })),
  });
  await pressButton('Turn on history');
  expect(selectSettings(await readStoredState()).historyEnabled).toBe(true);
});

it('groups visits on both sides of midnight by day', async () => {
  jest.setSystemTime(new Date('2027-03-02T00:05'));
  await renderHistory({
    history: [
      { ...TIDES, visitedAt: Date.parse('2027-03-02T00:03') },
      { ...NEWS, visitedAt: Date.parse('2027-03-01T23:58') },
    ],
  });
  const texts = screen.getAllByText(/^(Today|Yesterday|\d\d:\d\d)/);
  expect(texts.map(text => text.props.children)).toEqual([
    'Today',
    '00:03 · tides.example',
    'Yesterday',
    '23:58 · news.example',
  ]);
});

it('renames Today when midnight passes', async () => {
  jest.setSystemTime(new Date('2027-03-01T23:59:58'));
  await renderHistory();
  await advanceTime(4000);
  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

it('shows a search by its terms', async () => {
  await renderHistory({
    history: [
      { url: 'https://www.bing.com/search?q=rain%20boots', title: 'Bing' },
    ],
  });
  expect(screen.getByTestId('page-title')).toHaveTextContent('rain boots');
});

it('filters by the search query', async () => {
  await renderHistory();
  await enterText('Search history', 'brulee');
  expect(screen.getByTestId('page-title')).toHaveTextContent(RECIPES.title);
});

it("opens a tapped entry in the phone's browser", async () => {
  const { openInBrowser } = await renderHistory();
  await pressButton(/^Tide times/);
  expect(openInBrowser).toHaveBeenCalledWith(TIDES.url);
});

it('reports a browser that fails to open', async () => {
  const { openInBrowser } = await renderHistory();
  openInBrowser.mockRejectedValue(new Error('No activity'));
  await pressButton(/^Tide times/);
  expect(screen.getByText("Couldn't open your browser.")).toBeOnTheScreen();
});

it('saves an entry as a bookmark', async () => {
  const { readStoredState } = await renderHistory();
  await pressButton('Save as bookmark: Tide times');
  expect(getButton('Bookmarked: Tide times')).toBeOnTheScreen();
  expect(selectBookmarks(await readStoredState())).toMatchObject([TIDES]);
});

it('answers Already saved for a bookmarked URL', async () => {
  const { readStoredState } = await renderHistory({ bookmarks: [TIDES] });
  await pressButton('Bookmarked: Tide times');
  expect(screen.getByText('Already saved')).toBeOnTheScreen();
  expect(selectBookmarks(await readStoredState())).toHaveLength(1);
});

it('deletes by screen-reader action, and restores with Undo', async () => {
  const { readStoredState } = await renderHistory();
  await performRowAction(TIDES.title, 'delete');
  expect(selectHistory(await readStoredState())).toMatchObject([RECIPES]);
  await pressButton('Undo');
  expect(selectHistory(await readStoredState())).toMatchObject([
    TIDES,
    RECIPES,
  ]);
});

it.each([
  ['Cancel', 2],
  ['Clear all', 0],
])(
  'after %s in the Clear all dialog keeps %d entries',
  async (label, expectedCount) => {
    const { readStoredState } = await renderHistory();
    await pressButton('Clear all');
    await confirmDialog(label);
    expect(selectHistory(await readStoredState())).toHaveLength(expectedCount);
  },
);
