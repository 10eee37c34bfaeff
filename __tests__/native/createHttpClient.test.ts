// axios and React Native's XMLHttpRequest are real. The tests play the native
// networking module.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// axios looks for XMLHttpRequest when it loads.
global.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
const { createHttpClient } = require('../../src/native/createHttpClient');

const { Networking } = NativeModules;
const REQUEST_ID = 1;
const PAGE_URL = 'https://example.org/';

beforeEach(() => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  Networking.abortRequest.mockReset();
  Networking.sendRequest.mockReset();
  Networking.sendRequest.mockImplementation((_, setId) => setId(REQUEST_ID));
});

/** `result` resolves to the response or to the error. */
async function startRequest(overrides = {}) {
  const result = createHttpClient()
    .sendRequest({
      url: PAGE_URL,
      accept: 'text/html',
      withCookies: true,
      maxByteCount: 100,
      timeoutMs: 20_000,
      ...overrides,
    })
    .catch(error => error);
  await jest.advanceTimersByTimeAsync(0);
  return { result, nativeRequest: Networking.sendRequest.mock.lastCall?.[0] };
}

function emitNativeEvent(name, ...values) {
  DeviceEventEmitter.emit(name, [REQUEST_ID, ...values]);
}

function sendResponse({
  status = 200,
  headers = {},
  url = PAGE_URL,
  body = '',
}) {
  emitNativeEvent('didReceiveNetworkResponse', status, headers, url);
  emitNativeEvent(
    'didReceiveNetworkData',
    Buffer.from(body).toString('base64'),
  );
  emitNativeEvent('didCompleteNetworkResponse', null);
}

it('resolves to the bytes, the content type and the final URL', async () => {
  const { result } = await startRequest();

  sendResponse({
    headers: { 'Content-Type': 'text/html' },
    url: 'https://example.org/moved',
    body: 'hi',
  });

  expect(await result).toEqual({
    url: 'https://example.org/moved',
    status: 200,
    contentType: 'text/html',
    bytes: new Uint8Array([104, 105]),
  });
});

it('resolves for an error status with an empty body', async () => {
  const { result } = await startRequest();

  sendResponse({ status: 404 });

  expect(await result).toMatchObject({
    status: 404,
    contentType: null,
    bytes: new Uint8Array(),
  });
});

it.each([true, false])('passes on withCookies: %s', async withCookies => {
  const { result, nativeRequest } = await startRequest({ withCookies });
  sendResponse({});
  await result;

  expect(nativeRequest.withCredentials).toBe(withCookies);
});

it.each(['q=rain+boots', ''])('posts the form body "%s"', async formBody => {
  const { result, nativeRequest } = await startRequest({ formBody });
  sendResponse({});
  await result;

  expect(nativeRequest.method).toBe('POST');
  expect(nativeRequest.data.string ?? '').toBe(formBody);
  expect(nativeRequest.headers['content-type']).toBe(
    'application/x-www-form-urlencoded',
  );
});

it.each([
  ['android', '100'],
  ['ios', undefined],
])('on %s sets the byte limit header to %s', async (os, expectedValue) => {
  jest.replaceProperty(Platform, 'OS', os);
  const { result, nativeRequest } = await startRequest();
  sendResponse({});
  await result;

  expect(nativeRequest.headers['x-porthole-max-byte-count']).toBe(
    expectedValue,
  );
});

it.each(['certificate', 'unknownHost', 'timeout', 'tooLarge', 'other'])(
  "rejects with the Android interceptor's kind %s",
  async kind => {
    const { result } = await startRequest();

    sendResponse({ status: 502, headers: { 'x-porthole-error-kind': kind } });

    expect((await result).kind).toBe(kind);
  },
);

it('rejects a native failure with kind other', async () => {
  const { result } = await startRequest();

  emitNativeEvent('didCompleteNetworkResponse', 'Connection reset');

  expect((await result).kind).toBe('other');
});

it('aborts after timeoutMs', async () => {
  const { result } = await startRequest();

  await jest.advanceTimersByTimeAsync(20_000);

  expect((await result).kind).toBe('timeout');
  expect(Networking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});

it.each([
  ['received', 101, -1],
  ['announced', 1, 101],
])('aborts when the %s size exceeds the limit', async (_, loaded, total) => {
  const { result } = await startRequest();

  emitNativeEvent('didReceiveNetworkDataProgress', loaded, total);

  expect((await result).kind).toBe('tooLarge');
  expect(Networking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});

it.each([
  [100, undefined],
  [101, 'tooLarge'],
])('gives a body of %i bytes the error kind %s', async (byteCount, kind) => {
  const { result } = await startRequest();

  sendResponse({ body: 'x'.repeat(byteCount) });

  expect((await result).kind).toBe(kind);
});

it("aborts on the caller's signal", async () => {
  const controller = new AbortController();
  const { result } = await startRequest({ signal: controller.signal });

  controller.abort();

  expect((await result).kind).toBe('other');
  expect(Networking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});

it('sends nothing if the signal is already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  await startRequest({ signal: controller.signal });

  expect(Networking.sendRequest).not.toHaveBeenCalled();
});
