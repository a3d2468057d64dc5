import { createTutorialScenario, type Tutorial } from '@/content/tutorials';
import { getTreatment, loadSimulation, TICKS_PER_SECOND, type Simulation, type VentSettings } from '@/engine';
import {
  applyRunEffects,
  checkStep,
  continueRun,
  createObservation,
  isClockRunning,
  REQUIRED_BREATH_COUNT,
  startRun,
  updateRun,
  type Observation,
  type TutorialRun,
} from '@/modules/tutorials/rules';
import type { Co2Unit } from '@/storage';

/** The interval at which the app advances a simulation. */
const ADVANCE_TICKS = 10;

/** Plays a tutorial on the real engine through the real rules, as the runner does. */
export class TutorialPlayer {
  readonly simulation: Simulation;
  run: TutorialRun;

  constructor(
    tutorial: Tutorial,
    private readonly co2Unit: Co2Unit = 'mmHg',
  ) {
    this.simulation = loadSimulation(createTutorialScenario(tutorial));
    this.run = startRun(tutorial, createObservation(this.simulation, co2Unit));
    applyRunEffects(null, this.run, this.simulation);
  }

  dispatch(transition: (run: TutorialRun, observation: Observation) => TutorialRun): this {
    const previousRun = this.run;
    this.run = transition(previousRun, createObservation(this.simulation, this.co2Unit));
    applyRunEffects(previousRun, this.run, this.simulation);
    return this;
  }

  applySettings(changes: Partial<VentSettings>): this {
    const error = this.simulation.applySettings(changes);
    if (error !== null) throw new RangeError(`Rejected changes ${JSON.stringify(changes)}: ${error.code}`);
    return this;
  }

  applySolution(): this {
    const { complicationType, solutionSettings } = this.run.step;
    if (complicationType) this.simulation.applyTreatment(getTreatment(complicationType));
    return this.applySettings(solutionSettings);
  }

  /** Also stops when the step's clock does. */
  advanceUntil(isDone: (run: TutorialRun) => boolean): this {
    this.dispatch(updateRun);
    while (isClockRunning(this.run) && !isDone(this.run)) {
      this.simulation.advanceTicks(ADVANCE_TICKS);
      this.dispatch(updateRun);
    }
    return this;
  }

  advanceSeconds(seconds: number): this {
    const endTick = this.simulation.tick + seconds * TICKS_PER_SECOND;
    return this.advanceUntil(() => this.simulation.tick >= endTick);
  }

  advanceUntilHeld(breathCount = REQUIRED_BREATH_COUNT): this {
    return this.advanceUntil((run) => run.heldBreathCount >= breathCount);
  }

  /** Taps Check and waits for its result. */
  completeCheck(): this {
    return this.dispatch(checkStep).advanceUntil((run) => run.phase !== 'checking');
  }

  /** Passes every step before `stepIndex` with its solution. */
  solveUntilStep(stepIndex: number): this {
    while (this.run.stepIndex < stepIndex && this.run.phase !== 'finished') {
      const { phase, step } = this.applySolution().completeCheck().run;
      if (phase !== 'passed') throw new Error(`The solution of "${step.title}" ended in phase "${phase}"`);
      this.dispatch(continueRun);
    }
    return this;
  }
}
