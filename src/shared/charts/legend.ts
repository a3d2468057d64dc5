import { appendUnit, formatNumber } from '@/shared/format';

import type { Lane, Series, SeriesStyle } from './lane';
import type { Label, TextSpan } from './scene';
import type { WaveformLayout } from './waveform-layout';

const SERIES_GLYPHS: Record<SeriesStyle['variant'], string> = { filled: '—', line: '—', dashed: '- -' };

const EN_SPACE = '\u2002';

export function createLegendSpan({ name, color, variant }: SeriesStyle): TextSpan {
  return { text: `${EN_SPACE} ${SERIES_GLYPHS[variant]} ${name}`, color, variant: 'axis' };
}

/** The key to each lane's named series. */
export function buildLegendLabels(lanes: readonly Lane<SeriesStyle>[], layout: WaveformLayout): Label[] {
  return alignWithTitles(lanes, layout, (lane) =>
    lane.series.filter(({ name }) => name !== undefined).map(createLegendSpan),
  );
}

/** Each series' value at the sample `index`. It replaces the legend, so it carries the names too. */
export function buildReadingLabels(lanes: readonly Lane[], layout: WaveformLayout, index: number): Label[] {
  return alignWithTitles(lanes, layout, ({ series, precision }) =>
    series.flatMap((oneSeries): TextSpan[] => {
      const { name, color } = oneSeries;
      return [
        { text: name === undefined ? EN_SPACE : `${EN_SPACE}${name} `, color, variant: 'axis' },
        { text: formatReading(oneSeries, index, precision), color, variant: layout.titleVariant },
      ];
    }),
  );
}

/** The readings at the sample `index` as a sentence for screen readers. */
export function describeReadings(lanes: readonly Lane[], index: number): string {
  return lanes
    .map(({ title, unit, series, precision }) => {
      const readings = series.map((oneSeries) =>
        [oneSeries.name, appendUnit(formatReading(oneSeries, index, precision), unit)].join(' ').trim(),
      );
      return `${title} ${readings.join(', ')}`;
    })
    .join('; ');
}

function formatReading({ values }: Series, index: number, precision: number): string {
  const value = values[index] ?? NaN;
  return formatNumber(Number.isNaN(value) ? null : value, precision);
}

function alignWithTitles<AnyLane>(
  lanes: readonly AnyLane[],
  { plots, titleOffset }: WaveformLayout,
  buildSpans: (lane: AnyLane) => TextSpan[],
): Label[] {
  return lanes.flatMap((lane, laneIndex): Label[] => {
    const { x, y, width } = plots[laneIndex]!;
    const spans = buildSpans(lane);
    return spans.length > 0 ? [{ x: x + width, y: y - titleOffset, align: 'right', spans }] : [];
  });
}
