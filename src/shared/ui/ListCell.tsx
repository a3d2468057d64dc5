import { useLayoutEffect, useRef, type ComponentPropsWithRef, type ReactElement } from 'react';
import { View } from 'react-native';

type ListCellProps = ComponentPropsWithRef<typeof View> & { index: number };

/**
 * The `CellRendererComponent` for a FlashList whose data can shrink. A layout event can arrive after its cell was
 * removed or recycled, and FlashList then throws on the stale index: https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({ index: _index, onLayout, ...viewProps }: ListCellProps): ReactElement {
  const currentOnLayout = useRef(onLayout);

  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => currentOnLayout.current?.(event)} />;
}
