import { DEFAULT_ALARM_LIMITS, type AlarmLimits } from './monitoring/alarm-limits';
import type { PatientProfile } from './patient/profile';
import { completeSettings, type CompleteSettings, type VentSettings } from './ventilator/settings';

/** Everything that determines a simulation. Alarm limits belong to it because they set PRVC's ceiling. */
export type Scenario = { patient: PatientProfile; settings: VentSettings; alarmLimits: AlarmLimits };

export type CompleteScenario = Scenario & { settings: CompleteSettings };

/** The patient on default settings and alarm limits, except for the given overrides. */
export function createScenario(
  patient: PatientProfile,
  settings: Partial<VentSettings> = {},
  alarmLimits: Partial<AlarmLimits> = {},
): CompleteScenario {
  return {
    patient,
    settings: completeSettings({ ...patient.defaultSettings, ...settings }, patient),
    alarmLimits: { ...DEFAULT_ALARM_LIMITS, ...alarmLimits },
  };
}
