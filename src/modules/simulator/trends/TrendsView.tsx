import { useState, type ReactElement } from 'react';

import { TICKS_PER_SECOND, type Simulation } from '@/engine';
import type { Waveforms } from '@/shared/charts/waveform-scene';
import { WaveformChart } from '@/shared/charts/WaveformChart';
import { formatDuration } from '@/shared/format';
import { usePrefs } from '@/storage';

import { useSessionState } from '../session/SessionProvider';
import { EventSelector } from './EventSelector';
import { buildMarkSets, listTrendEvents, type TrendEvent } from './trend-events';
import { buildTrendLanes, chooseWindowDurationS } from './trend-lanes';
import { summarizeTrend } from './trend-summary';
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
  const recording = useTrendRecording();
  const { points } = recording;
  const events = listTrendEvents(recording);

  return (
    <TrendChart
      lanes={buildTrendLanes(points, buildMarkSets(events), co2Unit)}
      timeAxis={{ startS: -chooseWindowDurationS(points.length), endS: 0, samplesPerSecond: 1 }}
      summary={summarizeTrend(points, co2Unit)}
      events={events}
      lastTick={points.at(-1)!.tick}
    />
  );
}

type TrendChartProps = Waveforms & { summary: string; events: readonly TrendEvent[]; lastTick: number };

/** Holds the cursor below the component that builds the lanes, so that a drag does not redraw them. */
function TrendChart({ lanes, timeAxis, summary, events, lastTick }: TrendChartProps): ReactElement {
  const isFrozen = useSessionState((state) => state.isFrozen);
  const lastIndex = -timeAxis.startS;
  const [cursorIndex, moveCursor] = useTrendCursor(lastIndex, lastTick);
  const ageText = cursorIndex === lastIndex ? 'Now' : `${formatDuration(lastIndex - cursorIndex)} ago`;
  const timeText = isFrozen ? `Frozen · ${ageText.toLowerCase()}` : ageText;

  return (
    <>
      <WaveformChart
        lanes={lanes}
        timeAxis={timeAxis}
        summary={summary}
        cursor={{
          index: cursorIndex,
          onChange: moveCursor,
          step: SCREEN_READER_STEP_S,
          timeText,
          readingsPosition: 'column',
        }}
      />
      <EventSelector
        events={events}
        cursorIndex={cursorIndex}
        lastIndex={lastIndex}
        timeText={timeText}
        onMoveCursor={moveCursor}
      />
    </>
  );
}
