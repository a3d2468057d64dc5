import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, fontScaleLimits, MIN_TOUCH_TARGET } from '@/shared/theme';

import type { ButtonAction } from './Button';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type InlineActionProps = ButtonAction & { color?: string };

/** A text button without padding, which aligns with the trailing edge of a notice or heading. */
export function InlineAction({ label, onPress, color = colors.accent }: InlineActionProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.action}>
      <Typography variant="detailStrong" color={color} maxFontScale={fontScaleLimits.compact}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET, alignItems: 'flex-end', justifyContent: 'center' },
});
