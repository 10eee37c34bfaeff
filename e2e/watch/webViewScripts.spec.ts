// Runs the scripts that WebViewRenderer injects in Chromium, the engine of
// Android's WebView. Playwright answers every request.
import { expect, test, type Page } from '@playwright/test';
import { parsePageMessage } from '../../apps/watch/src/components/browser/webview/pageMessages';
import {
  createPageDetailsScript,
  createPageHtmlScript,
  createPageStyleScript,
  createScrollScript,
} from '../../apps/watch/src/components/browser/webview/pageScripts';

const ORIGIN = 'http://127.0.0.1';
const STRICT_POLICY = { 'content-security-policy': "default-src 'none'" };
const PARAGRAPH = `<p>${'Tides rise and fall twice a day. '.repeat(20)}</p>`;

test.use({ viewport: { width: 200, height: 200 } });

/** Returns the parsed messages that the page posts. `/pending.png` never loads. */
async function openDocument(page: Page, html: string, headers = {}) {
  const messages: unknown[] = [];
  await page.exposeFunction('postToApp', (data: string) => {
    messages.push(parsePageMessage(data));
  });
  await page.addInitScript(
    'window.ReactNativeWebView = { postMessage: data => postToApp(data) }',
  );
  await page.route('**/*', route =>
    route.fulfill({
      contentType: 'text/html',
      headers,
      body: `<!doctype html>${html}`,
    }),
  );
  await page.route('**/pending.png', () => {});
  await page.goto(`${ORIGIN}/news/today.html`, { waitUntil: 'commit' });
  return messages;
}

async function readDetails(page: Page, html: string, headers = {}) {
  const messages = await openDocument(page, html, headers);
  await page.evaluate(createPageDetailsScript('token'));
  await expect.poll(() => messages).toHaveLength(1);
  return messages[0];
}

async function runAfterLoad(page: Page, script: string) {
  await page.waitForLoadState();
  await page.evaluate(script);
}

test.describe('page details', () => {
  test('has the title and absolute icon links', async ({ page }) => {
    const details = await readDetails(
      page,
      `<title>Tides</title><link rel="Shortcut Icon" href="a.png">
       <link rel="canonical" href="/"><link rel="apple-touch-icon" href="/b.png">`,
    );

    expect(details).toEqual({
      type: 'pageDetails',
      token: 'token',
      title: 'Tides',
      iconUrls: [`${ORIGIN}/news/a.png`, `${ORIGIN}/b.png`],
      hasArticle: false,
    });
  });

  test('has a title that is set on load', async ({ page }) => {
    const html = `<title>Loading</title><script>onload = () => (document.title = 'Inbox')</script>`;

    expect(await readDetails(page, html)).toMatchObject({ title: 'Inbox' });
  });

  test('detects an article', async ({ page }) => {
    expect(await readDetails(page, PARAGRAPH)).toMatchObject({
      hasArticle: true,
    });
  });

  test('arrives although an image never loads', async ({ page }) => {
    const html = '<title>Tides</title><img src="pending.png">';

    expect(await readDetails(page, html)).toMatchObject({ title: 'Tides' });
  });

  test('arrives under a content security policy', async ({ page }) => {
    const details = await readDetails(
      page,
      '<title>Tides</title>',
      STRICT_POLICY,
    );

    expect(details).toMatchObject({ title: 'Tides' });
  });

  test('stays valid with a long title and many icons', async ({ page }) => {
    const html = `<title>${'a'.repeat(5_000)}</title>${'<link rel=icon href=a.png>'.repeat(50)}`;

    expect(await readDetails(page, html)).toMatchObject({ token: 'token' });
  });

  test('is not posted by a document that is not a web page', async ({
    page,
  }) => {
    await page.clock.install();
    await page.goto('about:blank');
    await page.evaluate(
      'count = 0; ReactNativeWebView = { postMessage: () => count++ }',
    );

    await page.evaluate(createPageDetailsScript('token'));
    await page.clock.runFor(5_000);

    expect(await page.evaluate('count')).toBe(0);
  });
});

test('page HTML has what scripts wrote, without scripts and styles', async ({
  page,
}) => {
  const messages = await openDocument(
    page,
    `<style>p { margin: 0 }</style><p></p><script>document.querySelector('p').append('Tides')</script>`,
  );

  await runAfterLoad(page, createPageHtmlScript('token'));

  const html = '<html><head></head><body><p>Tides</p></body></html>';
  await expect
    .poll(() => messages)
    .toEqual([{ type: 'pageHtml', token: 'token', html }]);
});

test.describe('scrolling', () => {
  const PANE =
    '<div id="pane" style="height: 180px; overflow: auto"><p style="height: 900px">';

  test('moves the document at once despite smooth scrolling', async ({
    page,
  }) => {
    await openDocument(
      page,
      '<html style="scroll-behavior: smooth; height: 900px">',
    );

    await runAfterLoad(page, createScrollScript(40));

    expect(await page.evaluate('scrollY')).toBe(40);
  });

  test('moves the container at the centre', async ({ page }) => {
    await openDocument(page, PANE);

    await runAfterLoad(page, createScrollScript(40));

    expect(await page.evaluate('pane.scrollTop')).toBe(40);
  });

  test('moves the document once the container is at its end', async ({
    page,
  }) => {
    await openDocument(page, `<body style="height: 900px">${PANE}`);
    await runAfterLoad(page, 'pane.scrollTop = 9999');

    await page.evaluate(createScrollScript(40));

    expect(await page.evaluate('scrollY')).toBe(40);
  });
});

test.describe('page style under a content security policy', () => {
  for (const [isScreenRound, padding] of [
    [true, '0px 16px 70px'],
    [false, '0px'],
  ] as const) {
    test(`pads by ${padding} if isScreenRound is ${isScreenRound}`, async ({
      page,
    }) => {
      await openDocument(page, PARAGRAPH, STRICT_POLICY);

      await page.evaluate(
        createPageStyleScript({ isScreenRound, imagesEnabled: true }),
      );

      await expect(page.locator('html')).toHaveCSS('padding', padding);
    });
  }

  test('hides images when they are turned off', async ({ page }) => {
    await openDocument(page, '<img alt="Moon">', STRICT_POLICY);

    await page.evaluate(
      createPageStyleScript({ isScreenRound: false, imagesEnabled: false }),
    );

    await expect(page.locator('img')).toHaveCSS('display', 'none');
  });
});
