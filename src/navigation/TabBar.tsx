import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, fontScaleLimits, maxWidths, MIN_TOUCH_TARGET, space } from '@/shared/theme';
import { Touchable } from '@/shared/ui/Touchable';
import { Typography } from '@/shared/ui/Typography';

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isCompact = width > height;

  function selectTab(key: string, name: string): void {
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View role="tablist" style={styles.tabList}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? colors.accent : colors.textSecondary;
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => selectTab(key, name)}
              style={[styles.tab, isCompact && styles.compactTab]}
            >
              {isSelected && <View style={styles.indicator} />}
              {descriptors[key]?.options.tabBarIcon?.({ focused: isSelected, color, size: 24 })}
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
