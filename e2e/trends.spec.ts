import type { Page } from '@playwright/test';

import { advanceTime, expect, openApp, pressButton, test } from './support';
import { getCursor, stepSetting } from './support/simulator';

async function expectCursorText(page: Page, expected: RegExp) {
  await expect(getCursor(page)).toHaveAttribute('aria-valuetext', expected);
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await page.getByRole('tab', { name: 'Trends' }).click();
});

test('Skip extends the trends, and a mark describes the change', async ({ page }) => {
  await stepSetting(page, 'PEEP', 1);
  await pressButton(page, 'Tools');
  await pressButton(page, 'Skip 2 minutes');
  await expectCursorText(page, /^Now: Pressure PIP 20 /);

  await pressButton(page, 'Previous change');

  await expect(page.getByText('PEEP 5 → 6 cmH₂O', { exact: true })).toBeVisible();
  await expectCursorText(page, /^2 min.* ago: Pressure PIP 19 /);
});

test('Freeze stops the trends, and dragging the cursor reads earlier values', async ({ page }) => {
  await advanceTime(page, 130);
  await stepSetting(page, 'PEEP', 1);
  await advanceTime(page, 15);
  await pressButton(page, 'Freeze');
  const { x, y, width, height } = (await getCursor(page).boundingBox())!;

  await page.mouse.move(x + width * 0.75, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.45, y + height / 2, { steps: 4 });
  await page.mouse.up();
  await advanceTime(page, 1);
  await expectCursorText(page, /^Frozen · \d min.* ago: Pressure PIP 19 /);

  const frozenText = await getCursor(page).getAttribute('aria-valuetext');
  await advanceTime(page, 10);
  expect(await getCursor(page).getAttribute('aria-valuetext')).toBe(frozenText);
});

test('Reset clears a complication and its mark', async ({ page }) => {
  await pressButton(page, 'Tools');
  await pressButton(page, 'Complications');
  await pressButton(page, 'Start cuff leak');
  await advanceTime(page, 15);
  await expect(page.getByText('Last: Cuff leak began')).toBeVisible();

  await pressButton(page, 'Reset patient');
  await advanceTime(page, 15);

  await expect(page.getByRole('button', { name: 'Previous change' })).toBeDisabled();
  await expectCursorText(page, /VTe 500 mL/);
});
