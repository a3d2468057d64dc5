import { COMPLICATIONS, TREATMENTS } from '@/content/complications';
import { TICKS_PER_SECOND, type SimulationEvent, type TrendPoint } from '@/engine';
import type { MarkSet } from '@/shared/charts/marks';
import { appendUnit, listSettingChanges } from '@/shared/format';
import { traceColors } from '@/shared/theme';

import type { SessionState } from '../session/session';
import { isCauseHidden } from '../tools/complications/incident';
import { chooseWindowDurationS } from './trend-lanes';

export type TrendRecording = Readonly<{
  points: readonly TrendPoint[];
  events: readonly SimulationEvent[];
  /** The latest complication must not be named. */
  isCauseHidden: boolean;
}>;

/** `index` is the last sample before the event took effect. */
export type TrendEvent = { type: SimulationEvent['type']; index: number; text: string };

const MARK_STYLES: Record<TrendEvent['type'], Omit<MarkSet, 'indexes'>> = {
  settings: { name: 'Setting', symbol: 'triangle', color: traceColors.reference },
  complication: { name: 'Problem', symbol: 'cross', color: traceColors.effort },
  treatment: { name: 'Treatment', symbol: 'diamond', color: traceColors.flow },
};

/** About half a fingertip on a phone. */
const SELECTION_RADIUS_FRACTION = 0.04;

export function readTrendRecording({ snapshot, incident }: SessionState): TrendRecording {
  return {
    points: snapshot.trend,
    events: snapshot.events,
    isCauseHidden: incident !== null && isCauseHidden(incident),
  };
}

function describeEvent(event: SimulationEvent): string {
  switch (event.type) {
    case 'complication':
      return `${COMPLICATIONS[event.complication].name} began`;
    case 'treatment':
      return TREATMENTS[event.treatment].completedName;
    case 'settings':
      return listSettingChanges(event.previous, event.current)
        .filter(({ previousText }) => previousText !== null)
        .map(
          ({ label, previousText, currentText, unit }) => `${label} ${previousText} → ${appendUnit(currentText, unit)}`,
        )
        .join(' · ');
  }
}

/** Oldest first. Omits events from before the recording, and a setting that was changed and at once changed back. */
export function listTrendEvents({ points, events, isCauseHidden }: TrendRecording): TrendEvent[] {
  const lastIndex = chooseWindowDurationS(points.length);
  const hiddenEvent = isCauseHidden ? events.findLast(({ type }) => type === 'complication') : undefined;
  return events
    .filter(({ tick }) => tick >= points[0]!.tick)
    .map((event) => ({
      type: event.type,
      index: lastIndex + Math.floor((event.tick - points.at(-1)!.tick) / TICKS_PER_SECOND),
      text: event === hiddenEvent ? 'Something went wrong' : describeEvent(event),
    }))
    .filter(({ text }) => text !== '');
}

/** Only the kinds that occur, so that the legend explains nothing absent. */
export function buildMarkSets(events: readonly TrendEvent[]): MarkSet[] {
  return Object.entries(MARK_STYLES)
    .map(([type, style]) => ({
      ...style,
      indexes: events.filter((event) => event.type === type).map(({ index }) => index),
    }))
    .filter(({ indexes }) => indexes.length > 0);
}

/** Describes every event at the mark nearest to `cursorIndex`, or returns null if no mark is close. */
export function describeEventsNear(
  events: readonly TrendEvent[],
  cursorIndex: number,
  lastIndex: number,
): string | null {
  const getDistance = ({ index }: TrendEvent): number => Math.abs(index - cursorIndex);
  const minDistance = Math.min(...events.map(getDistance));
  if (minDistance > SELECTION_RADIUS_FRACTION * lastIndex) return null;
  return events
    .filter((event) => getDistance(event) === minDistance)
    .map(({ text }) => text)
    .join(' · ');
}
