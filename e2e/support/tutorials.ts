import { expect, type Page } from '@playwright/test';

import { pressButton } from './app';
import { advanceTime } from './clock';

export async function beginTutorial(page: Page, title: string) {
  await page.getByRole('tab', { name: 'Tutorials' }).click();
  await page.getByRole('button', { name: title }).click();
  await pressButton(page, 'Begin step 1');
  await expect(page.getByRole('timer')).toBeVisible();
}

export function getTarget(page: Page, label: string) {
  return page.getByTestId('step-card').getByRole('group', { name: new RegExp(`^${label} `) });
}

/** Presses Check, advances time until the feedback opens, and returns the feedback sheet. */
export async function completeCheck(page: Page) {
  const feedback = page.getByRole('dialog', { name: /Targets met|Not there yet|Time is up/ });
  await pressButton(page, 'Check');
  await expect(async () => {
    await advanceTime(page, 20);
    expect(await feedback.isVisible()).toBe(true);
  }).toPass({ intervals: [0] });
  return feedback;
}

/** Leaves the feedback of a scored step. */
export async function continueTutorial(page: Page) {
  await pressButton(page, /^Continue to step|^See your score/);
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function passStep(page: Page, expectedPoints = 10) {
  await expect(await completeCheck(page)).toContainText(`${expectedPoints} of 10 points`);
  await continueTutorial(page);
}
