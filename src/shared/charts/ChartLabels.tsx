import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Typography } from '@/shared/ui/Typography';

import type { Label } from './scene';

/** A label is aligned within a box larger than any text, which avoids measuring it. */
const BOX_HEIGHT = 24;
const CENTERED_BOX_WIDTH = 64;

const BOX_STYLES: Record<Label['align'], (x: number) => ViewStyle> = {
  left: (x) => ({ left: x, right: 0, alignItems: 'flex-start' }),
  center: (x) => ({ left: x - CENTERED_BOX_WIDTH / 2, width: CENTERED_BOX_WIDTH, alignItems: 'center' }),
  right: (x) => ({ left: 0, width: x, alignItems: 'flex-end' }),
};

type ChartLabelsProps = { labels: readonly Label[]; maxFontScale: number };

/** Hidden from screen readers, which get the chart's summary. */
export function ChartLabels({ labels, maxFontScale }: ChartLabelsProps): ReactElement {
  return (
    <View aria-hidden style={styles.layer}>
      {labels.map((label, labelIndex) => (
        <ChartLabel key={labelIndex} {...label} maxFontScale={maxFontScale} />
      ))}
    </View>
  );
}

function ChartLabel({ x, y, align, spans, maxFontScale }: Label & { maxFontScale: number }): ReactElement {
  const variant = spans.at(-1)?.variant;

  return (
    <View style={[styles.box, BOX_STYLES[align](x), { top: y - BOX_HEIGHT / 2 }]}>
      <Typography variant={variant} numberOfLines={1} maxFontScale={maxFontScale}>
        {spans.map(({ text, ...spanStyle }, spanIndex) => (
          <Typography key={spanIndex} {...spanStyle} maxFontScale={maxFontScale} style={styles.span}>
            {text}
          </Typography>
        ))}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  box: { position: 'absolute', height: BOX_HEIGHT, justifyContent: 'center' },
  span: { fontVariant: ['tabular-nums'] },
});
