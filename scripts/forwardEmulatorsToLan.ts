import { connect, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { pipeline } from 'node:stream';

import { EMULATOR_HOST, EMULATOR_PORTS } from '@fineweight/core/dev/emulators';

/** An iPhone cannot reach this computer's loopback address. The emulators have no authentication, so this is opt-in. */
export function forwardEmulatorsToLan(): void {
  const addresses = Object.values(networkInterfaces())
    .flatMap((interfaceAddresses) => interfaceAddresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal);

  for (const { address } of addresses) {
    for (const port of Object.values(EMULATOR_PORTS)) {
      createServer((socket) => pipeline(socket, connect(port, EMULATOR_HOST), socket, () => socket.destroy())).listen(
        port,
        address,
      );
    }
    console.log(`The emulators are open to the local network at ${address}.`);
  }
}
