import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Scenario } from '@/engine';
import { useSession } from '@/modules/simulator';
import { useRootNavigation } from '@/shared/routes';
import { space } from '@/shared/theme';
import { Button } from '@/shared/ui/Button';

import { SIDES, type Pair } from '../sides';

export function OpenButtons({ scenarios }: { scenarios: Pair<Scenario> }): ReactElement {
  const navigation = useRootNavigation();
  const session = useSession();

  function openInSimulator(scenario: Scenario): void {
    session.loadScenario(scenario);
    navigation.popTo('Home', { screen: 'Simulator' });
  }

  return (
    <View style={styles.row}>
      {SIDES.map((side) => (
        <Button
          key={side}
          label={`Open ${side}`}
          aria-label={`Open ${side} in the simulator`}
          variant="secondary"
          size="compact"
          onPress={() => openInSimulator(scenarios[side])}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
