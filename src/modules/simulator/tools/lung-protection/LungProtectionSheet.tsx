import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, space, toneColors, type Tone } from '@/shared/theme';
import { Badge } from '@/shared/ui/Badge';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Typography } from '@/shared/ui/Typography';
import { usePrefs } from '@/storage';

import { useSessionState } from '../../session/SessionProvider';
import { CompactText } from '../CompactText';
import { ToolSheetFrame } from '../ToolSheetFrame';
import { buildProtectionChecks, type ProtectionCheck, type ProtectionStatus } from './protection-checks';

const BADGES: Record<ProtectionStatus, { label: string; tone: Tone }> = {
  inRange: { label: 'In range', tone: 'success' },
  low: { label: 'Low', tone: 'warning' },
  high: { label: 'High', tone: 'error' },
  noAim: { label: 'No aim', tone: 'neutral' },
  noReading: { label: 'No breath', tone: 'neutral' },
};

export function LungProtectionSheet(): ReactElement {
  const { shortName, idealWeightKg } = useSessionState(({ snapshot }) => snapshot.scenario.patient);

  return (
    <ToolSheetFrame
      sheet="lungProtection"
      title="Lung protection"
      subtitle={`${shortName} · ideal weight ${idealWeightKg} kg`}
    >
      <ProtectionChecklist />
    </ToolSheetFrame>
  );
}

function ProtectionChecklist(): ReactElement {
  const { co2Unit } = usePrefs();
  const readouts = useSessionState(({ snapshot }) => snapshot.readouts);
  const scenario = useSessionState(({ snapshot }) => snapshot.scenario);

  return (
    <>
      <RowGroup>
        {buildProtectionChecks(readouts, scenario, co2Unit).map((check) => (
          <CheckRow key={check.name} {...check} />
        ))}
      </RowGroup>
      <Typography variant="caption" color={colors.textSecondary}>
        {readouts.isPplatEstimated && 'The patient is making efforts, so Pplat and driving pressure are estimates. '}
        These are teaching ranges for this patient. Local guidance may differ.
      </Typography>
    </>
  );
}

function CheckRow({ name, valueText, aimText, status, advice }: ProtectionCheck): ReactElement {
  const badge = BADGES[status];
  const label = [`${name} ${valueText}`, badge.label, aimText, advice].filter(Boolean).join('. ');

  return (
    <View accessible role="group" aria-label={label} style={styles.check}>
      <View style={styles.row}>
        <View style={styles.names}>
          <CompactText variant="detailStrong">{name}</CompactText>
          <CompactText color={colors.textSecondary}>{aimText}</CompactText>
        </View>
        <CompactText variant="readout">{valueText}</CompactText>
        <Badge {...badge} style={styles.badge} />
      </View>
      {advice !== undefined && (
        <Typography variant="caption" color={toneColors[badge.tone].text}>
          {advice}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  check: { gap: space.xs, paddingVertical: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  names: { flex: 1 },
  badge: { minWidth: 72 },
});
