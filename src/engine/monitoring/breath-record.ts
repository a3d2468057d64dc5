import type { BreathKind } from '../ventilator/breath-plan';

export const BREATH_FINDINGS = [
  'missedEffort',
  'doubleTrigger',
  'flowStarvation',
  'airTrapping',
  'overdistension',
] as const;

export type BreathFinding = (typeof BREATH_FINDINGS)[number];

/** One completed breath. Its samples are those from `startTick` up to, but excluding, `endTick`. */
export type BreathRecord = Readonly<{
  kind: BreathKind;
  findings: readonly BreathFinding[];
  startTick: number;
  /** The first tick of expiration. */
  cycleTick: number;
  endTick: number;
  /** Excludes any hold, as do `ieRatio` and the mean pressures. */
  durationTicks: number;
  ieRatio: number;
  pipCmH2O: number;
  pplatCmH2O: number;
  totalPeepCmH2O: number;
  autoPeepCmH2O: number;
  meanPawCmH2O: number;
  meanAlveolarCmH2O: number;
  peakInspFlowLpm: number;
  /** Positive. */
  peakExpFlowLpm: number;
  /** Volume that left the ventilator in inspiration, any leak included. */
  vtiMl: number;
  /** In APRV, the release volume. */
  vteMl: number;
  /** All measured outflow. Exceeds `vteMl` only in APRV. */
  exhaledMl: number;
  /** The lung's own outflow, plus any gas retained by a rise in PEEP, less dead space. */
  alveolarVolumeMl: number;
  /** 1, plus the spontaneous breaths taken at P high in APRV. */
  breathCount: number;
  hasInspiratoryEffort: boolean;
  /** The circuit was open for part of the breath, so its airway measurements are void. */
  wasDisconnected: boolean;
  /** A hold displaced the patient's efforts. Readouts, alarms and tutorial targets skip such a breath. */
  isDisturbedByHold: boolean;
}>;
