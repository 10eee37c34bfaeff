import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';

export interface BundleModule {
  id: number;
  /** Relative to the project root. */
  path: string;
  byteCount: number;
}

export interface Bundle {
  filePath: string;
  code: string;
  modules: BundleModule[];
}

/** Builds a release bundle as Gradle and Xcode do, unminified for Hermes. */
export function buildBundle(
  name: string,
  entryFile: string,
  platform: 'android' | 'ios',
): Bundle {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const filePath = path.join(OUTPUT_DIRECTORY, `${name}.bundle`);
  const sourceMapPath = `${filePath}.map`;
  execFileSync(
    'npx',
    [
      'react-native',
      'bundle',
      '--dev=false',
      '--minify=false',
      `--platform=${platform}`,
      `--entry-file=${entryFile}`,
      `--bundle-output=${filePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const code = readFileSync(filePath, 'utf8');
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return { filePath, code, modules: listModules(code, sources) };
}

/** The source map lists the prelude and polyfills, then the modules in bundle order. */
function listModules(code: string, sources: string[]): BundleModule[] {
  const definitions = code.split(/^__d\(function/m).slice(1);
  const moduleSources = sources
    .filter(source => !source.startsWith('require-'))
    .slice(-definitions.length);
  return definitions.map((definition, index) => ({
    id: Number([...definition.matchAll(/^\},(\d+),/gm)].at(-1)?.[1]),
    path: path.relative('.', moduleSources[index]),
    byteCount: Buffer.byteLength(definition),
  }));
}
