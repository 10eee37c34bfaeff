import type { ReactElement } from 'react';
import { App } from '../../../apps/watch/App';
import type { WatchServices } from '../../../src/services/Services';
import { createEmitter } from '../../fakes/createEmitter';
import { parameters } from '../device/parameters';
import { startDevice } from '../device/startDevice';
import { renderInto } from '../renderInto';
import { createPageImage } from './createPageImage';
import { SystemKeyboard } from './SystemKeyboard';
import './watch.css';
import { WatchFace } from './WatchFace';
import {
  deepLinks,
  exitApp,
  getSystemState,
  pressCrown,
  requestText,
  showWatchFace,
  updateSystemState,
  useSystemState,
} from './watchSystem';

const backButton = createEmitter<void>();
const deviceServices = await startDevice('watch', pressBackButton);
const rotaryInput = createEmitter<number>();
let hapticTickCount = 0;

const services: WatchServices = {
  ...deviceServices,
  isScreenRound: parameters.shape === 'round',
  haptics: { playTick: () => hapticTickCount++ },
  complication: {
    publish: complication => updateSystemState({ complication }),
  },
  rotaryInput,
  backButton,
  deepLinks: {
    getInitialUrl: async () => getSystemState().initialUrl,
    subscribe: deepLinks.subscribe,
  },
  systemKeyboard: parameters.hasSystemKeyboard ? { requestText } : null,
  // Wear OS has no WebView.
  WebView: null,
  PageImage: createPageImage(deviceServices.http),
  clearBrowsingData: deviceServices.http.clearCookies,
  exitApp,
};

window.watch = {
  rotateCrown: rotaryInput.emit,
  pressCrown,
  showWatchFace,
  getHapticTickCount: () => hapticTickCount,
};

function pressBackButton(): void {
  const { appStatus, keyboardRequest } = getSystemState();
  if (keyboardRequest !== null) {
    keyboardRequest.resolve(null);
  } else if (appStatus === 'foreground') {
    backButton.emit();
  }
}

function Watch(): ReactElement {
  const { appStatus, complication, keyboardRequest } = useSystemState();
  const isAppCovered = appStatus !== 'foreground' || keyboardRequest !== null;
  return (
    <>
      <div className="layer" id="app" inert={isAppCovered}>
        {appStatus !== 'stopped' && <App services={services} />}
      </div>
      {keyboardRequest !== null && <SystemKeyboard {...keyboardRequest} />}
      {appStatus !== 'foreground' && <WatchFace complication={complication} />}
    </>
  );
}

document.getElementById('screen')?.classList.add(parameters.shape);
document.documentElement.classList.toggle('framed', window.parent !== window);
renderInto('screen', <Watch />);
