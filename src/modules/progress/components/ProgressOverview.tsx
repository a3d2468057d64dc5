import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TUTORIALS } from '@/content/tutorials';
import { space } from '@/shared/theme';
import type { Attempt } from '@/storage';

import { computeProgressSummary } from '../progress-summary';
import { CountTile } from './CountTile';
import { SummaryHero } from './SummaryHero';

export function ProgressOverview({ attempts }: { attempts: readonly Attempt[] }): ReactElement {
  const summary = computeProgressSummary(attempts, TUTORIALS);

  return (
    <View style={styles.overview}>
      <SummaryHero summary={summary} />
      <View style={styles.tiles}>
        <CountTile count={summary.attemptCount} singularLabel="Attempt" pluralLabel="Attempts" />
        <CountTile count={summary.perfectScoreCount} singularLabel="Perfect score" pluralLabel="Perfect scores" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: space.md },
  tiles: { flexDirection: 'row', gap: space.sm },
});
