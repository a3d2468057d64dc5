import { CONTRAST_SCENARIOS } from '@/content/comparisons';
import {
  createScenario,
  getModeSettingKeys,
  type CompleteScenario,
  type CompleteSettings,
  type PatientProfile,
  type SettingKey,
} from '@/engine';
import { appendUnit, formatSettingValue, SETTINGS } from '@/shared/format';

export const SIDES = ['A', 'B'] as const;

export type Side = (typeof SIDES)[number];

export type Pair<Value> = Readonly<Record<Side, Value>>;

export const OPPOSITE_SIDES: Pair<Side> = { A: 'B', B: 'A' };

/** The settings that act in both modes and have different values. */
export function listDifferingSettings(first: CompleteSettings, second: CompleteSettings): SettingKey[] {
  const secondKeys = getModeSettingKeys(second);
  return getModeSettingKeys(first).filter((key) => secondKeys.includes(key) && first[key] !== second[key]);
}

/**
 * `patient` on the mode, active settings and alarm limits of `source`. Nothing is clamped, so check the result with
 * `validateSettings`. Inactive settings take the patient's defaults, so that they cannot make it invalid.
 */
export function transferSettings(source: CompleteScenario, patient: PatientProfile): CompleteScenario {
  if (patient.id === source.patient.id) return source;
  const { settings, alarmLimits } = source;
  const activeSettings = Object.fromEntries(getModeSettingKeys(settings).map((key) => [key, settings[key]]));
  return createScenario(patient, { ...activeSettings, mode: settings.mode }, alarmLimits);
}

/** Sets the learner's changes against the defaults, or unchanged defaults against a prepared contrast. */
export function createInitialPair(current: CompleteScenario): Pair<CompleteScenario> {
  const defaults = createScenario(current.patient);
  const hasChanges =
    current.settings.mode !== defaults.settings.mode ||
    listDifferingSettings(current.settings, defaults.settings).length > 0;
  return { A: current, B: hasChanges ? defaults : CONTRAST_SCENARIOS[current.patient.id]! };
}

/** The first thing that sets `scenario` apart from `other`: its patient, its mode or a setting. */
export function describeDistinction({ patient, settings }: CompleteScenario, other: CompleteScenario): string {
  if (patient.id !== other.patient.id) return patient.shortName;
  if (settings.mode !== other.settings.mode) return settings.mode;
  const [key] = listDifferingSettings(settings, other.settings);
  if (key === undefined) return patient.shortName;
  const valueText = appendUnit(formatSettingValue(key, settings), SETTINGS[key].unit);
  return key === 'simvMandatoryType' ? `${valueText} SIMV` : `${SETTINGS[key].label} ${valueText}`;
}
