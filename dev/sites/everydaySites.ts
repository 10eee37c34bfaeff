import {
  bowlIcon,
  busIcon,
  cloudIcon,
  newspaperIcon,
  podiumIcon,
  wavesIcon,
} from './favicons';
import {
  harbourPicture,
  soupPicture,
  sunAndCloudPicture,
  tideCurvePicture,
} from './pictures';
import {
  renderFigure,
  renderTable,
  servePage,
  servePicture,
  type SampleSite,
} from './responses';

export const tidesSite: SampleSite = {
  '/': servePage(
    'Tide times',
    `<p><strong>Low water</strong> at 10:24, then rising until 16:37.</p>
${renderFigure('/curve.png', 'North Harbour, midnight to midnight')}
${renderTable(
  ['Tide', 'Time', 'Height'],
  [
    ['High', '04:12', '4.6 m'],
    ['Low', '10:24', '0.8 m'],
    ['High', '16:37', '4.8 m'],
    ['Low', '22:49', '0.7 m'],
  ],
)}
<p><a href="https://example.org/">Why tides come twice a day</a></p>`,
  ),
  '/curve.png': servePicture(tideCurvePicture),
  '/icon.png': servePicture(wavesIcon),
};

export const transitSite: SampleSite = {
  '/': servePage(
    'Live departures',
    `<p>From <strong>Market Square</strong>, stop B</p>
${renderTable(
  ['Bus', 'To', 'Due'],
  [
    ['12', 'Harbour', '2 min'],
    ['4', 'Station', '6 min'],
    ['31', 'Airport', '11 min'],
    ['12', 'Harbour', '17 min'],
  ],
)}
<p><a href="/notices">Service notices</a></p>`,
  ),
  '/notices': servePage(
    'Service notices',
    `<h2>Route 4</h2><p>Mill Lane is closed until Friday. Use the stop on Bridge Street.</p>
<h2>Route 31</h2><p>Night buses now run every 30 minutes.</p>`,
  ),
  '/icon.png': servePicture(busIcon),
};

export const newsSite: SampleSite = {
  '/': servePage(
    'Morning news',
    `<h2><a href="/lighthouse">Lighthouse reopens after two years</a></h2>
${renderFigure('/harbour.png', 'The north pier at dawn')}
<h2><a href="https://transit.example/notices">Night buses double to the airport</a></h2>
<p>Route 31 now runs every half hour.</p>
<h2><a href="https://scores.example/">Late goal keeps Harbour top</a></h2>
<p>A header in the 88th minute settled the derby.</p>`,
  ),
  '/lighthouse': servePage(
    'Lighthouse reopens after two years',
    `<article>
<p>The lighthouse on the north pier welcomed visitors again on Saturday, two
years after a winter storm cracked its lantern and flooded the stairwell.</p>
${renderFigure('/harbour.png', 'The north pier at dawn')}
<p>Volunteers cleaned each of the 212 prisms by hand, and the harbour's own
workshop cast a new rail for the gallery. The lamp is now electric, but it keeps
its old signal of two white flashes every ten seconds.</p>
<p>Tours leave from the foot of the pier on the hour, and entry is free until
the end of the month. The causeway floods around high water, so check the
<a href="https://tides.example/">tide times</a> before you set out, and wear
shoes that can manage 94 steps.</p>
</article>`,
  ),
  '/harbour.png': servePicture(harbourPicture),
  '/icon.png': servePicture(newspaperIcon),
};

export const recipesSite: SampleSite = {
  '/': servePage(
    'Weeknight recipes',
    `<h2>Tomato and lentil soup</h2>
${renderFigure('/soup.png', 'Serves four, in 30 minutes')}
<h3>Ingredients</h3>
<ul><li>1 onion</li><li>2 carrots</li><li>150 g red lentils</li>
<li>400 g chopped tomatoes</li><li>1 litre stock</li></ul>
<h3>Method</h3>
<ol><li>Soften the chopped onion and carrots in oil.</li>
<li>Add the rest and simmer for <strong>20 minutes</strong>.</li>
<li>Blend, season and top with basil.</li></ol>`,
  ),
  '/soup.png': servePicture(soupPicture),
  '/icon.png': servePicture(bowlIcon),
};

export const scoresSite: SampleSite = {
  '/': servePage(
    'Live scores',
    `<p>Harbour <strong>2–1</strong> Millside<br><em>Full time</em></p>
<p>Old Town <strong>0–0</strong> Rovers<br><em>63rd minute</em></p>
<h2>Coast League</h2>
${renderTable(
  ['Team', 'Games', 'Points'],
  [
    ['Harbour', '12', '28'],
    ['Rovers', '11', '24'],
    ['Millside', '12', '19'],
    ['Old Town', '11', '13'],
  ],
)}`,
  ),
  '/icon.png': servePicture(podiumIcon),
};

export const weatherSite: SampleSite = {
  '/': servePage(
    'Weather today',
    `<p><strong>17°</strong> with sunny spells. Rain arrives after dark.</p>
${renderFigure('/sky.png', 'A light breeze from the west')}
${renderTable(
  ['Time', 'Temp', 'Rain'],
  [
    ['12:00', '17°', '5%'],
    ['15:00', '19°', '10%'],
    ['18:00', '16°', '30%'],
    ['21:00', '13°', '80%'],
  ],
)}`,
  ),
  '/sky.png': servePicture(sunAndCloudPicture),
  '/icon.png': servePicture(cloudIcon),
};
