import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, fontScaleLimits, space } from '@/shared/theme';

import { Typography } from './Typography';

type GroupHeadingProps = {
  title: string;
  /** Secondary text at the trailing edge, such as a count. */
  detail?: string;
  /** Usually an InlineAction. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function GroupHeading({ title, detail, action, style }: GroupHeadingProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <Typography role="heading" variant="heading" style={styles.title}>
        {title}
      </Typography>
      {detail ? (
        <Typography variant="caption" color={colors.textSecondary} maxFontScale={fontScaleLimits.compact}>
          {detail}
        </Typography>
      ) : null}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text, the detail or action wraps below the title.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  // With `flexShrink` as well, Yoga would give the title a basis of 0 and never wrap the row.
  title: { flexGrow: 1, maxWidth: '100%' },
});
