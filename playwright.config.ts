import {defineConfig} from '@playwright/test';
import {browserOptions} from './scripts/browser';

// Workers inherit the port, and two checkouts can test side by side.
process.env.PREVIEW_PORT ??= String(20000 + (process.pid % 10000));
const port = process.env.PREVIEW_PORT;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: {timeout: 10_000},
  reporter: 'dot',
  use: {
    baseURL: `http://127.0.0.1:${port}/`,
    viewport: {width: 390, height: 844},
    actionTimeout: 15_000,
    launchOptions: browserOptions(),
  },
  webServer: {
    command: `npx vite preview --host 127.0.0.1 --port ${port} --strictPort`,
    url: `http://127.0.0.1:${port}/`,
  },
});
