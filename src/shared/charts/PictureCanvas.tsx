import { Canvas, Picture } from '@shopify/react-native-skia';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsFirstFrame } from '@/shared/ui/use-is-first-frame';

import type { Shape } from './scene';
import { useShapePicture, type ShapePicture } from './use-shape-picture';

type PictureCanvasProps = { picture: ShapePicture['picture']; children?: ReactNode };

/** Fills its parent. `children` are Skia elements drawn above the picture. */
export function PictureCanvas({ picture, children }: PictureCanvasProps): ReactElement | null {
  // Creating the GPU surface would delay the response to the tap that opened the chart.
  const isFirstFrame = useIsFirstFrame();
  if (isFirstFrame) return null;

  return (
    <Canvas style={styles.canvas}>
      <Picture picture={picture} />
      {children}
    </Canvas>
  );
}

export function ShapeCanvas({ shapes }: { shapes: readonly Shape[] }): ReactElement {
  const { picture, setShapes } = useShapePicture();
  useLayoutEffect(() => setShapes(shapes), [setShapes, shapes]);

  return <PictureCanvas picture={picture} />;
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
