import { expect, type Page } from '@playwright/test';

/** `name` is the profile's full name in the picker. */
export async function loadPatient(page: Page, name: string) {
  const patientButton = page.getByRole('button', { name: /^Change patient/ });
  await patientButton.click();
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
  await expect(patientButton).toBeVisible();
}

export async function selectMode(page: Page, mode: string) {
  await page.getByRole('radio', { name: mode, exact: true }).click();
}

export function getSettingTile(page: Page, name: string) {
  return page.getByRole('tab', { name: new RegExp(`^${name} `) });
}

export function getReadout(page: Page, label: string) {
  return page.getByRole('button', { name: new RegExp(`^${label} (?!.*Alarms and limits)`) });
}

export function getAlarmBanner(page: Page) {
  return page.getByRole('button', { name: /Alarms and limits$/ });
}

export function getCursor(page: Page) {
  return page.getByRole('slider', { name: 'Cursor' });
}

export async function readReadout(page: Page, label: string) {
  const accessibleName = await getReadout(page, label).getAttribute('aria-label');
  return parseFloat(accessibleName!.slice(label.length));
}

/** Presses the stepper of the named setting. A negative `stepCount` decreases it. */
export async function stepSetting(page: Page, name: string, stepCount: number) {
  await getSettingTile(page, name).click();
  await pressStepper(page, name, stepCount);
}

export async function pressStepper(page: Page, label: string, stepCount: number) {
  const button = page.getByRole('button', { name: `${stepCount > 0 ? 'Increase' : 'Decrease'} ${label}`, exact: true });
  await button.click({ clickCount: Math.abs(stepCount) });
}
