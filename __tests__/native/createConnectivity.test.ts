import { DeviceEventEmitter, NativeModules } from 'react-native';

NativeModules.RNCNetInfo = {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => ({ type: 'unknown', isConnected: null }),
};
const { createConnectivity } = require('../../src/native/createConnectivity');

function emitState(type, isConnected) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    type,
    isConnected,
  });
}

async function startConnectivity() {
  const connectivity = createConnectivity();
  await new Promise(setImmediate);
  return connectivity;
}

it('is online while the state is unknown', async () => {
  expect((await startConnectivity()).isOnline()).toBe(true);
});

it('is online on a network of unknown type, which Android reports as disconnected', async () => {
  const connectivity = await startConnectivity();

  emitState('unknown', false);

  expect(connectivity.isOnline()).toBe(true);
});

it('is offline without a connection', async () => {
  const connectivity = await startConnectivity();

  emitState('none', false);

  expect(connectivity.isOnline()).toBe(false);
});

it('notifies only when the connection is lost or restored', async () => {
  const listener = jest.fn();
  (await startConnectivity()).subscribe(listener);

  emitState('wifi', true);
  emitState('none', false);
  emitState('bluetooth', true);
  emitState('wifi', true);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('stops notifying after unsubscribing', async () => {
  const listener = jest.fn();
  const unsubscribe = (await startConnectivity()).subscribe(listener);

  unsubscribe();
  emitState('none', false);

  expect(listener).not.toHaveBeenCalled();
});

it('sends no reachability request', async () => {
  const fetch = jest
    .spyOn(global, 'fetch')
    .mockRejectedValue(new Error('offline'));
  await startConnectivity();

  emitState('wifi', true);

  expect(fetch).not.toHaveBeenCalled();
});
