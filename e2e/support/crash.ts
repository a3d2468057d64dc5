import { expect, type Page } from '@playwright/test';

/** React logs the errors that a boundary catches. This is the only one that does not fail a test. */
export const INJECTED_ERROR_MESSAGE = 'Render error injected by crashProgressScreen';

/** Opens Progress while formatting a date throws, until the error boundary appears. Requires a listed attempt. */
export async function crashProgressScreen(page: Page) {
  const originalMethod = await page.evaluateHandle((message) => {
    const { toDateString } = Date.prototype;
    Object.assign(Date.prototype, {
      toDateString() {
        throw new Error(message);
      },
    });
    return { toDateString };
  }, INJECTED_ERROR_MESSAGE);

  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await originalMethod.evaluate((method) => void Object.assign(Date.prototype, method));
}
