// Builds the release bundles and the release functions, and fails if they contain code from dev/ or test/.
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { execa } from 'execa';

import { exitWithMessage } from './prerequisites';

const MOBILE_DIRECTORY = path.resolve('packages/mobile');
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'build');
const HERMES_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORY}/hermesc`;

const runCommand = execa({ preferLocal: true, stderr: 'inherit' });

function assertOnlyReleaseSources(sourceMapFile: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapFile, 'utf8')) as { sources: string[] };
  const developmentSources = sources
    .map((source) => path.relative('.', path.resolve(path.dirname(sourceMapFile), source)))
    .filter((source) => !source.includes('node_modules/') && /(^|\/)(dev|test)\/|\.test\./.test(source));
  if (developmentSources.length > 0) exitWithMessage(`${sourceMapFile} contains ${developmentSources.join(', ')}.`);
}

async function bundleApp(platform: 'ios' | 'android'): Promise<void> {
  const bundleFile = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const bytecodeFile = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  await runCommand(
    'react-native',
    [
      'bundle',
      '--entry-file=index.js',
      '--dev=false',
      `--platform=${platform}`,
      `--bundle-output=${bundleFile}`,
      `--sourcemap-output=${bundleFile}.map`,
    ],
    { cwd: MOBILE_DIRECTORY },
  );
  assertOnlyReleaseSources(`${bundleFile}.map`);
  await runCommand(HERMES_COMPILER, ['-O', '-w', '-emit-binary', '-out', bytecodeFile, bundleFile]);
  console.log(`${path.relative('.', bytecodeFile)}: ${(statSync(bytecodeFile).size / 1e6).toFixed(1)} MB`);
}

await runCommand('tsx', ['packages/functions/scripts/build.ts', 'release']);
assertOnlyReleaseSources('packages/functions/build/release/index.js.map');
console.log('packages/functions/build/release: built');

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
await bundleApp('ios');
await bundleApp('android');
