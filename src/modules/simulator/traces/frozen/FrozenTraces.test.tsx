import { act, fireEvent, screen } from '@testing-library/react-native';

import { createSession } from '@test/create-session';
import { layOutCharts } from '@test/lay-out-charts';
import { renderWithSession } from '@test/render-session';
import { pressButton } from '@test/ui-actions';

import { VentilatorTraces } from '../VentilatorTraces';
import { FINDING_TEXTS } from './breath-texts';

const LOOPS_SUMMARY = { name: /^Loops of the selected breath/ };

async function renderFrozen(session, { prefs, size } = {}) {
  session.advanceTicks(200);
  session.setFrozen(true);
  const result = await renderWithSession(<VentilatorTraces layout="waveforms" />, { session, prefs });
  layOutCharts(size);
  return result;
}

it('reads the time and every trace at the cursor', async () => {
  await renderFrozen(createSession());

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: '−5.81 s: Pressure 19.2 cmH₂O; Flow 25.0 L/min; Volume 500 mL',
  });
});

it('reads the overlay too', async () => {
  const { session } = await renderFrozen(createSession());

  act(() => session.setEffortOverlayVisible(true));

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /Effort 0.0 cmH₂O, Alveolar 15.0 cmH₂O/ });
});

it.each([
  ['slow', 1999],
  ['fast', 999],
])('on the %s sweep holds samples up to index %d', async (sweepSpeed, max) => {
  await renderFrozen(createSession(), { prefs: { sweepSpeed } });

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ max });
});

it('steps back to the first breath', async () => {
  await renderFrozen(createSession());

  pressButton('Previous breath');

  expect(screen.getByText('Breath 1 of 3 · mandatory')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous breath' })).toBeDisabled();
});

it('steps on to the unfinished breath', async () => {
  await renderFrozen(createSession());

  pressButton('Next breath');

  expect(screen.getByText('Not finished when frozen')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next breath' })).toBeDisabled();
});

it('reports that a disconnection left no breath', async () => {
  const session = createSession();
  session.startComplication('disconnection');
  session.advanceTicks(1500);

  await renderFrozen(session);

  expect(screen.getByText('No breath on screen')).toBeOnTheScreen();
});

it('explains a finding and links to its topic', async () => {
  const { navigationRef } = await renderFrozen(createSession('ards', { tidalVolumeMl: 700 }));

  pressButton(/Overdistension/);
  expect(await screen.findByText(FINDING_TEXTS.overdistension.remedy)).toBeOnTheScreen();
  fireEvent.press(screen.getAllByRole('link')[0]);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Article',
    params: { topicId: 'pressure-volume-loop' },
  });
});

it('shows the loops of a short panel on request', async () => {
  const size = { width: 344, height: 280 };
  await renderFrozen(createSession(), { size });
  expect(screen.queryByRole('img', LOOPS_SUMMARY)).toBeNull();

  pressButton('Show loops');
  layOutCharts(size);

  expect(screen.getByRole('img', LOOPS_SUMMARY)).toBeOnTheScreen();
  expect(screen.getByRole('adjustable')).toBeOnTheScreen();
});
