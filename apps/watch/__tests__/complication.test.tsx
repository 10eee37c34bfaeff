import { screen } from '@testing-library/react-native';
import { createPng } from '../../../__tests__/favicons/iconFixtures';
import { createBookmarkRecord } from '../../../__tests__/support/createRecords';
import { createFakeHttpClient } from '../../../dev/fakes/createFakeHttpClient';
import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage';
import { COMPLICATION_LINK } from '../../../src/services/complicationLink';
import { PUBLISH_DELAY_MS } from '../src/complication/ComplicationPublisher';
import { renderWatchApp } from './support/renderWatchApp';
import {
  advanceTime,
  createSeed,
  getPageRequestUrls,
  performAction,
  pressButton,
  pressControl,
  queryButton,
  queryHeading,
  runScreenReaderAction,
} from './support/watchActions';

jest.useFakeTimers();

const FAVORITES = [
  createBookmarkRecord('tides', { isFavorite: true, sortOrder: 1 }),
  createBookmarkRecord('news', { isFavorite: true, sortOrder: 2 }),
];
const TIDES_CONTENT = { initial: 'T', title: 'tides', iconPngBase64: null };

async function startApp({
  bookmarks = FAVORITES,
  complicationTarget = 'topFavorite',
  ...options
} = {}) {
  const app = await renderWatchApp({
    seedStore: createSeed({ bookmarks, settings: { complicationTarget } }),
    ...options,
  });
  await advanceTime(PUBLISH_DELAY_MS);
  return app;
}

async function waitForPublications(device) {
  await advanceTime(PUBLISH_DELAY_MS);
  return device.getPublishedComplications();
}

describe('the published content', () => {
  it.each([
    ['the top favourite', {}, TIDES_CONTENT],
    [
      'the globe when the target is the app',
      { complicationTarget: 'app' },
      null,
    ],
    [
      'the globe without a favourite',
      { bookmarks: [createBookmarkRecord('news')] },
      null,
    ],
  ])('is %s', async (_description, options, expectedContent) => {
    const { device } = await startApp(options);
    expect(await waitForPublications(device)).toEqual([expectedContent]);
  });

  it('follows the top favourite', async () => {
    const { device } = await startApp();
    await pressButton('Bookmarks');
    await runScreenReaderAction(/^tides/, 'Remove from favourites');
    expect(await waitForPublications(device)).toMatchObject([
      { title: 'tides' },
      { title: 'news' },
    ]);
  });

  it('follows the setting', async () => {
    const { device } = await startApp();
    await pressButton('Settings');
    await pressButton(/^Watch face/);
    await pressControl('radio', /^App/);
    expect(await waitForPublications(device)).toEqual([TIDES_CONTENT, null]);
  });

  it('gains an icon that arrives later', async () => {
    const http = createFakeHttpClient();
    let finishDownload;
    http.setHandler(
      'https://example.org/favicon.ico',
      () => new Promise(resolve => (finishDownload = resolve)),
    );
    const { device } = await startApp({ services: { http } });
    await performAction(() => finishDownload({ bytes: createPng(16, 16) }));
    expect(await waitForPublications(device)).toEqual([
      TIDES_CONTENT,
      { ...TIDES_CONTENT, iconPngBase64: expect.any(String) },
    ]);
  });

  it('is published at once when the app exits during the delay', async () => {
    const { device } = await startApp();
    await pressButton('Bookmarks');
    await runScreenReaderAction(/^tides/, 'Delete');
    screen.unmount();
    expect(device.getPublishedComplications().at(-1)).toMatchObject({
      title: 'news',
    });
  });

  it('is not published again after an unrelated change', async () => {
    const { device } = await startApp();
    await pressButton('Bookmarks');
    await runScreenReaderAction(/^news/, 'Delete');
    expect(await waitForPublications(device)).toHaveLength(1);
  });
});

describe('a complication tap', () => {
  it('opens the top favourite from a cold start', async () => {
    const { http } = await startApp({ initialUrl: COMPLICATION_LINK });
    expect(getPageRequestUrls(http)).toEqual(['https://example.org/tides']);
  });

  it('opens the top favourite while the app is open', async () => {
    const { device, http } = await startApp();
    await pressButton('Settings');
    await performAction(() => device.openDeepLink(COMPLICATION_LINK));
    expect(getPageRequestUrls(http)).toEqual(['https://example.org/tides']);
  });

  it('is handled once the store has loaded', async () => {
    const storage = createMemoryStorage();
    const getAllKeys = jest.spyOn(storage, 'getAllKeys');
    const { device, http } = await startApp({
      services: { storage },
      seedStore: async store => {
        await createSeed({
          bookmarks: FAVORITES,
          settings: { complicationTarget: 'topFavorite' },
        })(store);
        getAllKeys.mockRejectedValueOnce(new Error('Database locked'));
      },
    });
    await performAction(() => device.openDeepLink(COMPLICATION_LINK));
    await pressButton('Retry');
    expect(getPageRequestUrls(http)).toEqual(['https://example.org/tides']);
  });

  it('leaves Home behind the page', async () => {
    const { device } = await startApp({ initialUrl: COMPLICATION_LINK });
    await performAction(device.pressBackButton);
    expect(queryButton('Search or address')).toBeOnTheScreen();
  });

  it.each([
    ['without a favourite', { bookmarks: [] }],
    ['when the target is the app', { complicationTarget: 'app' }],
  ])('returns to Home %s', async (_description, options) => {
    const { device } = await startApp(options);
    await pressButton('Settings');
    await performAction(() => device.openDeepLink(COMPLICATION_LINK));
    expect(queryButton('Search or address')).toBeOnTheScreen();
  });

  it('is the only deep link that navigates', async () => {
    const { device } = await startApp();
    await pressButton('Settings');
    await performAction(() => device.openDeepLink('https://example.org/'));
    expect(queryHeading('Settings')).toBeOnTheScreen();
  });
});
