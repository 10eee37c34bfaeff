import { renderInto } from '../renderInto';
import './devices.css';
import { Guide } from './Guide';
import { PhonePanel } from './PhonePanel';
import './shell.css';
import { WatchPanel } from './WatchPanel';

const hasFirebase =
  new URLSearchParams(window.location.search).get('sync') !== 'off';

renderInto(
  'preview',
  <>
    <Guide hasFirebase={hasFirebase} />
    <main>
      <WatchPanel hasFirebase={hasFirebase} />
      <PhonePanel hasFirebase={hasFirebase} />
    </main>
  </>,
);
