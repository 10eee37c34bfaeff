import { expect, test } from '../support/fixtures';
import type { TestResponse } from '../support/Network';
import {
  getHeading,
  getLink,
  openBrowser,
  openSheet,
  scrollUntilMounted,
  tapSheetButton,
} from '../support/openBrowser';

const BLOCKS_PAGE = `<nav><a href="/">Home</a> <a href="/tides">Tide tables</a> <a href="/contact">Contact</a></nav>
<main><h1>Knots</h1>
<p>A <b>bowline</b> makes a <i>fixed</i> loop<sup>1</sup>, unlike <code>slip()</code>.</p>
<ol><li>Form a loop<ul><li>Small and flat<li>Near the end</ul><li>Pass the end through it<p>Then pull.</ol>
<blockquote>If you can't tie knots, tie lots.</blockquote>
<pre>rope.tie({
  knot: 'bowline',
});</pre><hr>
<table><tr><th>Knot<th>Strength<tr><td>Bowline<td>65%<tr><td>Figure eight<td>80%</table>
<dl><dt>Bight<dd>A bend in a rope.</dl>
<img src="/missing.png" alt="A bowline around a post">
<p dir="rtl">هذه عقدة قوية وسهلة الفك، يستخدمها البحارة كثيرا.</p></main>`;

const FAILURES: Record<string, TestResponse> = {
  timeout: { errorKind: 'timeout' },
  'unknown-host': { errorKind: 'unknownHost' },
  certificate: { errorKind: 'certificate' },
  'too-large': { errorKind: 'tooLarge' },
  connection: { errorKind: 'other' },
  'not-found': { status: 404 },
  empty: { body: '' },
  'unsupported-file': { body: '%PDF-', contentType: 'application/pdf' },
  'redirect-loop': {
    body: '<meta http-equiv="refresh" content="0; url=/next">',
    finalUrl: 'https://site.example/',
  },
  'needs-javascript': {
    body: '<div id="app"></div><script src="/app.js"></script>',
  },
  truncated: { body: `<p>The start of the page.</p>${'<div>'.repeat(600)}` },
};

test('article, sheet and reader mode', async ({
  openWatch,
  captureScreenshot,
}) => {
  const watch = await openBrowser(openWatch, 'example.org', {
    hasSeenLoginTip: false,
  });
  await expect(watch.getButton(/Got it/)).toBeVisible();
  await captureScreenshot(watch, 'browser-login-tip');
  await watch.tapButton(/Got it/);
  await captureScreenshot(watch, 'browser-page');
  await watch.rotateCrown(170);
  await captureScreenshot(watch, 'browser-image');
  await openSheet(watch);
  await captureScreenshot(watch, 'browser-sheet');
  await watch.tapButton('Reader mode');
  await expect(getHeading(watch, 'Why tides come twice a day')).toBeVisible();
  await captureScreenshot(watch, 'browser-reader');
  await tapSheetButton(watch, 'Add bookmark');
  await captureScreenshot(watch, 'browser-bookmark-saved');
  await expect(watch.getText('Bookmark saved')).toBeHidden();
  await openSheet(watch);
  await captureScreenshot(watch, 'browser-reader-sheet');
});

test('reader mode during extraction', async ({
  openWatch,
  captureScreenshot,
}) => {
  const watch = await openBrowser(openWatch, 'example.org');
  await expect(getHeading(watch, 'Why tides come twice a day')).toBeVisible();
  await openSheet(watch);
  // Extraction starts in an animation frame, so without frames it stays pending.
  await watch.page.evaluate('void (requestAnimationFrame = () => 0)');
  await watch.tapButton('Reader mode');
  await expect(watch.getText('Finding the article…')).toBeVisible();
  await captureScreenshot(watch, 'browser-reader-loading');
});

test('block kinds on an insecure, long host', async ({
  openWatch,
  network,
  captureScreenshot,
}) => {
  const url = 'http://bank.example.com.login.example.net/';
  network.servePage(url, BLOCKS_PAGE);
  const watch = await openBrowser(openWatch, url);
  await watch.tapButton('Menu');
  await captureScreenshot(watch, 'browser-section');
  await watch.tapButton('Menu');
  for (const screenNumber of [1, 2, 3, 4, 5, 6]) {
    await captureScreenshot(watch, `browser-blocks-${screenNumber}`);
    await watch.rotateCrown(120);
  }
});

