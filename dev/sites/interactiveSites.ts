import { setTimeout as sleep } from 'node:timers/promises';
import { HttpError } from '../../src/services/HttpClient';
import { globeIcon, wavesIcon } from './favicons';
import {
  escapeHtml,
  servePage,
  servePicture,
  type RouteHandler,
  type SampleSite,
} from './responses';

const SLOW_PAGE_DELAY_MS = 4000;
/** Longer than the app's page timeout. */
const STALLED_PAGE_DELAY_MS = 60_000;

export const formSite: SampleSite = {
  '/': servePage(
    'Book a ferry',
    `<form method="post" action="/booking">
<input type="hidden" name="Route" value="North Harbour">
<p><label for="name">Name</label><input id="name" name="Name"></p>
<p><label for="sailing">Sailing</label><select id="sailing" name="Sailing">
<option>09:30</option><option>12:15</option><option>17:45</option></select></p>
<p><label><input type="radio" name="Ticket" value="Single" checked> Single</label>
<label><input type="radio" name="Ticket" value="Return"> Return</label></p>
<p><label><input type="checkbox" name="Bicycle" value="Yes"> Bicycle</label></p>
<button>Book</button>
</form>`,
  ),
  '/booking': async request => {
    const fields = [...new URLSearchParams(await request.text())].map(
      ([name, value]) =>
        `<dt>${escapeHtml(name)}</dt><dd>${escapeHtml(value)}</dd>`,
    );
    return servePage('Ferry booked', `<dl>${fields.join('')}</dl>`)(request);
  },
  '/icon.png': servePicture(wavesIcon),
};

const serveSignedOutPage = servePage(
  'Harbour Club',
  `<p>You are signed out</p>
<form method="post" action="/sign-in"><button>Sign in</button></form>`,
);
const serveSignedInPage = servePage(
  'Harbour Club',
  `<p>You are signed in</p>
<p>This site has set a cookie. Close the browser and come back to find it gone.</p>`,
);

export const cookieSite: SampleSite = {
  '/': request =>
    request.headers.get('cookie')?.includes('member=1')
      ? serveSignedInPage(request)
      : serveSignedOutPage(request),
  '/sign-in': () =>
    new Response(null, {
      status: 303,
      headers: { location: '/', 'set-cookie': 'member=1; Max-Age=86400' },
    }),
  '/icon.png': servePicture(globeIcon),
};

function serveSlowPage(delayMs: number): RouteHandler {
  return async request => {
    await sleep(delayMs, undefined, { signal: request.signal });
    return servePage(
      'A slow page',
      `<p>This page took ${delayMs / 1000} seconds.</p>
<p><a href="/timeout">A page that takes too long</a></p>
<p><a href="https://expired.example/">A site with an expired certificate</a></p>
<p><a href="https://unknown.example/">A site that does not exist</a></p>`,
    )(request);
  };
}

export const slowSite: SampleSite = {
  '/': serveSlowPage(SLOW_PAGE_DELAY_MS),
  '/timeout': serveSlowPage(STALLED_PAGE_DELAY_MS),
  '/icon.png': servePicture(globeIcon),
};

export const expiredCertificateSite: SampleSite = {
  '/': () => Promise.reject(new HttpError('certificate')),
};
