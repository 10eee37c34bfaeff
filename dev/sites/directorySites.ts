import { globeIcon } from './favicons';
import {
  createHtmlResponse,
  escapeHtml,
  servePage,
  servePicture,
  type SampleSite,
} from './responses';

const LISTINGS = [
  ['example.org', 'Why tides come twice a day', 'The Moon and two bulges.'],
  ['weather.example', 'Weather today', 'Sunny spells, with rain after dark.'],
  ['tides.example', 'Tide times', 'High and low water at North Harbour.'],
  ['transit.example', 'Live departures', 'The next buses from Market Square.'],
  ['news.example', 'Morning news', 'The lighthouse reopens after two years.'],
  ['recipes.example', 'Weeknight recipes', 'Tomato and lentil soup.'],
  ['scores.example', 'Live scores', 'Results and the Coast League table.'],
  ['form.example', 'Book a ferry', 'A form with every kind of field.'],
  ['cookie.example', 'Harbour Club', 'A sign-in that sets a cookie.'],
  ['slow.example', 'A slow page', 'It takes four seconds to load.'],
];

export const linksSite: SampleSite = {
  '/': servePage(
    'Sample sites',
    LISTINGS.map(
      ([host, title]) => `<p><a href="https://${host}/">${title}</a></p>`,
    ).join(''),
  ),
  '/icon.png': servePicture(globeIcon),
};

/** Answers for the default search provider when that is unreachable. */
export const searchSite: SampleSite = {
  '/html/': request => {
    const query = new URL(request.url).searchParams.get('q') ?? '';
    const results = LISTINGS.map(
      ([host, title, summary]) =>
        `<h2><a href="https://${host}/">${title}</a></h2><p>${summary}</p>`,
    );
    return createHtmlResponse(
      `${query} (sample results)`,
      `<h1>Sample results</h1>
<p>For <strong>${escapeHtml(query)}</strong>. The real search is out of reach.</p>
${results.join('')}`,
    );
  },
  '/icon.png': servePicture(globeIcon),
};
