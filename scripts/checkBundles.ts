import assert from 'node:assert/strict';
import { buildBundle, type Bundle } from './bundles/buildBundle';
import { checkDomainModules } from './bundles/checkDomainModules';
import { checkStartup } from './bundles/checkStartup';
import { compileBytecode } from './bundles/compileBytecode';

const LISTED_PACKAGE_COUNT = 10;

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function printLargestPackages({ modules }: Bundle): void {
  const byteCounts = new Map<string, number>();
  for (const { path, byteCount } of modules) {
    const name =
      /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(path)?.[1] ?? 'Porthole';
    byteCounts.set(name, (byteCounts.get(name) ?? 0) + byteCount);
  }
  const largestFirst = [...byteCounts].sort((a, b) => b[1] - a[1]);
  for (const [name, byteCount] of largestFirst.slice(0, LISTED_PACKAGE_COUNT)) {
    console.log(`  ${formatMegabytes(byteCount)} of JavaScript from ${name}`);
  }
}

function buildReleaseBundle(platform: 'android' | 'ios'): Bundle {
  const bundle = buildBundle(platform, 'index.js', platform);
  const devModules = bundle.modules.filter(({ path }) =>
    path.startsWith('dev/'),
  );
  assert.deepEqual(
    devModules,
    [],
    `The ${platform} bundle contains dev/ modules`,
  );
  const bytecodeSize = formatMegabytes(compileBytecode(bundle.filePath));
  console.log(
    `The ${platform} bundle has nothing from dev/, and ${bytecodeSize} of bytecode.`,
  );
  return bundle;
}

async function checkBundles(): Promise<void> {
  const androidBundle = buildReleaseBundle('android');
  printLargestPackages(androidBundle);
  await checkStartup(androidBundle);
  checkDomainModules();
  buildReleaseBundle('ios');
}

checkBundles();
