import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, space } from '@/shared/theme';
import { Card } from '@/shared/ui/Card';
import { Typography } from '@/shared/ui/Typography';
import { usePrefs } from '@/storage';

import type { Outcome } from '../outcome/outcome';
import type { Pair } from '../sides';
import { listFootnotes } from '../summary/notes';
import { summarizeComparison } from '../summary/summary';

type OutcomesProps = { outcomes: Pair<Outcome> };

export function SummaryCard({ outcomes }: OutcomesProps): ReactElement {
  const { co2Unit } = usePrefs();

  return (
    <Card variant="tinted" testID="compare-summary" style={styles.card}>
      {summarizeComparison(outcomes, co2Unit).map((sentence) => (
        <Typography key={sentence} variant="detail">
          {sentence}
        </Typography>
      ))}
    </Card>
  );
}

export function Footnotes({ outcomes }: OutcomesProps): ReactElement {
  const { co2Unit } = usePrefs();

  return (
    <View style={styles.footnotes}>
      {listFootnotes(outcomes, co2Unit).map((footnote) => (
        <Typography key={footnote} variant="caption" color={colors.textSecondary}>
          {footnote}
        </Typography>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: space.md },
  footnotes: { gap: 6, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
