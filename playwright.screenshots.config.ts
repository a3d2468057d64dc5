import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

// SCENE and SIZE are regular expressions, SCALE is the pixel ratio and FONT_SCALE the system font scale:
// SCENE='^tools|frozen' SIZE=360 SCALE=2 FONT_SCALE=1.3 npm run capture:screenshots
export default defineConfig({
  ...baseConfig,
  testMatch: 'screenshots.capture.ts',
  fullyParallel: true,
  timeout: 600_000,
  use: { ...baseConfig.use, actionTimeout: 60_000, deviceScaleFactor: Number(process.env.SCALE ?? 1) },
});
