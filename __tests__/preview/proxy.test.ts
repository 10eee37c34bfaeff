/** @jest-environment node */
import { once } from 'node:events';
import { createServer, request as createRequest } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { createPageFetcher } from '../../dev/server/createPageFetcher';
import { createProxyMiddleware } from '../../dev/server/createProxyMiddleware';
import {
  PROXY_CLEAR_COOKIES_PATH,
  PROXY_REQUEST_PATH,
  PROXY_RESULT_HEADER,
} from '../../dev/server/proxyProtocol';

let server;
afterEach(() => server.close());

/** `fetchFromInternet` stands in for the web, so no test leaves loopback. */
async function startProxy(fetchFromInternet = null) {
  const middleware = createProxyMiddleware(
    createPageFetcher(fetchFromInternet),
  );
  server = createServer((request, response) =>
    middleware(request, response, () => response.writeHead(404).end()),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
}

function sendPost(path, body, headers = {}) {
  const origin = `http://127.0.0.1:${server.address().port}`;
  return createRequest(origin + path, {
    method: 'POST',
    headers: { origin, ...headers },
    agent: false,
  }).end(JSON.stringify(body));
}

async function post(path, body, headers = {}) {
  const [response] = await once(sendPost(path, body, headers), 'response');
  return {
    proxyStatus: response.statusCode,
    ...JSON.parse(response.headers[PROXY_RESULT_HEADER] ?? '{}'),
    body: await readText(response),
  };
}

function createBody(url, fields = {}) {
  const defaults = { accept: '*/*', cookieJarId: 'watch', maxByteCount: 1e6 };
  return { url, ...defaults, ...fields };
}

function loadUrl(url, fields = {}) {
  return post(PROXY_REQUEST_PATH, createBody(url, fields));
}

describe('request checks', () => {
  beforeEach(() => startProxy());

  it.each([
    ['another origin', { origin: 'https://other.example' }],
    ['an opaque origin', { origin: 'null' }],
    ['another host', { host: 'other.example', origin: 'http://other.example' }],
  ])('rejects %s', async (_name, headers) => {
    const body = createBody('https://example.org/');
    const result = await post(PROXY_REQUEST_PATH, body, headers);
    expect(result.proxyStatus).toBe(403);
  });

  it('rejects a body without a URL', async () => {
    expect((await post(PROXY_REQUEST_PATH, {})).proxyStatus).toBe(400);
  });
});

describe('cookies', () => {
  let signInResult;
  beforeEach(async () => {
    await startProxy();
    signInResult = await loadUrl('https://cookie.example/sign-in', {
      formBody: '',
    });
  });

  it('sends a cookie that a redirect sets to its target', () => {
    expect(signInResult).toMatchObject({
      url: 'https://cookie.example/',
      body: expect.stringContaining('signed in'),
    });
  });

  it.each(['phone', null])('sends none with cookieJarId %p', async id => {
    const result = await loadUrl('https://cookie.example/', {
      cookieJarId: id,
    });
    expect(result.body).toContain('signed out');
  });

  it('sends none after the jar is cleared', async () => {
    await post(PROXY_CLEAR_COOKIES_PATH, { cookieJarId: 'watch' });
    const result = await loadUrl('https://cookie.example/');
    expect(result.body).toContain('signed out');
  });
});

describe('requests to the internet', () => {
  const SITE_URL = 'https://site.test/';

  function createRedirect(status, location) {
    return new Response(null, { status, headers: { location } });
  }

  function rejectWithCode(code) {
    return Promise.reject(new TypeError('fetch failed', { cause: { code } }));
  }

  it('fail as an unknown host while the internet is off', async () => {
    await startProxy();
    expect((await loadUrl(SITE_URL)).errorKind).toBe('unknownHost');
  });

  it('are not sent for a sample host', async () => {
    const fetchFromInternet = jest.fn();
    await startProxy(fetchFromInternet);
    await loadUrl('https://unknown.example/');
    expect(fetchFromInternet).not.toHaveBeenCalled();
  });

  it('fall back to sample results for an unreachable default provider', async () => {
    await startProxy(() => rejectWithCode('ENOTFOUND'));
    const result = await loadUrl('https://html.duckduckgo.com/html/?q=boots');
    expect(result.body).toContain('Sample results');
  });

  it.each([
    ['ENOTFOUND', 'unknownHost'],
    ['CERT_HAS_EXPIRED', 'certificate'],
    ['ERR_TLS_CERT_ALTNAME_INVALID', 'certificate'],
    ['UND_ERR_CONNECT_TIMEOUT', 'timeout'],
    ['ECONNRESET', 'other'],
  ])('report %s as %s', async (code, errorKind) => {
    await startProxy(() => rejectWithCode(code));
    expect((await loadUrl(SITE_URL)).errorKind).toBe(errorKind);
  });

  it('fail above maxByteCount', async () => {
    await startProxy(async () => new Response('12345'));
    const result = await loadUrl(SITE_URL, { maxByteCount: 4 });
    expect(result.errorKind).toBe('tooLarge');
  });

  it.each([
    [302, 'GET'],
    [307, 'POST'],
  ])('follow a %i after a POST with a %s', async (status, method) => {
    await startProxy(async request =>
      request.url === SITE_URL
        ? createRedirect(status, '/next')
        : new Response(request.method),
    );
    expect((await loadUrl(SITE_URL, { formBody: 'a=1' })).body).toBe(method);
  });

  it.each([
    ['a redirect loop', SITE_URL],
    ['a redirect to another scheme', 'ftp://site.test/'],
  ])('fail on %s', async (_name, location) => {
    await startProxy(async request =>
      request.url === SITE_URL ? createRedirect(302, location) : new Response(),
    );
    expect((await loadUrl(SITE_URL)).errorKind).toBe('other');
  });

  it('are aborted when the preview disconnects', async () => {
    let onRequest;
    const requestSent = new Promise(resolve => (onRequest = resolve));
    await startProxy(request => new Promise(() => onRequest(request)));
    const clientRequest = sendPost(PROXY_REQUEST_PATH, createBody(SITE_URL));
    const { signal } = await requestSent;

    clientRequest.on('error', () => {}).destroy();

    await once(signal, 'abort');
    expect(signal.aborted).toBe(true);
  });
});
