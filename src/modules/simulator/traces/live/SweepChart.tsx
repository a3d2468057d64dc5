import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { TICKS_PER_SECOND } from '@/engine';
import { ChartLabels } from '@/shared/charts/ChartLabels';
import { buildLegendLabels } from '@/shared/charts/legend';
import { MeasuredView } from '@/shared/charts/MeasuredView';
import { PictureCanvas } from '@/shared/charts/PictureCanvas';
import type { Size } from '@/shared/charts/scene';
import { useShapePicture } from '@/shared/charts/use-shape-picture';
import { usePrefs } from '@/storage';

import type { LaneTemplate } from '../lane-templates';
import type { ChartKind } from '../summaries';
import { SWEEP_DURATIONS_S } from '../sweep-durations';
import { EraseBar } from './EraseBar';
import { LiveSummary } from './LiveSummary';
import { buildSweepShapes, layOutSweep } from './sweep';
import { useDisplayClock } from './use-display-clock';

type SweepChartProps = { lanes: readonly LaneTemplate[]; kind: ChartKind; hasTimeAxis?: boolean };

/** Live lanes that an erase bar rewrites from left to right. Fills its parent. */
export function SweepChart(props: SweepChartProps): ReactElement {
  return <MeasuredView>{(size) => <SizedSweepChart {...props} size={size} />}</MeasuredView>;
}

function SizedSweepChart({ lanes, kind, hasTimeAxis = false, size }: SweepChartProps & { size: Size }): ReactElement {
  const endS = SWEEP_DURATIONS_S[usePrefs().sweepSpeed];
  const timeAxis = { startS: 0, endS, samplesPerSecond: TICKS_PER_SECOND, isHidden: !hasTimeAxis };
  const { fontScale } = useWindowDimensions();
  const layout = layOutSweep(lanes, timeAxis, size, fontScale);
  const labels = [...layout.labels, ...buildLegendLabels(lanes, layout)];
  const { picture, setShapes } = useShapePicture();
  const displayTick = useDisplayClock((state, playedTicks) =>
    setShapes(buildSweepShapes(lanes, layout, state, playedTicks)),
  );

  return (
    <>
      <PictureCanvas picture={picture} />
      {lanes.map((lane, laneIndex) => (
        <EraseBar
          key={lane.channel}
          lane={lane}
          plot={layout.plots[laneIndex]!}
          labelScale={layout.labelScale}
          displayTick={displayTick}
        />
      ))}
      <ChartLabels labels={labels} maxFontScale={layout.labelScale} />
      <LiveSummary kind={kind} />
    </>
  );
}
