import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { CompleteSettings } from '@/engine';
import { MIN_TOUCH_TARGET, space } from '@/shared/theme';

import type { ControlKey } from './control-props';
import { SettingTile } from './SettingTile';

/** More tiles in one row would be narrower than a touch target on a small phone. */
const MAX_TILES_PER_ROW = 7;

/** The fraction cuts a tile at the edge, which shows that the row scrolls. */
const VISIBLE_SCROLLING_TILE_COUNT = 6.6;

type SettingTilesProps = {
  keys: readonly ControlKey[];
  settings: CompleteSettings;
  selectedKey: ControlKey | undefined;
  /** Otherwise the row scrolls when its tiles do not fit. */
  canWrap: boolean;
  onSelect: (key: ControlKey) => void;
};

export function SettingTiles({ keys, settings, selectedKey, canWrap, onSelect }: SettingTilesProps): ReactElement {
  const [rowWidth, setRowWidth] = useState(0);

  function renderTiles(tileStyle: StyleProp<ViewStyle>): ReactElement {
    return (
      <View role="tablist" aria-label="Ventilator settings" style={[styles.tiles, canWrap && styles.wrappingTiles]}>
        {keys.map((key) => (
          <SettingTile
            key={key}
            controlKey={key}
            settings={settings}
            isSelected={key === selectedKey}
            onPress={() => onSelect(key)}
            style={tileStyle}
          />
        ))}
      </View>
    );
  }

  if (keys.length <= MAX_TILES_PER_ROW) return renderTiles(styles.oneRowTile);
  if (canWrap) return renderTiles(styles.twoRowTile);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
    >
      {renderTiles([styles.scrollingTile, { minWidth: rowWidth / VISIBLE_SCROLLING_TILE_COUNT - space.xs }])}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The padding keeps the selected tile's shadow inside a scrolling row.
  tiles: { flexDirection: 'row', gap: space.xs, padding: 1 },
  wrappingTiles: { flexWrap: 'wrap' },
  oneRowTile: { flex: 1, minHeight: MIN_TOUCH_TARGET },
  twoRowTile: { flexGrow: 1, flexBasis: '22%', minHeight: MIN_TOUCH_TARGET - space.xs },
  scrollingTile: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: 2 },
});
