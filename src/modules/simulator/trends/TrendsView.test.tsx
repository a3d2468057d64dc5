import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { createSession } from '@test/create-session';
import { layOutCharts } from '@test/lay-out-charts';
import { renderWithSession } from '@test/render-session';
import { pressButton } from '@test/ui-actions';

import { TrendsView } from './TrendsView';

/** Renders 20 s after a change of PEEP. */
async function renderTrends() {
  const session = createSession();
  session.advanceTicks(500);
  session.applySettings({ peepCmH2O: 10 });
  session.advanceTicks(2000);
  const onRender = jest.fn();
  await renderWithSession(
    <Profiler id="trends" onRender={onRender}>
      <TrendsView />
    </Profiler>,
    { session },
  );
  layOutCharts({ width: 370, height: 340 });
  onRender.mockClear();
  return { session, onRender };
}

afterEach(() => jest.useRealTimers());

it('reads the newest values until the cursor is moved', async () => {
  await renderTrends();

  expect(screen.getByLabelText('Cursor')).toHaveAccessibilityValue({ text: /^Now: Pressure PIP 24 cmH₂O, Pplat 20/ });
});

it('summarises the first and last values for screen readers', async () => {
  await renderTrends();

  expect(screen.getByRole('img', { name: /^Trends over the last 26 s: PIP from 19 to 24 cmH₂O/ })).toBeOnTheScreen();
});

it('names a change and reads the values from before it', async () => {
  await renderTrends();

  pressButton('Previous change');

  expect(screen.getByText('PEEP 5 → 10 cmH₂O')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cursor')).toHaveAccessibilityValue({ text: /^20 s ago: Pressure PIP 19/ });
});

it('keeps the cursor on its moment while the axis lengthens', async () => {
  const { session } = await renderTrends();
  pressButton('Previous change');

  act(() => session.advanceTicks(6000));

  expect(screen.getByText('1 min 20 s ago')).toBeOnTheScreen();
});

it('clears the marks and the cursor on reset', async () => {
  const { session } = await renderTrends();
  pressButton('Previous change');

  act(() => session.resetPatient());

  expect(screen.getByText('Now')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous change' })).toBeDisabled();
});

it('renders once a second while a setting changes ten times a second', async () => {
  const { session, onRender } = await renderTrends();

  for (let index = 0; index < 30; index += 1) {
    act(() => void session.applySettings({ tidalVolumeMl: 510 + 10 * index }));
    act(() => session.advanceTicks(10));
  }

  expect(onRender).toHaveBeenCalledTimes(3);
});

it('renders once for a whole skip', async () => {
  const { session, onRender } = await renderTrends();
  jest.useFakeTimers();
  let timeMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (timeMs += 3));

  act(() => session.skipTime());
  while (session.getState().isSkipping) act(() => jest.runOnlyPendingTimers());

  expect(onRender).toHaveBeenCalledTimes(1);
});
