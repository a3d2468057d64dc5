import type { Page } from '@playwright/test';

import { createAttempt, createTimestamp } from '@test/record-factories';

import { expect, failNextStoreCall, openApp, test } from './support';
import { swipeLeft } from './support/swipe';

const ATTEMPTS = [
  createAttempt({ id: 'newer', tutorialId: 'first-settings', stepScores: [10, 5, 0, 10], totalScore: 63 }),
  createAttempt({
    id: 'older',
    tutorialId: 'first-settings',
    startedAt: createTimestamp(1),
    stepScores: [10, 10, 10, 10],
    totalScore: 100,
  }),
];

const openProgress = (page: Page) => page.getByRole('tab', { name: 'Progress' }).tap();
const getAttemptRow = (page: Page, score: number) => page.getByRole('button', { name: `Scored ${score} out of 100` });

test('an attempt interrupted by a relaunch is abandoned and sets no best score', async ({ page }) => {
  await openApp(page);
  await page.evaluate((attempt) => window.store.saveAttempt({ ...attempt, status: 'inProgress' }), ATTEMPTS[0]!);

  await page.reload();
  await openProgress(page);

  await expect(page.getByRole('button', { name: /Abandoned before the end/ })).toBeVisible();
  await expect(page.getByText('0 tutorials completed')).toBeVisible();
});

test('cleared progress stays cleared after a relaunch', async ({ page }) => {
  await openApp(page);
  await page.evaluate((attempts) => Promise.all(attempts.map(window.store.saveAttempt)), ATTEMPTS);
  await page.reload();
  await openProgress(page);

  await page.getByRole('button', { name: 'Clear all' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Clear all' }).tap();
  await expect(page.getByText('No attempts yet')).toBeVisible();
  await page.reload();
  await openProgress(page);

  await expect(page.getByText('No attempts yet')).toBeVisible();
});

test('the summary follows a swipe to delete and its Undo', async ({ page }) => {
  await openApp(page, { fakeStore: { attempts: ATTEMPTS } });
  await openProgress(page);

  await swipeLeft(getAttemptRow(page, 100));
  await expect(page.getByText('Average best score 63')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).tap();

  await expect(page.getByText('Average best score 100')).toBeVisible();
  await expect(getAttemptRow(page, 100)).toBeInViewport({ ratio: 1 });
});

test('a failed read of the history offers Retry', async ({ page }) => {
  await openApp(page, { fakeStore: { attempts: ATTEMPTS, shouldFailPrefetch: true } });
  await failNextStoreCall(page, 'readFailed');
  await openProgress(page);
  await expect(page.getByText('Could not load your progress.')).toBeVisible();
  await expect(page.getByText('No attempts yet')).toBeHidden();

  await page.getByRole('button', { name: 'Retry' }).tap();

  await expect(getAttemptRow(page, 63)).toBeVisible();
});
