import { advanceTime, expect, openApp, test } from './support';
import { getAlarmBanner, loadPatient, pressStepper, selectMode, stepSetting } from './support/simulator';

test.beforeEach(({ page }) => openApp(page));

test('shows apnoea and backup ventilation without moving the layout', async ({ page }) => {
  await selectMode(page, 'PSV');
  const expectedBox = await page.getByTestId('alarm-banner').boundingBox();

  await advanceTime(page, 26);

  await expect(getAlarmBanner(page)).toHaveAccessibleName(/^Apnoea.*Backup ventilation: VCV 500 × 12/);
  expect(await page.getByTestId('alarm-banner').boundingBox()).toEqual(expectedBox);
});

test.describe('with a high-pressure alarm', () => {
  test.beforeEach(async ({ page }) => {
    await loadPatient(page, 'ARDS');
    await stepSetting(page, 'Tidal volume', 20);
    await advanceTime(page, 10);
    await expect(getAlarmBanner(page)).toContainText('High pressure');
  });

  test('ends the silence after two minutes', async ({ page }) => {
    await page.getByRole('button', { name: 'Silence' }).click();
    await expect(page.getByRole('timer')).toHaveText(/\d:\d\d/);
    await expect(getAlarmBanner(page)).toContainText('High pressure');

    await advanceTime(page, 121);

    await expect(page.getByRole('button', { name: 'Silence' })).toBeVisible();
  });

  test('clears the alarm on a higher limit and raises it again on the defaults', async ({ page }) => {
    const alarmRow = page.getByRole('link', { name: /^High pressure/ });
    await getAlarmBanner(page).click();
    await expect(alarmRow).toContainText(/PIP 4\d cmH₂O · limit 40 cmH₂O/);

    await pressStepper(page, 'High pressure limit', 10);
    await advanceTime(page, 5);
    await expect(alarmRow).toContainText('Cleared');

    await page.getByRole('button', { name: 'Restore defaults' }).click();
    await advanceTime(page, 5);
    await expect(alarmRow).toContainText('limit 40 cmH₂O');
  });

  test('returns to the alarm sheet from the linked topic', async ({ page }) => {
    await getAlarmBanner(page).click();
    await page.getByRole('link', { name: /^High pressure/ }).click();
    await expect(page.getByRole('heading', { name: /High.*pressure/i }).first()).toBeVisible();

    await page.getByRole('button', { name: 'Back', exact: true }).click();

    await expect(page.getByRole('button', { name: 'Restore defaults' })).toBeVisible();
  });
});
