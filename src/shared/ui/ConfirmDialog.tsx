import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, space } from '@/shared/theme';

import { Button } from './Button';
import { ModalLayer } from './ModalLayer';
import { Typography } from './Typography';

type ConfirmDialogProps = {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Called by the cancel button, a tap on the scrim, and Android's back button. */
  onCancel: () => void;
};

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  return (
    <ModalLayer isOpen={isOpen} label={title} placement="center" onClose={onCancel}>
      <ScrollView alwaysBounceVertical={false} style={styles.body} contentContainerStyle={styles.text}>
        <Typography role="heading" variant="heading">
          {title}
        </Typography>
        <Typography color={colors.textSecondary}>{message}</Typography>
      </ScrollView>
      <View style={styles.actions}>
        <Button label={cancelLabel} variant="secondary" onPress={onCancel} style={styles.action} />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={onConfirm}
          style={styles.action}
        />
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 0 },
  text: { gap: space.sm, padding: space.xl },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, padding: space.xl, paddingTop: 0 },
  action: { flexGrow: 1, minWidth: '45%' },
});
