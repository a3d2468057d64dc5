import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createLinkScenario, type LearnTopic } from '@/content/topics';
import { formatSettingsSummary } from '@/shared/format';
import { space } from '@/shared/theme';
import { Badge } from '@/shared/ui/Badge';

import { ItemList } from './ItemList';

/** The scenario that the topic's link loads, then each action with the result to expect. */
export function TrySteps({ topic }: { topic: LearnTopic }): ReactElement {
  const { patient, settings } = createLinkScenario(topic);

  return (
    <View style={styles.steps}>
      <View style={styles.badges}>
        <Badge label={patient.shortName} tone="accent" />
        <Badge label={formatSettingsSummary(settings)} />
      </View>
      <ItemList
        items={topic.trySteps.map(({ action, result }) => ({ term: action, text: result }))}
        marker="step"
        isStacked
      />
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: space.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
