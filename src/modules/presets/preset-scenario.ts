import { randomUUID } from 'expo-crypto';

import { getPatient } from '@/content/patients';
import type { Scenario } from '@/engine';
import type { Preset } from '@/storage';

export function createPresetFromScenario(name: string, { patient, settings, alarmLimits }: Scenario): Preset {
  const createdAt = new Date().toISOString();
  return { id: randomUUID(), name, patientId: patient.id, settings, alarmLimits, createdAt, updatedAt: createdAt };
}

export function getPresetScenario({ patientId, settings, alarmLimits }: Preset): Scenario {
  return { patient: getPatient(patientId), settings, alarmLimits };
}
