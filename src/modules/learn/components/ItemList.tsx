import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { TopicItem } from '@/content/topics';
import { colors, fontScaleLimits, radii, space, textStyles } from '@/shared/theme';
import { Typography } from '@/shared/ui/Typography';

import { preventNumberBreaks } from '../prevent-number-breaks';

/** A `callout` number refers to the diagram, and a `step` number to an order. */
type MarkerVariant = 'bullet' | 'step' | 'callout';

type ItemListProps = {
  items: readonly TopicItem[];
  marker: MarkerVariant;
  /** Puts each text on the line after its term. */
  isStacked?: boolean;
};

const NUMBER_SIZE = 22;
const BULLET_SIZE = 6;

const NUMBER_COLORS: Record<Exclude<MarkerVariant, 'bullet'>, { fill: string; text: string }> = {
  step: { fill: colors.accentTint, text: colors.accent },
  callout: { fill: colors.accent, text: colors.textOnAccent },
};

export function ItemList({ items, marker, isStacked = false }: ItemListProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const firstLineHeight = textStyles.body.lineHeight * Math.min(fontScale, fontScaleLimits.reading);

  return (
    <View role="list" style={styles.list}>
      {items.map(({ term, text }, index) => (
        <View key={term} role="listitem" accessible style={styles.item}>
          <View style={[styles.markerFrame, { height: firstLineHeight }]}>
            <Marker variant={marker} number={index + 1} />
          </View>
          <Typography style={styles.text}>
            <Typography variant="bodyStrong">{preventNumberBreaks(term)}</Typography>
            {isStacked ? '\n' : ' '}
            {preventNumberBreaks(text)}
          </Typography>
        </View>
      ))}
    </View>
  );
}

function Marker({ variant, number }: { variant: MarkerVariant; number: number }): ReactElement {
  if (variant === 'bullet') return <View style={styles.bullet} />;

  const { fill, text } = NUMBER_COLORS[variant];
  return (
    <View style={[styles.number, { backgroundColor: fill }]}>
      <Typography variant="captionStrong" color={text} maxFontScale={fontScaleLimits.compact}>
        {number}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  item: { flexDirection: 'row', gap: space.md },
  markerFrame: { justifyContent: 'center' },
  text: { flex: 1 },
  bullet: { width: BULLET_SIZE, height: BULLET_SIZE, borderRadius: radii.pill, backgroundColor: colors.accentBar },
  number: {
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
