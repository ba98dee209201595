/** Builds both release bundles, compiles them to Hermes bytecode and checks what they contain. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build';
const FORBIDDEN_DIRECTORIES = ['dev', 'node_modules/react-native-web', 'node_modules/react-dom'];
const HERMES_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[process.platform]}/hermesc`;

function assertNoDevelopmentSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const forbiddenSource = sources.find(source =>
    FORBIDDEN_DIRECTORIES.some(directory => source.startsWith(path.resolve(directory) + path.sep)),
  );
  if (forbiddenSource) {
    throw new Error(`The release bundle contains ${forbiddenSource}.`);
  }
}

function buildBundle(platform: 'android' | 'ios'): void {
  const basePath = path.join(OUTPUT_DIRECTORY, platform);
  execFileSync(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${basePath}.js`,
    `--sourcemap-output=${basePath}.js.map`,
  ]);
  assertNoDevelopmentSources(`${basePath}.js.map`);
  execFileSync(HERMES_COMPILER, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${basePath}.hbc`,
    `${basePath}.js`,
  ]);
  console.log(`${basePath}.hbc: ${(statSync(`${basePath}.hbc`).size / 1e6).toFixed(2)} MB`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildBundle('android');
buildBundle('ios');
