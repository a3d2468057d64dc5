import type { Page } from '@playwright/test';

import { advanceTime, expect, openApp, test } from './support';
import { createDisplayEmulator } from './support/displays';
import { getAlarmBanner, getReadout, readReadout } from './support/simulator';

async function searchTopics(page: Page, query: string) {
  await page.getByRole('tab', { name: 'Learn' }).click();
  await page.getByRole('searchbox', { name: 'Search topics' }).fill(query);
}

function getTopicCard(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title}\\.`) });
}

function getHeading(page: Page, title: string) {
  return page.getByRole('heading', { name: title, exact: true });
}

async function openInSimulator(page: Page, title: string) {
  await searchTopics(page, title);
  await getTopicCard(page, title).click();
  await page.getByRole('button', { name: 'Open in simulator' }).click();
}

async function pressBack(page: Page) {
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}

test.beforeEach(({ page }) => openApp(page));

test('acceptance check 11: the PSV topic opens PSV with its linked patient', async ({ page }) => {
  await openInSimulator(page, 'Pressure support');

  await expect(page.getByRole('tab', { name: 'Simulator', selected: true })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'PSV', exact: true })).toBeChecked();
  await expect(page.getByRole('button', { name: /^Change patient: Healthy, breathing/ })).toBeVisible();
  expect(await readReadout(page, 'Total RR')).toBe(13);
});

test('the Learn tab keeps the steps of the topic that is in the simulator', async ({ page }) => {
  await openInSimulator(page, 'Pressure support');

  await page.getByRole('tab', { name: 'Learn' }).click();

  await expect(page.getByText('Raise PS to 12')).toBeInViewport();
});

test('the disconnection topic raises its alarm, and its last step clears it', async ({ page }) => {
  await openInSimulator(page, 'Disconnection alarm');
  await expect(getAlarmBanner(page)).toBeVisible();

  await advanceTime(page, 6);

  await expect(getAlarmBanner(page)).toHaveAccessibleName(/Disconnection/);

  await page.getByRole('button', { name: /^Tools/ }).click();
  await page.getByRole('button', { name: /^Examine & treat/ }).click();
  await page.getByRole('button', { name: /^Reconnect the circuit/ }).click();
  await advanceTime(page, 6);

  await expect(getAlarmBanner(page)).not.toHaveAccessibleName(/Disconnection/);
});

test('an alarm links to its topic, and Back returns to the same patient', async ({ page }) => {
  await openInSimulator(page, 'Auto-PEEP');
  await getAlarmBanner(page).click();

  await page.getByRole('link', { name: /^Auto-PEEP.*What to check$/ }).click();
  await expect(getHeading(page, 'Auto-PEEP alarm')).toBeVisible();
  await pressBack(page);

  await expect(page.getByRole('button', { name: /^Change patient: Acute asthma/ })).toBeVisible();
});

test('a readout links to its topic, and Back returns to the simulator', async ({ page }) => {
  await getReadout(page, 'Pplat').click();
  await expect(page.getByText('30 cmH₂O or less')).toBeVisible();

  await page.getByRole('link', { name: 'Read: Peak and plateau pressure' }).click();
  await expect(getHeading(page, 'Peak and plateau pressure')).toBeVisible();
  await pressBack(page);

  await expect(getReadout(page, 'Pplat')).toBeVisible();
});

test('Back retraces a related topic, then returns to the search', async ({ page }) => {
  await searchTopics(page, 'apnea');
  await getTopicCard(page, 'Apnoea alarm').click();
  await getTopicCard(page, 'SIMV').click();
  await expect(getHeading(page, 'SIMV')).toBeVisible();

  await pressBack(page);
  await expect(getHeading(page, 'Apnoea alarm')).toBeVisible();
  await pressBack(page);

  await expect(page.getByRole('searchbox')).toHaveValue('apnea');
});

test('a diagram loads at three times its layout width', async ({ page }) => {
  await searchTopics(page, 'capnogram');
  await getTopicCard(page, 'The capnogram').click();

  await expect(page.getByRole('img', { name: /^Two nearly square waves/ })).toHaveJSProperty('naturalWidth', 1050);
});

test('the list scrolls from the margin of a tablet', async ({ page }) => {
  await searchTopics(page, '');
  const emulateDisplay = await createDisplayEmulator(page);
  await emulateDisplay('820x1180');

  await page.mouse.move(20, 600);
  await page.mouse.wheel(0, 600);

  await expect(getHeading(page, 'Alarms')).toBeInViewport();
});
