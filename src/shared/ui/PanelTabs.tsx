import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { fontScaleLimits, MIN_TOUCH_TARGET, panelColors, space } from '@/shared/theme';

import { Touchable } from './Touchable';
import { Typography } from './Typography';

type PanelTabsProps<Value extends string> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

export function PanelTabs<Value extends string>({
  options,
  value,
  onChange,
  style,
}: PanelTabsProps<Value>): ReactElement {
  return (
    <View role="tablist" style={[styles.row, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.tab}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Typography
                variant="label"
                color={isSelected ? panelColors.text : panelColors.label}
                align="center"
                numberOfLines={1}
                maxFontScale={fontScaleLimits.compact}
              >
                {option.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: space.sm },
  tab: { flex: 1, height: MIN_TOUCH_TARGET, justifyContent: 'center' },
  segment: { paddingVertical: space.xs, borderRadius: 9, overflow: 'hidden' },
  selectedSegment: { backgroundColor: panelColors.selected },
});
