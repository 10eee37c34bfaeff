import type { Connectivity } from '../../../src/services/Services';
import { createFakeConnectivity } from '../../fakes/createFakeConnectivity';
import { PROXY_CLEAR_COOKIES_PATH } from '../../server/proxyProtocol';
import type { DeviceControls } from './deviceControls';

interface FlightMode extends Pick<
  DeviceControls,
  'isInFlightMode' | 'setFlightMode'
> {
  connectivity: Connectivity;
}

/**
 * Flight mode survives a reload and aborts every `fetch`, so Firebase loses
 * its connection too instead of only being told so.
 */
export function installFlightMode(deviceName: string): FlightMode {
  const storageKey = `${deviceName}/flightMode`;
  const connectivity = createFakeConnectivity();
  let connection = new AbortController();

  function setFlightMode(isOn: boolean): void {
    sessionStorage.setItem(storageKey, String(isOn));
    if (isOn) {
      connection.abort(new TypeError('Flight mode is on'));
    } else if (connection.signal.aborted) {
      connection = new AbortController();
    }
    connectivity.setOnline(!isOn);
  }

  const browserFetch = window.fetch.bind(window);
  window.fetch = (input, init) => {
    // A device clears its cookies without a network.
    if (input === PROXY_CLEAR_COOKIES_PATH) {
      return browserFetch(input, init);
    }
    const request = new Request(input, init);
    const signal = AbortSignal.any([request.signal, connection.signal]);
    return browserFetch(request, { signal });
  };

  setFlightMode(sessionStorage.getItem(storageKey) === 'true');
  return {
    connectivity,
    isInFlightMode: () => !connectivity.isOnline(),
    setFlightMode,
  };
}
