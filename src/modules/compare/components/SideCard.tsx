import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Scenario } from '@/engine';
import { formatSettingsSummary, NO_BREAK_SPACE } from '@/shared/format';
import { colors, fontScaleLimits, radii, space } from '@/shared/theme';
import { Card } from '@/shared/ui/Card';
import { FittedText } from '@/shared/ui/FittedText';
import { Icon } from '@/shared/ui/Icon';
import { Typography } from '@/shared/ui/Typography';

import type { Side } from '../sides';
import { SIDE_COLORS } from './side-colors';

type SideCardProps = {
  side: Side;
  scenario: Scenario;
  isEditing: boolean;
  /** Fits the summary on one line, which leaves the editor its height on a short phone. SIMV's is too long to fit. */
  isCompact: boolean;
  onPress: () => void;
};

export function SideCard({ side, scenario, isEditing, isCompact, onPress }: SideCardProps): ReactElement {
  const color = SIDE_COLORS[side];
  const { shortName } = scenario.patient;
  const summary = formatSettingsSummary(scenario.settings);

  return (
    <Card
      aria-label={`Edit ${side}: ${shortName}, ${summary}`}
      aria-expanded={isEditing}
      onPress={onPress}
      style={[styles.card, isEditing && { borderColor: color, boxShadow: `0 0 0 1px ${color}` }]}
    >
      <View style={styles.row}>
        <View style={[styles.badge, { backgroundColor: color }]}>
          <Typography variant="captionStrong" color={colors.textOnAccent} maxFontScale={1}>
            {side}
          </Typography>
        </View>
        {/* Given two lines, a single long word would break instead of shrinking. */}
        <FittedText
          variant="detailStrong"
          numberOfLines={shortName.includes(' ') ? 2 : 1}
          maxFontScale={fontScaleLimits.dense}
        >
          {shortName}
        </FittedText>
      </View>
      <View style={styles.summaryRow}>
        <FittedText
          variant="caption"
          color={colors.textSecondary}
          numberOfLines={isCompact && scenario.settings.mode !== 'SIMV' ? 1 : 2}
          maxFontScale={fontScaleLimits.dense}
        >
          {summary.replace(/ (?=\d)/g, NO_BREAK_SPACE)}
        </FittedText>
        <Icon name={isEditing ? 'chevron-up' : 'pencil'} size={14} color={color} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'space-between', gap: space.xs, padding: space.sm, paddingRight: 5 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  summaryRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  badge: { width: 20, height: 20, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
