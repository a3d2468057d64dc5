export { expect } from '@playwright/test';

export { acceptDisclaimer, failNextStoreCall, launchApp, openApp, type LaunchOptions } from './app';
export { advanceTime } from './clock';
export { test } from './fixtures';
