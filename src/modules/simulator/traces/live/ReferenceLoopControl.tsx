import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PLOT_RIGHT_MARGIN } from '@/shared/charts/plot';
import { space, traceColors } from '@/shared/theme';
import { FittedText } from '@/shared/ui/FittedText';

import { useSession, useSessionState } from '../../session/SessionProvider';
import { PanelButton } from '../PanelButton';
import { readLastWholeBreath } from './live-loops';

export function ReferenceLoopControl(): ReactElement {
  const session = useSession();
  const hasReference = useSessionState((state) => state.referenceLoop !== null);
  const hasWholeBreath = useSessionState((state) => readLastWholeBreath(state, state.snapshot.tick) !== null);

  function toggleReference(): void {
    const state = session.getState();
    session.setReferenceLoop(hasReference ? null : readLastWholeBreath(state, state.snapshot.tick));
  }

  return (
    <View style={styles.row}>
      {hasReference && (
        <FittedText
          variant="axis"
          color={traceColors.reference}
          aria-label="The reference loop is dashed"
          style={styles.legend}
        >
          - - Reference
        </FittedText>
      )}
      <PanelButton
        icon={hasReference ? 'close' : 'pin-outline'}
        label={hasReference ? 'Clear reference' : 'Hold as reference'}
        disabled={!hasReference && !hasWholeBreath}
        onPress={toggleReference}
        style={styles.button}
      />
    </View>
  );
}

/** The button's touch target extends over the axis labels above it. */
const OVERLAP = space.md;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.md,
    marginTop: -OVERLAP,
    paddingHorizontal: PLOT_RIGHT_MARGIN,
  },
  legend: { paddingTop: OVERLAP },
  button: { paddingTop: OVERLAP },
});
