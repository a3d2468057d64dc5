import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/shared/theme';

import { Icon, type IconName } from './Icon';

type IconTileProps = { icon: IconName; size?: number };

/** An icon on a tinted rounded square, which leads a row or an empty state. */
export function IconTile({ icon, size = 40 }: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accentTint },
});
