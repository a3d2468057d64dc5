import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, space, toneColors } from '@/shared/theme';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { Sheet } from '@/shared/ui/Sheet';
import { Typography } from '@/shared/ui/Typography';

import { TopicLink } from '../../components/TopicLink';
import {
  BREATH_KIND_TEXTS,
  BREATH_STATUS_TEXTS,
  BREATH_TOPIC_ID,
  FINDING_TEXTS,
  type FindingText,
} from './breath-texts';
import type { FrozenBreath } from './frozen-breaths';

type BreathSheetProps = { breath: FrozenBreath; subtitle: string; isOpen: boolean; onClose: () => void };

export function BreathSheet({ breath, ...sheetProps }: BreathSheetProps): ReactElement {
  const { name, description } = BREATH_KIND_TEXTS[breath.kind];

  return (
    <Sheet title={`${name} breath`} {...sheetProps}>
      <Typography>{description}</Typography>
      {breath.findings.length === 0 && <Typography>{BREATH_STATUS_TEXTS[breath.status].description}</Typography>}
      {breath.findings.map((finding) => (
        <FindingCard key={finding} {...FINDING_TEXTS[finding]} />
      ))}
      <TopicLink topicId={BREATH_TOPIC_ID} />
    </Sheet>
  );
}

function FindingCard({ name, sign, cause, remedy, topicId }: FindingText): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Icon name="alert-outline" size={20} color={toneColors.warning.text} />
        <Typography role="heading" variant="bodyStrong" color={toneColors.warning.text} style={styles.name}>
          {name}
        </Typography>
      </View>
      {Object.entries({ 'Look for': sign, Cause: cause, Remedy: remedy }).map(([label, text]) => (
        <View key={label}>
          <Typography variant="overline" color={colors.textSecondary}>
            {label}
          </Typography>
          <Typography variant="detail">{text}</Typography>
        </View>
      ))}
      <TopicLink topicId={topicId} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
});
