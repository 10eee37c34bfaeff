import type { Connectivity } from '../../../src/services/Services';
import { createFakeConnectivity } from '../../fakes/createFakeConnectivity';
import { PROXY_CLEAR_COOKIES_PATH } from '../../server/proxyProtocol';
import type { DeviceName } from './deviceControls';

interface FlightMode {
  connectivity: Connectivity;
  setFlightMode(isOn: boolean): void;
}

function getStorageKey(deviceName: DeviceName): string {
  return `${deviceName}/flightMode`;
}

export function readFlightMode(deviceName: DeviceName): boolean {
  return sessionStorage.getItem(getStorageKey(deviceName)) === 'true';
}

/**
 * Flight mode survives a reload and aborts every `fetch`, so Firebase loses
 * its connection too instead of only being told so.
 */
export function installFlightMode(deviceName: DeviceName): FlightMode {
  const connectivity = createFakeConnectivity();
  let connection = new AbortController();

  function setFlightMode(isOn: boolean): void {
    sessionStorage.setItem(getStorageKey(deviceName), String(isOn));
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

  setFlightMode(readFlightMode(deviceName));
  return { connectivity, setFlightMode };
}
