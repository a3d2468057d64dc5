import type { Page } from '@playwright/test';

import { advanceTime, expect, openApp, test } from './support';
import { getCursor, loadPatient } from './support/simulator';

function captureWaveforms(page: Page) {
  return page.getByRole('img', { name: /^Pressure, flow and volume waveforms/ }).screenshot();
}

async function haveWaveformsMoved(page: Page) {
  const imageBefore = await captureWaveforms(page);
  await advanceTime(page, 1);
  return !imageBefore.equals(await captureWaveforms(page));
}

async function freezeDisplay(page: Page) {
  await page.getByRole('button', { name: 'Freeze', exact: true }).click();
  await expect(getCursor(page)).toBeVisible();
}

test('acceptance check 6: freeze stops the traces, the cursor reads them, and unfreeze resumes', async ({ page }) => {
  await openApp(page);
  await freezeDisplay(page);
  const cursor = getCursor(page);
  await expect(cursor).toHaveAttribute('aria-valuetext', /Flow 25\.0 L\/min; Volume 500 mL/);
  await expect.poll(() => haveWaveformsMoved(page)).toBe(false);

  const { y, height } = (await cursor.boundingBox())!;
  const cursorX = (await page.getByTestId('cursor-line').boundingBox())!.x;
  await page.mouse.move(cursorX, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(cursorX + 30, y + height / 2, { steps: 5 });
  await page.mouse.up();
  await expect(cursor).toHaveAttribute('aria-valuetext', /Flow −\d+\.\d L\/min; Volume \d+ mL/);
  await expect(cursor.getByText(/^−\d+\.\d$/).last()).toBeVisible();

  await page.getByRole('button', { name: 'Unfreeze' }).click();
  await expect(cursor).toBeHidden();
  await advanceTime(page, 1);
  expect(await haveWaveformsMoved(page)).toBe(true);
});

test('a tap moves the cursor and selects the breath under it', async ({ page }) => {
  await openApp(page);
  await loadPatient(page, 'ARDS');
  await freezeDisplay(page);

  await getCursor(page).tap({ position: { x: 120, y: 100 } });

  await expect(page.getByText(/^−7\.\d\d s$/)).toBeVisible();
  await expect(page.getByText(/^Breath [12] of [45] · mandatory$/)).toBeVisible();
  await expect(page.getByRole('img', { name: /^Loops of the selected breath/ })).toBeVisible();
});

test('a breath that traps gas is labelled, with its cause and remedy', async ({ page }) => {
  await openApp(page);
  await loadPatient(page, 'Acute asthma');
  await freezeDisplay(page);

  await page.getByRole('button', { name: /Air trapping/ }).click();

  await expect(page.getByText(/^Allow longer to breathe out/)).toBeVisible();
});
