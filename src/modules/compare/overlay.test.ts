import { countAxisSamples } from '@/shared/charts/time-axis';
import { measurePatient } from '@test/comparison';

import { createOverlayWaveforms } from './overlay';

it('fits both sides on shared axes', () => {
  const { lanes, timeAxis } = createOverlayWaveforms({
    A: measurePatient('child-bronchiolitis'),
    B: measurePatient('severe-bronchospasm', { rateBpm: 4 }),
  });

  expect(timeAxis.endS).toBeGreaterThan(15);
  for (const { series, scale } of lanes) {
    expect(series.map(({ values }) => values.length)).toEqual([countAxisSamples(timeAxis), countAxisSamples(timeAxis)]);
    expect(Math.max(...series.flatMap(({ values }) => Array.from(values)))).toBeLessThanOrEqual(scale.max);
  }
});
