import { configDefaults, defineConfig } from 'vitest/config';

const EMULATOR_TESTS = '**/*.emulator.test.ts';
const EXCLUDED = [...configDefaults.exclude, 'build/**'];

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'unit', exclude: [...EXCLUDED, EMULATOR_TESTS], testTimeout: 30_000 } },
      {
        test: {
          name: 'emulator',
          include: [EMULATOR_TESTS],
          exclude: EXCLUDED,
          setupFiles: ['test/isolateProject.ts'],
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
