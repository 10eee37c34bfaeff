import { MAX_CACHED_DOCUMENT_COUNT } from '../../src/page/session/DocumentCache';
import { createTestSession, flushPromises, getUrl } from './createTestSession';

jest.useFakeTimers();

const RESUBMISSION = { kind: 'formResubmission', url: getUrl('order') };

it('asks before reloading a POST', async () => {
  const { http, events, session, postForm } = createTestSession();
  await postForm('order');
  session.reload();
  expect(events.onLoadFail).toHaveBeenCalledWith(RESUBMISSION);
  expect(http.requests).toHaveLength(1);
});

it('resends the same body once confirmed', async () => {
  const { http, session, postForm } = createTestSession();
  await postForm('order');
  session.reload();
  session.retryLoad();
  expect(http.requests.map(({ formBody }) => formBody)).toEqual(['a=1', 'a=1']);
});

it('asks before retrying a POST that did not answer', () => {
  const { events, session, deferPage } = createTestSession();
  deferPage('order');
  session.navigate({ url: getUrl('order'), formBody: 'a=1' });
  session.stopLoading();
  session.retryLoad();
  expect(events.onLoadFail).toHaveBeenCalledWith(RESUBMISSION);
});

it('reloads the target of a redirected POST with a GET', async () => {
  const { http, session } = createTestSession();
  http.setHandler(getUrl('order'), () => ({
    url: getUrl('receipt'),
    bytes: new TextEncoder().encode('<p>Thanks'),
  }));
  session.navigate({ url: getUrl('order'), formBody: 'a=1' });
  await flushPromises();
  session.reload();
  expect(http.requests[1].url).toBe(getUrl('receipt'));
  expect(http.requests[1].formBody).toBeUndefined();
});

it('goes back to a cached POST result without a request', async () => {
  const { http, session, postForm, visitPage, getShownUrl } =
    createTestSession();
  await postForm('order');
  await visitPage('next');
  session.goBack();
  expect(getShownUrl()).toBe(getUrl('order'));
  expect(http.requests).toHaveLength(2);
});

it('skips an evicted POST result when going back', async () => {
  const { session, postForm, visitPage, getShownUrl } = createTestSession();
  await visitPage('form');
  await postForm('order');
  for (let index = 0; index < MAX_CACHED_DOCUMENT_COUNT; index++) {
    await visitPage(index);
  }
  for (let index = 0; index < MAX_CACHED_DOCUMENT_COUNT; index++) {
    session.goBack();
  }
  await flushPromises();
  expect(getShownUrl()).toBe(getUrl('form'));
});
