import { act, fireEvent, screen } from '@testing-library/react-native';

import { ALARM_TOPIC_IDS } from '@/content/topics';
import { DEFAULT_ALARM_LIMITS } from '@/engine';
import { createSession } from '@test/create-session';
import { renderWithSession } from '@test/render-session';
import { pressButton } from '@test/ui-actions';

import { AlarmSheet } from './AlarmSheet';

async function renderSheet({ alarmLimits, prefs } = {}) {
  const session = createSession('ards', { tidalVolumeMl: 700 }, alarmLimits);
  session.setAlarmSheetOpen(true);
  const { navigationRef } = await renderWithSession(<AlarmSheet />, { session, prefs });
  await screen.findByText('Limits');
  return { session, navigationRef, getLimits: () => session.getState().snapshot.scenario.alarmLimits };
}

it('lists each alarm with its value and limit', async () => {
  await renderSheet();

  expect(screen.getByText(/^PIP \d+ cmH₂O · limit 40 cmH₂O$/)).toBeOnTheScreen();
  expect(screen.getByText('VTe 700 mL · limit 660 mL')).toBeOnTheScreen();
});

it('links an alarm to its topic', async () => {
  const { navigationRef } = await renderSheet();

  fireEvent.press(screen.getByRole('link', { name: /^High VT/ }));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Article',
    params: { topicId: ALARM_TOPIC_IDS.highVt, isFromTutorial: false },
  });
});

it('keeps the row of an alarm that clears', async () => {
  const { session } = await renderSheet({ alarmLimits: { highVtMlPerKg: 10.5 } });

  pressButton('Increase High VT limit');
  act(() => session.advanceTicks(300));

  expect(screen.getByRole('link', { name: /^High VT\. Cleared/ })).toBeOnTheScreen();
});

it('edits the EtCO2 limit in kPa', async () => {
  const { getLimits } = await renderSheet({ prefs: { co2Unit: 'kPa' } });

  pressButton('Increase High EtCO₂ limit');

  expect(screen.getByLabelText('High EtCO₂ limit 6.8 kPa')).toBeOnTheScreen();
  expect(getLimits().highEtco2MmHg).toBe(51);
});

it('keeps the low VT limit below the high one', async () => {
  const { getLimits } = await renderSheet({ alarmLimits: { lowVtMlPerKg: 9.5 } });

  pressButton('Increase Low VT limit');

  expect(screen.getByRole('alert')).toHaveTextContent('Low must stay below high');
  expect(getLimits().lowVtMlPerKg).toBe(9.5);
});

it('restores the default limits', async () => {
  const { getLimits } = await renderSheet({ alarmLimits: { highPressureCmH2O: 60, lowSpo2Percent: 88 } });

  pressButton('Restore defaults');

  expect(getLimits()).toEqual(DEFAULT_ALARM_LIMITS);
});
