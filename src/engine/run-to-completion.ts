/** Runs the remaining steps of `task` synchronously. */
export function runToCompletion<Result>(task: Iterator<void, Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
