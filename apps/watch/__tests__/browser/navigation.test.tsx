import { act, screen } from '@testing-library/react-native';
import { selectBookmarks } from '../../../../src/bookmarks/bookmarkSelectors';
import { selectHistory } from '../../../../src/history/historySelectors';
import { submitText } from '../support/typeOnKeyboard';
import { advanceTime, pressButton, queryButton } from '../support/watchActions';
import {
  openSheet,
  pressLink,
  pressSheetButton,
  renderBrowser,
  START_URL,
  swipeRight,
} from './renderBrowser';

jest.useFakeTimers();

const pages = {
  '/': '<title>A</title><p>Page A</p><p><a href="/b">To B</a></p><p><a href="/c">To C</a></p>',
  '/b': '<title>B</title><p>Page B</p>',
  '/c': '<p>Page C</p>',
};

describe('address bar', () => {
  it('shows the host after a redirect', async () => {
    const bytes = new TextEncoder().encode('<p>Moved');
    await renderBrowser({
      pages: { '/': () => ({ url: 'https://www.example.net/', bytes }) },
    });
    expect(screen.getByText('example.net')).toBeOnTheScreen();
  });

  it('elides a long host from the left', async () => {
    await renderBrowser({ pages, url: 'bank.example.com.login.example.net' });
    expect(screen.getByText(/^….*example\.net$/)).toBeOnTheScreen();
  });

  it('marks http as not secure', async () => {
    await renderBrowser({ pages, url: 'http://example.org' });
    expect(queryButton(/^Not secure, example\.org/)).toBeOnTheScreen();
  });

  it('edits the address from the sheet', async () => {
    await renderBrowser({ pages });
    await pressSheetButton(/edit address$/);
    await submitText('b');
    expect(await screen.findByText('Page B')).toBeOnTheScreen();
  });
});

describe('sheet', () => {
  it('disables Previous and Next on the only page', async () => {
    await renderBrowser({ pages });
    await openSheet();
    expect(queryButton('Previous')).toBeDisabled();
    expect(queryButton('Next')).toBeDisabled();
  });

  it('goes to the previous and the next page', async () => {
    await renderBrowser({ pages });
    await pressLink('To B');
    await pressSheetButton('Previous');
    expect(screen.getByText('Page A')).toBeOnTheScreen();
    await pressSheetButton('Next');
    expect(screen.getByText('Page B')).toBeOnTheScreen();
  });

  it('reloads the page', async () => {
    const { http } = await renderBrowser({ pages });
    http.setPage(START_URL, '<p>Updated');
    await pressSheetButton('Reload');
    expect(screen.getByText('Updated')).toBeOnTheScreen();
  });

  it('closes on a right swipe, and stays on the page', async () => {
    await renderBrowser({ pages });
    await openSheet();
    await swipeRight();
    expect(screen.getByText('Page A')).toBeOnTheScreen();
  });
});

describe('bookmarks', () => {
  it('saves the title and URL of the page opened after going back', async () => {
    const { readStoredState } = await renderBrowser({ pages });
    await pressLink('To C');
    await swipeRight();
    await pressLink('To B');
    await pressSheetButton('Add bookmark');
    expect(selectBookmarks(await readStoredState())).toMatchObject([
      { title: 'B', url: `${START_URL}b` },
    ]);
  });

  it('uses the host for a page without a title', async () => {
    const { readStoredState } = await renderBrowser({
      pages,
      url: `${START_URL}c`,
    });
    await pressSheetButton('Add bookmark');
    expect(selectBookmarks(await readStoredState())).toMatchObject([
      { title: 'example.org' },
    ]);
  });

  it('saves one record when added twice', async () => {
    const { readStoredState } = await renderBrowser({ pages });
    await pressSheetButton('Add bookmark');
    await pressSheetButton('Add bookmark');
    expect(screen.getByText('Already saved')).toBeOnTheScreen();
    expect(selectBookmarks(await readStoredState())).toHaveLength(1);
  });
});

describe('history', () => {
  it('records each committed page', async () => {
    const { readStoredState } = await renderBrowser({ pages });
    await advanceTime(1000);
    await pressLink('To B');
    expect(selectHistory(await readStoredState())).toMatchObject([
      { title: 'B' },
      { title: 'A' },
    ]);
  });

  it('records no failed load', async () => {
    const { readStoredState } = await renderBrowser({ pages: {} });
    expect(selectHistory(await readStoredState())).toEqual([]);
  });
});

describe('login tip', () => {
  it('hides when tapped', async () => {
    await renderBrowser({ pages, hasSeenLoginTip: false });
    await pressButton(/Logins often fail/);
    expect(queryButton(/Logins often fail/)).toBeNull();
  });

  it('does not return in the next session', async () => {
    const { enterText } = await renderBrowser({
      pages,
      hasSeenLoginTip: false,
    });
    await pressSheetButton('Close');
    await enterText('Search or address', START_URL);
    expect(screen.getByText('Page A')).toBeOnTheScreen();
    expect(queryButton(/Logins often fail/)).toBeNull();
  });
});

it('goes back on the hardware back button', async () => {
  const { device } = await renderBrowser({ pages });
  await pressLink('To B');
  act(() => device.pressBackButton());
  expect(screen.getByText('Page A')).toBeOnTheScreen();
});