const TABLES = {
  timetable:
    '<h1>Buses</h1><table><tr><th>Bus<th>To<th>Due<tr><td>12<td>Harbour<td>2 min<tr><td>4<td>Old Town Station<td>6 min<tr><td>31<td>Airport<td>11 min</table>',
  scores:
    '<table><tr><th>Team<th>Games<th>Points<tr><td><a href="/a">Harbour</a><td>12<td>28<tr><td>Old Town<td>9<td>8<tr><td>Millside<td>12<td>19</table>',
  stacked:
    '<table><tr><th>Station<th>Direction<th>Status<tr><td>Northumberland<td>Southbound<td>Cancelled</table>',
  'right-to-left':
    '<table dir="rtl"><tr><th>المدينة<th>الحرارة<tr><td>القاهرة<td>31°<tr><td>عمان<td>27°</table>',
};

for (const [name, html] of Object.entries(TABLES)) {
  test(`table: ${name}`, async ({ openWatch, network, captureScreenshot }) => {
    network.servePage(/site\.example/, html);
    const watch = await openBrowser(openWatch, 'site.example');
    await expect(watch.page.getByTestId('page-list')).toBeVisible();
    await captureScreenshot(watch, `browser-table-${name}`);
  });
}

test('search results', async ({ openWatch, captureScreenshot }) => {
  const watch = await openBrowser(openWatch, 'rain boots');
  await expect(watch.page.getByRole('link').first()).toBeVisible();
  await captureScreenshot(watch, 'browser-results');
});

test('search that needs JavaScript', async ({
  openWatch,
  network,
  captureScreenshot,
}) => {
  network.servePage(/google\.com/, FAILURES['needs-javascript']);
  const watch = await openBrowser(
    openWatch,
    'https://www.google.com/search?q=tides',
  );
  await expect(watch.getButton('Search with DuckDuckGo')).toBeVisible();
  await captureScreenshot(watch, 'browser-search-needs-javascript');
});

test('form', async ({ openWatch, captureScreenshot }) => {
  const watch = await openBrowser(openWatch, 'form.example');
  await expect(watch.getButton('Name')).toBeVisible();
  await captureScreenshot(watch, 'browser-form-empty');
  await watch.tapButton('Name');
  await watch.submitSystemKeyboard('Ada');
  await watch.tapButton(/^Sailing/);
  await captureScreenshot(watch, 'browser-form-select');
  await watch.tap(watch.page.getByRole('radio', { name: '12:15' }));
  await captureScreenshot(watch, 'browser-form-edited');
  await scrollUntilMounted(watch, watch.getButton('Book'));
  await watch.rotateCrown(300);
  await captureScreenshot(watch, 'browser-form-end');
  await watch.tapButton('Book');
  await expect(getHeading(watch, 'Ferry booked')).toBeVisible();
  await tapSheetButton(watch, 'Reload');
  await captureScreenshot(watch, 'browser-form-resubmission');
});

test('loading and offline', async ({
  openWatch,
  network,
  captureScreenshot,
}) => {
  network.servePage('https://example.org/moon', () => new Promise(() => {}));
  const watch = await openBrowser(openWatch, 'example.org');
  await watch.tap(getLink(watch, 'Moon'));
  await captureScreenshot(watch, 'browser-loading');
  await watch.setFlightMode(true);
  await tapSheetButton(watch, 'Reload');
  await expect(watch.getText("You're offline")).toBeVisible();
  await captureScreenshot(watch, 'browser-offline');
  await openSheet(watch);
  await captureScreenshot(watch, 'browser-offline-sheet');
});

for (const [name, response] of Object.entries(FAILURES)) {
  test(`failure: ${name}`, async ({
    openWatch,
    network,
    captureScreenshot,
  }) => {
    network.servePage(/site\.example/, response);
    const watch = await openBrowser(openWatch, 'site.example');
    await expect(watch.getButton(/page actions$/)).toBeVisible();
    await expect(watch.page.getByRole('progressbar')).toHaveCount(0);
    await captureScreenshot(watch, `browser-failure-${name}`);
  });
}
