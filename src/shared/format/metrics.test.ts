import { formatMetricWithUnit, roundMetric } from './metrics';

it.each([
  ['etco2', 37.6, 'mmHg', '38 mmHg'],
  ['etco2', 37.6, 'kPa', '5.0 kPa'],
  ['paco2', 60, 'kPa', '8.0 kPa'],
  ['pao2', 100, 'kPa', '13.3 kPa'],
  ['meanBp', 75, 'kPa', '75 mmHg'],
  ['pip', 30.5, 'kPa', '31 cmH₂O'],
  ['ph', 7.4, 'mmHg', '7.40'],
  ['ieRatio', 0.5, 'mmHg', '1:2.0'],
  ['etco2', null, 'kPa', '–'],
])('formats %s %p with co2Unit %s as %s', (metric, value, co2Unit, expected) => {
  expect(formatMetricWithUnit(metric, value, co2Unit)).toBe(expected);
});

it.each([
  ['pplat', 30.4, 'mmHg', 30],
  ['etco2', 45.2, 'kPa', 6],
  ['ieRatio', 1 / 3.96, 'mmHg', 0.25],
])('rounds %s %p with co2Unit %s to the displayed %p', (metric, value, co2Unit, expected) => {
  expect(roundMetric(metric, value, co2Unit)).toBe(expected);
});
