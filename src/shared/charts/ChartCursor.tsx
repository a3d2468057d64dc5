import { Fragment, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';

import { clamp } from '@/engine';
import { panelColors } from '@/shared/theme';
import { createAdjustableProps } from '@/shared/ui/adjustable-props';

import { ChartLabels } from './ChartLabels';
import type { Lane, Series } from './lane';
import { buildColumnReadings, buildTitleRowReadings, describeReadings } from './legend';
import { projectY, type Plot } from './plot';
import { PointMarker } from './PointMarker';
import { useCursorGesture } from './use-cursor-gesture';
import type { ReadingsPosition, WaveformLayout } from './waveform-layout';

export type Cursor = {
  /** A sample index of the time axis. */
  index: number;
  onChange: (index: number) => void;
  /** Samples moved by one screen-reader increment. */
  step: number;
  /** The time at `index`, which screen readers announce before the readings. */
  timeText: string;
  readingsPosition: ReadingsPosition;
};

type LaidOutLanes = { lanes: readonly Lane[]; layout: WaveformLayout };

const READING_BUILDERS = { titleRow: buildTitleRowReadings, column: buildColumnReadings };

const LINE_WIDTH = 1.5;
const LINE_OVERHANG = 2;

export function ChartCursor(props: Cursor & LaidOutLanes): ReactElement {
  const { index, onChange, step, timeText, readingsPosition, lanes, layout } = props;
  const { x: plotLeft, width, xScale } = layout.plots[0]!;
  const sampleSpacing = width / xScale.max;
  const lastIndex = Math.max(1, ...lanes.flatMap(({ series }) => series.map(({ values }) => values.length))) - 1;
  const { gesture, displayedIndex } = useCursorGesture({ index, lastIndex, plotLeft, sampleSpacing, onChange });
  const cursorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: plotLeft + displayedIndex.get() * sampleSpacing }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...createAdjustableProps((direction) => onChange(clamp(index + direction * step, 0, lastIndex)))}
        aria-label="Cursor"
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={index}
        aria-valuetext={`${timeText}: ${describeReadings(lanes, index)}`}
        style={StyleSheet.absoluteFill}
      >
        <ChartLabels
          labels={READING_BUILDERS[readingsPosition](lanes, layout, index)}
          maxFontScale={layout.labelScale}
        />
        <Animated.View testID="cursor-line" style={[styles.cursor, cursorStyle]}>
          <CursorLines lanes={lanes} layout={layout} displayedIndex={displayedIndex} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

type AtCursor = { displayedIndex: SharedValue<number> };

function CursorLines({ lanes, layout, displayedIndex }: LaidOutLanes & AtCursor): ReactNode {
  return layout.plots.map((plot, laneIndex) => (
    <Fragment key={laneIndex}>
      <View style={[styles.line, { top: plot.y - LINE_OVERHANG, height: plot.height + 2 * LINE_OVERHANG }]} />
      {lanes[laneIndex]!.series.map((series, seriesIndex) => (
        <TraceMarker key={seriesIndex} series={series} plot={plot} displayedIndex={displayedIndex} />
      ))}
    </Fragment>
  ));
}

function TraceMarker({ series, plot, displayedIndex }: { series: Series; plot: Plot } & AtCursor): ReactElement {
  // A typed array reaches the UI thread in one copy. A plain array costs a native call for each element.
  const positions = useSharedValue(new Float32Array(0));
  useLayoutEffect(() => {
    positions.set(new Float32Array(series.values).map((value) => projectY(plot, value)));
  }, [positions, series, plot]);
  const style = useAnimatedStyle(() => {
    const y = positions.get()[displayedIndex.get()] ?? NaN;
    const isInGap = Number.isNaN(y);
    return { opacity: isInGap ? 0 : 1, transform: [{ translateY: isInGap ? 0 : y }] };
  });

  return <PointMarker color={series.color} style={style} />;
}

const styles = StyleSheet.create({
  cursor: { position: 'absolute', top: 0, bottom: 0, left: 0, width: LINE_WIDTH, pointerEvents: 'none' },
  line: { position: 'absolute', left: -LINE_WIDTH / 2, width: LINE_WIDTH, backgroundColor: panelColors.text },
});
