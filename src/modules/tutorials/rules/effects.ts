import { createTutorialScenario } from '@/content/tutorials';
import { getTreatment, type Simulation } from '@/engine';

import type { TutorialRun } from './run';

export type SimulationCommands = Pick<
  Simulation,
  'applySettings' | 'applyAlarmLimits' | 'applyTreatment' | 'startComplication'
>;

/**
 * Issues the commands that the transition from `previousRun` (null for `startRun`) to `run` requires: a new step starts
 * its complication, and a skipped step gets its solution. Store `run` first if commands notify an observer.
 */
export function applyRunEffects(
  previousRun: TutorialRun | null,
  run: TutorialRun,
  simulation: SimulationCommands,
): void {
  const { complicationType, solutionSettings } = run.step;
  if (run.stepIndex !== previousRun?.stepIndex && complicationType) simulation.startComplication(complicationType);

  if (run.phase === 'skipped' && previousRun?.phase !== 'skipped') {
    if (complicationType) simulation.applyTreatment(getTreatment(complicationType));
    // The high-pressure limit sets PRVC's ceiling, so the solution holds only with the tutorial's own limits.
    simulation.applyAlarmLimits(createTutorialScenario(run.tutorial).alarmLimits);
    simulation.applySettings(solutionSettings);
  }
}
