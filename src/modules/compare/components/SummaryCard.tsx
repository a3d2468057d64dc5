import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { fontScaleLimits, space } from '@/shared/theme';
import { Card } from '@/shared/ui/Card';
import { Typography } from '@/shared/ui/Typography';
import { usePrefs } from '@/storage';

import type { Outcome } from '../outcome/outcome';
import type { Pair } from '../sides';
import { summarizeComparison } from '../summary/summary';

export function SummaryCard({ outcomes }: { outcomes: Pair<Outcome> }): ReactElement {
  const { co2Unit } = usePrefs();

  return (
    <Card variant="tinted" testID="compare-summary" style={styles.card}>
      {summarizeComparison(outcomes, co2Unit).map((sentence) => (
        <Typography key={sentence} variant="detail" maxFontScale={fontScaleLimits.compact}>
          {sentence}
        </Typography>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: space.md },
});
