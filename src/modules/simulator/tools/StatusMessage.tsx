import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, space } from '@/shared/theme';
import type { IconName } from '@/shared/ui/Icon';
import { IconTile } from '@/shared/ui/IconTile';
import { useAnnouncement } from '@/shared/ui/use-announcement';

import { CompactText } from './CompactText';

type StatusMessageProps = { icon: IconName; title: string; detail: string };

/** The body of a ToolPage that has no result to show. */
export function StatusMessage({ icon, title, detail }: StatusMessageProps): ReactElement {
  useAnnouncement(title);

  return (
    <View accessible style={styles.message}>
      <IconTile icon={icon} />
      <View style={styles.texts}>
        <CompactText variant="detailStrong">{title}</CompactText>
        <CompactText variant="detail" color={colors.textSecondary}>
          {detail}
        </CompactText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  texts: { flex: 1 },
});
