export { expect } from '@playwright/test';

export { failNextStoreCall, launchApp, openApp, pressButton, type LaunchOptions } from './app';
export { advanceTime } from './clock';
export { test } from './fixtures';
