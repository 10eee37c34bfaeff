import { App } from '../../../apps/phone/App';
import type { PhoneServices } from '../../../src/services/Services';
import { startDevice } from '../device/startDevice';
import { renderInto } from '../renderInto';
import { browserFiles } from './browserFiles';
import './phone.css';
import { SystemBars } from './SystemBars';

const services: PhoneServices = {
  ...(await startDevice('phone')),
  files: browserFiles,
  async openInBrowser(url) {
    window.open(url, '_blank', 'noopener');
  },
};

renderInto(
  'screen',
  <>
    <div className="layer" id="app">
      <App services={services} />
    </div>
    <SystemBars />
  </>,
);
