import { act } from '@testing-library/react-native';
import { IDLE_TIMEOUT_MS } from '../src/components/browser/webview/WebViewNavigator';
import {
  advanceTime,
  expectShownPage,
  FIRST_URL,
  openFirstPage,
  pressSheetAction,
  SECOND_URL,
  startSecondLoad,
} from './support/openWebViewBrowser';
import { swipeScreen } from './support/renderWatchApp';
import { submitText } from './support/typeOnKeyboard';

const ERROR_CONNECT = -6;
const ERROR_UNSUPPORTED_SCHEME = -10;

// A gesture's callback runs in a microtask.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask'] }));

it('leaves the error page on a right swipe', async () => {
  const { view } = await startSecondLoad();
  await view.failLoad(ERROR_CONNECT);

  await swipeScreen('right');
  await view.commitDocument();

  expectShownPage('first.example');
  expect(view.currentUrl).toBe(FIRST_URL);
});

it('leaves the error page when the next load is stopped', async () => {
  const { view, device } = await startSecondLoad();
  await view.failLoad(ERROR_CONNECT);
  await pressSheetAction(/edit address/);
  await submitText('x');

  await act(async () => device.pressBackButton());

  expect(view.pendingNavigation).toMatchObject({
    url: FIRST_URL,
    isNew: false,
  });
});

it("leaves an unsupported scheme's error page", async () => {
  const { view } = await openFirstPage();
  await view.tapLinkWhileAppIsBusy('tel:123');
  await view.failLoad(ERROR_UNSUPPORTED_SCHEME);

  await swipeScreen('right');

  expect(view.pendingNavigation.url).toBe(FIRST_URL);
});

it('returns forward to the page after going back fails', async () => {
  const { view } = await startSecondLoad();
  await view.finishLoad();
  await swipeScreen('right');
  await view.failLoad(ERROR_CONNECT);

  await swipeScreen('right');

  expect(view.pendingNavigation.url).toBe(SECOND_URL);
});

it('leaves a page that redirects to a download', async () => {
  const { view } = await startSecondLoad();
  await view.commitDocument();
  await view.finishDocument();
  await view.tapLink(`${SECOND_URL}manual.pdf`);
  await view.abortLoad();
  await advanceTime(IDLE_TIMEOUT_MS);

  await swipeScreen('right');

  expect(view.pendingNavigation.url).toBe(FIRST_URL);
});
