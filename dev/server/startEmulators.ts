import { spawn, spawnSync } from 'node:child_process';
import which from 'which';
import { EMULATOR_PROJECT_ID } from '../firebase/emulatorSettings';

const READY_MESSAGE = 'All emulators ready';

export interface Emulators {
  /** Resolves once both emulators accept requests. */
  ready: Promise<void>;
  /** Resolves to the Firebase CLI's output once it has exited. */
  exited: Promise<string>;
  stop(): void;
}

/** Names the first program that the emulators need and this computer lacks. */
export function findMissingPrerequisite(): string | null {
  if (which.sync('firebase', { nothrow: true }) === null) {
    return 'The Firebase CLI (npm install --global firebase-tools)';
  }
  // macOS has a `java` launcher even without a Java runtime.
  return spawnSync('java', ['-version']).status === 0 ? null : 'Java';
}

export function startEmulators(): Emulators {
  const cli = spawn(
    'firebase',
    ['emulators:start', '--only=auth,firestore', `-P${EMULATOR_PROJECT_ID}`],
    // In its own process group the CLI gets one signal, from `stop`. A second
    // signal would make it exit and leave the Java process running.
    { detached: true, stdio: ['ignore', 'pipe', 'pipe'] },
  );
  let output = '';
  let isStopping = false;
  cli.stdout.on('data', chunk => (output += chunk));
  cli.stderr.on('data', chunk => (output += chunk));

  return {
    ready: new Promise(resolve =>
      cli.stdout.on('data', () => output.includes(READY_MESSAGE) && resolve()),
    ),
    exited: new Promise(resolve => cli.on('close', () => resolve(output))),
    stop() {
      if (!isStopping) {
        isStopping = true;
        cli.kill('SIGINT');
      }
    },
  };
}
