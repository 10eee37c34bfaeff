import {
  MAX_REFRESH_COUNT,
  MAX_REFRESH_DELAY_SECONDS,
} from '../../src/page/session/BrowseSession';
import { createTestSession, getUrl } from './createTestSession';

jest.useFakeTimers();

function createRefreshPage(delaySeconds: number, targetName: string) {
  return `<meta http-equiv="refresh" content="${delaySeconds}; url=/${targetName}"><p>Moved`;
}

it('commits only the target of an immediate refresh', async () => {
  const { http, events, visitPage } = createTestSession();
  http.setPage(getUrl('b'), '<p>Target');
  await visitPage('a', createRefreshPage(0, 'b'));
  expect(events.onLoadCommit.mock.calls).toMatchObject([
    [{ url: getUrl('b') }],
  ]);
});

it('replaces the page after a short delay', async () => {
  const { http, visitPage, getShownUrl, getNavigationState } =
    createTestSession();
  http.setPage(getUrl('b'), '<p>Target');
  await visitPage('a', createRefreshPage(3, 'b'));
  expect(getShownUrl()).toBe(getUrl('a'));
  await jest.advanceTimersByTimeAsync(3000);
  expect(getShownUrl()).toBe(getUrl('b'));
  expect(getNavigationState().canGoBack).toBe(false);
});

it('does not follow a long delay', async () => {
  const { http, visitPage } = createTestSession();
  await visitPage('a', createRefreshPage(MAX_REFRESH_DELAY_SECONDS + 1, 'b'));
  await jest.runAllTimersAsync();
  expect(http.requests).toHaveLength(1);
});

it('cancels the refresh when the user leaves the page', async () => {
  const { visitPage, http } = createTestSession();
  await visitPage('a', createRefreshPage(3, 'b'));
  await visitPage('c');
  await jest.runAllTimersAsync();
  expect(http.requests.map(({ url }) => url)).toEqual([
    getUrl('a'),
    getUrl('c'),
  ]);
});

it.each([0, 1])('stops a loop with a delay of %d s', async delaySeconds => {
  const { http, events, visitPage } = createTestSession();
  http.setPage(getUrl('b'), createRefreshPage(delaySeconds, 'a'));
  await visitPage('a', createRefreshPage(delaySeconds, 'b'));
  await jest.runAllTimersAsync();
  expect(events.onLoadFail.mock.calls).toMatchObject([
    [{ kind: 'tooManyRedirects' }],
  ]);
  expect(http.requests).toHaveLength(MAX_REFRESH_COUNT + 1);
});
