import { useState, type ReactElement } from 'react';

import { TICKS_PER_SECOND, type Simulation } from '@/engine';
import { WaveformChart } from '@/shared/charts/WaveformChart';
import { usePrefs } from '@/storage';

import { useSessionState } from '../session/SessionProvider';
import { EventSelector } from './EventSelector';
import { buildMarkSets, listTrendEvents } from './trend-events';
import { buildTrendLanes, chooseWindowDurationS, formatDuration, summariseTrend } from './trend-lanes';
import { useTrendRecording } from './use-trend-recording';

const SCREEN_READER_STEP_S = 10;

/** The cursor stays on its moment as the chart scrolls. Without one, or once that has gone, it follows the newest point. */
function useTrendCursor(lastIndex: number, lastTick: number): [number, (index: number) => void] {
  const simulation = useSessionState((state) => state.simulation);
  const [anchor, setAnchor] = useState<{ simulation: Simulation; tick: number } | null>(null);
  const anchorIndex = anchor?.simulation === simulation ? lastIndex + (anchor.tick - lastTick) / TICKS_PER_SECOND : -1;

  function moveCursor(index: number): void {
    setAnchor(index < lastIndex ? { simulation, tick: lastTick + (index - lastIndex) * TICKS_PER_SECOND } : null);
  }

  return [anchorIndex < 0 ? lastIndex : anchorIndex, moveCursor];
}

/** Up to ten minutes of readouts, with a mark for each change. Fills its parent. */
export function TrendsView(): ReactElement {
  const { co2Unit } = usePrefs();
  const isFrozen = useSessionState((state) => state.isFrozen);
  const recording = useTrendRecording();
  const { points } = recording;
  const durationS = chooseWindowDurationS(points.length);
  const [cursorIndex, moveCursor] = useTrendCursor(durationS, points.at(-1)!.tick);

  const events = listTrendEvents(recording);
  const ageText = cursorIndex === durationS ? 'Now' : `${formatDuration(durationS - cursorIndex)} ago`;
  const timeText = isFrozen ? `Frozen · ${ageText.toLowerCase()}` : ageText;

  return (
    <>
      <WaveformChart
        lanes={buildTrendLanes(points, buildMarkSets(events), co2Unit)}
        timeAxis={{ startS: -durationS, endS: 0, samplesPerSecond: 1 }}
        summary={summariseTrend(points, co2Unit)}
        cursor={{ index: cursorIndex, onChange: moveCursor, step: SCREEN_READER_STEP_S, timeText }}
      />
      <EventSelector
        events={events}
        cursorIndex={cursorIndex}
        lastIndex={durationS}
        timeText={timeText}
        onMoveCursor={moveCursor}
      />
    </>
  );
}
