import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PatientProfile } from '@/engine';
import { colors, space } from '@/shared/theme';
import { Badge } from '@/shared/ui/Badge';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { Typography } from '@/shared/ui/Typography';

import { MechanicsBar } from './MechanicsBar';

const AGE_GROUP_LABELS: Record<PatientProfile['ageGroup'], string> = { adult: 'Adult', child: 'Child' };

const COMPLIANCE_UNIT = 'mL/cmH₂O';
const RESISTANCE_UNIT = 'cmH₂O/L/s';

// Every card uses the same scales, so that bar lengths compare across patients.
const FULL_SCALE_COMPLIANCE_ML_PER_CMH2O = 70;
const FULL_SCALE_RESISTANCE_CMH2O_PER_LPS = 70;

type PatientCardProps = { patient: PatientProfile; isCurrent: boolean; onPress: () => void };

export function PatientCard({ patient, isCurrent, onPress }: PatientCardProps): ReactElement {
  const ageAndWeight = `${AGE_GROUP_LABELS[patient.ageGroup]} · ${patient.weightKg} kg`;
  const breathing = patient.spontaneous ? 'Breathes spontaneously' : 'No spontaneous breaths';
  const spokenSummary = [
    isCurrent ? `${patient.name}, current patient` : patient.name,
    patient.notes,
    ageAndWeight,
    breathing,
    `Compliance ${patient.complianceMlPerCmH2O} ${COMPLIANCE_UNIT}`,
    `Resistance ${patient.resistanceCmH2OPerLps} ${RESISTANCE_UNIT}`,
  ].join(', ');

  return (
    <Card
      aria-label={spokenSummary}
      variant={isCurrent ? 'highlighted' : 'plain'}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.summary}>
        <View style={styles.titleRow}>
          <Typography variant="bodyStrong" style={styles.name}>
            {patient.name}
          </Typography>
          {isCurrent && <Icon name="check-circle" />}
        </View>
        <Typography variant="detail" color={colors.textSecondary}>
          {patient.notes}
        </Typography>
      </View>
      <View style={styles.badges}>
        <Badge label={ageAndWeight} />
        <Badge label={breathing} tone={patient.spontaneous ? 'accent' : 'neutral'} />
      </View>
      <View style={styles.mechanics}>
        <MechanicsBar
          label="Compliance"
          unit={COMPLIANCE_UNIT}
          value={patient.complianceMlPerCmH2O}
          fullScale={FULL_SCALE_COMPLIANCE_ML_PER_CMH2O}
        />
        <MechanicsBar
          label="Resistance"
          unit={RESISTANCE_UNIT}
          value={patient.resistanceCmH2OPerLps}
          fullScale={FULL_SCALE_RESISTANCE_CMH2O_PER_LPS}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: space.sm, paddingTop: space.md },
  summary: { flexGrow: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  name: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  mechanics: { flexDirection: 'row', gap: space.lg },
});
