import { expect, type Page } from '@playwright/test';

/** React logs the errors that a boundary catches. This is the only one that does not fail a test. */
export const INJECTED_ERROR_MESSAGE = 'Render error injected by crashProgressScreen';

/** Opens a scored attempt while formatting a date throws, until the error boundary appears. */
export async function crashProgressScreen(page: Page) {
  // The list mounts in a background render, where React would retry the error and log a second one.
  await page.getByRole('tab', { name: 'Progress' }).click();
  const attemptRow = page.getByRole('button', { name: /Scored \d+ out of 100/ }).first();
  await attemptRow.click({ trial: true });

  const originalMethod = await page.evaluateHandle((message) => {
    const { toDateString } = Date.prototype;
    Object.assign(Date.prototype, {
      toDateString() {
        throw new Error(message);
      },
    });
    return { toDateString };
  }, INJECTED_ERROR_MESSAGE);

  await attemptRow.click();
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await originalMethod.evaluate((method) => void Object.assign(Date.prototype, method));
}
