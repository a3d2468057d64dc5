import fc from 'fast-check';

import { advanceDisplayTick, countPlayedTicks, MAX_LAG_TICKS, TARGET_LAG_TICKS } from './display-clock';

const FRAME_MS = 1000 / 60;
const TICKS_PER_FRAME = FRAME_MS / 10;

/** The speed of each frame relative to real time, given the newest tick at each time. */
function recordSpeeds(durationMs, getNewestTick) {
  const speeds = [];
  let displayTick = -TARGET_LAG_TICKS;
  for (let timeMs = FRAME_MS; timeMs < durationMs; timeMs += FRAME_MS) {
    const nextTick = advanceDisplayTick(displayTick, getNewestTick(timeMs), FRAME_MS);
    speeds.push((nextTick - displayTick) / TICKS_PER_FRAME);
    displayTick = nextTick;
  }
  return speeds;
}

function getBatchedTick(timeMs) {
  return 10 * Math.floor(timeMs / 100);
}

it('moves evenly between batches for ten minutes, without drift', () => {
  const speeds = recordSpeeds(600_000, getBatchedTick);

  expect(Math.min(...speeds)).toBeGreaterThan(0.9);
  expect(Math.max(...speeds)).toBeLessThan(1.1);
  expect(speeds.reduce((sum, speed) => sum + speed) / speeds.length).toBeCloseTo(1, 3);
});

it('keeps moving through a batch that is 100 ms late', () => {
  const speeds = recordSpeeds(8000, (timeMs) => getBatchedTick(timeMs >= 5000 && timeMs < 5200 ? 5000 : timeMs));

  expect(Math.min(...speeds)).toBeGreaterThan(0.8);
});

it('never reverses and always keeps the seam under the erase bar', () => {
  const frames = fc.array(fc.record({ tickCount: fc.nat(MAX_LAG_TICKS), durationMs: fc.nat(5000) }));
  fc.assert(
    fc.property(frames, (frameList) => {
      let newestTick = 0;
      let displayTick = -TARGET_LAG_TICKS;
      for (const { tickCount, durationMs } of frameList) {
        newestTick += tickCount;
        const nextTick = advanceDisplayTick(displayTick, newestTick, durationMs);
        expect(nextTick).toBeGreaterThanOrEqual(Math.max(displayTick, newestTick - MAX_LAG_TICKS));
        expect(nextTick).toBeLessThanOrEqual(newestTick);
        displayTick = nextTick;
      }
    }),
    { seed: 1 },
  );
});

it.each([
  ['an advance', 9000, 9010, 10],
  ['a skip of two minutes', 9000, 21000, 0],
  ['a reload', 15000, 9000, 0],
])('counts the played ticks of %s', (_, previousTick, tick, expected) => {
  expect(countPlayedTicks(previousTick, tick)).toBe(expected);
});
