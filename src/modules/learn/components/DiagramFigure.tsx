import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TopicDiagram } from '@/content/topics';
import { DIAGRAM_IMAGES } from '@/content/topics/images';
import { colors, panelColors, radii, space } from '@/shared/theme';
import { Typography } from '@/shared/ui/Typography';
import { useIsWindowWide } from '@/shared/ui/use-window-size-class';

import { preventNumberBreaks } from '../prevent-number-breaks';
import { ItemList } from './ItemList';

/** On a wide display the image keeps the size that it was drawn at, and the callouts sit beside it. */
export function DiagramFigure({ diagram }: { diagram: TopicDiagram }): ReactElement {
  const isWide = useIsWindowWide();
  const { source, width, height } = DIAGRAM_IMAGES[diagram.id]!;

  return (
    <View style={[styles.figure, isWide && styles.wideFigure]}>
      <View style={[styles.picture, isWide && { width }]}>
        <Image
          source={source}
          accessible
          accessibilityLabel={diagram.altText}
          contentFit="contain"
          style={[styles.image, { aspectRatio: width / height }]}
        />
        <Typography variant="detail" color={colors.textSecondary}>
          {preventNumberBreaks(diagram.caption)}
        </Typography>
      </View>
      <View style={isWide && styles.wideCallouts}>
        <ItemList items={diagram.callouts} marker="callout" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: space.md },
  wideFigure: { flexDirection: 'row', gap: space.xl },
  picture: { gap: space.sm },
  image: { width: '100%', borderRadius: radii.panel, backgroundColor: panelColors.background },
  wideCallouts: { flex: 1 },
});
