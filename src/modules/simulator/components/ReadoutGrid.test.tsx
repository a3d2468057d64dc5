import { fireEvent, screen } from '@testing-library/react-native';

import { READOUT_EXPLANATIONS } from '@/content/readouts';
import { alarmColors } from '@/shared/theme';
import { createSession } from '@test/create-session';
import { renderWithSession } from '@test/render-session';

import { ReadoutGrid } from './ReadoutGrid';
import { ReadoutSheet } from './ReadoutSheet';

function renderReadouts({ patientId, settings, prefs, density = 'regular' } = {}) {
  return renderWithSession(
    <>
      <ReadoutGrid density={density} />
      <ReadoutSheet />
    </>,
    { session: createSession(patientId, settings), prefs },
  );
}

function getReadout(name) {
  return screen.getByRole('button', { name });
}

it.each(['regular', 'dense'])('shows eight readouts and four vital signs with density %p', async (density) => {
  await renderReadouts({ density });

  expect(screen.getAllByRole('button')).toHaveLength(12);
  expect(getReadout('VTe 500 mL')).toBeOnTheScreen();
});

it('keeps the four vital signs at the smallest density', async () => {
  await renderReadouts({ density: 'vitalsOnly' });

  expect(screen.getAllByRole('button')).toHaveLength(4);
  expect(getReadout(/^SpO₂/)).toBeOnTheScreen();
});

it('shows EtCO2 in the preferred unit', async () => {
  await renderReadouts({ prefs: { co2Unit: 'kPa' } });

  expect(getReadout(/^EtCO₂ [45]\.\d kPa$/)).toBeOnTheScreen();
});

it('highlights only the readouts in alarm, by priority', async () => {
  await renderReadouts({ patientId: 'ards', settings: { tidalVolumeMl: 700 } });

  expect(screen.getAllByRole('button', { name: /alert$/ })).toHaveLength(2);
  expect(getReadout(/^PIP/)).toHaveStyle({ backgroundColor: alarmColors.high.fill });
  expect(getReadout(/^VTe/)).toHaveStyle({ backgroundColor: alarmColors.medium.fill });
});

it('highlights a low MAP', async () => {
  await renderReadouts({ patientId: 'septic-shock-pneumonia', settings: { peepCmH2O: 22 } });

  expect(getReadout(/^MAP .*alert$/)).toHaveStyle({ backgroundColor: alarmColors.medium.fill });
});

it("does not highlight an infant's MAP that is low only for an adult", async () => {
  await renderReadouts({ patientId: 'child-bronchiolitis', settings: { peepCmH2O: 16 } });

  expect(getReadout(/^MAP (5\d|6[0-4]) mmHg$/)).toBeOnTheScreen();
});

it('marks Pplat as estimated in a breathing patient', async () => {
  await renderReadouts({ patientId: 'healthy-spontaneous' });

  expect(screen.getByText('Pplat est.')).toBeOnTheScreen();
});

it("shows the patient's own rate beside total RR", async () => {
  await renderReadouts({ patientId: 'copd' });

  expect(getReadout(/^Total RR/)).toHaveTextContent(/pt 18/);
});

it('explains a gas readout, and that a real patient settles more slowly', async () => {
  await renderReadouts();

  fireEvent.press(getReadout(/^EtCO₂/));

  expect(await screen.findByText(READOUT_EXPLANATIONS.etco2.description)).toBeOnTheScreen();
  expect(screen.getByText(/real patient takes much longer/)).toBeOnTheScreen();
});

it("gives the usual range for the patient's age group", async () => {
  await renderReadouts({ patientId: 'child-bronchiolitis' });

  fireEvent.press(getReadout(/^MAP/));

  expect(await screen.findByText(READOUT_EXPLANATIONS.meanBp.usualRange.child)).toBeOnTheScreen();
});

it('links an explanation to its topic', async () => {
  const { navigationRef } = await renderReadouts();

  fireEvent.press(getReadout(/^Pplat/));
  fireEvent.press(await screen.findByRole('link'));

  expect(navigationRef.getCurrentRoute().params.topicId).toBe(READOUT_EXPLANATIONS.pplat.topicId);
});
