import type { ComplicationType, TreatmentType } from '../patient/complications';
import { convertSecondsToTicks } from '../units';
import type { CompleteSettings } from '../ventilator/settings';
import type { BreathRecord } from './breath-record';
import type { Readouts } from './readouts';

export const TREND_DURATION_S = 600;

/** Covers the sample buffer at the highest rate. */
const MAX_BREATH_COUNT = 100;
const MAX_EVENT_COUNT = 300;
/** Setting changes closer together than this, as from a held stepper, are one event. */
const EVENT_MERGE_TICKS = convertSecondsToTicks(2);

/** A triggered breath is marked at its start, a missed effort at its peak. */
export type EffortMark = Readonly<{ tick: number; outcome: 'triggered' | 'missed' }>;

export type TrendPoint = Readonly<{ tick: number; readouts: Readouts }>;

export type SimulationEvent = Readonly<
  | { type: 'settings'; tick: number; previous: CompleteSettings; current: CompleteSettings }
  | { type: 'complication'; tick: number; complication: ComplicationType }
  | { type: 'treatment'; tick: number; treatment: TreatmentType }
>;

/** The recent past in bounded memory. Each list is in time order and is replaced, never mutated. */
export class History {
  breaths: readonly BreathRecord[] = [];
  effortMarks: readonly EffortMark[] = [];
  /** One point a second since the patient loaded. */
  trend: readonly TrendPoint[] = [];
  events: readonly SimulationEvent[] = [];

  addBreath(breath: BreathRecord): void {
    this.breaths = appendBounded(this.breaths, breath, MAX_BREATH_COUNT);
  }

  addEffortMark(mark: EffortMark): void {
    this.effortMarks = appendBounded(this.effortMarks, mark, MAX_BREATH_COUNT);
  }

  addTrendPoint(point: TrendPoint): void {
    this.trend = appendBounded(this.trend, point, TREND_DURATION_S);
  }

  addEvent(event: SimulationEvent): void {
    const last = this.events.at(-1);
    if (event.type === 'settings' && last?.type === 'settings' && event.tick - last.tick < EVENT_MERGE_TICKS) {
      this.events = [...this.events.slice(0, -1), { ...event, previous: last.previous }];
    } else {
      this.events = appendBounded(this.events, event, MAX_EVENT_COUNT);
    }
  }
}

function appendBounded<Item>(items: readonly Item[], item: Item, maxLength: number): Item[] {
  const retained = items.slice(1 - maxLength);
  retained.push(item);
  return retained;
}
