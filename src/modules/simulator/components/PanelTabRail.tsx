import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fontScaleLimits, MIN_TOUCH_TARGET, panelColors, radii, space } from '@/shared/theme';
import { FittedText } from '@/shared/ui/FittedText';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { Touchable } from '@/shared/ui/Touchable';

import type { PanelTab } from '../session/session';

const TABS: { value: PanelTab; label: string; icon: IconName }[] = [
  { value: 'waveforms', label: 'Waves', icon: 'sine-wave' },
  { value: 'loops', label: 'Loops', icon: 'vector-curve' },
  { value: 'trends', label: 'Trends', icon: 'chart-line' },
];

type PanelTabRailProps = { value: PanelTab; onChange: (value: PanelTab) => void };

/** The panel's tabs as a column beside the traces, where they take no height. */
export function PanelTabRail({ value, onChange }: PanelTabRailProps): ReactElement {
  return (
    <View role="tablist" style={styles.rail}>
      {TABS.map((tab) => {
        const isSelected = tab.value === value;
        const color = isSelected ? panelColors.text : panelColors.label;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Icon name={tab.icon} size={18} color={color} />
            <FittedText variant="axis" color={color} maxFontScale={fontScaleLimits.dense}>
              {tab.label}
            </FittedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { paddingTop: space.xs, paddingRight: space.xs },
  tab: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  selectedTab: { backgroundColor: panelColors.selected },
});
