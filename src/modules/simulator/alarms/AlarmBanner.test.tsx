import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { alarmColors } from '@/shared/theme';
import { createSession } from '@test/create-session';
import { renderWithSession } from '@test/render-session';
import { advanceSession, pressButton } from '@test/ui-actions';

import { AlarmBanner } from './AlarmBanner';

async function renderBanner(patientId, settings) {
  const session = createSession(patientId, settings);
  session.setRunning(true);
  await renderWithSession(<AlarmBanner />, { session });
  return session;
}

it('names every alarm in priority order', async () => {
  await renderBanner('ards', { tidalVolumeMl: 700 });

  expect(screen.getByText(/^High pressure \d+ · High VT 700$/)).toBeOnTheScreen();
});

it('pulses in the colour of the highest priority', async () => {
  await renderBanner('ards', { tidalVolumeMl: 700 });

  expect(screen.getByTestId('alarm-banner')).toHaveStyle({ backgroundColor: alarmColors.high.fill });
  expect(screen.getByTestId('alarm-pulse')).toBeOnTheScreen();
});

it('keeps its text but loses its colour and pulse when silenced', async () => {
  await renderBanner('ards', { tidalVolumeMl: 700 });

  pressButton('Silence');

  expect(screen.getByText(/^High pressure/)).toBeOnTheScreen();
  expect(screen.getByTestId('alarm-banner')).not.toHaveStyle({ backgroundColor: alarmColors.high.fill });
  expect(screen.queryByTestId('alarm-pulse')).toBeNull();
});

it('counts the silence down in simulated time', async () => {
  const session = await renderBanner('ards', { tidalVolumeMl: 700 });
  pressButton('Silence');

  advanceSession(session, 55);
  expect(screen.getByRole('timer', { name: 'Silenced for 1:05' })).toBeOnTheScreen();

  advanceSession(session, 65);
  expect(screen.getByRole('button', { name: 'Silence' })).toBeOnTheScreen();
});

it('announces each alarm once', async () => {
  const session = await renderBanner('ards');
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();

  act(() => void session.applySettings({ tidalVolumeMl: 700 }));
  for (let elapsedS = 0; elapsedS < 30; elapsedS += 1) advanceSession(session, 1);

  expect(announce.mock.calls).toEqual([
    ['Alarm: High pressure', { priority: 'high' }],
    ['Alarm: High VT', { priority: 'high' }],
  ]);
});

it.each([
  ['healthy-passive', { mode: 'PSV' }, 'Backup ventilation: VCV 500 × 12'],
  ['ards', { mode: 'PRVC', tidalVolumeMl: 700 }, 'VT limited by the 35 cmH₂O ceiling'],
])('shows a notice for %s on %j', async (patientId, settings, expected) => {
  await renderBanner(patientId, settings);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
