import { computeExtent, fitSteppedScale, fitSymmetricScale, fitZeroBasedScale } from './scale';

it('computes the extent of several lists and ignores gaps', () => {
  expect(computeExtent([3, NaN, 7], new Float32Array([-2]))).toEqual({ min: -2, max: 7 });
});

it.each([
  ['rounds up', { min: 5, max: 31 }, { min: 0, max: 40 }],
  ['keeps to lowestMax', { min: 0, max: 0 }, { min: 0, max: 20 }],
  ['keeps to lowestMax without values', computeExtent([]), { min: 0, max: 20 }],
  ['gives a peak on a round value the next range', { min: 0, max: 399.999 }, { min: 0, max: 600 }],
  ['crosses a power of ten', { min: 0, max: 850 }, { min: 0, max: 1000 }],
  ['ignores a negligible dip', { min: -5, max: 500 }, { min: 0, max: 600 }],
  ['extends for a small negative value', { min: -3, max: 35 }, { min: -10, max: 40 }],
  ['extends for a large negative value', { min: -700, max: 500 }, { min: -800, max: 600 }],
])('fitZeroBasedScale %s', (_, extent, expected) => {
  expect(fitZeroBasedScale(extent, 20)).toEqual(expected);
});

it('fits a symmetric scale to the larger direction', () => {
  expect(fitSymmetricScale({ min: -70, max: 25 }, 10)).toEqual({ min: -80, max: 80 });
});

it.each([
  [
    { min: 66, max: 112 },
    { min: 60, max: 120 },
  ],
  [
    { min: 80, max: 80 },
    { min: 80, max: 100 },
  ],
])('fits a stepped scale around %j', (extent, expected) => {
  expect(fitSteppedScale(extent, 20)).toEqual(expected);
});
