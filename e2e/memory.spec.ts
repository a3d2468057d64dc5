import type { CDPSession, Page } from '@playwright/test';

import { advanceTime, expect, openApp, test } from './support';
import { pauseClock } from './support/clock';

const DURATION_S = Number(process.env.MEMORY_DURATION_S ?? 24);

/** The controls that lead from the waveforms through every other live view, and back. */
const VIEW_CYCLE = [
  { role: 'tab', name: 'Loops' },
  { role: 'tab', name: 'Trends' },
  { role: 'tab', name: 'Waveforms' },
  { role: 'button', name: 'Swap view' },
  { role: 'button', name: 'Swap view' },
] as const;

const VIEW_DURATION_S = Math.min(20, DURATION_S / 2 / VIEW_CYCLE.length);
const SWAPS_PER_HALF = Math.round(DURATION_S / 2 / VIEW_DURATION_S);

const MEMORY_KINDS = ['heap', 'wasm'] as const;

/**
 * `noiseBytes` covers JIT code and the trend filling up. The other two cover leaks in the web build of React Native
 * Skia 2.6.2, which keeps each unmounted canvas (Shopify/react-native-skia#3924) and the paints of each redraw.
 */
const GROWTH_LIMITS = {
  heap: { noiseBytes: 1_000_000, bytesPerSwap: 100_000, bytesPerSecond: 0 },
  wasm: { noiseBytes: 150_000, bytesPerSwap: 200_000, bytesPerSecond: 10_000 },
};

/** Runs in the page. The heap's length would hide a leak, because CanvasKit starts with 128 MB. */
function measureWasmBytes() {
  const SMALL_BLOCK_BYTES = 64;
  const BLOCK_HEADER_BYTES = 8;
  // No gap is this large, so the block lies above every allocation. Small blocks then fill the gaps below it.
  const topBlock = CanvasKit.Malloc(Uint8Array, 16_000_000);
  const blocks = [topBlock];
  do blocks.push(CanvasKit.Malloc(Uint8Array, SMALL_BLOCK_BYTES));
  while (blocks.at(-1)!.byteOffset < topBlock.byteOffset);
  const usedBytes = topBlock.byteOffset - blocks.length * (SMALL_BLOCK_BYTES + BLOCK_HEADER_BYTES);
  for (const block of blocks) CanvasKit.Free(block);
  return usedBytes;
}

async function measureMemory(page: Page, session: CDPSession) {
  // A running app would produce garbage between the collection and the reading.
  await page.evaluate(() => window.setFramesSuspended(true));
  await pauseClock(page);
  await session.send('HeapProfiler.collectGarbage');
  const { usedSize } = await session.send('Runtime.getHeapUsage');
  const wasm = await page.evaluate(measureWasmBytes);
  await page.clock.resume();
  await page.evaluate(() => window.setFramesSuspended(false));
  return { heap: usedSize, wasm };
}

/** Cycles through the views for half of the run. Returns the bytes gained during swaps, and between them. */
async function measureGrowth(page: Page, session: CDPSession) {
  const swapGrowth = { heap: 0, wasm: 0 };
  const liveGrowth = { heap: 0, wasm: 0 };
  let latest = await measureMemory(page, session);

  for (let swapIndex = 0; swapIndex < SWAPS_PER_HALF; swapIndex++) {
    const { role, name } = VIEW_CYCLE[swapIndex % VIEW_CYCLE.length];
    const beforeSwap = latest;
    await page.getByRole(role, { name }).click();
    await advanceTime(page, 1);
    const afterSwap = await measureMemory(page, session);
    await page.waitForTimeout(VIEW_DURATION_S * 1000);
    latest = await measureMemory(page, session);
    for (const kind of MEMORY_KINDS) {
      swapGrowth[kind] += afterSwap[kind] - beforeSwap[kind];
      liveGrowth[kind] += latest[kind] - afterSwap[kind];
    }
  }
  return { swapGrowth, liveGrowth, final: latest };
}

test(`${DURATION_S} s of live traces and view swaps add no memory beyond Skia's known leaks`, async ({ page }) => {
  test.setTimeout(180_000 + 2000 * DURATION_S);
  await openApp(page);
  const session = await page.context().newCDPSession(page);

  // The first half fills the caches and the history.
  await measureGrowth(page, session);
  const growth = await measureGrowth(page, session);

  console.log(`Bytes in the last ${DURATION_S / 2} s and ${SWAPS_PER_HALF} swaps:`, JSON.stringify(growth));
  for (const kind of MEMORY_KINDS) {
    const { noiseBytes, bytesPerSwap, bytesPerSecond } = GROWTH_LIMITS[kind];
    expect
      .soft(growth.liveGrowth[kind], `${kind} growth between swaps`)
      .toBeLessThan(noiseBytes + (bytesPerSecond * DURATION_S) / 2);
    expect
      .soft(growth.swapGrowth[kind], `${kind} growth during swaps`)
      .toBeLessThan(noiseBytes + bytesPerSwap * SWAPS_PER_HALF);
  }
});
