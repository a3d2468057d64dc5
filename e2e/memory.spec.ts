import type { CDPSession, Page } from '@playwright/test';

import { expect, openApp, test } from './support';
import { pauseClock } from './support/clock';

const DURATION_S = Number(process.env.MEMORY_DURATION_S ?? 24);

/** The controls that lead from the waveforms through every other view, and back. */
const VIEW_CYCLE = [
  { role: 'tab', name: 'Loops' },
  { role: 'tab', name: 'Trends' },
  { role: 'tab', name: 'Waveforms' },
  { role: 'button', name: 'Swap view' },
  { role: 'button', name: 'Swap view' },
  { role: 'button', name: 'Freeze' },
  { role: 'button', name: 'Unfreeze' },
] as const;

const MAX_VIEW_DURATION_S = 20;
const CYCLES_PER_HALF = Math.ceil(DURATION_S / 2 / VIEW_CYCLE.length / MAX_VIEW_DURATION_S);
const VIEW_DURATION_S = DURATION_S / 2 / VIEW_CYCLE.length / CYCLES_PER_HALF;

/** The heap's limit covers JIT code and the trend filling up. Neither limit depends on the duration. */
const MAX_GROWTH_BYTES = { heap: 1_500_000, wasm: 150_000 };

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

async function cycleThroughViews(page: Page) {
  for (let cycleIndex = 0; cycleIndex < CYCLES_PER_HALF; cycleIndex++) {
    for (const { role, name } of VIEW_CYCLE) {
      await page.getByRole(role, { name }).click();
      await page.waitForTimeout(VIEW_DURATION_S * 1000);
    }
  }
}

test(`memory levels off over ${DURATION_S} s of live traces and view swaps`, async ({ page }) => {
  test.setTimeout(180_000 + 2000 * DURATION_S);
  await openApp(page);
  const session = await page.context().newCDPSession(page);

  // The first half fills the caches and the history.
  await cycleThroughViews(page);
  const midwayBytes = await measureMemory(page, session);
  await cycleThroughViews(page);
  const finalBytes = await measureMemory(page, session);

  console.table({ midwayBytes, finalBytes });
  for (const kind of ['heap', 'wasm'] as const) {
    expect.soft(finalBytes[kind] - midwayBytes[kind], `${kind} growth in bytes`).toBeLessThan(MAX_GROWTH_BYTES[kind]);
  }
});
