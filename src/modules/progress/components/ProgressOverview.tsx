import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TUTORIALS } from '@/content/tutorials';
import { space } from '@/shared/theme';
import { useIsWindowWide } from '@/shared/ui/use-window-size-class';
import type { Attempt } from '@/storage';

import { computeProgressSummary } from '../progress-summary';
import { CountTile } from './CountTile';
import { SummaryHero } from './SummaryHero';

export function ProgressOverview({ attempts }: { attempts: readonly Attempt[] }): ReactElement {
  const summary = computeProgressSummary(attempts, TUTORIALS);
  const isWide = useIsWindowWide();

  return (
    <View style={[styles.overview, isWide && styles.row]}>
      <View style={isWide && styles.wideHero}>
        <SummaryHero summary={summary} />
      </View>
      <View style={[styles.tiles, isWide && styles.wideTiles]}>
        <CountTile count={summary.attemptCount} singularLabel="Attempt" pluralLabel="Attempts" />
        <CountTile count={summary.perfectScoreCount} singularLabel="Perfect score" pluralLabel="Perfect scores" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: space.md },
  row: { flexDirection: 'row' },
  wideHero: { flex: 4 },
  wideTiles: { flex: 3 },
  tiles: { flexDirection: 'row', gap: space.sm },
});
