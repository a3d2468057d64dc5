import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { READY_COMPARISONS, type ReadyComparison } from '@/content/comparisons';
import { colors, space } from '@/shared/theme';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { Sheet } from '@/shared/ui/Sheet';
import { Typography } from '@/shared/ui/Typography';

type ReadyComparisonsSheetProps = {
  isOpen: boolean;
  onSelect: (comparison: ReadyComparison) => void;
  onClose: () => void;
};

export function ReadyComparisonsSheet({ isOpen, onSelect, onClose }: ReadyComparisonsSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title="Ready comparisons" subtitle="Predict the answer, then look" onClose={onClose}>
      {READY_COMPARISONS.map((comparison) => (
        <Card key={comparison.id} onPress={() => onSelect(comparison)} style={styles.card}>
          <View style={styles.text}>
            <Typography variant="bodyStrong">{comparison.title}</Typography>
            <Typography variant="detail" color={colors.textSecondary}>
              {comparison.question}
            </Typography>
          </View>
          <Icon name="chevron-right" />
        </Card>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    paddingRight: space.sm,
  },
  text: { flex: 1 },
});
