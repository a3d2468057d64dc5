import { PATIENTS } from '@/content/patients';
import { validateSettings, type CompleteScenario, type SettingsError } from '@/engine';
import { computeExtent, fitSteppedScale, type Scale } from '@/shared/charts/scale';
import { getTeachingRange } from '@/shared/format';

import type { ComparedMetric, Outcome } from '../outcome/outcome';
import { transferSettings } from '../sides';

/** In the engine's units. Bars start at `origin`, or lower if a value requires it, and the axis ends on a `step`. */
const AXES = {
  pip: { origin: 0, step: 10 },
  pplat: { origin: 0, step: 10 },
  drivingPressure: { origin: 0, step: 5 },
  autoPeep: { origin: 0, step: 5 },
  vtePerKg: { origin: 0, step: 2 },
  paco2: { origin: 0, step: 15 },
  ph: { origin: 7, step: 0.1 },
  spo2: { origin: 70, step: 10 },
  meanBp: { origin: 0, step: 20 },
} satisfies Partial<Record<ComparedMetric, { origin: number; step: number }>>;

export type SurveyMetric = keyof typeof AXES;

export const SURVEY_METRICS = Object.keys(AXES) as SurveyMetric[];

/** The latest outcome by patient id, with the scenario whose settings it was measured on. */
export type SurveyResults = Readonly<Record<string, { source: CompleteScenario; outcome: Outcome }>>;

/** One patient on the surveyed settings. */
export type SurveyRow = {
  scenario: CompleteScenario;
  /** Why the settings cannot be applied to this patient. */
  error: SettingsError | null;
  /** While `isPending`, this is from earlier settings or null. */
  outcome: Outcome | null;
  isPending: boolean;
};

export function createSurveyRows(source: CompleteScenario, results: SurveyResults): SurveyRow[] {
  return PATIENTS.map((patient) => {
    const scenario = transferSettings(source, patient);
    const error = validateSettings(scenario.settings, patient);
    if (error !== null) return { scenario, error, outcome: null, isPending: false };
    const result = results[patient.id];
    return { scenario, error, outcome: result?.outcome ?? null, isPending: result?.source !== source };
  });
}

/** Highest value first, then the rows that await one, then those outside the patient's limits. */
export function sortSurveyRows(rows: readonly SurveyRow[], metric: SurveyMetric): SurveyRow[] {
  const getRank = ({ outcome, error }: SurveyRow): number => outcome?.values[metric] ?? (error === null ? -1 : -2);
  return [...rows].sort((first, second) => getRank(second) - getRank(first));
}

/** Encloses every value and every bound of a teaching range. */
export function fitSurveyScale(rows: readonly SurveyRow[], metric: SurveyMetric): Scale {
  const { origin, step } = AXES[metric];
  const values = rows.flatMap(({ scenario, outcome }) => {
    const range = getTeachingRange(metric, scenario);
    return [outcome?.values[metric] ?? NaN, range?.min ?? NaN, range?.max ?? NaN];
  });
  return fitSteppedScale(computeExtent(values, [origin]), step);
}
