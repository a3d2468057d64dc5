export type NumericRange = { min: number; max: number; step: number };

export function clamp(value: number, min: number, max: number): number {
  return value < min ? min : value > max ? max : value;
}

/** Fraction of the distance to its target that a first-order system still has to cover after `elapsedS`. */
export function computeDecayFactor(elapsedS: number, timeConstantS: number): number {
  return Math.exp(-elapsedS / timeConstantS);
}
