import { useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { Size } from './scene';

type MeasuredViewProps = Omit<ViewProps, 'children' | 'onLayout'> & { children: (size: Size) => ReactNode };

/** Fills its parent, and renders `children` once its size is known. */
export function MeasuredView({ children, style, ...viewProps }: MeasuredViewProps): ReactElement {
  const viewRef = useRef<View>(null);
  const [size, setSize] = useState<Size | null>(null);

  function updateSize(width: number, height: number): void {
    // A screen that the navigator hides measures zero. Keeping the last size keeps its canvas mounted.
    if (width > 0 && height > 0 && (width !== size?.width || height !== size.height)) setSize({ width, height });
  }

  // A layout effect runs before the frame is shown. `onLayout` alone would leave one blank frame for each nested view.
  useLayoutEffect(() => updateSize(viewRef.current!.offsetWidth, viewRef.current!.offsetHeight));

  return (
    <View
      ref={viewRef}
      testID="measured-view"
      style={[styles.view, style]}
      // Rounded as `offsetWidth` and `offsetHeight` are, so that the event which follows the effect renders nothing.
      onLayout={({ nativeEvent: { layout } }) => updateSize(Math.round(layout.width), Math.round(layout.height))}
      {...viewProps}
    >
      {size && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
});
