import { parseArgs } from 'node:util';
import { seedAccount } from '../firebase/seedAccount';
import { TEST_LOGIN } from '../firebase/testLogin';
import { previewOrigin } from './environment';
import { findMissingPrerequisite, startEmulators } from './startEmulators';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

const { values: options } = parseArgs({
  options: {
    'no-emulators': { type: 'boolean', default: false },
    'no-internet': { type: 'boolean', default: false },
  },
});

async function startVite(): Promise<void> {
  process.env.PREVIEW_INTERNET = options['no-internet'] ? 'off' : 'on';
  process.env.VITE_CONFIG_NATIVE_IGNORE_WARNING = 'true';
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: 'dev/vite.config.mts',
    logLevel: 'warn',
  });
  await server.listen();
}

/** From here on, this process exits when the emulators have exited. */
async function startSyncBackend(): Promise<void> {
  console.log('Starting the Firebase emulators…');
  const emulators = startEmulators();
  let isStopRequested = false;
  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => {
      isStopRequested = true;
      emulators.stop();
    });
  }
  process.on('exit', emulators.stop);
  emulators.exited.then(output =>
    isStopRequested ? process.exit(0) : exitWithError(output),
  );
  await emulators.ready;
}

function shouldStartEmulators(): boolean {
  if (options['no-emulators']) {
    return false;
  }
  const prerequisite = findMissingPrerequisite();
  if (prerequisite !== null) {
    console.warn(`${prerequisite} is not installed, so sync is off.`);
  }
  return prerequisite === null;
}

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

async function startPreview(): Promise<void> {
  await startVite();
  if (shouldStartEmulators()) {
    await startSyncBackend();
    await seedAccount();
    console.log(`\nPorthole preview: ${previewOrigin}/`);
    console.log(`Test login: ${TEST_LOGIN.email} / ${TEST_LOGIN.password}`);
  } else {
    console.log(`\nPorthole preview: ${previewOrigin}/?sync=off`);
  }
  console.log('Press Ctrl-C to stop.');
}

startPreview().catch(error => exitWithError(error.message));
