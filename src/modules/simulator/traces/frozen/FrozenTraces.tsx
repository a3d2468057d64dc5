import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { convertSecondsToTicks, TICKS_PER_SECOND } from '@/engine';
import type { LaneChannel } from '@/shared/charts/channels';
import type { Lane } from '@/shared/charts/lane';
import { MeasuredView } from '@/shared/charts/MeasuredView';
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

type FrozenTracesProps = { kind: ChartKind; channels: readonly LaneChannel[] };

type FrozenChartsProps = {
  durationS: number;
  lanes: readonly Lane[];
  pressureLane: Lane;
  breaths: readonly FrozenBreath[];
  summary: string;
  arrangement: FrozenArrangement;
};

const SCREEN_READER_STEP_TICKS = convertSecondsToTicks(0.1);

/** The newest samples of `channels`, which include pressure, in time order, with a cursor and its breath's loops. */
export function FrozenTraces({ kind, channels }: FrozenTracesProps): ReactElement {
  const { sweepSpeed, co2Unit } = usePrefs();
  const templates = useLaneTemplates(channels);
  // The buffer changes only together with the snapshot, so what is read from the pair can be memoised.
  const source = useSessionState(useShallow(({ simulation, snapshot }) => ({ simulation, snapshot })));
  const durationS = Math.max(SWEEP_DURATIONS_S.normal, SWEEP_DURATIONS_S[sweepSpeed]);
  const lanes = templates.map((template) => readLane(template, source, convertSecondsToTicks(durationS)));
  const breaths = readFrozenBreaths(source, convertSecondsToTicks(durationS));

  return (
    <MeasuredView>
      {(size) => (
        <FrozenCharts
          // The cursor's index has no meaning in a window of another length.
          key={durationS}
          durationS={durationS}
          lanes={lanes}
          pressureLane={lanes[channels.indexOf('pressure')]!}
          breaths={breaths}
          summary={describeChart(kind, source.snapshot.readouts, co2Unit)}
          arrangement={chooseArrangement(size, lanes.length)}
        />
      )}
    </MeasuredView>
  );
}

function FrozenCharts({
  durationS,
  lanes,
  pressureLane,
  breaths,
  summary,
  arrangement,
}: FrozenChartsProps): ReactElement {
  const [cursorIndex, setCursorIndex] = useState(() =>
    findInitialCursorIndex(breaths, convertSecondsToTicks(durationS)),
  );
  const [areLoopsRequested, setLoopsRequested] = useState(false);

  const hasRoomForBoth = arrangement === 'below' || arrangement === 'beside';
  const isSwitchedToLoops = !hasRoomForBoth && areLoopsRequested;
  const visibleLanes = isSwitchedToLoops ? [pressureLane] : lanes;
  const areLoopsVisible = hasRoomForBoth || isSwitchedToLoops;
  const timeText = `${formatNumber(cursorIndex / TICKS_PER_SECOND - durationS, 2)} s`;
  const waveformsStyle: ViewStyle = { flex: arrangement === 'beside' ? 1 : (visibleLanes.length + 0.3) / 2.4 };

  const switchButton = !hasRoomForBoth && (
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
          <View style={waveformsStyle}>
            <WaveformChart
              lanes={visibleLanes}
              timeAxis={{ startS: -durationS, endS: 0, samplesPerSecond: TICKS_PER_SECOND }}
              summary={summary}
              cursor={{ index: cursorIndex, onChange: setCursorIndex, step: SCREEN_READER_STEP_TICKS, timeText }}
            />
          </View>
        )}
        <View style={areLoopsVisible && [styles.fill, arrangement === 'beside' && styles.sideColumn]}>
          <BreathSelector breaths={breaths} cursorIndex={cursorIndex} onMoveCursor={setCursorIndex} />
          {areLoopsVisible && (
            <FrozenLoops breaths={breaths} breath={findBreathAt(breaths, cursorIndex)} cursorIndex={cursorIndex} />
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  sideColumn: { maxWidth: 340 },
});
