import { getPatient } from '@/content/patients';
import { createScenario } from '@/engine';
import { createSession } from '@test/create-session';
import { renderWithSession } from '@test/render-session';
import { pressButton } from '@test/ui-actions';

import { PatientPickerScreen } from './PatientPickerScreen';

it('replaces the running scenario with the tapped patient on default settings', async () => {
  const session = createSession('obesity', { fio2: 1 });
  await renderWithSession(<PatientPickerScreen />, { session });

  pressButton(/^ARDS/);

  expect(session.getState().snapshot.scenario).toEqual(createScenario(getPatient('ards')));
});
