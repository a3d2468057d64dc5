import { advanceTime, expect, openApp, pressButton, test } from './support';
import { getAlarmBanner, loadPatient, readReadout, stepSetting } from './support/simulator';
import { beginTutorial } from './support/tutorials';

const DIAGNOSES = [
  { sign: 'lying loose', treatment: 'Reconnect the circuit', name: 'Disconnection' },
  { sign: 'gurgles', treatment: 'Inflate the cuff', name: 'Cuff leak' },
  { sign: 'sticks part-way', treatment: 'Suction the tube', name: 'Blocked tube' },
  { sign: 'tight wheeze', treatment: 'Give a bronchodilator', name: 'Bronchospasm' },
  { sign: 'Deeper than', treatment: 'Withdraw tube to its mark', name: 'Endobronchial intubation' },
  { sign: 'distended', treatment: 'Decompress the chest', name: 'Tension pneumothorax' },
];

test.beforeEach(({ page }) => openApp(page));

test('a hold, its result and the readouts share a small screen', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });

  await pressButton(page, 'Tools');
  await pressButton(page, 'Inspiratory hold');
  await advanceTime(page, 8);

  await expect(page.getByRole('group', { name: /^Resistance 10 / })).toBeInViewport({ ratio: 0.95 });
  await expect(page.getByRole('button', { name: /^Pplat 15/ })).toBeInViewport({ ratio: 1 });
});

test('an expiratory hold finds auto-PEEP, and its result persists after Tools closes', async ({ page }) => {
  await loadPatient(page, 'Severe bronchospasm');
  await pressButton(page, 'Tools');
  await pressButton(page, 'Expiratory hold');
  await pressButton(page, 'Tools');
  await advanceTime(page, 20);

  await pressButton(page, 'Tools');
  await pressButton(page, /^Expiratory hold/);

  await expect(page.getByRole('group', { name: /^Auto-PEEP 3\.\d cmH₂O/ })).toBeVisible();
  await expect(page.getByText(/\d+ (s|min) ago/)).toBeVisible();
});

test('a blood gas after Skip shows the effect of a slower rate', async ({ page }) => {
  await pressButton(page, 'Tools');
  await pressButton(page, 'Blood gas');
  await expect(page.getByRole('dialog')).toContainText('Normal acid–base balance');
  await pressButton(page, 'Close');
  await pressButton(page, 'Tools');
  await stepSetting(page, 'Rate', -4);

  await pressButton(page, 'Tools');
  await pressButton(page, 'Skip 2 minutes');
  await expect(page.getByText('Skipping')).toBeHidden();
  await pressButton(page, /^Blood gas/);
  await pressButton(page, 'Take a new sample');

  await expect(page.getByRole('dialog')).toContainText('Acute respiratory acidosis');
  await expect(page.getByRole('group', { name: /^PaCO₂\. Result (59|6\d), high\. Previous 4\d/ })).toBeVisible();
});

test('a named complication is examined, treated and debriefed', async ({ page }) => {
  await pressButton(page, 'Tools');
  await pressButton(page, 'Complications');
  await pressButton(page, 'Start blocked tube');
  await advanceTime(page, 30);
  await expect(getAlarmBanner(page)).toContainText('High pressure');

  await pressButton(page, 'Examine & treat');
  await pressButton(page, 'Give a bronchodilator');
  await expect(page.getByRole('dialog')).toContainText('Tight airways are not the problem');
  await pressButton(page, 'Suction the tube');
  await advanceTime(page, 20);
  expect(await readReadout(page, 'PIP')).toBe(19);

  await pressButton(page, 'Debrief');
  await expect(page.getByRole('dialog', { name: 'Blocked tube' })).toContainText('after 1 wrong choice');
  await expect(page.getByRole('group', { name: /^PIP\. Before 19\. During 4\d\. Now 19/ })).toBeVisible();
});

test('a surprise complication is named only once it is treated', async ({ page }) => {
  await page.getByRole('tab', { name: 'Trends' }).click();
  await pressButton(page, 'Tools');
  await pressButton(page, 'Complications');
  await pressButton(page, 'Surprise me');
  await expect(page.getByRole('dialog')).toBeHidden();
  await advanceTime(page, 20);
  await expect(page.getByText('Last: Something went wrong')).toBeVisible();

  await pressButton(page, 'Examine & treat');
  const findings = await page.getByRole('dialog').innerText();
  const { treatment, name } = DIAGNOSES.find(({ sign }) => findings.includes(sign))!;
  // A disconnection is named by the ventilator's own alarm.
  if (name !== 'Disconnection') expect(await page.content()).not.toContain(name);
  await pressButton(page, treatment);
  await pressButton(page, 'Debrief');

  await expect(page.getByRole('dialog', { name })).toContainText('at the first attempt');
});

test('a tutorial on a small phone shows the toolbar and a whole hold result', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await beginTutorial(page, 'Trouble in theatre');

  await pressButton(page, 'Tools');
  await pressButton(page, 'Inspiratory hold');
  await advanceTime(page, 8);

  await expect(page.getByRole('group', { name: /^Resistance 10 / })).toBeInViewport({ ratio: 0.95 });
  await expect(page.getByRole('button', { name: 'Tools', exact: true })).toBeInViewport({ ratio: 0.95 });
});
