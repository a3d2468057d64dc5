import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createLinkScenario, type LearnTopic } from '@/content/topics';
import { space } from '@/shared/theme';
import { ScenarioBadges } from '@/shared/ui/ScenarioBadges';

import { ItemList } from './ItemList';

/** The scenario that the topic's link loads, then each action with the result to expect. */
export function TrySteps({ topic }: { topic: LearnTopic }): ReactElement {
  const { patient, settings } = createLinkScenario(topic);

  return (
    <View style={styles.steps}>
      <ScenarioBadges patient={patient} settings={settings} />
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
});
