import {
  appendUnit,
  convertMetric,
  formatMetric,
  formatNumber,
  getMetricPrecision,
  getMetricUnit,
  NO_BREAK_SPACE,
  roundMetric,
  roundToPrecision,
  type RangeStatus,
} from '@/shared/format';
import type { Co2Unit } from '@/storage';

import { getOutcomeStatus, type ComparedMetric, type Outcome } from '../outcome/outcome';
import type { Pair, Side } from '../sides';

/** The least difference that is worth a sentence, in the engine's units. */
const NOTABLE_DIFFERENCES: Record<ComparedMetric, number> = {
  vte: 100,
  vtePerKg: 1,
  pip: 4,
  pplat: 4,
  drivingPressure: 3,
  autoPeep: 3,
  totalRate: 4,
  minuteVol: 1.5,
  paco2: 5,
  ph: 0.05,
  spo2: 3,
  meanBp: 5,
};

/** `status` is that of the contrast's metric against the side's teaching range. */
export type SideOutcome = Outcome & { side: Side; status: RangeStatus };

/** The two sides in the order of one metric. */
export type Contrast = {
  higher: SideOutcome;
  lower: SideOutcome;
  /** Between the displayed numbers, in the displayed unit. */
  difference: number;
  /** `difference` as a multiple of the least notable one. */
  magnitude: number;
  isNotable: boolean;
  /** `magnitude`, doubled if a side is outside its teaching range. */
  importance: number;
  /** "16 cmH₂O". */
  differenceText: string;
  /** "35 against 19 cmH₂O". */
  descendingText: string;
  /** "19 against 35 cmH₂O". */
  ascendingText: string;
};

export type Contrasts = Record<ComparedMetric, Contrast>;

export function createContrast(metric: ComparedMetric, outcomes: Pair<Outcome>, co2Unit: Co2Unit): Contrast {
  const createSideOutcome = (side: Side): SideOutcome => ({
    ...outcomes[side],
    side,
    status: getOutcomeStatus(outcomes[side], metric, co2Unit),
  });
  const first = createSideOutcome('A');
  const second = createSideOutcome('B');
  const [higher, lower] = first.values[metric] > second.values[metric] ? [first, second] : [second, first];
  const highValue = higher.values[metric];
  const lowValue = lower.values[metric];
  const difference = roundMetric(metric, highValue, co2Unit) - roundMetric(metric, lowValue, co2Unit);
  const magnitude = roundToPrecision(difference / convertMetric(metric, NOTABLE_DIFFERENCES[metric], co2Unit), 3);
  const isOutOfRange = [higher, lower].some(({ status }) => status !== 'inRange');
  const attachUnit = (text: string): string =>
    appendUnit(text, getMetricUnit(metric, co2Unit)).replace(' ', NO_BREAK_SPACE);
  const formatValues = (leading: number, trailing: number): string =>
    `${formatMetric(metric, leading, co2Unit)} against ${attachUnit(formatMetric(metric, trailing, co2Unit))}`;
  return {
    higher,
    lower,
    difference,
    magnitude,
    isNotable: magnitude >= 1,
    importance: isOutOfRange ? 2 * magnitude : magnitude,
    differenceText: attachUnit(formatNumber(difference, getMetricPrecision(metric, co2Unit))),
    descendingText: formatValues(highValue, lowValue),
    ascendingText: formatValues(lowValue, highValue),
  };
}

export function getSideStatus({ higher, lower }: Contrast, side: Side): RangeStatus {
  return (higher.side === side ? higher : lower).status;
}

export type Statement = { text: string; importance: number };

/** Returns null if the rule does not apply or the difference is not notable. */
export type StatementRule = (contrasts: Contrasts) => Statement | null;
