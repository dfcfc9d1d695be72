import { once } from 'node:events';
import { createServer } from 'node:net';
import { execa } from 'execa';

import { EMULATOR_HOST } from '@fineweight/core/dev/emulators';

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Exits with `message` unless the command runs. */
export async function requireCommand(command: string, versionFlag: string, message: string): Promise<void> {
  const { failed } = await execa(command, [versionFlag], { reject: false, env: { NO_UPDATE_NOTIFIER: '1' } });
  if (failed) exitWithMessage(message);
}

export function requireFirebaseCli(): Promise<void> {
  return requireCommand(
    'firebase',
    '--version',
    'The Firebase CLI is missing. Install it with `npm install --global firebase-tools@14`.',
  );
}

/** Exits unless each port, keyed by the name of the server that needs it, is free. */
export async function requireFreePorts(ports: Record<string, number>): Promise<void> {
  for (const [serverName, port] of Object.entries(ports)) {
    const server = createServer().listen(port, EMULATOR_HOST);
    await once(server, 'listening').catch(() => {
      exitWithMessage(
        `Port ${port} (${serverName}) is in use. Stop the program that holds it, such as another \`npm run dev\`.`,
      );
    });
    await once(server.close(), 'close');
  }
}
