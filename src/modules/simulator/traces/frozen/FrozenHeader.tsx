import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PLOT_RIGHT_MARGIN } from '@/shared/charts/plot';
import { panelColors, space } from '@/shared/theme';
import { FittedText } from '@/shared/ui/FittedText';
import { Icon } from '@/shared/ui/Icon';

type FrozenHeaderProps = { timeText: string; action: ReactNode };

export function FrozenHeader({ timeText, action }: FrozenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Icon name="snowflake" size={16} color={panelColors.text} />
      <FittedText variant="caption" color={panelColors.text} style={styles.hint}>
        Frozen · drag to measure
      </FittedText>
      <FittedText variant="label" color={panelColors.text} style={styles.time}>
        {timeText}
      </FittedText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 28,
    paddingLeft: 14,
    paddingRight: PLOT_RIGHT_MARGIN,
  },
  hint: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
});
