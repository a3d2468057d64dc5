import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  testMatch: '*.measure.ts',
  reporter: 'dot',
  timeout: 600_000,
  use: { ...baseConfig.use, actionTimeout: 60_000 },
});
