import { getPatient } from '@/content/patients';
import {
  convertSecondsToTicks,
  createScenario,
  loadSimulation,
  TICKS_PER_SECOND,
  type BreathRecord,
  type ComplicationType,
  type MetricKey,
  type PatientProfile,
  type SampleChannel,
  type Simulation,
  type VentSettings,
} from '@/engine';

export type Signal = SampleChannel | MetricKey;

export type SimulationRun = {
  /** Shown in the legend. */
  name?: string;
  patientId: string;
  patientOverrides?: Partial<PatientProfile>;
  settings?: Partial<VentSettings>;
  /** Fully developed before the recording starts. */
  complicationType?: ComplicationType;
  /** Selects the breath that starts at time zero, where the breaths differ. */
  isFirstBreath?: (breath: BreathRecord) => boolean;
  /** In time order. */
  events?: [timeS: number, command: (simulation: Simulation) => unknown][];
};

/** Time zero is the start of the first breath. A trend has one readout a second in place of the samples. */
export type TimeWindow = { startS: number; endS: number; isTrend: boolean };

/** Positions are sample indexes from the start of the window. */
export type Recording = {
  readSignal: (signal: Signal) => Float32Array;
  convertTimeToIndex: (timeS: number) => number;
  samplesPerSecond: number;
  breaths: { startIndex: number; cycleIndex: number; endIndex: number }[];
  missedEffortIndexes: number[];
};

/** Lets the breath that spans the end of the window complete. */
const RUN_OUT_S = 10;
const COMPLICATION_SETTLING_S = 60;
const BREATH_SEARCH_TIMEOUT_S = 60;

export function recordRun(run: SimulationRun, { startS, endS, isTrend }: TimeWindow): Recording {
  const patient = { ...getPatient(run.patientId), ...run.patientOverrides };
  const simulation = loadSimulation(createScenario(patient, run.settings), { hasBedsideSignals: true });
  if (run.complicationType) {
    simulation.startComplication(run.complicationType);
    simulation.advanceSeconds(COMPLICATION_SETTLING_S);
  }
  const originTick = findOriginTick(simulation, run);
  const convertTimeToTick = (timeS: number): number => originTick + convertSecondsToTicks(timeS);
  for (const [timeS, command] of run.events ?? []) {
    simulation.advanceTicks(convertTimeToTick(timeS) - simulation.tick);
    command(simulation);
  }
  simulation.advanceTicks(convertTimeToTick(endS + RUN_OUT_S) - simulation.tick);

  const { breaths, effortMarks, trend } = simulation.getState();
  const startTick = convertTimeToTick(startS);
  const endTick = convertTimeToTick(endS);
  const trendPoints = trend.filter(({ tick }) => tick >= startTick && tick <= endTick);
  const samplesPerSecond = isTrend ? 1 : TICKS_PER_SECOND;
  const convertTickToIndex = (tick: number): number =>
    Math.round(((tick - startTick) / TICKS_PER_SECOND) * samplesPerSecond);
  return {
    readSignal: (signal) =>
      isTrend
        ? Float32Array.from(trendPoints, ({ readouts }) => readouts[signal as MetricKey] ?? NaN)
        : simulation.samples.readRange(signal as SampleChannel, startTick, endTick),
    convertTimeToIndex: (timeS) => convertTickToIndex(convertTimeToTick(timeS)),
    samplesPerSecond,
    breaths: breaths
      .filter((breath) => breath.startTick >= originTick)
      .map((breath) => ({
        startIndex: convertTickToIndex(breath.startTick),
        cycleIndex: convertTickToIndex(breath.cycleTick),
        endIndex: convertTickToIndex(breath.endTick),
      })),
    missedEffortIndexes: effortMarks
      .filter(({ tick, outcome }) => outcome === 'missed' && tick >= originTick)
      .map(({ tick }) => convertTickToIndex(tick)),
  };
}

function findOriginTick(simulation: Simulation, { patientId, isFirstBreath }: SimulationRun): number {
  const searchStartTick = simulation.tick;
  while (simulation.tick - searchStartTick < convertSecondsToTicks(BREATH_SEARCH_TIMEOUT_S)) {
    simulation.advanceTicks(1);
    const lastBreath = simulation.getState().breaths.at(-1)!;
    if (lastBreath.endTick <= searchStartTick) continue;
    if (isFirstBreath === undefined) return lastBreath.endTick;
    if (isFirstBreath(lastBreath)) return lastBreath.startTick;
  }
  throw new Error(`No breath of patient ${patientId} satisfied isFirstBreath within ${BREATH_SEARCH_TIMEOUT_S} s`);
}
