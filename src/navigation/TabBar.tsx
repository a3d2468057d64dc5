import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, fontScaleLimits, maxWidths, MIN_TOUCH_TARGET, space } from '@/shared/theme';
import { Icon } from '@/shared/ui/Icon';
import { Touchable } from '@/shared/ui/Touchable';
import { Typography } from '@/shared/ui/Typography';

import type { TabEntry } from './route-entry';

type TabBarProps = BottomTabBarProps & {
  /** In the order of `state.routes`. */
  tabs: readonly TabEntry[];
};

export function TabBar({ tabs, state, navigation, insets }: TabBarProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isCompact = width > height;

  function selectTab(name: string, index: number): void {
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: state.routes[index]?.key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View role="tablist" style={styles.tabList}>
        {tabs.map(({ name, icon }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? colors.accent : colors.textSecondary;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => selectTab(name, index)}
              style={[styles.tab, isCompact && styles.compactTab]}
            >
              {isSelected && <View style={styles.indicator} />}
              <Icon name={icon} size={24} color={color} />
              <Typography
                variant={isCompact ? 'label' : 'tabLabel'}
                color={color}
                numberOfLines={1}
                maxFontScale={fontScaleLimits.compact}
              >
                {name}
              </Typography>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  tabList: { flexDirection: 'row', width: '100%', maxWidth: maxWidths.content },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 50 },
  compactTab: { flexDirection: 'row', gap: space.sm, minHeight: MIN_TOUCH_TARGET },
  // Teal and grey have similar luminance, so colour alone would not mark the selected tab.
  indicator: {
    position: 'absolute',
    top: -1,
    left: '25%',
    right: '25%',
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.accent,
  },
});
