import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { convertSecondsToTicks, TICKS_PER_SECOND } from '@/engine';
import type { LaneChannel } from '@/shared/charts/channels';
import type { Lane } from '@/shared/charts/lane';
import { MeasuredView } from '@/shared/charts/MeasuredView';
import { countAxisSamples, type TimeAxis } from '@/shared/charts/time-axis';
import { WaveformChart } from '@/shared/charts/WaveformChart';
import { formatNumber } from '@/shared/format';
import { usePrefs } from '@/storage';

import { useSessionState } from '../../session/SessionProvider';
import { readLane } from '../lane-templates';
import { PanelButton } from '../PanelButton';
import { describeChart, type ChartKind } from '../summaries';
import { SWEEP_DURATIONS_S } from '../sweep-durations';
import { useLaneTemplates } from '../use-lane-templates';
import { BreathSelector } from './BreathSelector';
import { chooseArrangement, type FrozenArrangement } from './frozen-arrangement';
import { findBreathAt, findInitialCursorIndex, readFrozenBreaths, type FrozenBreath } from './frozen-breaths';
import { FrozenHeader } from './FrozenHeader';
import { FrozenLoops } from './FrozenLoops';

type FrozenTracesProps = { kind: ChartKind; channels: readonly LaneChannel[]; loopsFooter?: ReactNode };

type FrozenChartsProps = {
  kind: ChartKind;
  timeAxis: TimeAxis;
  lanes: readonly Lane[];
  pressureLane: Lane;
  breaths: readonly FrozenBreath[];
  summary: string;
  arrangement: FrozenArrangement;
  loopsFooter: ReactNode;
};

/** Heights relative to that of the breath selector and loops. */
const LANE_FLEX = 0.42;
const TIME_AXIS_FLEX = 0.12;

const SCREEN_READER_STEP_TICKS = convertSecondsToTicks(0.1);

/** The newest samples of `channels`, which include pressure, in time order, with a cursor and its breath's loops. */
export function FrozenTraces({ kind, channels, loopsFooter }: FrozenTracesProps): ReactElement {
  const { sweepSpeed, co2Unit } = usePrefs();
  const templates = useLaneTemplates(channels);
  // The buffer changes only together with the snapshot, so what is read from the pair can be memoised.
  const source = useSessionState(useShallow(({ simulation, snapshot }) => ({ simulation, snapshot })));
  const durationS = Math.max(SWEEP_DURATIONS_S.normal, SWEEP_DURATIONS_S[sweepSpeed]);
  const timeAxis = { startS: -durationS, endS: 0, samplesPerSecond: TICKS_PER_SECOND };
  const lanes = templates.map((template) => readLane(template, source, countAxisSamples(timeAxis)));
  const breaths = readFrozenBreaths(source, countAxisSamples(timeAxis));

  return (
    <MeasuredView>
      {(size) => (
        <FrozenCharts
          // The cursor's index has no meaning in a window of another length.
          key={durationS}
          kind={kind}
          timeAxis={timeAxis}
          lanes={lanes}
          pressureLane={lanes[channels.indexOf('pressure')]!}
          breaths={breaths}
          summary={describeChart(kind, source.snapshot.readouts, co2Unit)}
          arrangement={chooseArrangement(size, lanes.length)}
          loopsFooter={loopsFooter}
        />
      )}
    </MeasuredView>
  );
}

function FrozenCharts({
  kind,
  timeAxis,
  lanes,
  pressureLane,
  breaths,
  summary,
  arrangement,
  loopsFooter,
}: FrozenChartsProps): ReactElement {
  const [cursorIndex, setCursorIndex] = useState(() => findInitialCursorIndex(breaths, countAxisSamples(timeAxis)));
  const [areLoopsRequested, setLoopsRequested] = useState(false);

  const canFitLanesAndLoops = arrangement === 'below' || arrangement === 'beside';
  const isSwitchedToLoops = !canFitLanesAndLoops && areLoopsRequested;
  // A single lane has no second title row for the key to its marks.
  const visibleLanes = isSwitchedToLoops ? [{ ...pressureLane, markSets: [] }] : lanes;
  const areLoopsVisible = canFitLanesAndLoops || isSwitchedToLoops;
  // The bedside view's five lanes need the selector's height.
  const isSelectorVisible = areLoopsVisible || kind !== 'bedside';
  const timeText = `${formatNumber(timeAxis.startS + cursorIndex / TICKS_PER_SECOND, 2)} s`;
  const waveformsFlex = arrangement === 'beside' ? 1 : TIME_AXIS_FLEX + visibleLanes.length * LANE_FLEX;

  const switchButton = !canFitLanesAndLoops && (
    <PanelButton
      icon={areLoopsRequested ? 'sine-wave' : 'vector-curve'}
      label={areLoopsRequested ? 'Traces' : 'Loops'}
      aria-label={areLoopsRequested ? 'Show all traces' : 'Show loops'}
      onPress={() => setLoopsRequested(!areLoopsRequested)}
    />
  );

  return (
    <>
      <FrozenHeader timeText={timeText} action={switchButton} />
      <View style={[styles.fill, arrangement === 'beside' && styles.row]}>
        {!(isSwitchedToLoops && arrangement === 'exclusive') && (
          <View style={{ flex: waveformsFlex }}>
            <WaveformChart
              lanes={visibleLanes}
              timeAxis={timeAxis}
              summary={summary}
              cursor={{
                index: cursorIndex,
                onChange: setCursorIndex,
                step: SCREEN_READER_STEP_TICKS,
                timeText,
                readingsPosition: 'titleRow',
              }}
            />
          </View>
        )}
        <View style={areLoopsVisible && [styles.fill, arrangement === 'beside' && styles.sideColumn]}>
          {isSelectorVisible && (
            <BreathSelector breaths={breaths} cursorIndex={cursorIndex} onMoveCursor={setCursorIndex} />
          )}
          {areLoopsVisible && (
            <FrozenLoops breaths={breaths} breath={findBreathAt(breaths, cursorIndex)} cursorIndex={cursorIndex} />
          )}
          {loopsFooter}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  sideColumn: { maxWidth: 340, justifyContent: 'space-between' },
});
