import { defineConfig } from 'vitest/config';

export default defineConfig({
  // A zone west of UTC exposes calendar dates that pass through a time zone.
  test: { env: { TZ: 'America/Phoenix' }, setupFiles: ['test/seedPropertyTests.ts'], testTimeout: 60_000 },
});
