// Builds and launches the debug app against a running `npm run dev`: `runOnDevice.ts ios|android [CLI options]`.
import { execa } from 'execa';

import { EMULATOR_PORTS } from '@fineweight/core/dev/emulators';
import { areFunctionsReady } from './emulators';
import { exitWithMessage, requireCommand } from './prerequisites';

const [platform, ...cliOptions] = process.argv.slice(2);

/** Makes 127.0.0.1 on each attached Android device reach the emulators. The React Native CLI does so for Metro. */
async function reverseEmulatorPorts(): Promise<void> {
  const { stdout } = await execa('adb', ['devices']);
  for (const [serial] of stdout.matchAll(/^\S+(?=\tdevice$)/gm)) {
    for (const port of Object.values(EMULATOR_PORTS))
      await execa('adb', ['-s', serial, 'reverse', `tcp:${port}`, `tcp:${port}`]);
  }
}

if (!(await areFunctionsReady())) exitWithMessage('Start `npm run dev` in another terminal first.');
if (platform === 'android') {
  await requireCommand('adb', 'version', "adb is missing. Add Android Studio's platform-tools to PATH.");
  await reverseEmulatorPorts();
} else {
  await requireCommand('xcodebuild', '-version', 'Xcode is missing. The iOS app builds only on a Mac with Xcode.');
}

const { exitCode } = await execa('react-native', [`run-${platform}`, '--no-packager', ...cliOptions], {
  cwd: 'packages/mobile',
  preferLocal: true,
  reject: false,
  stdio: 'inherit',
});
process.exit(exitCode ?? 1);
