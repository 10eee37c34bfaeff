import { screen } from '@testing-library/react-native';
import { LOAD_TIMEOUT_MS } from '../../../src/page/session/navigationEvents';
import { IDLE_TIMEOUT_MS } from '../src/components/browser/webview/WebViewNavigator';
import {
  advanceTime,
  expectShownPage,
  FIRST_URL,
  openFirstPage,
  openWebViewBrowser,
  pressButton,
  SECOND_URL,
  startSecondLoad,
} from './support/openWebViewBrowser';
import { swipeScreen } from './support/renderWatchApp';

const ERROR_HOST_LOOKUP = -2;
const ERROR_CONNECT = -6;

// A gesture's callback runs in a microtask.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask'] }));

describe('network errors', () => {
  it.each([
    [ERROR_HOST_LOOKUP, 'Site not found'],
    [ERROR_CONNECT, "Couldn't load page"],
    [-8, 'Page took too long.'],
    [-9, 'Too many redirects'],
  ])('shows code %i as "%s"', async (code, title) => {
    const { view } = await openWebViewBrowser();

    await view.failLoad(code);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it('shows a failed lookup as offline without a connection', async () => {
    const { view, connectivity } = await openWebViewBrowser();
    connectivity.setOnline(false);

    await view.failLoad(ERROR_HOST_LOOKUP);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('records no history entry', async () => {
    const { view, readHistory } = await openWebViewBrowser();

    await view.failLoad(ERROR_CONNECT);
    await advanceTime(IDLE_TIMEOUT_MS);

    expect(await readHistory()).toEqual([]);
  });

  it('retries the first page in a new view', async () => {
    const { view } = await openWebViewBrowser();
    await view.failLoad(ERROR_CONNECT);

    await pressButton('Retry');
    await view.finishLoad();

    expectShownPage('first.example');
    expect(view.mountCount).toBe(2);
  });

  it("retries a later page in its error page's entry", async () => {
    const { view } = await startSecondLoad();
    await view.failLoad(ERROR_CONNECT);

    await pressButton('Retry');

    expect(view.pendingNavigation).toMatchObject({
      url: SECOND_URL,
      isNew: false,
    });
  });
});

describe('certificate errors', () => {
  it.each(['onError', 'onLoadSubResourceError'])(
    'blocks the page on %s',
    async eventName => {
      const { view, readHistory } = await startSecondLoad();

      await view.rejectCertificate(eventName);
      await advanceTime(IDLE_TIMEOUT_MS);

      expect(screen.getByText('Page blocked')).toBeOnTheScreen();
      expect(await readHistory()).toEqual([[FIRST_URL, 'First']]);
    },
  );

  it("blocks a redirect's target", async () => {
    const { view } = await openWebViewBrowser();
    await view.redirect(SECOND_URL);

    await view.rejectCertificate('onLoadSubResourceError');

    expect(screen.getByText('Page blocked')).toBeOnTheScreen();
  });

  it('keeps the previous page in the view', async () => {
    const { view } = await startSecondLoad();
    await view.rejectCertificate('onLoadSubResourceError');

    await pressButton('Go back');

    expectShownPage('first.example');
    expect(view.pendingNavigation).toBeNull();
  });

  it("ignores an image's certificate", async () => {
    const { view } = await openWebViewBrowser();
    await view.commitDocument();

    await view.emit('onLoadSubResourceError', {
      url: 'https://cdn.example/a.png',
      code: 3,
      description: 'SSL error: The certificate authority is not trusted',
    });
    await view.postDetails();

    expectShownPage('first.example');
  });
});

describe('timeout', () => {
  it('stops the load', async () => {
    const { view } = await openWebViewBrowser();

    await advanceTime(LOAD_TIMEOUT_MS);

    expect(screen.getByText('Page took too long.')).toBeOnTheScreen();
    expect(view.pendingNavigation).toBeNull();
  });

  it('is not restarted by a redirect', async () => {
    const { view } = await openWebViewBrowser();
    await advanceTime(LOAD_TIMEOUT_MS / 2);

    await view.redirect(SECOND_URL);
    await advanceTime(LOAD_TIMEOUT_MS / 2);

    expect(screen.getByText('Page took too long.')).toBeOnTheScreen();
  });

  it('applies to a link that directly follows replaceState', async () => {
    const { view } = await openFirstPage();
    await view.replaceState(`${FIRST_URL}?clicked`);
    await view.tapLink(SECOND_URL);

    await advanceTime(LOAD_TIMEOUT_MS);

    expect(screen.getByText('Page took too long.')).toBeOnTheScreen();
  });

  it('ignores details that arrive afterwards', async () => {
    const { view, readHistory } = await openWebViewBrowser();
    await view.commitDocument();
    await advanceTime(LOAD_TIMEOUT_MS);

    await view.postDetails();

    expect(await readHistory()).toEqual([]);
  });

  it('retries the stopped link', async () => {
    const { view } = await startSecondLoad();
    await advanceTime(LOAD_TIMEOUT_MS);

    await pressButton('Retry');
    await view.finishLoad();

    expectShownPage('second.example');
  });
});

describe('responses without a page', () => {
  it('shows an error status that has a body as a page', async () => {
    const { view } = await openWebViewBrowser();

    await view.emit('onHttpError', { url: FIRST_URL, statusCode: 404 });
    await view.finishLoad();

    expectShownPage('first.example');
  });

  it('shows a card for an error status without a body', async () => {
    const { view } = await openWebViewBrowser();

    await view.emit('onHttpError', { url: FIRST_URL, statusCode: 404 });
    await view.commitDocument();
    await view.finishDocument();
    await advanceTime(IDLE_TIMEOUT_MS);

    expect(screen.getByText('Page not found')).toBeOnTheScreen();
  });

  it('shows a card for a download', async () => {
    const { view } = await startSecondLoad();

    await view.abortLoad();
    await advanceTime(IDLE_TIMEOUT_MS);

    expect(screen.getByText("Can't show this file")).toBeOnTheScreen();
  });

  it('keeps loading when only the previous page finishes', async () => {
    const { view } = await openWebViewBrowser();
    await view.commitDocument();
    await view.postDetails();
    await view.tapLink(SECOND_URL);

    await view.emitProgress(1);
    await advanceTime(IDLE_TIMEOUT_MS);

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });
});

describe('renderer exit', () => {
  it('retries the page in a new view', async () => {
    const { view } = await openFirstPage();
    await view.emit('onRenderProcessGone', { didCrash: true });

    await pressButton('Retry');
    await view.finishLoad();

    expectShownPage('first.example');
    expect(view.mountCount).toBe(2);
  });

  it('restores the previous page on a right swipe', async () => {
    const { view } = await startSecondLoad();
    await view.emit('onRenderProcessGone', { didCrash: false });

    await swipeScreen('right');

    expect(view.mountCount).toBe(2);
    expect(view.pendingNavigation.url).toBe(FIRST_URL);
  });
});
