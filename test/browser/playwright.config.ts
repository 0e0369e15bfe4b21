import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './support/chromium';
import { getContextOptions } from './support/preview';
import {
  BUILD_TIMEOUT_MS,
  getBaseUrl,
  getBundleUrl,
  getMetroArguments,
  PROJECT_ROOT,
} from './support/previewServer';

const port = Number(process.env.PREVIEW_PORT ?? 8082);

export default defineConfig({
  testMatch: '*.test.ts',
  outputDir: path.join(PROJECT_ROOT, 'build/browser-tests'),
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    ...getContextOptions(getBaseUrl(port)),
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `npx metro ${getMetroArguments(port).join(' ')}`,
    cwd: PROJECT_ROOT,
    url: getBundleUrl(port),
    timeout: BUILD_TIMEOUT_MS,
  },
});
