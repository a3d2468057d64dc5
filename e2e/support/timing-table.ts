import type { Page } from '@playwright/test';

import { measureFrames, type Timing } from './timing';

const FRAME_SAMPLING_MS = 5000;
const REPETITION_COUNT = 5;
/** Lets the transition and the shader compilation of the previous step finish. */
const SETTLING_MS = 500;

/** Runs before a timed step, or after it to restore the screen. */
type UntimedStep = () => Promise<unknown>;
type TimedStep = [name: string, timeResponse: (repetitionIndex: number) => Promise<Timing>];

const rowsByName: Record<string, object> = {};

export async function recordFrames(page: Page, viewName: string) {
  await page.waitForTimeout(2 * SETTLING_MS);
  const { scriptMsPerFrame, framesPerSecond } = await measureFrames(page, FRAME_SAMPLING_MS);
  rowsByName[`Script per frame: ${viewName}`] = {
    'CPU ms': Number(scriptMsPerFrame.toFixed(1)),
    'frames/s': Math.round(framesPerSecond),
  };
}

/** Repeats the sequence of `steps`, and records the medians of each timed one. */
export async function recordResponses(page: Page, ...steps: (TimedStep | UntimedStep)[]) {
  const timingsByName: Record<string, Timing[]> = {};
  for (let repetitionIndex = 0; repetitionIndex < REPETITION_COUNT; repetitionIndex++) {
    for (const step of steps) {
      if (typeof step === 'function') {
        await step();
        continue;
      }
      const [name, timeResponse] = step;
      await page.waitForTimeout(SETTLING_MS);
      (timingsByName[name] ??= []).push(await timeResponse(repetitionIndex));
    }
  }
  for (const [name, timings] of Object.entries(timingsByName)) {
    rowsByName[name] = { 'CPU ms': computeMedian(timings, 'cpuMs'), 'elapsed ms': computeMedian(timings, 'elapsedMs') };
  }
}

function computeMedian(timings: Timing[], key: keyof Timing) {
  return Math.round(timings.map((timing) => timing[key]).sort((a, b) => a - b)[Math.floor(timings.length / 2)]);
}

export function printTimingTable() {
  console.table(rowsByName, ['CPU ms', 'elapsed ms', 'frames/s']);
}
