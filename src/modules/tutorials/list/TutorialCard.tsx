import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPatient } from '@/content/patients';
import { getTutorialMode, type Tutorial } from '@/content/tutorials';
import { colors, fontScaleLimits, radii, space, type Tone } from '@/shared/theme';
import { Badge } from '@/shared/ui/Badge';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Typography } from '@/shared/ui/Typography';
import { useIsTextLarge } from '@/shared/ui/use-is-text-large';

import { getTutorialNumber } from '../course-order';

/** `unknown`: the attempts could not be read. */
export type TutorialStatus = 'completed' | 'unfinished' | 'notStarted' | 'unknown';

const STATUS_BADGES: Record<TutorialStatus, { label: string; tone: Tone }> = {
  completed: { label: 'Completed', tone: 'success' },
  unfinished: { label: 'Not finished', tone: 'warning' },
  notStarted: { label: 'Not started', tone: 'neutral' },
  unknown: { label: 'Score unavailable', tone: 'neutral' },
};

type TutorialCardProps = {
  tutorial: Tutorial;
  status: TutorialStatus;
  bestScore: number | undefined;
  onOpen: (tutorial: Tutorial) => void;
};

export function TutorialCard({ tutorial, status, bestScore, onOpen }: TutorialCardProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const isCompleted = status === 'completed';
  const badge = STATUS_BADGES[status];
  const subtitle = `${getPatient(tutorial.patientId).shortName} · ${getTutorialMode(tutorial)}`;
  const detail = bestScore === undefined ? `${tutorial.steps.length} steps` : `Best ${bestScore}`;

  return (
    <Card
      aria-label={`${tutorial.title}. ${subtitle}. ${badge.label}. ${detail}`}
      onPress={() => onOpen(tutorial)}
      style={styles.card}
    >
      <View style={isTextLarge ? styles.stack : styles.row}>
        <View style={[styles.numberTile, isCompleted && styles.completedTile]}>
          <Typography
            variant="bodyStrong"
            color={isCompleted ? colors.textOnAccent : colors.accent}
            maxFontScale={fontScaleLimits.compact}
          >
            {getTutorialNumber(tutorial)}
          </Typography>
        </View>
        <View style={!isTextLarge && styles.fill}>
          <Typography variant="bodyStrong">{tutorial.title}</Typography>
          <Typography variant="caption" color={colors.textSecondary}>
            {subtitle}
          </Typography>
        </View>
        {!isTextLarge && <Icon name="chevron-right" size={20} color={colors.textSecondary} />}
      </View>
      <View style={styles.row}>
        <Badge {...badge} />
        <ProgressBar fraction={(bestScore ?? 0) / 100} style={styles.fill} />
        <Typography variant="caption" color={colors.textSecondary} maxFontScale={fontScaleLimits.compact}>
          {detail}
        </Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: 10, paddingVertical: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  stack: { gap: space.xs },
  fill: { flex: 1 },
  numberTile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
  },
  completedTile: { backgroundColor: colors.accent },
});
