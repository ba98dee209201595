import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const previewPort = Number(process.env.E2E_PORT ?? 8090);
const baseURL = `http://127.0.0.1:${previewPort}`;

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  projects: [
    { name: 'benchmarks', testDir: 'benchmarks', testMatch: '*.benchmark.ts' },
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.capture.ts',
      timeout: 300_000,
    },
  ],
  use: {
    baseURL,
    actionTimeout: 30_000,
    navigationTimeout: 45_000,
    viewport: { width: 390, height: 844 },
    // Differs from the demo trips' zones, so that a time shown in the phone's zone fails a test.
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'npm run dev -- --e2e',
    env: { PREVIEW_PORT: String(previewPort), SERVER_PORT: String(previewPort + 1) },
    url: `${baseURL}/app.js`,
    timeout: 400_000,
  },
});
