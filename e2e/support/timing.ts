import type { Locator, Page } from '@playwright/test';

declare global {
  interface Window {
    responseMarked: Promise<void>;
  }
}

/** `cpuMs` is the main thread's CPU time, which other processes barely affect. `elapsedMs` is wall-clock time. */
export type Timing = { cpuMs: number; elapsedMs: number };

type TraceEvent = { name: string; ts: number; tts: number };

/** Runs in the page. Marks the input, or the present, and the end of the first frame in which the result changed. */
function markResponse({ resultSelector, eventType }: { resultSelector: string; eventType?: string }) {
  const readResult = () =>
    [...document.querySelectorAll(resultSelector)]
      .filter((element) => element.checkVisibility({ opacityProperty: true }))
      .map((element) => [element.ariaLabel, element.ariaValueText, element.textContent])
      .join();
  const initialResult = readResult();

  window.responseMarked = (async () => {
    if (eventType) await new Promise((resolve) => addEventListener(eventType, resolve, { capture: true, once: true }));
    performance.mark('input');
    let result = initialResult;
    while (result === initialResult || result === '') {
      await new Promise(requestAnimationFrame);
      result = readResult();
    }
    // A task that is queued during an animation frame runs after that frame's layout and paint.
    await scheduler.postTask(() => performance.mark('response'), { priority: 'user-blocking' });
  })();
}

async function traceResponse(page: Page, sendInput: () => Promise<unknown>): Promise<Timing> {
  const browser = page.context().browser()!;
  await browser.startTracing(page, { categories: ['blink.user_timing'] });
  await sendInput();
  await page.evaluate(() => window.responseMarked);
  const events: TraceEvent[] = JSON.parse(String(await browser.stopTracing())).traceEvents;
  const [input, response] = ['input', 'response'].map((name) => events.find((event) => event.name === name)!);
  return { cpuMs: (response.tts - input.tts) / 1000, elapsedMs: (response.ts - input.ts) / 1000 };
}

/** From the touch until the visible elements that match `resultSelector` have appeared or changed. */
export async function timeTap(control: Locator, resultSelector: string) {
  const page = control.page();
  // Scrolls to the control and waits until nothing covers it.
  await control.tap({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  await page.evaluate(markResponse, { resultSelector, eventType: 'pointerdown' });
  return traceResponse(page, () => page.touchscreen.tap(x + width / 2, y + height / 2));
}

export async function timeKeyPress(field: Locator, key: string, resultSelector: string) {
  const page = field.page();
  await field.focus();
  await page.evaluate(markResponse, { resultSelector, eventType: 'keydown' });
  return traceResponse(page, () => page.keyboard.press(key));
}

/** Times one move of a drag that is under way. */
export async function timeDrag(control: Locator, resultSelector: string) {
  const page = control.page();
  const { x, y, width, height } = (await control.boundingBox())!;
  await page.mouse.move(x + 0.3 * width, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 0.4 * width, y + height / 2, { steps: 3 });
  await page.waitForTimeout(200);
  await page.evaluate(markResponse, { resultSelector, eventType: 'pointermove' });
  const timing = await traceResponse(page, () => page.mouse.move(x + 0.8 * width, y + height / 2));
  await page.mouse.up();
  return timing;
}

/** Repeats the read and validation that the app starts at launch. */
export function timeListRead(page: Page, methodName: 'listPresets' | 'listAttempts') {
  return traceResponse(page, () =>
    page.evaluate(async (name) => {
      performance.mark('input');
      await window.store[name]();
      performance.mark('response');
    }, methodName),
  );
}

/** Returns a function that times a reload, from the creation of the document. */
export async function createLaunchTimer(page: Page, resultSelector: string) {
  await page.addInitScript(markResponse, { resultSelector });
  return () => traceResponse(page, () => page.reload());
}

/** The mean script time of a frame, including the timers that fire between frames, and the frame rate. */
export async function measureFrames(page: Page, durationMs: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Performance.enable', { timeDomain: 'threadTicks' });
  const frameCount = await page.evaluate(async (durationMs) => {
    const endMs = performance.now() + durationMs;
    let count = 0;
    for (; performance.now() < endMs; count++) await new Promise(requestAnimationFrame);
    return count;
  }, durationMs);
  const { metrics } = await session.send('Performance.getMetrics');
  await session.detach();
  const scriptMs = 1000 * metrics.find(({ name }) => name === 'ScriptDuration')!.value;
  return { scriptMsPerFrame: scriptMs / frameCount, framesPerSecond: (1000 * frameCount) / durationMs };
}
