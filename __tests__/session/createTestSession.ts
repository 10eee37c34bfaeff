import { createFakeHttpClient } from '../../dev/fakes/createFakeHttpClient';
import { BrowseSession } from '../../src/page/session/BrowseSession';
import type { ShownPage } from '../../src/page/session/shownPage';

export function getUrl(name: string | number) {
  return `https://example.org/${name}`;
}

/** A session on a fake HTTP client. Needs Jest's fake timers. */
export function createTestSession() {
  const http = createFakeHttpClient();
  const events = {
    onLoadStart: jest.fn(),
    onLoadCommit: jest.fn(),
    onLoadFail: jest.fn(),
    onNavigationStateChange: jest.fn(),
    onShowPage: jest.fn<void, [ShownPage]>(),
  };
  const session = new BrowseSession(http, events);
  const getShownPage = () => events.onShowPage.mock.lastCall![0];

  return {
    http,
    events,
    session,
    getShownPage,
    getShownUrl: () => getShownPage().entry.request.url,
    getNavigationState: () => events.onNavigationStateChange.mock.lastCall[0],
    /** Serves `html` at `getUrl(name)` and loads it. */
    async visitPage(name: string | number, html = `<p>Page ${name}</p>`) {
      http.setPage(getUrl(name), html);
      session.navigate({ url: getUrl(name) });
      await flushPromises();
    },
    async postForm(name: string) {
      http.setPage(getUrl(name), '<p>Sent</p>');
      session.navigate({ url: getUrl(name), formBody: 'a=1' });
      await flushPromises();
    },
    /** Returns the function that answers the pending request for `getUrl(name)`. */
    deferPage(name: string) {
      let respond = () => {};
      const response = { bytes: new TextEncoder().encode('<p>Late</p>') };
      http.setHandler(
        getUrl(name),
        () => new Promise(resolve => (respond = () => resolve(response))),
      );
      return async () => {
        respond();
        await flushPromises();
      };
    },
  };
}

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}
