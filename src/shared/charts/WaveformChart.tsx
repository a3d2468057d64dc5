import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { ChartCursor, type Cursor } from './ChartCursor';
import { ChartLabels } from './ChartLabels';
import { ChartSummary } from './ChartSummary';
import { buildLegendLabels } from './legend';
import { MeasuredView } from './MeasuredView';
import { ShapeCanvas } from './PictureCanvas';
import type { Size } from './scene';
import { layOutWaveforms } from './waveform-layout';
import { buildWaveformShapes, type Waveforms } from './waveform-scene';

type WaveformChartProps = Waveforms & {
  /** Read by screen readers. */
  summary: string;
  /** A draggable cursor. Each lane then shows its values at the cursor. */
  cursor?: Cursor;
};

/**
 * Static lanes on a shared time axis, on the panel's background. Fills its parent. It redraws when `lanes` or `timeAxis`
 * changes identity, so create both above the component that holds the cursor's index.
 */
export function WaveformChart(props: WaveformChartProps): ReactElement {
  return <MeasuredView>{(size) => <SizedWaveformChart {...props} size={size} />}</MeasuredView>;
}

function SizedWaveformChart(props: WaveformChartProps & { size: Size }): ReactElement {
  const { lanes, timeAxis, summary, cursor, size } = props;
  const { fontScale } = useWindowDimensions();
  const layout = layOutWaveforms(lanes, timeAxis, size, { fontScale, readingsPosition: cursor?.readingsPosition });
  const shapes = buildWaveformShapes(lanes, layout);
  const legendLabels = buildLegendLabels(lanes, layout);

  return (
    <>
      <ShapeCanvas shapes={shapes} />
      <ChartLabels labels={layout.labels} maxFontScale={layout.labelScale} />
      <ChartSummary summary={summary} />
      {cursor ? (
        <ChartCursor {...cursor} lanes={lanes} layout={layout} />
      ) : (
        <ChartLabels labels={legendLabels} maxFontScale={layout.labelScale} />
      )}
    </>
  );
}
