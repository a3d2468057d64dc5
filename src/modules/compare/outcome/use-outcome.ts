import { useEffect, useState } from 'react';

import type { CompleteScenario } from '@/engine';
import { runInSlices } from '@/shared/run-in-slices';

import { measureScenario } from './measure-scenario';
import type { Outcome } from './outcome';

/** Null at first. After a change it returns the previous outcome until the new one is ready: compare its `scenario`. */
export function useOutcome(scenario: CompleteScenario): Outcome | null {
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  useEffect(() => runInSlices(measureScenario(scenario), setOutcome), [scenario]);
  return outcome;
}
