/**
 * React Native fires timers once a frame, so the rest of each 16.7 ms is idle. The margin is for the step that crosses
 * the deadline.
 */
const SLICE_BUDGET_MS = 12;

/** One queue for all callers, so that concurrent tasks share a slice. Each entry runs one step of its task. */
const queue = new Set<() => void>();

let timer: ReturnType<typeof setTimeout> | undefined;

function scheduleSlice(): void {
  clearTimeout(timer);
  if (queue.size > 0) timer = setTimeout(runSlice, 0);
}

function runSlice(): void {
  const deadlineMs = performance.now() + SLICE_BUDGET_MS;
  for (const runStep of queue) {
    while (queue.has(runStep) && performance.now() < deadlineMs) runStep();
  }
  scheduleSlice();
}

/** Runs `task` after the tasks queued before it, without blocking a frame. Returns a function that cancels it. */
export function runInSlices<Result>(task: Iterator<void, Result>, onComplete: (result: Result) => void): () => void {
  function runStep(): void {
    const step = task.next();
    if (!step.done) return;
    queue.delete(runStep);
    onComplete(step.value);
  }

  queue.add(runStep);
  scheduleSlice();
  return () => {
    queue.delete(runStep);
    scheduleSlice();
  };
}
