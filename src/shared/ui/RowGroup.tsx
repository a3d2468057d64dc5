import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { space } from '@/shared/theme';

import { Card } from './Card';
import { Divider } from './Divider';

type RowGroupProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** A card that draws a divider between its children. */
export function RowGroup({ children, style }: RowGroupProps): ReactElement {
  return (
    <Card style={[styles.card, style]}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs },
});
