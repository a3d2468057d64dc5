import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { getGridLines, type Plot } from '@/shared/charts/plot';
import { panelColors } from '@/shared/theme';

import type { LaneTemplate } from '../lane-templates';
import { MAX_LAG_TICKS } from './display-clock';

type EraseBarProps = { lane: LaneTemplate; plot: Plot; labelScale: number; displayTick: SharedValue<number> };

/** Covers the stroke of a trace that ends at an edge of the bar, or runs along an edge of the plot. */
const MARGIN = 1;

/** The old trace fades out ahead of the bar, because a hard edge leaves a detached fragment of each steep stroke. */
const FADE_WIDTH = 5;
const FADE_COLORS = [panelColors.background, `${panelColors.background}00`] as const;

/**
 * Hides the samples that are newer than `displayTick`, and the seam behind them. It is a view above the canvas, so a
 * frame costs one translation and the canvas redraws only when samples arrive. It carries its own piece of the grid.
 */
export function EraseBar({ lane, plot, labelScale, displayTick }: EraseBarProps): ReactElement {
  const sampleCount = plot.xScale.max;
  const sampleSpacing = plot.width / sampleCount;
  const top = plot.y - MARGIN;
  const height = plot.height + 2 * MARGIN;
  const width = MAX_LAG_TICKS * sampleSpacing + 2 * MARGIN;
  const gridLines = lane.isValueAxisHidden ? [] : getGridLines(plot, labelScale);

  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: ((displayTick.get() + sampleCount) % sampleCount) * sampleSpacing }],
  }));

  return (
    <View style={[styles.track, { left: plot.x - MARGIN, top, width: plot.width + 2 * MARGIN, height }]}>
      {/* The first bar enters on the left as the second leaves on the right. */}
      <Animated.View
        testID={`erase-bar-${lane.channel}`}
        style={[styles.barPair, { left: -plot.width, width: plot.width + width, height }, positionStyle]}
      >
        {['entering', 'leaving'].map((key) => (
          <View key={key} style={[styles.bar, { width }]}>
            <LinearGradient
              colors={FADE_COLORS}
              start={[0, 0]}
              end={[1, 0]}
              style={[styles.fade, { left: width - MARGIN }]}
            />
            {gridLines.map(({ value, y, color }) => (
              <View key={value} style={[styles.gridLine, { top: y - top, backgroundColor: color }]} />
            ))}
          </View>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
  barPair: { position: 'absolute', flexDirection: 'row', justifyContent: 'space-between' },
  bar: { backgroundColor: panelColors.background },
  fade: { position: 'absolute', top: 0, bottom: 0, width: MARGIN + FADE_WIDTH },
  gridLine: { position: 'absolute', left: 0, right: 0, height: 1, marginTop: -0.5 },
});
