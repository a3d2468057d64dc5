import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, space } from '@/shared/theme';
import { Badge } from '@/shared/ui/Badge';
import { Icon } from '@/shared/ui/Icon';
import { SwipeToDeleteRow } from '@/shared/ui/SwipeToDeleteRow';
import { Touchable } from '@/shared/ui/Touchable';
import { Typography } from '@/shared/ui/Typography';
import { useIsTextLarge } from '@/shared/ui/use-is-text-large';
import type { Attempt } from '@/storage';

import { formatAttemptDate } from '../attempt-date';
import { describeAttemptResult } from '../attempt-result';
import { getAttemptTitle } from '../attempt-tutorial';

type AttemptRowProps = {
  attempt: Attempt;
  now: Date;
  /** A virtualised list has no common parent to style, so its first and last rows draw the ends of the card. */
  isFirst: boolean;
  isLast: boolean;
  onOpen: (attempt: Attempt) => void;
  onDelete: (attempt: Attempt) => void;
};

export function AttemptRow({ attempt, now, isFirst, isLast, onOpen, onDelete }: AttemptRowProps): ReactElement {
  const title = getAttemptTitle(attempt);
  const date = formatAttemptDate(attempt.startedAt, now);
  const { badgeLabel, description, tone } = describeAttemptResult(attempt);
  const badge = <Badge label={badgeLabel} tone={tone} />;
  const isTextLarge = useIsTextLarge();

  return (
    <View style={[styles.cardSegment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      <SwipeToDeleteRow onDelete={() => onDelete(attempt)}>
        <Touchable
          aria-label={`${title}. ${date}. ${description}`}
          onPress={() => onOpen(attempt)}
          style={[styles.row, !isFirst && styles.dividedRow]}
        >
          <View style={styles.text}>
            <Typography variant="detailStrong">{title}</Typography>
            <Typography variant="caption" color={colors.textSecondary}>
              {date}
            </Typography>
            {isTextLarge && badge}
          </View>
          {!isTextLarge && badge}
          <Icon name="chevron-right" size={20} color={colors.textSecondary} />
        </Touchable>
      </SwipeToDeleteRow>
    </View>
  );
}

const styles = StyleSheet.create({
  cardSegment: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstSegment: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastSegment: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginLeft: space.lg,
    marginRight: space.md,
    paddingVertical: space.md,
  },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
  text: { flex: 1, alignItems: 'flex-start', gap: 2, marginRight: space.xs },
});
