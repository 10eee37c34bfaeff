import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';

/** Compiles a bundle with React Native's Hermes compiler, and returns the bytecode's size in bytes. */
export function compileBytecode(bundlePath: string): number {
  const packageDirectory = path.dirname(
    require.resolve('hermes-compiler/package.json'),
  );
  const binaryDirectory =
    process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    path.join(packageDirectory, 'hermesc', binaryDirectory, 'hermesc'),
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );
  return statSync(bytecodePath).size;
}
