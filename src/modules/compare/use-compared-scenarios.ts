import { useEffect, useState } from 'react';

import type { CompleteScenario } from '@/engine';
import { useSession } from '@/modules/simulator';

import { createInitialPair, type Pair } from './sides';

type ScenarioPair = Pair<CompleteScenario>;

const pairsBySimulatorScenario = new WeakMap<CompleteScenario, ScenarioPair>();

/**
 * The two sides. They survive leaving Compare, by Back or by opening a side, until the simulator's scenario is next
 * changed.
 */
export function useComparedScenarios(): [ScenarioPair, (pair: ScenarioPair) => void] {
  const session = useSession();
  const [pair, setPair] = useState(() => {
    const { scenario } = session.getState().snapshot;
    return pairsBySimulatorScenario.get(scenario) ?? createInitialPair(scenario);
  });

  // Runs on unmount too, when a side that was opened has already become the simulator's scenario.
  useEffect(() => () => void pairsBySimulatorScenario.set(session.getState().snapshot.scenario, pair), [session, pair]);

  return [pair, setPair];
}
