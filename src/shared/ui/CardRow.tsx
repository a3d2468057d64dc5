import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { space } from '@/shared/theme';

import { useIsWindowWide } from './use-window-size-class';

type CardRowProps<Item> = {
  /** One row from `splitIntoRows`. */
  items: readonly Item[];
  /** A card with `flexGrow: 1` takes the height of the tallest in its row. */
  renderCard: (item: Item) => ReactElement;
  style?: StyleProp<ViewStyle>;
};

export function useCardColumnCount(): number {
  return useIsWindowWide() ? 2 : 1;
}

/** A row of a grid of cards. The cells are keyed by column, so that a list can recycle the row with its cards. */
export function CardRow<Item>({ items, renderCard, style }: CardRowProps<Item>): ReactElement {
  const cellItems = Array.from({ length: useCardColumnCount() }, (_, columnIndex) => items[columnIndex]);

  return (
    <View style={[styles.row, style]}>
      {cellItems.map((item, columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          {item !== undefined && renderCard(item)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  cell: { flex: 1 },
});
