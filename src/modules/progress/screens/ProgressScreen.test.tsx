import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { TUTORIALS } from '@/content/tutorials';
import { createFakeStore } from '@test/fake-store';
import { createAttempt } from '@test/record-factories';
import { renderWithProviders } from '@test/render';
import { pressText } from '@test/ui-actions';

import { ProgressScreen } from './ProgressScreen';

const [TUTORIAL] = TUTORIALS;
const ATTEMPT = createAttempt({
  tutorialId: TUTORIAL.id,
  startedAt: new Date('2027-01-09T09:12').toISOString(),
  stepScores: [10, 5, 0, 10],
  totalScore: 63,
});
const RUNNER_ROUTE = { name: 'TutorialRunner', params: { tutorialId: TUTORIAL.id } };

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T20:00') }));

const renderProgress = (...attempts) =>
  renderWithProviders(<ProgressScreen />, { store: createFakeStore({ attempts }) });

async function answerClearDialog(label) {
  await pressText('Clear all');
  const dialog = within(await screen.findByLabelText('Clear all progress?'));
  await act(async () => fireEvent.press(dialog.getByText(label)));
}

it('leads from the empty state to the first tutorial', async () => {
  const { navigationRef } = await renderProgress();

  await pressText('Start the first tutorial');

  expect(navigationRef.getCurrentRoute()).toMatchObject(RUNNER_ROUTE);
});

it('summarises the course', async () => {
  await renderProgress(ATTEMPT);

  expect(
    await screen.findByLabelText(`1 of ${TUTORIALS.length} tutorials completed. Average best score 63`),
  ).toBeOnTheScreen();
});

it('lists an attempt left open as abandoned, without a score', async () => {
  const store = createFakeStore();
  await store.saveAttempt({ ...ATTEMPT, status: 'inProgress' });

  await renderWithProviders(<ProgressScreen />, { store });

  expect(await screen.findByText('Abandoned')).toBeOnTheScreen();
  expect(screen.queryByText(/63/)).toBeNull();
});

it('updates relative dates when the screen regains focus', async () => {
  const { navigationRef } = await renderProgress(ATTEMPT);
  await screen.findByText('Today, 09:12');

  act(() => navigationRef.navigate('Settings'));
  jest.setSystemTime(new Date('2027-01-10T07:00'));
  act(() => navigationRef.goBack());

  expect(await screen.findByText('Yesterday, 09:12')).toBeOnTheScreen();
});

it('shows the result of each step of a tapped attempt', async () => {
  await renderProgress({ ...ATTEMPT, status: 'abandoned', stepScores: [10, 5, 0] });

  await pressText(TUTORIAL.title);

  for (const caption of ['1 · Targets met', '2 · Met after a hint', '3 · Targets missed', '4 · Not finished']) {
    expect(await screen.findByText(`Step ${caption}`)).toBeOnTheScreen();
  }
});

it('restarts the tutorial of an attempt', async () => {
  const { navigationRef } = await renderProgress(ATTEMPT);

  await pressText(TUTORIAL.title);
  await pressText('Try again');

  expect(navigationRef.getCurrentRoute()).toMatchObject(RUNNER_ROUTE);
});

it('deletes an attempt whose tutorial no longer exists', async () => {
  const { store } = await renderProgress(ATTEMPT, createAttempt({ id: 'orphan', tutorialId: 'removed' }));

  await pressText('Tutorial no longer available');
  fireEvent.press(await screen.findByLabelText('Delete attempt'));

  await screen.findByText('Attempt deleted');
  expect(await store.listAttempts()).toEqual([ATTEMPT]);
});

it.each([
  ['Clear all', []],
  ['Cancel', [ATTEMPT]],
])('applies the answer %p to the clear dialog', async (label, expectedAttempts) => {
  const { store } = await renderProgress(ATTEMPT);

  await answerClearDialog(label);

  expect(await store.listAttempts()).toEqual(expectedAttempts);
});

it('removes a pending Undo when all progress is cleared', async () => {
  await renderProgress(ATTEMPT, createAttempt({ id: 'orphan', tutorialId: 'removed' }));
  await pressText(TUTORIAL.title);
  fireEvent.press(await screen.findByLabelText('Delete attempt'));
  await screen.findByText('Undo');

  await answerClearDialog('Clear all');

  expect(screen.queryByText('Undo')).toBeNull();
});

it('reports a failed clear and keeps the history', async () => {
  const { store } = await renderProgress(ATTEMPT);
  store.failNext('storageFull');

  await answerClearDialog('Clear all');

  expect(await screen.findByText('Could not delete — storage full')).toBeOnTheScreen();
  expect(screen.getByText(TUTORIAL.title)).toBeOnTheScreen();
});
