import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { CompleteSettings } from '@/engine';
import { fontScaleLimits, MIN_TOUCH_TARGET } from '@/shared/theme';

import type { ControlKey } from './control-props';
import { ScrollingTileRow } from './ScrollingTileRow';
import { SettingTile } from './SettingTile';

/** More columns would be narrower than a touch target on a small phone. */
const MAX_COLUMN_COUNT = 7;

/** The last column of a scrolling row holds its button. */
const SCROLLING_COLUMN_COUNT = MAX_COLUMN_COUNT - 1;

const TILE_GAP_PT = 3;

/** Keeps the selected tile's shadow inside a scrolling row. */
const ROW_PADDING_PT = 1;

type SettingTilesProps = {
  keys: readonly ControlKey[];
  settings: CompleteSettings;
  selectedKey: ControlKey | undefined;
  /** Otherwise the row scrolls when its tiles do not fit. */
  canWrap: boolean;
  onSelect: (key: ControlKey) => void;
};

/** Each tile spans whole columns, so that the edges of a scrolling row fall between tiles. */
function computeScrollingTileWidth(key: ControlKey, visibleWidth: number): number {
  const columnWidth = (visibleWidth - 2 * ROW_PADDING_PT + TILE_GAP_PT) / SCROLLING_COLUMN_COUNT;
  const columnCount = key === 'simvMandatoryType' ? 2 : 1;
  return columnCount * columnWidth - TILE_GAP_PT;
}

export function SettingTiles({ keys, settings, selectedKey, canWrap, onSelect }: SettingTilesProps): ReactElement {
  const isRowFull = keys.length >= MAX_COLUMN_COUNT && !canWrap;

  function renderTiles(getTileStyle: (key: ControlKey) => ViewStyle): ReactElement {
    return (
      <View role="tablist" aria-label="Ventilator settings" style={[styles.tiles, canWrap && styles.wrappingTiles]}>
        {keys.map((key) => (
          <SettingTile
            key={key}
            controlKey={key}
            settings={settings}
            isSelected={key === selectedKey}
            maxFontScale={isRowFull ? fontScaleLimits.dense : fontScaleLimits.compact}
            onPress={() => onSelect(key)}
            style={getTileStyle(key)}
          />
        ))}
      </View>
    );
  }

  if (keys.length <= MAX_COLUMN_COUNT) return renderTiles(() => styles.oneRowTile);
  if (canWrap) return renderTiles(() => styles.twoRowTile);
  return (
    <ScrollingTileRow hiddenTileCount={keys.length - SCROLLING_COLUMN_COUNT}>
      {(visibleWidth) =>
        renderTiles((key) => ({ width: computeScrollingTileWidth(key, visibleWidth), minHeight: MIN_TOUCH_TARGET }))
      }
    </ScrollingTileRow>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: TILE_GAP_PT, padding: ROW_PADDING_PT },
  wrappingTiles: { flexWrap: 'wrap' },
  oneRowTile: { flex: 1, minHeight: MIN_TOUCH_TARGET },
  twoRowTile: { flexGrow: 1, flexBasis: '22%', minHeight: MIN_TOUCH_TARGET - TILE_GAP_PT },
});
