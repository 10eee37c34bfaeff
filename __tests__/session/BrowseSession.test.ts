import {
  MAX_CACHED_BYTE_COUNT,
  MAX_CACHED_DOCUMENT_COUNT,
} from '../../src/page/session/DocumentCache';
import { MAX_BACK_ENTRY_COUNT } from '../../src/page/session/sessionHistory';
import { createTestSession, flushPromises, getUrl } from './createTestSession';

jest.useFakeTimers();

const PAGE_BYTES = new TextEncoder().encode('<p>Text</p>');
const ANCHORED_PAGE = '<p>Start</p><p id="end">End</p>';

describe('loading', () => {
  it('commits the title and the icon links', async () => {
    const { events, visitPage } = createTestSession();
    await visitPage(
      'a',
      '<title>Tides</title><link rel="icon" href="/i.png"><p>Text',
    );
    expect(events.onLoadCommit).toHaveBeenCalledWith({
      url: getUrl('a'),
      title: 'Tides',
      iconUrls: [getUrl('i.png')],
      hasArticle: false,
    });
  });

  it('requests with cookies and a 5 MB limit', async () => {
    const { http, visitPage } = createTestSession();
    await visitPage('a');
    expect(http.requests).toMatchObject([
      { withCookies: true, maxByteCount: 5 * 1024 * 1024 },
    ]);
  });

  it.each([
    ['shows the final URL', 'a', getUrl('b'), getUrl('b')],
    ['keeps the fragment', 'a#end', getUrl('b'), getUrl('b#end')],
    ['prefers its own fragment', 'a#end', getUrl('b#top'), getUrl('b#top')],
    ['drops credentials', 'a', 'https://me:secret@example.org/b', getUrl('b')],
  ])('a redirect %s', async (_name, path, responseUrl, expectedUrl) => {
    const { http, session, getShownUrl } = createTestSession();
    http.setHandler(getUrl('a'), () => ({
      url: responseUrl,
      bytes: PAGE_BYTES,
    }));
    session.navigate({ url: getUrl(path) });
    await flushPromises();
    expect(getShownUrl()).toBe(expectedUrl);
  });

  it('fails a redirect to another scheme', async () => {
    const { http, events, session } = createTestSession();
    http.setHandler(getUrl('a'), () => ({
      url: 'file:///a',
      bytes: PAGE_BYTES,
    }));
    session.navigate({ url: getUrl('a') });
    await flushPromises();
    expect(events.onLoadFail).toHaveBeenCalledWith({
      kind: 'other',
      url: getUrl('a'),
    });
  });

  it('never replaces a newer page with a late response', async () => {
    const { session, deferPage, visitPage, getShownUrl } = createTestSession();
    const respond = deferPage('slow');
    session.navigate({ url: getUrl('slow') });
    await visitPage('fast');
    await respond();
    expect(getShownUrl()).toBe(getUrl('fast'));
  });

  it('aborts the request of a stopped load', () => {
    const { http, session, deferPage } = createTestSession();
    deferPage('slow');
    session.navigate({ url: getUrl('slow') });
    session.stopLoading();
    expect(http.requests[0].signal?.aborted).toBe(true);
  });

  it('emits no event for a stopped load', async () => {
    const { events, session, deferPage } = createTestSession();
    const respond = deferPage('slow');
    session.navigate({ url: getUrl('slow') });
    session.stopLoading();
    await respond();
    expect(events.onLoadCommit).not.toHaveBeenCalled();
    expect(events.onLoadFail).not.toHaveBeenCalled();
  });
});

