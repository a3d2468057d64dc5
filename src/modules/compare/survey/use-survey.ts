import { useEffect, useState } from 'react';

import type { CompleteScenario } from '@/engine';
import { runInSlices } from '@/shared/run-in-slices';

import { measureScenario } from '../outcome/measure-scenario';
import { transferSettings } from '../sides';
import { createSurveyRows, type SurveyResults, type SurveyRow } from './survey';

/** The settings of `source` on every patient, measured one patient at a time while `isEnabled`. */
export function useSurvey(source: CompleteScenario, isEnabled: boolean): SurveyRow[] {
  const [results, setResults] = useState<SurveyResults>({});
  const rows = createSurveyRows(source, results);
  const nextPatient = isEnabled ? rows.find((row) => row.isPending)?.scenario.patient : undefined;

  useEffect(() => {
    if (nextPatient === undefined) return undefined;
    return runInSlices(measureScenario(transferSettings(source, nextPatient)), (outcome) =>
      setResults((previous) => ({ ...previous, [nextPatient.id]: { source, outcome } })),
    );
  }, [source, nextPatient]);

  return rows;
}
