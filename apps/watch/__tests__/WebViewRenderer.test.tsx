import { act, screen } from '@testing-library/react-native';
import { IDLE_TIMEOUT_MS } from '../src/components/browser/webview/WebViewNavigator';
import { HTML_TIMEOUT_MS } from '../src/components/browser/webview/createPageHtmlReader';
import { createScrollScript } from '../src/components/browser/webview/pageScripts';
import {
  advanceTime,
  expectShownPage,
  FIRST_URL,
  openFirstPage,
  openWebViewBrowser,
  pressButton,
  pressSheetAction,
  SECOND_URL,
} from './support/openWebViewBrowser';
import { swipeScreen } from './support/renderWatchApp';

// A gesture's callback runs in a microtask.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask'] }));

describe('history', () => {
  it('shows the spinner until the document reports its details', async () => {
    const { view } = await openWebViewBrowser();

    await view.commitDocument();
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();

    await view.postDetails();
    expectShownPage('first.example');
  });

  it("records one entry with the page's title", async () => {
    const { readHistory } = await openFirstPage();

    expect(await readHistory()).toEqual([[FIRST_URL, 'First']]);
  });

  it("requests the page's icon link", async () => {
    const iconUrl = 'https://cdn.example/icon.png';
    const { http } = await openFirstPage({
      iconUrls: ['file:///icon.png', iconUrl],
    });

    await pressSheetAction('Close');
    await pressButton('History');

    expect(http.requests[0].url).toBe(iconUrl);
  });

  it('records only the target of a server redirect', async () => {
    const { view, readHistory } = await openWebViewBrowser();

    await view.redirect(SECOND_URL);
    await view.finishLoad({ title: 'Second' });

    expect(await readHistory()).toEqual([[SECOND_URL, 'Second']]);
  });

  it('records only the target of a script redirect', async () => {
    const { view, readHistory } = await openWebViewBrowser();
    await view.commitDocument();

    await view.tapLink(SECOND_URL);
    await view.postDetails({ title: 'Redirecting' });
    await view.finishLoad({ title: 'Second' });

    expect(await readHistory()).toEqual([[SECOND_URL, 'Second']]);
  });

  it('records only the last URL that replaceState sets during a load', async () => {
    const { view, readHistory } = await openWebViewBrowser();
    await view.commitDocument();

    await view.replaceState(`${FIRST_URL}home`);
    await view.postDetails({ title: 'Home' });

    expect(await readHistory()).toEqual([[`${FIRST_URL}home`, 'Home']]);
  });

  it('records a pushState navigation', async () => {
    const { view, readHistory } = await openFirstPage();

    await view.pushState(`${FIRST_URL}inbox`);
    await view.postDetails({ title: 'Inbox' });

    expect(await readHistory()).toContainEqual([`${FIRST_URL}inbox`, 'Inbox']);
  });

  it('records the result of a form POST', async () => {
    const { view, readHistory } = await openFirstPage();

    await view.submitForm(SECOND_URL);
    await view.finishLoad({ title: 'Sent' });

    expect(await readHistory()).toContainEqual([SECOND_URL, 'Sent']);
  });

  it('records nothing for a jump to a fragment', async () => {
    const { view, readHistory } = await openFirstPage();

    await view.pushState(`${FIRST_URL}#notes`);
    await advanceTime(IDLE_TIMEOUT_MS);

    expect(await readHistory()).toHaveLength(1);
  });

  it('keeps loading when the previous page calls replaceState', async () => {
    const { view } = await openFirstPage();
    await view.tapLink(SECOND_URL);

    await view.replaceState(FIRST_URL);
    await view.postDetails();

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it("uses the view's title for a page that blocks scripts", async () => {
    const { view, readHistory } = await openWebViewBrowser();
    await view.commitDocument();

    await view.finishDocument('notes.txt');
    await advanceTime(IDLE_TIMEOUT_MS);

    expect(await readHistory()).toEqual([[FIRST_URL, 'notes.txt']]);
  });

  it.each([
    ['a wrong token', { token: 'guess' }],
    ['a title that is no string', { title: 7 }],
    ['too many icons', { iconUrls: Array(17).fill(FIRST_URL) }],
  ])('ignores details with %s', async (_, details) => {
    const { view, readHistory } = await openWebViewBrowser();
    await view.commitDocument();

    await view.postDetails(details);

    expect(await readHistory()).toEqual([]);
  });

  it.each(['', '{', 'null', null])('ignores the message %p', async data => {
    const { view } = await openFirstPage();

    await view.emit('onMessage', { data });

    expectShownPage('first.example');
  });
});

describe('navigation', () => {
  it('goes back on a right swipe and forward on a left swipe', async () => {
    const { view } = await openFirstPage();
    await view.tapLink(SECOND_URL);
    await view.finishLoad();

    await swipeScreen('right');
    await view.finishLoad();
    expectShownPage('first.example');

    await swipeScreen('left');
    await view.finishLoad();
    expectShownPage('second.example');
  });

  it('reloads the page', async () => {
    const { view } = await openFirstPage();

    await pressSheetAction('Reload');

    expect(view.pendingNavigation).toMatchObject({
      url: FIRST_URL,
      isNew: false,
    });
  });

  it('opens a new window in the same view', async () => {
    const { view } = await openFirstPage();

    await view.emit('onOpenWindow', { targetUrl: SECOND_URL });
    await view.finishLoad();

    expectShownPage('second.example');
    expect(view.mountCount).toBe(1);
  });

  it('loads a URL again that was also the last source', async () => {
    const { view } = await openFirstPage();
    await view.tapLink(SECOND_URL);
    await view.finishLoad();

    await view.emit('onOpenWindow', { targetUrl: FIRST_URL });

    expect(view.pendingNavigation.url).toBe(FIRST_URL);
  });

  it.each([
    'tel:123',
    'intent://scan#Intent;end',
    'file:///sdcard/a.html',
    'data:text/html,a',
  ])('follows no link or window to %s', async url => {
    const { view } = await openFirstPage();

    await view.tapLink(url);
    await view.emit('onOpenWindow', { targetUrl: url });

    expect(view.pendingNavigation).toBeNull();
  });

  it('keeps the library from opening other schemes in another app', async () => {
    const { view } = await openFirstPage();

    expect(view.props.originWhitelist).toEqual(['*']);
  });
});

describe('session', () => {
  it('clears the browsing data on Close', async () => {
    const { device } = await openFirstPage();
    const previousCount = device.countEvents('browsingDataCleared');

    await pressSheetAction('Close');

    expect(device.countEvents('browsingDataCleared')).toBeGreaterThan(
      previousCount,
    );
  });

  it('reopens a site in a new incognito view', async () => {
    const { view } = await openFirstPage();
    await pressSheetAction('Close');
    await advanceTime(1_000);

    await pressButton('Search or address');

    expect(view.mountCount).toBe(2);
    expect(view.props.incognito).toBe(true);
  });

  it('reads the cache only after the first load', async () => {
    const { view } = await openWebViewBrowser();
    expect(view.props.cacheMode).toBe('LOAD_NO_CACHE');

    await view.finishLoad();
    expect(view.props.cacheMode).toBe('LOAD_DEFAULT');
  });
});

describe('reading', () => {
  const PARAGRAPH = 'The Moon pulls the ocean toward it, twice a day. '
    .repeat(15)
    .trim();

  async function openReader() {
    const app = await openFirstPage({ hasArticle: true });
    await pressSheetAction('Reader mode');
    await advanceTime(100);
    return app;
  }

  it("shows reader mode from the page's HTML", async () => {
    const { view } = await openReader();

    await view.answerScript('pageHtml', {
      html: `<article><p>${PARAGRAPH}</p></article>`,
    });

    expect(await screen.findByText(/The Moon pulls/)).toBeOnTheScreen();
  });

  it('leaves reader mode if the page does not answer', async () => {
    await openReader();

    await advanceTime(HTML_TIMEOUT_MS);

    expect(screen.getByText('No article on this page')).toBeOnTheScreen();
  });

  it('scrolls the page with the crown', async () => {
    const { view, device } = await openFirstPage();

    act(() => device.rotateCrown(40));

    expect(view.injectedScripts).toContain(createScrollScript(40));
  });

  it('ignores the crown while the sheet is open', async () => {
    const { view, device } = await openFirstPage();
    await pressButton(/page actions/);

    act(() => device.rotateCrown(40));

    expect(view.injectedScripts).not.toContain(createScrollScript(40));
  });

  it('applies the text size setting', async () => {
    const { view } = await openWebViewBrowser({ textScale: 1.2 });

    expect(view.props.textZoom).toBe(120);
  });
});
