import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { panelColors } from '@/shared/theme';

type PointMarkerProps = { color: string; style: ComponentProps<typeof Animated.View>['style'] };

const RADIUS = 5;

/** A dot centred on its parent's origin, for `style` to translate. */
export function PointMarker({ color, style }: PointMarkerProps): ReactElement {
  return <Animated.View style={[styles.marker, { backgroundColor: color }, style]} />;
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    top: -RADIUS,
    left: -RADIUS,
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    borderRadius: RADIUS,
    borderWidth: 1.5,
    borderColor: panelColors.background,
    pointerEvents: 'none',
  },
});
