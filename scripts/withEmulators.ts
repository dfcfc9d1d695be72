// Runs the shell command in the arguments against empty emulators, then stops them.
import { execa } from 'execa';

import { CLIENT_ENVIRONMENT, startEmulators } from './emulators';

const emulators = await startEmulators();
const { exitCode } = await execa(process.argv.slice(2).join(' '), {
  shell: true,
  env: CLIENT_ENVIRONMENT,
  preferLocal: true,
  reject: false,
  stdio: 'inherit',
});
await emulators.stop();
process.exit(exitCode ?? 1);
