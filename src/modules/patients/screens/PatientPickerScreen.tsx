import type { ReactElement } from 'react';

import { createScenario, type PatientProfile } from '@/engine';
import { useSession, useSessionState } from '@/modules/simulator';
import { useRootNavigation } from '@/shared/routes';
import { IconButton } from '@/shared/ui/IconButton';
import { Screen, useScrollContentStyle } from '@/shared/ui/Screen';
import { StackHeader } from '@/shared/ui/StackHeader';

import { PatientList } from '../components/PatientList';

export function PatientPickerScreen(): ReactElement {
  const navigation = useRootNavigation();
  const session = useSession();
  const currentPatientId = useSessionState((state) => state.snapshot.scenario.patient.id);
  const contentStyle = useScrollContentStyle();

  function loadPatient(patient: PatientProfile): void {
    session.loadScenario(createScenario(patient));
    // Unlike goBack, popTo is idempotent under a double tap.
    navigation.popTo('Home', { screen: 'Simulator' });
  }

  const compareButton = (
    <IconButton icon="compare-horizontal" label="Compare" onPress={() => navigation.navigate('Compare')} />
  );

  return (
    <Screen header={<StackHeader title="Choose a patient" action={compareButton} />}>
      <PatientList currentPatientId={currentPatientId} onSelect={loadPatient} contentStyle={contentStyle} />
    </Screen>
  );
}
