import { interceptUncaughtExceptions } from '../../src/native/interceptUncaughtExceptions';

const error = new Error('Handler failed');
const originalHandler = ErrorUtils.getGlobalHandler();
afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

function subscribeListener() {
  const defaultHandler = jest.fn();
  const listener = jest.fn();
  ErrorUtils.setGlobalHandler(defaultHandler);
  const unsubscribe = interceptUncaughtExceptions().subscribe(listener);
  return { defaultHandler, listener, unsubscribe };
}

it.each([
  [true, 1],
  [false, 0],
])('with isFatal %s, calls the listener %i times', (isFatal, callCount) => {
  const { listener } = subscribeListener();
  ErrorUtils.getGlobalHandler()(error, isFatal);
  expect(listener).toHaveBeenCalledTimes(callCount);
});

it('logs a fatal exception as non-fatal while a listener is subscribed', () => {
  const { defaultHandler } = subscribeListener();
  ErrorUtils.getGlobalHandler()(error, true);
  expect(defaultHandler).toHaveBeenCalledWith(error, false);
});

it('leaves an exception fatal without a listener', () => {
  const { defaultHandler, unsubscribe } = subscribeListener();
  unsubscribe();
  ErrorUtils.getGlobalHandler()(error, true);
  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});
