import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const { CHROMIUM_PATH, PREVIEW_PORT, PREVIEW_URL } = process.env;
const baseURL = PREVIEW_URL ?? `http://127.0.0.1:${PREVIEW_PORT}`;

function findChromium(): string {
  const command =
    'command -v chromium || command -v chromium-browser || command -v google-chrome || true';
  const path = CHROMIUM_PATH ?? execSync(command, { encoding: 'utf8' }).trim();
  if (!path) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return path;
}

// Run through scripts/e2e.mjs, which chooses the ports and the database.
export default defineConfig({
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? 'build/playwright',
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 45_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Skia needs WebGL, which a machine without a GPU provides through SwiftShader.
      args: ['--enable-unsafe-swiftshader'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screens',
      testMatch: '*.screens.ts',
      use: { deviceScaleFactor: 2 },
    },
    {
      name: 'benchmarks',
      testDir: 'e2e/benchmarks',
      testMatch: '*.benchmark.ts',
    },
  ],
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: 'node scripts/dev.mjs --no-metro --built',
        url: `${baseURL}/api/health`,
        timeout: 600_000,
        gracefulShutdown: { signal: 'SIGINT', timeout: 20_000 },
      },
});
