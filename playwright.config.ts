import { execFileSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const PREVIEW_PORT = 4173;
const VITE_OPTIONS = '--config dev/preview/vite.config.mts --mode development';

function findChromium(): string {
  try {
    return process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  } catch {
    throw new Error('Chromium is missing. Put `chromium` on PATH or set CHROMIUM_PATH.');
  }
}

export default defineConfig({
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  // The flows share one set of emulators, and some change the spot prices.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-US',
    timezoneId: 'America/Phoenix',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-quic',
        '--disable-sync',
        '--enable-unsafe-swiftshader',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.capture.ts',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
    { name: 'bench', testDir: 'e2e/bench', testMatch: '*.bench.ts', timeout: 600_000 },
  ],
  webServer: {
    cwd: 'packages/mobile',
    // A development build keeps React's warnings, which fail a test.
    env: { NODE_ENV: 'development' },
    command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS} --port ${PREVIEW_PORT}`,
    port: PREVIEW_PORT,
    timeout: 240_000,
  },
});
