import { screen } from '@testing-library/react-native';
import { createFakeConnectivity } from '../../../../dev/fakes/createFakeConnectivity';
import {
  HttpError,
  type HttpErrorKind,
} from '../../../../src/services/HttpClient';
import { advanceTime, pressButton, queryButton } from '../support/watchActions';
import {
  openSheet,
  pressLink,
  renderBrowser,
  START_URL,
  swipeRight,
} from './renderBrowser';

jest.useFakeTimers();

const LINK_PAGE = '<p>Start</p><p><a href="/next">Next page</a></p>';
const SCRIPT_PAGE = '<div id="app"></div><script src="/app.js"></script>';
const neverRespond = () => new Promise<never>(() => {});

function rejectWith(kind: HttpErrorKind) {
  return () => Promise.reject(new HttpError(kind));
}

function respondWith(body: string, overrides = {}) {
  return () => ({ bytes: new TextEncoder().encode(body), ...overrides });
}

it.each([
  ['Site not found', 'Retry', rejectWith('unknownHost')],
  ['Page took too long.', 'Retry', rejectWith('timeout')],
  ["Couldn't load page", 'Retry', rejectWith('other')],
  ['Page blocked', 'Go back', rejectWith('certificate')],
  ['Page too large', 'Go back', rejectWith('tooLarge')],
  ['Page not found', 'Retry', respondWith('', { status: 404 })],
  ['Request refused', 'Retry', respondWith('', { status: 403 })],
  ['Site has a problem', 'Retry', respondWith('', { status: 503 })],
  ['Nothing to show', 'Retry', respondWith('')],
  [
    "Can't show this file",
    'Go back',
    respondWith('%PDF-', { contentType: 'application/pdf' }),
  ],
])('shows "%s" with %s', async (title, actionLabel, handler) => {
  await renderBrowser({ pages: { '/': handler } });
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(queryButton(actionLabel)).toBeOnTheScreen();
});

it('blames a failure without a network on being offline', async () => {
  const connectivity = createFakeConnectivity();
  connectivity.setOnline(false);
  await renderBrowser({ pages: {}, services: { connectivity } });
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

it('loads the page on Retry', async () => {
  const { http } = await renderBrowser({ pages: {} });
  http.setPage(START_URL, '<p>Recovered');
  await pressButton('Retry');
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

it('shows the spinner until the timeout at 20 s', async () => {
  await renderBrowser({ pages: { '/': neverRespond } });
  await advanceTime(19_000);
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  await advanceTime(1000);
  expect(screen.getByText('Page took too long.')).toBeOnTheScreen();
});

it('ignores a response after the timeout', async () => {
  const respondLate = () =>
    new Promise<object>(resolve =>
      setTimeout(() => resolve(respondWith('<p>Late')()), 21_000),
    );
  await renderBrowser({ pages: { '/': respondLate } });
  await advanceTime(20_000);
  await advanceTime(2000);
  expect(screen.queryByText('Late')).toBeNull();
});

it.each([
  ['pending', neverRespond],
  ['failed', rejectWith('other')],
])(
  'returns from a %s load to the page on a right swipe',
  async (_name, handler) => {
    await renderBrowser({ pages: { '/': LINK_PAGE, '/next': handler } });
    await pressLink('Next page');
    await swipeRight();
    await advanceTime(20_000);
    expect(screen.getByText('Start')).toBeOnTheScreen();
  },
);

it('does not offer to bookmark an error card', async () => {
  await renderBrowser({ pages: { '/': LINK_PAGE } });
  await pressLink('Next page');
  await openSheet();
  expect(queryButton('Add bookmark')).toBeDisabled();
});

it("shows the server's own error page", async () => {
  await renderBrowser({
    pages: { '/': respondWith('<p>No such tide', { status: 404 }) },
  });
  expect(screen.getByText('No such tide')).toBeOnTheScreen();
});

it('says that a page with too much nesting ends early', async () => {
  await renderBrowser({ pages: { '/': `<p>Start</p>${'<div>'.repeat(600)}` } });
  expect(screen.getByText(/too complex to show/)).toBeOnTheScreen();
});

it('says that a page needs JavaScript', async () => {
  await renderBrowser({ pages: { '/': SCRIPT_PAGE } });
  expect(screen.getByText('This page needs JavaScript')).toBeOnTheScreen();
  expect(queryButton('Search with DuckDuckGo')).toBeNull();
});

it('offers the default provider after a search redirects to a page that needs JavaScript', async () => {
  const url = 'https://www.google.com/search?q=tides';
  await renderBrowser({
    url,
    pages: {
      [url]: respondWith(SCRIPT_PAGE, { url: 'https://www.google.com/enable' }),
      'https://html.duckduckgo.com/html/?q=tides': '<p>Results',
    },
  });
  await pressButton('Search with DuckDuckGo');
  expect(screen.getByText('Results')).toBeOnTheScreen();
});
