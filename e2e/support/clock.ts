import { expect, type BrowserContext, type Page } from '@playwright/test';

declare global {
  interface Window {
    setFramesSuspended(isSuspended: boolean): void;
  }
}

/**
 * Runs in the page. Playwright's clock would fire an animation frame for every 16 ms that it advances, and each one
 * redraws the canvases in software. This scheduler stays on the browser's own frames, and can be suspended.
 */
function installFrameScheduler() {
  const requestNativeFrame = window.requestAnimationFrame.bind(window);
  const callbacksById = new Map<number, FrameRequestCallback>();
  let lastId = 0;
  let areFramesSuspended = false;

  // Also runs the earlier callbacks that a suspension skipped: Reanimated's UI queue depends on their order.
  function scheduleCallback(id: number) {
    requestNativeFrame(() => {
      for (const [pendingId, callback] of callbacksById) {
        if (areFramesSuspended || pendingId > id) return;
        callbacksById.delete(pendingId);
        callback(performance.now());
      }
    });
  }

  function requestFrame(callback: FrameRequestCallback) {
    callbacksById.set(++lastId, callback);
    scheduleCallback(lastId);
    return lastId;
  }

  function cancelFrame(id: number) {
    callbacksById.delete(id);
  }

  window.setFramesSuspended = (isSuspended) => {
    areFramesSuspended = isSuspended;
    if (!isSuspended) for (const id of callbacksById.keys()) scheduleCallback(id);
  };

  // The empty setters discard the replacements that the clock assigns.
  Object.defineProperties(window, {
    requestAnimationFrame: { get: () => requestFrame, set() {} },
    cancelAnimationFrame: { get: () => cancelFrame, set() {} },
  });
}

/** Time keeps flowing at its real rate afterwards, and `advanceTime` adds to it. */
export async function installClock(context: BrowserContext) {
  await context.addInitScript(installFrameScheduler);
  await context.clock.install();
}

/** Fires every timer that is due within `durationS` without drawing, then waits until the result is drawn. */
export async function advanceTime(page: Page, durationS: number) {
  await page.evaluate(() => window.setFramesSuspended(true));
  await page.clock.runFor(durationS * 1000);
  await page.evaluate(async () => {
    window.setFramesSuspended(false);
    // Shared values reach a canvas in the first frame, and it redraws in the second.
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

/** Stops the flow of real time. `page.clock.resume` restarts it. */
export async function pauseClock(page: Page) {
  // `pauseAt` rejects a time that has passed by the time the call arrives.
  await expect(async () => page.clock.pauseAt((await page.evaluate(() => Date.now())) + 200)).toPass();
}
