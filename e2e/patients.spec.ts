import { expect, openApp, test } from './support';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: /^Change patient/ }).click();
});

test('a tap loads the patient and returns to the simulator', async ({ page }) => {
  await page.getByRole('button', { name: /^ARDS/ }).click();

  await expect(page.getByRole('button', { name: /^Change patient: ARDS/ })).toBeVisible();
});

test('Back keeps the current patient', async ({ page }) => {
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('button', { name: /^Change patient: Healthy adult/ })).toBeVisible();
});

test('the picker opens with the current patient marked and in view', async ({ page }) => {
  await page.getByRole('button', { name: /^Child with bronchiolitis/ }).click();

  await page.getByRole('button', { name: /^Change patient/ }).click();

  await expect(page.getByRole('button', { name: /^Child with bronchiolitis, current patient/ })).toBeInViewport();
});
