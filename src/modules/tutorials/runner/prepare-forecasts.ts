import type { SimulatorSession } from '@/modules/simulator';
import { runInSlices } from '@/shared/run-in-slices';

import { getForecastSteps } from '../rules';

/**
 * The rules need a forecast when the first breath on new settings ends, and computing it then would stall the traces.
 * This computes it in slices during that breath, so a held stepper starts at most one forecast a breath.
 */
export function prepareForecasts(simulator: SimulatorSession): void {
  simulator.subscribe(({ snapshot }, { snapshot: previousSnapshot }) => {
    const hasBreathStarted = snapshot.currentBreathStartTick !== previousSnapshot.currentBreathStartTick;
    if (hasBreathStarted) runInSlices(getForecastSteps(snapshot.scenario), () => {});
  });
}
