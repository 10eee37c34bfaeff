import { moonIcon } from './favicons';
import { moonlitSeaPicture, tidalBulgesPicture } from './pictures';
import {
  createHtmlResponse,
  renderFigure,
  servePage,
  servePicture,
  type SampleSite,
} from './responses';

const TIDES_ARTICLE = `
<article>
<h1>Why tides come twice a day</h1>
<p>The <a href="/moon">Moon</a> pulls hardest on the water nearest to it and
least on the water farthest away, so the ocean forms two bulges. As the
<a href="/rotation">Earth turns</a>, each coast passes through both of them.</p>
${renderFigure('/bulges.png', 'One bulge faces the Moon and one faces away.')}
<h2>The far bulge</h2>
<p>The bulge under the Moon surprises nobody. The second one does, until you
remember that the Moon pulls on the whole planet. It draws the solid Earth
toward itself a little more than it draws the ocean on the far side, and that
water is <em>left behind</em>.</p>
<h2>Fifty minutes late</h2>
<p>While the Earth makes one turn, the Moon moves on along its orbit. A beach
needs about 24 hours and 50 minutes to face it again, so tomorrow's high water
arrives later than today's, and a morning swim becomes a lunchtime swim within
the week.</p>
<h2>Springs and neaps</h2>
<p>The Sun raises tides too, a little under half as high. What you see from the
shore depends on whether the two pulls work together or against each other:</p>
<ul>
<li><strong>Spring tides</strong> follow the new and the full Moon, and have the widest range.</li>
<li><strong>Neap tides</strong> follow the half Moon, and have the narrowest.</li>
</ul>
<h2>Every coast is different</h2>
<p>Continents stand in the way of the bulges, so the water really swings around
each ocean basin like tea in a cup. A bay shaped like a funnel can lift the tide
by more than ten metres, while an enclosed sea barely stirs, and a few coasts
get only one high tide a day.</p>
<blockquote>Check the table before you walk out, and turn back before the
water does.</blockquote>
<p>Today's heights are in the <a href="https://tides.example/">tide times</a>,
and the <a href="https://links.example/">directory</a> has more to read.</p>
</article>`;

export const articleSite: SampleSite = {
  '/': () => createHtmlResponse('Why tides come twice a day', TIDES_ARTICLE),
  '/moon': servePage(
    'The Moon',
    `<p>Our nearest neighbour is about 384,000 km away, and always shows us the
same face.</p>
${renderFigure('/sea.png', 'A full Moon brings the highest tides.')}
<p>The tides slow the <a href="/rotation">Earth's rotation</a> and push the Moon
outward by almost 4 cm a year.</p>`,
  ),
  '/rotation': servePage(
    'The turning Earth',
    `<p>A point on the equator travels east at about 1,670 km/h, and passes
under the <a href="/moon">Moon</a> roughly once a day.</p>`,
  ),
  '/bulges.png': servePicture(tidalBulgesPicture),
  '/sea.png': servePicture(moonlitSeaPicture),
  '/icon.png': servePicture(moonIcon),
};
