import { advanceTime, expect, failNextStoreCall, openApp, pressButton, test } from './support';
import { getReadout, getSettingTile, stepSetting } from './support/simulator';
import { beginTutorial, completeCheck, continueTutorial, getTarget, passStep } from './support/tutorials';

const TITLE = 'Let the asthmatic exhale';

test('acceptance check 10: held targets tick, pass and put a score in Progress', async ({ page }) => {
  test.slow();
  await openApp(page);
  await beginTutorial(page, TITLE);
  await expect(getTarget(page, 'Auto-PEEP')).toHaveAccessibleName(/too high/);

  await stepSetting(page, 'Rate', -10);
  await advanceTime(page, 80);
  await expect(page.getByTestId('step-card').getByRole('group', { name: /on target/ })).toHaveCount(3);
  await expect(page.getByText('5 breaths held. Tap Check')).toBeVisible();
  await pressButton(page, 'Check');
  await expect(page.getByRole('dialog', { name: 'Targets met' })).toContainText('Rate is your strongest control');
  await continueTutorial(page);

  await pressButton(page, 'Hint');
  await expect(page.getByRole('dialog')).toContainText('halves the points');
  await pressButton(page, 'Show hint');
  await stepSetting(page, 'Tidal volume', -13);
  await passStep(page, 5);

  await stepSetting(page, 'Inspiratory time', -7);
  await passStep(page);

  await expect(page.getByText('You scored 83 out of 100')).toBeVisible();
  await pressButton(page, /^All tutorials/);
  await expect(page.getByRole('button', { name: TITLE })).toHaveAccessibleName(/Completed\. Best 83$/);
  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect(page.getByRole('button', { name: TITLE })).toHaveAccessibleName(/Scored 83 out of 100$/);
});

test('leaving requests confirmation, and the Simulator tab is unchanged', async ({ page }) => {
  await openApp(page);
  await stepSetting(page, 'Rate', 3);
  const expectedRate = await getSettingTile(page, 'Rate').getAttribute('aria-label');
  await beginTutorial(page, TITLE);
  await stepSetting(page, 'Rate', -1);

  await pressButton(page, 'Leave tutorial');
  await pressButton(page, 'Stay');
  await expect(getSettingTile(page, 'Rate')).toHaveAccessibleName(/^Rate 21/);

  await pressButton(page, 'Leave tutorial');
  await pressButton(page, 'Leave');
  await expect(page.getByRole('button', { name: TITLE })).toHaveAccessibleName(/Not finished/);
  await page.getByRole('tab', { name: 'Simulator' }).click();
  await expect(getSettingTile(page, 'Rate')).toHaveAccessibleName(expectedRate!);
});

test('an attempt interrupted by a relaunch is abandoned, with its finished step', async ({ page }) => {
  await openApp(page);
  await beginTutorial(page, TITLE);
  await stepSetting(page, 'Rate', -10);
  await passStep(page);

  await page.reload();

  await page.getByRole('tab', { name: 'Progress' }).click();
  await pressButton(page, /Abandoned before the end/);
  await expect(page.getByRole('group', { name: /^Step 1,.* 10 of 10 points/ })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Step 2,.* Not finished/ })).toBeVisible();
});

test('a full disk shows its message and does not interrupt the lesson', async ({ page }) => {
  await openApp(page, { fakeStore: {} });
  await beginTutorial(page, TITLE);
  await failNextStoreCall(page, 'storageFull');
  await stepSetting(page, 'Rate', -10);

  await expect(await completeCheck(page)).toContainText('Could not save — storage full');
  await continueTutorial(page);
  await completeCheck(page);
  await pressButton(page, /^Next step/);

  await expect.poll(() => page.evaluate(() => window.store.listAttempts())).toMatchObject([{ stepScores: [10, 0] }]);
});

test('an attempt survives a visit to a Learn topic, with its clock stopped', async ({ page }) => {
  await openApp(page);
  await beginTutorial(page, TITLE);
  await stepSetting(page, 'Rate', -10);

  await getReadout(page, 'Auto-PEEP').click();
  await page.getByRole('link', { name: /^Read: / }).click();
  await expect(page.getByRole('heading', { name: 'Try this' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open in simulator' })).toBeHidden();
  await advanceTime(page, 200);
  await pressButton(page, 'Back');
  await page.getByRole('dialog', { name: 'Auto-PEEP' }).getByRole('button', { name: 'Close' }).click();

  await passStep(page);
});

test('four targets, the panel and the stepper fit a small phone and stay in position', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page);
  await beginTutorial(page, 'The falling blood pressure');
  await pressButton(page, /^Step 1\./);
  await getSettingTile(page, 'Rate').click();
  const stepCard = page.getByTestId('step-card');
  const expectedBox = await stepCard.boundingBox();

  await stepSetting(page, 'Rate', -10);
  await advanceTime(page, 15);

  expect(await stepCard.boundingBox()).toEqual(expectedBox);
  await expect(stepCard.getByRole('group')).toHaveCount(4);
  await expect(page.getByRole('button', { name: 'Decrease Rate' })).toBeInViewport({ ratio: 1 });
  const panelBox = await page.getByTestId('instrument-panel').filter({ visible: true }).boundingBox();
  expect(panelBox!.height).toBeGreaterThan(250);
});

test('a drill on a small phone collapses the step card for Tools, and a wrong treatment counts as a hint', async ({
  page,
}) => {
  test.slow();
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page);
  await beginTutorial(page, 'A long night with an infant');

  await pressButton(page, 'Tools');
  await expect(page.getByRole('button', { name: /^Step 1\./ })).toBeHidden();
  await pressButton(page, 'Examine & treat');
  await pressButton(page, 'Suction the tube');
  await passStep(page);

  await expect(page.getByRole('button', { name: /^Step 2\./ })).toBeVisible();
  await expect(page.getByTestId('tools-card')).toBeHidden();
  await pressButton(page, 'Tools');
  await pressButton(page, 'Examine & treat');
  await pressButton(page, 'Give a bronchodilator');
  await pressButton(page, 'Withdraw tube to its mark');
  await passStep(page, 5);

  await pressButton(page, 'Tools');
  await pressButton(page, 'Examine & treat');
  await pressButton(page, 'Inflate the cuff');
  await passStep(page);

  await expect(page.getByText('You scored 83 out of 100')).toBeVisible();
});
