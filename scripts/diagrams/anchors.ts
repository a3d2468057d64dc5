import type { Recording } from './recording';

/** Computes the sample index of a point of interest on the trace `values`. */
export type IndexLocator = (recording: Recording, values: Float32Array) => number;

export function locateTime(timeS: number): IndexLocator {
  return (recording) => recording.convertTimeToIndex(timeS);
}

/** `fraction` runs from 0, the first sample of the phase, to 1, its last. */
export function locateInspiration(fraction: number, breathIndex = 0): IndexLocator {
  return ({ breaths }) =>
    interpolateIndex(breaths[breathIndex]!.startIndex, breaths[breathIndex]!.cycleIndex, fraction);
}

export function locateExpiration(fraction: number, breathIndex = 0): IndexLocator {
  return ({ breaths }) => interpolateIndex(breaths[breathIndex]!.cycleIndex, breaths[breathIndex]!.endIndex, fraction);
}

/** The last sample before the ventilator responds, which is the bottom of the trigger dip. */
export function locateTrigger(breathIndex = 0): IndexLocator {
  return ({ breaths }) => breaths[breathIndex]!.startIndex - 1;
}

export function locateExpiratoryMinimum(): IndexLocator {
  return ({ breaths }, values) => {
    const { cycleIndex, endIndex } = breaths[0]!;
    return values.indexOf(Math.min(...values.subarray(cycleIndex, endIndex)), cycleIndex);
  };
}

/** Where the first breath has fallen to `fraction` of its end-inspiratory value. */
export function locateDecay(fraction: number): IndexLocator {
  return ({ breaths }, values) => {
    const { cycleIndex } = breaths[0]!;
    return values.findIndex((value, index) => index >= cycleIndex && value <= fraction * values[cycleIndex - 1]!);
  };
}

export function locateFirstBelow(threshold: number): IndexLocator {
  return (_recording, values) => values.findIndex((value) => value < threshold);
}

export function locateMissedEffort(): IndexLocator {
  return ({ missedEffortIndexes }) => missedEffortIndexes[0]!;
}

function interpolateIndex(startIndex: number, endIndex: number, fraction: number): number {
  return Math.round(startIndex + fraction * (endIndex - 1 - startIndex));
}
