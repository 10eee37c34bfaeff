import { createBookmarkRecord } from '../../../../__tests__/support/createRecords';
import {
  createFakeHttpClient,
  type FakeHttpClient,
} from '../../../../dev/fakes/createFakeHttpClient';
import { writeBookmarks } from '../../../../src/bookmarks/bookmarkThunks';
import type { WatchServices } from '../../../../src/services/Services';
import type { Settings } from '../../../../src/settings/settingsSlice';
import { updateSettings } from '../../../../src/settings/updateSettings';
import { dismissLoginTip } from '../../../../src/store/deviceSlice';
import { renderWatchApp, swipeScreen } from '../support/renderWatchApp';
import {
  performAction,
  pressButton,
  pressControl,
} from '../support/watchActions';

export const START_URL = 'https://example.org/';

type RequestHandler = Parameters<FakeHttpClient['setHandler']>[1];

interface BrowserOptions {
  /** Responses by path or URL. A string is an HTML page. */
  pages: Record<string, string | RequestHandler>;
  url?: string;
  settings?: Partial<Settings>;
  services?: Partial<WatchServices>;
  hasSeenLoginTip?: boolean;
  favoriteUrl?: string;
}

/** Renders the app with a system keyboard, and opens `url` from Home. Needs Jest's fake timers. */
export async function renderBrowser({
  pages,
  url = START_URL,
  settings,
  services,
  hasSeenLoginTip = true,
  favoriteUrl,
}: BrowserOptions) {
  const http = createFakeHttpClient();
  for (const [path, page] of Object.entries(pages)) {
    const pageUrl = new URL(path, START_URL).href;
    if (typeof page === 'string') {
      http.setPage(pageUrl, page);
    } else {
      http.setHandler(pageUrl, page);
    }
  }
  const requestText = jest.fn();
  const app = await renderWatchApp({
    services: { http, systemKeyboard: { requestText }, ...services },
    async seedStore(store) {
      if (favoriteUrl) {
        await store.dispatch(
          writeBookmarks([
            createBookmarkRecord('favorite', {
              url: favoriteUrl,
              isFavorite: true,
            }),
          ]),
        );
      }
      if (hasSeenLoginTip) {
        store.dispatch(dismissLoginTip());
      }
      return store.dispatch(
        updateSettings({ keyboard: 'system', ...settings }),
      );
    },
  });

  /** Presses a button that asks for text, and answers with `text`. */
  async function enterText(buttonName: string, text: string) {
    requestText.mockResolvedValueOnce(text);
    await pressButton(buttonName);
  }

  await enterText('Search or address', url);
  return {
    ...app,
    http,
    enterText,
    requestText,
    /** Excludes favicon requests, which carry no cookies. */
    getPageRequests: () => http.requests.filter(request => request.withCookies),
  };
}

export function pressLink(name: string) {
  return pressControl('link', name);
}

export function swipeRight() {
  return performAction(() => swipeScreen('right'));
}

export function openSheet() {
  return pressButton(/page actions$/);
}

export async function pressSheetButton(name: string | RegExp) {
  await openSheet();
  await pressButton(name);
}
