import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { LearnTopic } from '@/content/topics';
import { THUMBNAIL_IMAGES } from '@/content/topics/images';
import { colors, panelColors, radii, space } from '@/shared/theme';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { Typography } from '@/shared/ui/Typography';
import { useIsTextLarge } from '@/shared/ui/use-is-text-large';

type TopicCardProps = { topic: LearnTopic; onPress: () => void; style?: StyleProp<ViewStyle> };

export function TopicCard({ topic, onPress, style }: TopicCardProps): ReactElement {
  const hasThumbnail = !useIsTextLarge();
  const { source, width, height } = THUMBNAIL_IMAGES[topic.id]!;

  return (
    <Card aria-label={`${topic.title}. ${topic.summary}`} onPress={onPress} style={[styles.card, style]}>
      {hasThumbnail && (
        <View aria-hidden>
          <Image source={source} recyclingKey={topic.id} style={[styles.thumbnail, { width, height }]} />
        </View>
      )}
      <View style={styles.text}>
        <Typography variant="bodyStrong">{topic.title}</Typography>
        <Typography variant="detail" color={colors.textSecondary}>
          {topic.summary}
        </Typography>
      </View>
      <Icon name="chevron-right" color={colors.textSecondary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.md, paddingRight: space.sm },
  thumbnail: { marginRight: space.md, borderRadius: radii.control, backgroundColor: panelColors.background },
  text: { flex: 1 },
});
