import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/shared/theme';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { Typography } from '@/shared/ui/Typography';

type FindingRowProps = { icon: IconName; title: string; text: string };

/** The title runs into the text, so that four findings and the treatments fit a small phone together. */
export function FindingRow({ icon, title, text }: FindingRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={20} />
      <Typography variant="detail" style={styles.text}>
        <Typography variant="detailStrong">{title}. </Typography>
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  text: { flex: 1 },
});
