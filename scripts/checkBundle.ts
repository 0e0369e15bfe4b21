import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/ios';
const BUNDLE_PATH = `${OUTPUT_DIRECTORY}/main.jsbundle`;
const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`;
const BYTECODE_PATH = `${OUTPUT_DIRECTORY}/main.hbc`;
const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTECODE_MEGABYTES = 4;
const FORBIDDEN_PATH_PATTERN = /^(bench|dev|test)\/|(^|\/)node_modules\/react-native-web\//;

function buildBundle(): void {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  // These are the options of Xcode's bundling phase, which leaves minification to Hermes.
  const options = {
    'entry-file': 'index.ts',
    platform: 'ios',
    dev: 'false',
    minify: 'false',
    'bundle-output': BUNDLE_PATH,
    'sourcemap-output': SOURCE_MAP_PATH,
    'assets-dest': OUTPUT_DIRECTORY,
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  execFileSync('react-native', ['bundle', ...flags], { stdio: 'inherit' });
}

function checkBundledSources(): void {
  const { sources } = JSON.parse(readFileSync(SOURCE_MAP_PATH, 'utf8')) as { sources: string[] };
  const forbiddenPaths = sources
    .map((source) => path.relative('.', source))
    .filter((sourcePath) => FORBIDDEN_PATH_PATTERN.test(sourcePath));
  if (forbiddenPaths.length > 0) {
    throw new Error(`Expected no development code in the bundle:\n${forbiddenPaths.join('\n')}`);
  }
}

function compileBytecode(): void {
  const binaryDirectory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  const compilerPath = `node_modules/hermes-compiler/hermesc/${binaryDirectory}/hermesc`;
  // `-w` silences the warnings about globals that React Native defines at run time.
  const flags = ['-O', '-w', '-emit-binary', '-output-source-map', '-out', BYTECODE_PATH];
  execFileSync(compilerPath, [...flags, BUNDLE_PATH], { stdio: 'inherit' });
}

function checkBytecodeSize(): void {
  const megabytes = statSync(BYTECODE_PATH).size / BYTES_PER_MEGABYTE;
  console.log(`iOS bytecode: ${megabytes.toFixed(2)} MB`);
  if (megabytes > MAX_BYTECODE_MEGABYTES) {
    throw new Error(`Expected bytecode <= ${MAX_BYTECODE_MEGABYTES} MB, received ${megabytes} MB`);
  }
}

buildBundle();
checkBundledSources();
compileBytecode();
checkBytecodeSize();
