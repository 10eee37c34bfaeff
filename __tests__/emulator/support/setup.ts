import { setLogLevel } from 'firebase/firestore';
import { runCleanups } from './cleanups';

// The SDK logs each write that the rules reject, as many tests intend.
setLogLevel('silent');

afterEach(async () => {
  jest.restoreAllMocks();
  await runCleanups();
});
