import { fireEvent, screen } from '@testing-library/react-native';

import { TUTORIALS } from '@/content/tutorials';
import { createFakeStore } from '@test/fake-store';
import { createAttempt, createTimestamp } from '@test/record-factories';
import { renderWithProviders } from '@test/render';

import { TutorialsScreen } from './TutorialsScreen';

const FIRST_CARD_PREFIX = 'Your first ventilator settings. Healthy adult · VCV.';

/** `attemptOverrides` are newest first. */
async function renderList(attemptOverrides) {
  const attempts = attemptOverrides.map((overrides, index) =>
    createAttempt({ id: `${index}`, tutorialId: 'first-settings', startedAt: createTimestamp(index), ...overrides }),
  );
  const result = await renderWithProviders(<TutorialsScreen />, { store: createFakeStore({ attempts }) });
  await screen.findByText('First steps');
  return result;
}

it.each([
  ['Not started. 4 steps', []],
  ['Not finished. 4 steps', [{ status: 'abandoned' }]],
  ['Completed. Best 63', [{ totalScore: 50 }, { totalScore: 63 }, { status: 'abandoned', totalScore: 75 }]],
  ['Completed. Best 0', [{ totalScore: 0 }]],
])('labels a card "%s"', async (expectedStatus, attempts) => {
  await renderList(attempts);

  expect(screen.getByLabelText(`${FIRST_CARD_PREFIX} ${expectedStatus}`)).toBeOnTheScreen();
});

it('counts a tutorial once in its group', async () => {
  await renderList([{}, {}]);

  expect(screen.getByText('1 of 3 completed')).toBeOnTheScreen();
});

it('suggests the tutorial after the latest completed one', async () => {
  const { navigationRef } = await renderList([{ tutorialId: TUTORIALS[3].id }, {}]);

  fireEvent.press(screen.getByText(/^Start · about/));

  expect(navigationRef.getCurrentRoute().params).toEqual({ tutorialId: TUTORIALS[4].id });
});

it('suggests the lowest score once the course is complete', async () => {
  const { navigationRef } = await renderList(
    TUTORIALS.map(({ id }, index) => ({ tutorialId: id, totalScore: index === 6 ? 40 : 100 })),
  );

  fireEvent.press(screen.getByText('Improve that score'));

  expect(navigationRef.getCurrentRoute().params).toEqual({ tutorialId: TUTORIALS[6].id });
});

it('suggests the simulator once every score is 100', async () => {
  await renderList(TUTORIALS.map(({ id }) => ({ tutorialId: id, totalScore: 100 })));

  expect(screen.getByText('Open the simulator')).toBeOnTheScreen();
});

it('lists the tutorials after a failed read, and restores their scores on Retry', async () => {
  const store = createFakeStore({ attempts: [createAttempt({ tutorialId: 'first-settings' })] });
  jest.spyOn(store, 'listAttempts').mockRejectedValueOnce(new Error('Read failed'));
  await renderWithProviders(<TutorialsScreen />, { store });
  await screen.findByLabelText(`${FIRST_CARD_PREFIX} Score unavailable. 4 steps`);

  fireEvent.press(screen.getByText('Retry'));

  expect(await screen.findByLabelText(`${FIRST_CARD_PREFIX} Completed. Best 83`)).toBeOnTheScreen();
});
