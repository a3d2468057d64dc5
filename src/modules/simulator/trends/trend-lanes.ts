import { TREND_DURATION_S, type MetricKey, type TrendPoint } from '@/engine';
import type { Lane } from '@/shared/charts/lane';
import type { MarkSet } from '@/shared/charts/marks';
import { computeExtent, fitSteppedScale, fitZeroBasedScale, type Scale } from '@/shared/charts/scale';
import { convertMetric, getMetricPrecision, getMetricUnit, METRICS } from '@/shared/format';
import { traceColors } from '@/shared/theme';
import type { Co2Unit } from '@/storage';

/** The axis lengthens with the recording, which would otherwise be too narrow to read for its first minutes. */
const WINDOW_DURATIONS_S = [30, 60, 180, 300];

/** `span` is always on the scale, so that a trivial change does not fill the lane. */
type SteppedScaleOptions = { span: [number, number]; step: number };

const SPO2_SCALE: SteppedScaleOptions = { span: [90, 100], step: 10 };
const MEAN_BP_SCALE: SteppedScaleOptions = { span: [60, 100], step: 20 };
const ETCO2_SCALES: Record<Co2Unit, SteppedScaleOptions> = {
  mmHg: { span: [30, 50], step: 10 },
  kPa: { span: [4, 6], step: 1 },
};

const LOWEST_MAX_PRESSURE_CMH2O = 20;
const LOWEST_MAX_VOLUME_ML = 80;

/** A window has one sample a second, and its last index, which equals its duration, is the newest point. */
export function chooseWindowDurationS(pointCount: number): number {
  return WINDOW_DURATIONS_S.find((durationS) => pointCount <= durationS) ?? TREND_DURATION_S;
}

export function buildTrendLanes(points: readonly TrendPoint[], markSets: readonly MarkSet[], co2Unit: Co2Unit): Lane[] {
  const gap = Array<number>(chooseWindowDurationS(points.length) + 1 - points.length).fill(NaN);

  function readValues(metric: MetricKey): number[] {
    return gap.concat(points.map(({ readouts }) => convertMetric(metric, readouts[metric] ?? NaN, co2Unit)));
  }

  function createLane(metric: MetricKey, fitScale: (values: number[]) => Scale): Lane {
    const { label, color } = METRICS[metric];
    const values = readValues(metric);
    return {
      title: label,
      unit: getMetricUnit(metric, co2Unit),
      color,
      scale: fitScale(values),
      precision: getMetricPrecision(metric, co2Unit),
      series: [{ color, variant: 'line', values }],
    };
  }

  function createSteppedLane(metric: MetricKey, { span, step }: SteppedScaleOptions): Lane {
    return createLane(metric, (values) => fitSteppedScale(computeExtent(values, span), step));
  }

  const pplatValues = readValues('pplat');
  const pipLane = createLane('pip', (values) =>
    fitZeroBasedScale(computeExtent(values, pplatValues), LOWEST_MAX_PRESSURE_CMH2O),
  );
  const pressureLane: Lane = {
    ...pipLane,
    title: 'Pressure',
    series: [
      { ...pipLane.series[0]!, name: METRICS.pip.label },
      { name: METRICS.pplat.label, color: traceColors.alveolar, variant: 'dashed', values: pplatValues },
    ],
  };
  return [
    pressureLane,
    createLane('vte', (values) => fitZeroBasedScale(computeExtent(values), LOWEST_MAX_VOLUME_ML)),
    createSteppedLane('spo2', SPO2_SCALE),
    createSteppedLane('etco2', ETCO2_SCALES[co2Unit]),
    { ...createSteppedLane('meanBp', MEAN_BP_SCALE), markSets },
  ];
}
