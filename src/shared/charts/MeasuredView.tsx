import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ViewProps } from 'react-native';

import type { Size } from './scene';

type MeasuredViewProps = Omit<ViewProps, 'children' | 'onLayout'> & { children: (size: Size) => ReactNode };

/** Fills its parent, and renders `children` once its size is known. */
export function MeasuredView({ children, style, ...viewProps }: MeasuredViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen that the navigator hides measures zero. Keeping the last size keeps its canvas mounted.
    if (width > 0 && height > 0 && (width !== size?.width || height !== size.height)) setSize({ width, height });
  }

  return (
    <View testID="measured-view" style={[styles.view, style]} onLayout={handleLayout} {...viewProps}>
      {size && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
});
