import { act, screen } from '@testing-library/react-native';
import { COMPLICATION_LINK } from '../../../../src/services/complicationLink';
import { advanceTime, queryButton } from '../support/watchActions';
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
  '/': '<p>Page A</p><p><a href="/b">To B</a></p>',
  '/b': '<p>Page B</p>',
  '/slow': () => new Promise<never>(() => {}),
};

type App = Awaited<ReturnType<typeof renderBrowser>>;

it.each([
  ['Close', () => pressSheetButton('Close')],
  ['a right swipe on the first page', swipeRight],
  [
    'the back button on the first page',
    ({ device }: App) => act(async () => device.pressBackButton()),
  ],
  [
    'a complication tap',
    ({ device }: App) =>
      act(async () => device.openDeepLink(COMPLICATION_LINK)),
  ],
  ['unmounting the app', async () => screen.unmount()],
])('clears browsing data after %s', async (_name, leaveBrowser) => {
  const app = await renderBrowser({ pages });
  const previousCount = app.device.countEvents('browsingDataCleared');
  await leaveBrowser(app);
  expect(app.device.countEvents('browsingDataCleared')).toBeGreaterThan(
    previousCount,
  );
});

it('aborts a pending request on Close', async () => {
  const { getPageRequests } = await renderBrowser({
    pages,
    url: `${START_URL}slow`,
  });
  await pressSheetButton('Close');
  expect(getPageRequests()[0].signal?.aborted).toBe(true);
});

it('starts the next session with an empty back stack', async () => {
  const { enterText } = await renderBrowser({ pages });
  await pressLink('To B');
  await pressSheetButton('Close');
  await enterText('Search or address', START_URL);
  await openSheet();
  expect(queryButton('Previous')).toBeDisabled();
});

it('clears before, and not after, the first request of a browser that replaces it', async () => {
  const { device, http } = await renderBrowser({
    pages,
    settings: { complicationTarget: 'topFavorite' },
    favoriteUrl: `${START_URL}b`,
  });
  const events: string[] = [];
  device.subscribe(
    ({ kind }) => kind === 'browsingDataCleared' && events.push('cleared'),
  );
  http.setHandler(`${START_URL}b`, () => {
    events.push('requested');
    return { bytes: new TextEncoder().encode('<p>Favourite') };
  });
  await act(async () => device.openDeepLink(COMPLICATION_LINK));
  await advanceTime(1000);
  expect(screen.getByText('Favourite')).toBeOnTheScreen();
  expect(events).toEqual(['cleared', 'requested']);
});
