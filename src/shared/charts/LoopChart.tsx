import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { panelColors } from '@/shared/theme';

import { ChartLabels } from './ChartLabels';
import { ChartSummary } from './ChartSummary';
import { buildLoopScene, type Loop } from './loop-scene';
import { MeasuredView } from './MeasuredView';
import { ShapeCanvas } from './PictureCanvas';
import { projectPoint, type Plot } from './plot';
import { PointMarker } from './PointMarker';
import type { Size } from './scene';

type LoopChartProps = {
  loops: readonly Loop[];
  /** Read by screen readers. */
  summary: string;
  /** Marks this sample of each loop's last series. */
  markedIndex?: number;
};

/** Static loops on the panel's background. Fills its parent. */
export function LoopChart(props: LoopChartProps): ReactElement {
  return <MeasuredView>{(size) => <SizedLoopChart {...props} size={size} />}</MeasuredView>;
}

function SizedLoopChart({ loops, summary, markedIndex, size }: LoopChartProps & { size: Size }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { shapes, labels, plots, labelScale } = buildLoopScene(loops, size, fontScale);

  return (
    <>
      <ShapeCanvas shapes={shapes} />
      <ChartLabels labels={labels} maxFontScale={labelScale} />
      <ChartSummary summary={summary} />
      {markedIndex !== undefined && <MarkedPoints loops={loops} plots={plots} index={markedIndex} />}
    </>
  );
}

type MarkedPointsProps = { loops: readonly Loop[]; plots: readonly Plot[]; index: number };

function MarkedPoints({ loops, plots, index }: MarkedPointsProps): ReactNode {
  return loops.map(({ title, series }, loopIndex) => {
    const xValue = series.at(-1)?.xValues[index];
    const yValue = series.at(-1)?.yValues[index];
    if (xValue === undefined || yValue === undefined) return null;
    const { x, y } = projectPoint(plots[loopIndex]!, xValue, yValue);
    return (
      <PointMarker key={title} color={panelColors.text} style={{ transform: [{ translateX: x }, { translateY: y }] }} />
    );
  });
}
