import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HoldKind } from '@/engine';
import { formatMetric } from '@/shared/format';
import { useRootNavigation } from '@/shared/routes';
import { space } from '@/shared/theme';
import type { IconName } from '@/shared/ui/Icon';
import { usePrefs } from '@/storage';

import { useSession, useSessionState } from '../session/SessionProvider';
import { buildHoldRows } from './holds/hold-rows';
import { HOLD_NAMES } from './holds/hold-texts';
import { SkipTile } from './SkipTile';
import { ToolTile } from './ToolTile';

const HOLD_TILES: Record<HoldKind, { icon: IconName; resultLabel: string }> = {
  inspiratory: { icon: 'arrow-collapse-up', resultLabel: 'Pplat' },
  expiratory: { icon: 'arrow-collapse-down', resultLabel: 'Total' },
};

export function ToolMenu({ isTutorial }: { isTutorial: boolean }): ReactElement {
  const session = useSession();
  const navigation = useRootNavigation();

  return (
    <View style={styles.menu}>
      <View style={styles.row}>
        <HoldTile kind="inspiratory" />
        <HoldTile kind="expiratory" />
        <BloodGasTile />
      </View>
      <View style={styles.row}>
        <ToolTile
          icon="shield-check-outline"
          label="Lung protection"
          onPress={() => session.setToolSheet('lungProtection')}
        />
        <EffortOverlayTile />
        <ToolTile icon="stethoscope" label="Examine & treat" onPress={() => session.setToolSheet('examination')} />
      </View>
      {!isTutorial && (
        <View style={styles.row}>
          <ComplicationsTile />
          <SkipTile />
          <ToolTile icon="compare-horizontal" label="Compare" onPress={() => navigation.navigate('Compare')} />
        </View>
      )}
    </View>
  );
}

/** Starts a hold only if there is no result to lose. */
function HoldTile({ kind }: { kind: HoldKind }): ReactElement {
  const session = useSession();
  const result = useSessionState(({ snapshot }) => snapshot.holdResults[kind]);
  const { icon, resultLabel } = HOLD_TILES[kind];
  const reading = result ? `${resultLabel} ${buildHoldRows(result)[0]!.valueText}` : undefined;

  function openHold(): void {
    session.setToolsPage(kind);
    if (result === null) session.requestHold(kind);
  }

  return (
    <ToolTile
      icon={icon}
      label={HOLD_NAMES[kind]}
      status={result?.unreliableReason ? 'Unreliable' : reading}
      onPress={openHold}
    />
  );
}

function BloodGasTile(): ReactElement {
  const session = useSession();
  const { co2Unit } = usePrefs();
  const gas = useSessionState((state) => state.bloodGas);

  function openBloodGas(): void {
    if (gas === null) session.takeBloodGas();
    session.setToolSheet('bloodGas');
  }

  const status = gas ? `pH ${formatMetric('ph', gas.ph, co2Unit)}` : undefined;
  return <ToolTile icon="needle" label="Blood gas" status={status} onPress={openBloodGas} />;
}

function EffortOverlayTile(): ReactElement {
  const session = useSession();
  const isVisible = useSessionState((state) => state.isEffortOverlayVisible);

  function toggleOverlay(): void {
    session.setEffortOverlayVisible(!isVisible);
    if (isVisible) return;
    session.setView('ventilator');
    session.setPanelTab('waveforms');
  }

  return (
    <ToolTile
      role="switch"
      aria-label="Effort overlay"
      aria-checked={isVisible}
      accessibilityHint="Draws muscle effort and alveolar pressure on the pressure trace"
      icon={isVisible ? 'toggle-switch' : 'toggle-switch-off-outline'}
      label="Effort overlay"
      status={isVisible ? 'On' : 'Off'}
      variant={isVisible ? 'active' : 'plain'}
      onPress={toggleOverlay}
    />
  );
}

function ComplicationsTile(): ReactElement {
  const session = useSession();
  const isUntreated = useSessionState(({ snapshot }) => snapshot.untreatedComplication !== null);

  return (
    <ToolTile
      icon="alert-outline"
      label="Complications"
      status={isUntreated ? 'Under way' : undefined}
      variant={isUntreated ? 'warning' : 'plain'}
      onPress={() => session.setToolSheet('complications')}
    />
  );
}

const styles = StyleSheet.create({
  menu: { flexGrow: 1, gap: space.xs, padding: space.sm },
  row: { flexGrow: 1, flexDirection: 'row', gap: space.xs },
});
