import { Canvas, Circle, Path } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const STROKE_WIDTH = 8;
const TRACK_OPACITY = 0.22;

type ProgressRingProps = {
  /** From 0 to 1, drawn clockwise from the top. */
  fraction: number;
  size: number;
  color: string;
  /** The value as text, centred in the ring. The ring itself is hidden from screen readers. */
  children: ReactNode;
};

export function ProgressRing({ fraction, size, color, children }: ProgressRingProps): ReactElement {
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const halfTurn = `A ${radius} ${radius} 0 0 1 ${center}`;
  const circlePath = `M ${center} ${center - radius} ${halfTurn} ${center + radius} ${halfTurn} ${center - radius}`;
  const stroke = { color, style: 'stroke', strokeWidth: STROKE_WIDTH } as const;
  const frame = { width: size, height: size };

  return (
    <View style={[styles.ring, frame]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Canvas style={frame}>
          <Circle cx={center} cy={center} r={radius} opacity={TRACK_OPACITY} {...stroke} />
          {fraction > 0 && <Path path={circlePath} end={fraction} strokeCap="round" {...stroke} />}
        </Canvas>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
