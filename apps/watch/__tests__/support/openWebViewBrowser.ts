import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectHistory } from '../../../../src/history/historySelectors';
import { updateSettings } from '../../../../src/settings/updateSettings';
import { dismissLoginTip } from '../../../../src/store/deviceSlice';
import { FakeWebView } from './FakeWebView';
import { findButton, renderWatchApp } from './renderWatchApp';

export const FIRST_URL = 'https://first.example/';
export const SECOND_URL = 'https://second.example/';

/** Opens the browser on a watch with a WebView. `FIRST_URL` is left loading. */
export async function openWebViewBrowser(settings = {}) {
  const view = new FakeWebView();
  const app = await renderWatchApp({
    services: {
      WebView: view.Component,
      systemKeyboard: { requestText: async () => FIRST_URL },
    },
    seedStore(store) {
      store.dispatch(dismissLoginTip());
      return store.dispatch(
        updateSettings({ keyboard: 'system', ...settings }),
      );
    },
  });
  await pressButton('Search or address');
  return {
    ...app,
    view,
    /** The stored history as `[url, title]`, sorted by URL. */
    readHistory: async () =>
      selectHistory(await app.readStoredState())
        .map(({ url, title }) => [url, title])
        .sort(),
  };
}

/** Also loads `FIRST_URL`, with the title "First". */
export async function openFirstPage(details = {}) {
  const app = await openWebViewBrowser();
  await app.view.finishLoad({ title: 'First', ...details });
  return app;
}

/** Also taps a link to `SECOND_URL`, which is left loading. */
export async function startSecondLoad() {
  const app = await openFirstPage();
  await app.view.tapLink(SECOND_URL);
  return app;
}

export async function pressButton(name: string | RegExp) {
  const button = await findButton(name);
  await act(async () => fireEvent.press(button));
}

export async function pressSheetAction(name: string | RegExp) {
  await pressButton(/page actions/);
  await pressButton(name);
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function expectShownPage(host: string) {
  expect(
    screen.getByRole('button', { name: `${host}, page actions` }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).toBeNull();
  expect(screen.queryByRole('button', { name: /Retry|Go back/ })).toBeNull();
}
