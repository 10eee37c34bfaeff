// Runs React Native's code generator on src/native/specs as the Gradle plugin
// does, and compares the generated Java methods with their Kotlin overrides.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync, mkdirSync } from 'node:fs';
import { codegenConfig } from '../package.json';

const OUTPUT_DIRECTORY = 'build/codegen';
const MODULE_DIRECTORY =
  'android/app/src/watch/java/app/porthole/browser/modules';
const { javaPackageName } = codegenConfig.android;

function runNodeScript(moduleName: string, args: string[]): void {
  execFileSync(process.execPath, [require.resolve(moduleName), ...args], {
    stdio: 'inherit',
  });
}

/** Returns the directory of the generated Java classes. */
function generateSpecs(): string {
  const schemaPath = `${OUTPUT_DIRECTORY}/schema.json`;
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  runNodeScript(
    '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    ['--platform=android', schemaPath, codegenConfig.jsSrcsDir],
  );
  runNodeScript('react-native/scripts/generate-specs-cli.js', [
    '--platform=android',
    `--schemaPath=${schemaPath}`,
    `--outputDir=${OUTPUT_DIRECTORY}`,
    `--libraryName=${codegenConfig.name}`,
    `--javaPackageName=${javaPackageName}`,
  ]);
  return `${OUTPUT_DIRECTORY}/java/${javaPackageName.replaceAll('.', '/')}`;
}

/** Converts `@Nullable String icon` to `icon: String?`. */
function convertParameter(javaParameter: string): string {
  const [name, type, annotation] = javaParameter.trim().split(' ').reverse();
  return `${name}: ${convertType(type)}${annotation ? '?' : ''}`;
}

function convertType(javaType: string): string {
  return javaType[0].toUpperCase() + javaType.slice(1);
}

function getKotlinSignatures(javaSource: string): string[] {
  const methods = javaSource.matchAll(/abstract (\w+) (\w+)\((.*)\);/g);
  return [...methods].map(([, returnType, name, parameterList]) => {
    const parameters = parameterList.split(',').filter(Boolean);
    const suffix = returnType === 'void' ? '' : `: ${convertType(returnType)}`;
    return `override fun ${name}(${parameters.map(convertParameter).join(', ')})${suffix}`;
  });
}

function checkModule(specDirectory: string, specFileName: string): void {
  const moduleFileName = specFileName.replace(
    /^Native(\w+)Spec\.java$/,
    '$1Module.kt',
  );
  const javaSource = readFileSync(`${specDirectory}/${specFileName}`, 'utf8');
  const kotlinSource = readFileSync(
    `${MODULE_DIRECTORY}/${moduleFileName}`,
    'utf8',
  );
  const signatures = getKotlinSignatures(javaSource);
  for (const signature of signatures) {
    if (!kotlinSource.includes(signature)) {
      throw new Error(`${moduleFileName} lacks "${signature}"`);
    }
  }
  console.log(
    `${moduleFileName} matches its spec (methods: ${signatures.length})`,
  );
}

const generatedDirectory = generateSpecs();
for (const specFileName of readdirSync(generatedDirectory)) {
  checkModule(generatedDirectory, specFileName);
}
