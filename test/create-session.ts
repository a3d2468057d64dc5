import { DEFAULT_PATIENT_ID, getPatient } from '@/content/patients';
import { createScenario, type AlarmLimits, type VentSettings } from '@/engine';
import { createSimulatorSession } from '@/modules/simulator/session/session';

export function createSession(
  patientId = DEFAULT_PATIENT_ID,
  settings: Partial<VentSettings> = {},
  alarmLimits: Partial<AlarmLimits> = {},
) {
  return createSimulatorSession(createScenario(getPatient(patientId), settings, alarmLimits));
}
