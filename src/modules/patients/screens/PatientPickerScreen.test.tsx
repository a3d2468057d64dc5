import { fireEvent, screen } from '@testing-library/react-native';

import { getPatient } from '@/content/patients';
import { createScenario } from '@/engine';
import { createSimulatorSession, SessionProvider } from '@/modules/simulator';
import { renderWithProviders } from '@test/render';

import { PatientPickerScreen } from './PatientPickerScreen';

it('replaces the running scenario with the tapped patient on default settings', async () => {
  const session = createSimulatorSession(createScenario(getPatient('obesity'), { fio2: 1 }));
  await renderWithProviders(
    <SessionProvider session={session}>
      <PatientPickerScreen />
    </SessionProvider>,
  );

  fireEvent.press(screen.getByRole('button', { name: /^ARDS/ }));

  expect(session.getState().snapshot.scenario).toEqual(createScenario(getPatient('ards')));
});
