import { runInSlices } from './run-in-slices';

const STEP_DURATION_MS = 3;

let elapsedMs;

function* createTask(stepCount, result = 'done') {
  for (let index = 0; index < stepCount; index += 1) {
    elapsedMs += STEP_DURATION_MS;
    yield;
  }
  return result;
}

beforeEach(() => {
  elapsedMs = 0;
  jest.useFakeTimers();
  jest.spyOn(performance, 'now').mockImplementation(() => elapsedMs);
});

afterEach(() => {
  jest.runAllTimers();
  jest.useRealTimers();
});

it('keeps a slice within 16 ms however many tasks are queued', () => {
  for (let index = 0; index < 5; index += 1) runInSlices(createTask(20), jest.fn());

  jest.runOnlyPendingTimers();

  expect(elapsedMs).toBeGreaterThan(0);
  expect(elapsedMs).toBeLessThanOrEqual(16);
});

it('delivers each result before it starts the next task', () => {
  const deliveries = [];
  runInSlices(createTask(10, 'first'), (result) => deliveries.push([result, elapsedMs]));
  runInSlices(createTask(10, 'second'), (result) => deliveries.push([result, elapsedMs]));

  jest.runAllTimers();

  expect(deliveries).toEqual([
    ['first', 30],
    ['second', 60],
  ]);
});

it('stops a cancelled task and delivers no result', () => {
  const onComplete = jest.fn();
  const cancel = runInSlices(createTask(100), onComplete);
  jest.runOnlyPendingTimers();
  const cancelledAtMs = elapsedMs;

  cancel();
  jest.runAllTimers();

  expect(elapsedMs).toBe(cancelledAtMs);
  expect(onComplete).not.toHaveBeenCalled();
});
