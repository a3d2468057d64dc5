export type Scale = Readonly<{ min: number; max: number }>;

const ROUND_MANTISSAS = [1, 1.5, 2, 3, 4, 6, 8];

/** Keeps a peak that equals a round value, such as a set volume, from switching ranges on rounding error. */
const HEADROOM_FACTOR = 1.02;

/** A dip below zero of less than this fraction of the range is thinner than a trace, and does not extend the scale. */
const NEGLIGIBLE_FRACTION = 0.03;

const MIN_NEGATIVE_FRACTION = 0.25;

/** The lowest and highest of all values, ignoring NaN. Without any value, `min` is Infinity and `max` is −Infinity. */
export function computeExtent(...valueLists: readonly ArrayLike<number>[]): Scale {
  let min = Infinity;
  let max = -Infinity;
  for (const values of valueLists) {
    for (let index = 0; index < values.length; index += 1) {
      const value = values[index]!;
      if (value < min) min = value;
      if (value > max) max = value;
    }
  }
  return { min, max };
}

function findRoundCeiling(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return (ROUND_MANTISSAS.find((mantissa) => mantissa * magnitude >= value) ?? 10) * magnitude;
}

/** From zero to a round value of at least `lowestMax`, extended below zero where `extent` is visibly negative. */
export function fitZeroBasedScale(extent: Scale, lowestMax: number): Scale {
  const max = findRoundCeiling(Math.max(lowestMax, extent.max * HEADROOM_FACTOR));
  if (extent.min >= -NEGLIGIBLE_FRACTION * max) return { min: 0, max };
  return { min: -findRoundCeiling(Math.max(MIN_NEGATIVE_FRACTION * max, -extent.min * HEADROOM_FACTOR)), max };
}

/** Equal round ranges of at least `lowestMax` above and below zero. */
export function fitSymmetricScale(extent: Scale, lowestMax: number): Scale {
  const { max } = fitZeroBasedScale({ min: 0, max: Math.max(extent.max, -extent.min) }, lowestMax);
  return { min: -max, max };
}

/** The nearest multiples of `step` that enclose `extent`, at least one step apart. */
export function fitSteppedScale(extent: Scale, step: number): Scale {
  const min = Math.floor(extent.min / step) * step;
  return { min, max: Math.max(min + step, Math.ceil(extent.max / step) * step) };
}

/** The values that get a grid line, the most important first. */
export function getScaleTicks({ min, max }: Scale): number[] {
  if (min >= 0) return [max, min, (min + max) / 2];
  return min === -max ? [max, min, 0] : [max, 0, min];
}
