import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createFakeHttpClient,
  type FakeHttpClient,
} from '../../../../dev/fakes/createFakeHttpClient';
import { selectBookmarks } from '../../../../src/bookmarks/bookmarkSelectors';
import {
  addBookmark,
  toggleFavorite,
} from '../../../../src/bookmarks/bookmarkThunks';
import type { WatchServices } from '../../../../src/services/Services';
import type { Settings } from '../../../../src/settings/settingsSlice';
import { updateSettings } from '../../../../src/settings/updateSettings';
import { dismissLoginTip } from '../../../../src/store/deviceSlice';
import { renderWatchApp } from '../support/renderWatchApp';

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
        await store.dispatch(addBookmark({ url: favoriteUrl, title: '' }));
        await store.dispatch(
          toggleFavorite(selectBookmarks(store.getState())[0].id),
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
    /** Excludes favicon requests, which carry no cookies. */
    getPageRequests: () => http.requests.filter(request => request.withCookies),
  };
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role: string, name: string | RegExp) {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
  await advanceTime(0);
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function pressLink(name: string) {
  return pressControl('link', name);
}

export function openSheet() {
  return pressButton(/page actions$/);
}

export async function pressSheetButton(name: string | RegExp) {
  await openSheet();
  await pressButton(name);
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}
