import { TICKS_PER_MINUTE } from '../units';
import type { BreathRecord } from './breath-record';

const WINDOW_BREATH_COUNT = 8;

export type VentilationAverages = {
  totalRateBpm: number;
  minuteVolumeLpm: number;
  alveolarVentilationLpm: number;
  meanPawCmH2O: number;
  meanAlveolarCmH2O: number;
  totalPeepCmH2O: number;
  autoPeepCmH2O: number;
};

type WindowTotals = {
  durationTicks: number;
  longestDurationTicks: number;
  breathCount: number;
  exhaledMl: number;
  alveolarVolumeMl: number;
  pawSumCmH2O: number;
  alveolarSumCmH2O: number;
  meanTotalPeepCmH2O: number;
  meanAutoPeepCmH2O: number;
};

/** Averages over the last whole breaths, so that a steady rate reads exactly. */
export class BreathWindow {
  latestBreath: BreathRecord | null = null;

  private breaths: BreathRecord[] = [];
  private totals = sumBreaths([]);
  private restartTick = 0;
  private stopTick = 0;

  /** The first breath that starts at or after `tick` replaces all earlier ones when it completes. */
  restart(tick: number): void {
    this.restartTick = tick;
  }

  /** As `restart`, and ventilation reads zero until that breath completes. */
  stopVentilation(tick: number): void {
    this.restartTick = tick;
    this.stopTick = tick;
  }

  addBreath(breath: BreathRecord): void {
    const oldestStartTick = breath.startTick >= this.restartTick ? this.restartTick : 0;
    const retained = this.breaths.filter(({ startTick }) => startTick >= oldestStartTick);
    this.breaths = [...retained, breath].slice(-WINDOW_BREATH_COUNT);
    this.totals = sumBreaths(this.breaths);
    this.latestBreath = breath;
  }

  /** The rates fall once the breath in progress, at `currentBreathTicks`, outlasts every breath in the window. */
  computeAverages(currentBreathTicks: number): VentilationAverages {
    const { totals, latestBreath } = this;
    const isStopped = latestBreath === null || latestBreath.startTick < this.stopTick;
    const durationTicks = Math.max(1, totals.durationTicks);
    const overdueTicks = Math.max(0, currentBreathTicks - totals.longestDurationTicks);
    const windowsPerMinute = isStopped ? 0 : TICKS_PER_MINUTE / (durationTicks + overdueTicks);
    return {
      totalRateBpm: totals.breathCount * windowsPerMinute,
      minuteVolumeLpm: (totals.exhaledMl / 1000) * windowsPerMinute,
      alveolarVentilationLpm: (totals.alveolarVolumeMl / 1000) * windowsPerMinute,
      meanPawCmH2O: totals.pawSumCmH2O / durationTicks,
      meanAlveolarCmH2O: totals.alveolarSumCmH2O / durationTicks,
      totalPeepCmH2O: totals.meanTotalPeepCmH2O,
      autoPeepCmH2O: totals.meanAutoPeepCmH2O,
    };
  }
}

function sumBreaths(breaths: BreathRecord[]): WindowTotals {
  const sumBy = (getValue: (breath: BreathRecord) => number): number =>
    breaths.reduce((sum, breath) => sum + getValue(breath), 0);

  return {
    durationTicks: sumBy((breath) => breath.durationTicks),
    longestDurationTicks: Math.max(0, ...breaths.map((breath) => breath.durationTicks)),
    breathCount: sumBy((breath) => breath.breathCount),
    exhaledMl: sumBy((breath) => breath.exhaledMl),
    alveolarVolumeMl: sumBy((breath) => breath.alveolarVolumeMl),
    pawSumCmH2O: sumBy((breath) => breath.meanPawCmH2O * breath.durationTicks),
    alveolarSumCmH2O: sumBy((breath) => breath.meanAlveolarCmH2O * breath.durationTicks),
    meanTotalPeepCmH2O: sumBy((breath) => breath.totalPeepCmH2O / breaths.length),
    meanAutoPeepCmH2O: sumBy((breath) => breath.autoPeepCmH2O / breaths.length),
  };
}
