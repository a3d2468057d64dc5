import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, maxWidths, space } from '@/shared/theme';

import { Button, type ButtonAction } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Typography } from './Typography';
import { useIsWindowShort } from './use-window-size-class';

type EmptyStateProps = { icon: IconName; title?: string; message: string; action?: ButtonAction };

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  // In a short window the icon would push the action out of view.
  const hasIcon = !useIsWindowShort() || action === undefined;

  return (
    <View style={styles.container}>
      {hasIcon && <IconTile icon={icon} size={64} />}
      <View style={styles.text}>
        {title ? (
          <Typography role="heading" variant="heading" align="center">
            {title}
          </Typography>
        ) : null}
        <Typography color={colors.textSecondary} align="center">
          {message}
        </Typography>
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: space.lg, padding: space.xl },
  text: { gap: space.xs, width: '100%', maxWidth: maxWidths.dialog },
  action: { paddingHorizontal: space.xl },
});
