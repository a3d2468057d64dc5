import { expect, type Page } from '@playwright/test';

/** React logs the errors that a boundary catches. This is the only one that does not fail a test. */
export const INJECTED_ERROR_MESSAGE = 'Render error injected by crashProgressScreen';

/**
 * Opens Progress with attempts whose `totalScore` throws until the error boundary appears. Requires a stored, completed
 * attempt that the app has not read yet.
 */
export async function crashProgressScreen(page: Page) {
  const fault = await page.evaluateHandle(async (message) => {
    const state = { isActive: true };
    const attempts = (await window.store.listAttempts()).map((attempt) => ({
      ...attempt,
      get totalScore() {
        if (state.isActive) throw new Error(message);
        return attempt.totalScore;
      },
    }));
    const { listAttempts } = window.store;
    window.store.listAttempts = async () => {
      window.store.listAttempts = listAttempts;
      return attempts;
    };
    return state;
  }, INJECTED_ERROR_MESSAGE);

  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await fault.evaluate((state) => (state.isActive = false));
}