describe('back and forward', () => {
  it('goes back without a request', async () => {
    const { http, session, visitPage, getShownUrl } = createTestSession();
    await visitPage('a');
    await visitPage('b');
    session.goBack();
    expect(getShownUrl()).toBe(getUrl('a'));
    expect(http.requests).toHaveLength(2);
  });

  it('drops the forward stack on a new visit', async () => {
    const { session, visitPage, getNavigationState } = createTestSession();
    await visitPage('a');
    await visitPage('b');
    session.goBack();
    await visitPage('c');
    expect(getNavigationState()).toEqual({
      canGoBack: true,
      canGoForward: false,
    });
  });

  it('keeps the forward stack on reload', async () => {
    const { session, visitPage, getNavigationState } = createTestSession();
    await visitPage('a');
    await visitPage('b');
    session.goBack();
    session.reload();
    await flushPromises();
    expect(getNavigationState()).toEqual({
      canGoBack: false,
      canGoForward: true,
    });
  });

  it('adds no entry for a link to the current address', async () => {
    const { visitPage, getNavigationState } = createTestSession();
    await visitPage('a');
    await visitPage('a');
    expect(getNavigationState().canGoBack).toBe(false);
  });

  it('restores the saved scroll anchor', async () => {
    const { session, visitPage, getShownPage } = createTestSession();
    const scrollAnchor = { blockIndex: 1, offset: 12 };
    await visitPage('a', ANCHORED_PAGE);
    session.saveScrollAnchor(getShownPage().entry, scrollAnchor);
    await visitPage('b');
    session.goBack();
    expect(getShownPage().viewState.scrollAnchor).toEqual(scrollAnchor);
  });

  it('bounds the back stack', async () => {
    const { session, visitPage, getShownUrl, getNavigationState } =
      createTestSession();
    for (let index = 0; index <= MAX_BACK_ENTRY_COUNT + 1; index++) {
      await visitPage(index);
    }
    while (getNavigationState().canGoBack) {
      session.goBack();
      await flushPromises();
    }
    expect(getShownUrl()).toBe(getUrl(1));
  });
});

describe('cache', () => {
  it('requests only the page that the count limit evicted', async () => {
    const { http, session, visitPage } = createTestSession();
    for (let index = 0; index <= MAX_CACHED_DOCUMENT_COUNT; index++) {
      await visitPage(index);
    }
    http.requests.length = 0;
    for (let index = 0; index < MAX_CACHED_DOCUMENT_COUNT; index++) {
      session.goBack();
    }
    expect(http.requests.map(({ url }) => url)).toEqual([getUrl(0)]);
  });

  it('evicts earlier pages above the byte limit', async () => {
    const { http, session, visitPage } = createTestSession();
    const bytes = new Uint8Array(MAX_CACHED_BYTE_COUNT);
    http.setHandler(getUrl('large'), () => ({
      bytes,
      contentType: 'image/png',
    }));
    await visitPage('a');
    session.navigate({ url: getUrl('large') });
    await flushPromises();
    session.goBack();
    expect(http.requests.at(-1)?.url).toBe(getUrl('a'));
  });
});

describe('fragments', () => {
  it('scrolls to the anchor without a request or a commit', async () => {
    const { http, events, session, visitPage, getShownPage } =
      createTestSession();
    await visitPage('a', ANCHORED_PAGE);
    session.navigate({ url: getUrl('a#end') });
    expect(getShownPage().viewState.scrollAnchor?.blockIndex).toBe(1);
    expect(http.requests).toHaveLength(1);
    expect(events.onLoadCommit).toHaveBeenCalledTimes(1);
  });

  it('goes back to the position before the jump', async () => {
    const { session, visitPage, getShownUrl } = createTestSession();
    await visitPage('a', ANCHORED_PAGE);
    session.navigate({ url: getUrl('a#end') });
    session.goBack();
    expect(getShownUrl()).toBe(getUrl('a'));
  });

  it('expands the section that holds the anchor', async () => {
    const { session, visitPage, getShownPage } = createTestSession();
    await visitPage(
      'a',
      '<p>Text<details><summary>More</summary><p>First<p id="end">End</details>',
    );
    session.navigate({ url: getUrl('a#end') });
    expect(getShownPage().viewState.pageState.expandedSectionIds.size).toBe(1);
  });

  it('ignores a missing anchor', async () => {
    const { session, visitPage, getShownUrl } = createTestSession();
    await visitPage('a', ANCHORED_PAGE);
    session.navigate({ url: getUrl('a#missing') });
    expect(getShownUrl()).toBe(getUrl('a'));
  });
});
