import type { MetricKey, Readouts } from '@/engine';
import { formatMetricWithUnit, METRICS } from '@/shared/format';
import type { Co2Unit } from '@/storage';

const SUMMARIES = {
  waveforms: {
    subject: 'Pressure, flow and volume waveforms',
    metrics: ['pip', 'peep', 'peakInspFlow', 'peakExpFlow', 'vte', 'autoPeep'],
  },
  loops: {
    subject: 'Pressure–volume and flow–volume loops',
    metrics: ['peep', 'pip', 'vti', 'vte', 'peakInspFlow', 'peakExpFlow'],
  },
  bedside: {
    subject: 'ECG, arterial pressure, pleth and capnogram traces',
    metrics: ['hr', 'sys', 'dia', 'spo2', 'etco2'],
  },
  ventilatorStrip: { subject: 'Airway pressure waveform', metrics: ['pip', 'peep'] },
} satisfies Record<string, { subject: string; metrics: MetricKey[] }>;

export type ChartKind = keyof typeof SUMMARIES;

/** What a chart shows, for screen readers. */
export function describeChart(kind: ChartKind, readouts: Readouts, co2Unit: Co2Unit): string {
  const { subject, metrics } = SUMMARIES[kind];
  const values = metrics.map((metric) => {
    const value = readouts[metric];
    return `${METRICS[metric].name} ${value === null ? 'absent' : formatMetricWithUnit(metric, value, co2Unit)}.`;
  });
  return `${subject}. ${values.join(' ')}`;
}
