import { screen } from '@testing-library/react-native';
import {
  createBookmarkRecord,
  createHistoryRecord,
  getTitles,
  MINUTE_MS,
} from '../../../__tests__/support/createRecords';
import { selectBookmarks } from '../../../src/bookmarks/bookmarkSelectors';
import { selectHistory } from '../../../src/history/historySelectors';
import { renderWatchApp } from './support/renderWatchApp';
import {
  advanceTime,
  createSeed,
  getPageRequestUrls,
  pressButton,
  queryButton,
  queryHeading,
  runScreenReaderAction,
  swipeRow,
} from './support/watchActions';

jest.useFakeTimers();

const NOW = new Date(2027, 0, 10, 23, 59);
const HISTORY = [
  createHistoryRecord('tides', {
    visitedAt: new Date(2027, 0, 10, 9, 41).getTime(),
  }),
  createHistoryRecord('news', {
    visitedAt: new Date(2027, 0, 9, 18, 5).getTime(),
  }),
];

async function openHistory(records = {}) {
  jest.setSystemTime(NOW);
  const app = await renderWatchApp({
    seedStore: createSeed({ history: HISTORY, ...records }),
  });
  await pressButton('History');
  return {
    ...app,
    readTitles: async selector =>
      getTitles(selector(await app.readStoredState())),
  };
}

describe('History', () => {
  it('explains an empty list', async () => {
    await openHistory({ history: [] });
    expect(screen.getByText('No history.')).toBeOnTheScreen();
  });

  it('says when the list is empty because history is off', async () => {
    await openHistory({ history: [], settings: { historyEnabled: false } });
    expect(
      screen.getByText('Turn on Save history in Settings.'),
    ).toBeOnTheScreen();
  });

  it('groups visits by day, newest first, with their times', async () => {
    await openHistory();
    expect(screen.getByTestId('list')).toHaveTextContent(
      /Today.*tides09:41.*Yesterday.*news18:05/,
    );
  });

  it('regroups visits at midnight', async () => {
    await openHistory();
    await advanceTime(MINUTE_MS);
    expect(queryHeading('Today')).toBeNull();
  });

  it('shows a search by its query', async () => {
    const url = 'https://html.duckduckgo.com/html/?q=rain%20boots';
    await openHistory({ history: [{ ...HISTORY[0], url }] });
    expect(queryButton('rain boots, 09:41')).toBeOnTheScreen();
  });

  it('opens a pressed entry', async () => {
    const { http } = await openHistory();
    await pressButton(/^tides/);
    expect(getPageRequestUrls(http)).toEqual(['https://example.org/tides']);
  });

  it('saves an entry as a bookmark', async () => {
    const { readTitles } = await openHistory();
    await swipeRow('tides');
    await pressButton('Bookmark');
    expect(screen.getByText('Bookmark saved')).toBeOnTheScreen();
    expect(await readTitles(selectBookmarks)).toEqual(['tides']);
  });

  it('says "Already saved" for a bookmarked URL', async () => {
    await openHistory({ bookmarks: [createBookmarkRecord('tides')] });
    await runScreenReaderAction(/^tides/, 'Bookmark');
    expect(screen.getByText('Already saved')).toBeOnTheScreen();
  });

  it('deletes an entry', async () => {
    const { readTitles } = await openHistory();
    await runScreenReaderAction(/^tides/, 'Delete');
    expect(await readTitles(selectHistory)).toEqual(['news']);
  });

  it('restores a deleted entry on Undo', async () => {
    const { readTitles } = await openHistory();
    await runScreenReaderAction(/^tides/, 'Delete');
    await pressButton('Undo');
    expect(await readTitles(selectHistory)).toEqual(['tides', 'news']);
  });
});

describe('Clear all', () => {
  it.each([
    ['Cancel', ['tides', 'news']],
    ['Clear all', []],
  ])('applies the answer "%s"', async (answer, expectedTitles) => {
    const { readTitles } = await openHistory();
    await pressButton('Clear all');
    await pressButton(answer);
    expect(await readTitles(selectHistory)).toEqual(expectedTitles);
  });

  it('withdraws the Undo of an earlier delete', async () => {
    await openHistory();
    await runScreenReaderAction(/^tides/, 'Delete');
    await pressButton('Clear all');
    await pressButton('Clear all');
    expect(queryButton('Undo')).toBeNull();
  });

  it('warns a signed-in user that other devices are cleared too', async () => {
    await openHistory({
      syncProgress: { accountStatus: 'signedIn', ownerUid: 'owner' },
    });
    await pressButton('Clear all');
    expect(screen.getByText(/all your devices/)).toBeOnTheScreen();
  });
});
