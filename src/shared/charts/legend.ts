import { appendUnit, formatNumber } from '@/shared/format';
import type { TextVariant } from '@/shared/theme';

import type { Lane, Series, SeriesStyle } from './lane';
import type { Label, TextSpan } from './scene';
import type { WaveformLayout } from './waveform-layout';

const SERIES_GLYPHS: Record<SeriesStyle['variant'], string> = { filled: '—', line: '—', dashed: '- -' };

const EN_SPACE = '\u2002';

const COLUMN_LINE_SPACING = 15;

export function createLegendSpan({ name, color, variant }: SeriesStyle): TextSpan {
  return { text: `${EN_SPACE} ${SERIES_GLYPHS[variant]} ${name}`, color, variant: 'axis' };
}

export function createLegendSpans({ series }: Lane<SeriesStyle>): TextSpan[] {
  return series.filter(({ name }) => name !== undefined).map(createLegendSpan);
}

export function createReadingSpans({ name, color }: SeriesStyle, valueText: string, variant: TextVariant): TextSpan[] {
  return [
    { text: name === undefined ? EN_SPACE : `${EN_SPACE}${name} `, color, variant: 'axis' },
    { text: valueText, color, variant },
  ];
}

/** The key to each lane's named series. */
export function buildLegendLabels(lanes: readonly Lane<SeriesStyle>[], layout: WaveformLayout): Label[] {
  return alignWithTitles(lanes, layout, createLegendSpans);
}

/** Each series' value at the sample `index`. It replaces the legend, so it carries the names too. */
export function buildTitleRowReadings(lanes: readonly Lane[], layout: WaveformLayout, index: number): Label[] {
  return alignWithTitles(lanes, layout, ({ series, precision }) =>
    series.flatMap((oneSeries) =>
      createReadingSpans(oneSeries, formatReading(oneSeries, index, precision), layout.titleVariant),
    ),
  );
}

/** Each series' name and its value at the sample `index`, on a line of its own beside its plot. */
export function buildColumnReadings(lanes: readonly Lane[], layout: WaveformLayout, index: number): Label[] {
  return lanes.flatMap(({ title, series, precision }, laneIndex) => {
    const { y, height } = layout.plots[laneIndex]!;
    return series.map((oneSeries, lineIndex): Label => ({
      x: layout.labelsRight,
      y: y + height / 2 + (lineIndex - (series.length - 1) / 2) * COLUMN_LINE_SPACING * layout.labelScale,
      align: 'right',
      spans: createReadingSpans(
        { name: title, ...oneSeries },
        formatReading(oneSeries, index, precision),
        'valueSmall',
      ),
    }));
  });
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
  { plots, titleOffset, labelsRight }: WaveformLayout,
  buildSpans: (lane: AnyLane) => TextSpan[],
): Label[] {
  return lanes.flatMap((lane, laneIndex): Label[] => {
    const y = plots[laneIndex]!.y - titleOffset;
    const spans = buildSpans(lane);
    return spans.length > 0 ? [{ x: labelsRight, y, align: 'right', spans }] : [];
  });
}
