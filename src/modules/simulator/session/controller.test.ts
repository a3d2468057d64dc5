import { createSession } from '@test/create-session';

import { ADVANCE_INTERVAL_MS, startController } from './controller';

let timeMs;
let session;
let startTick;

function fireInterval(elapsedMs) {
  timeMs += elapsedMs;
  jest.advanceTimersByTime(ADVANCE_INTERVAL_MS);
}

function getElapsedTicks() {
  return session.getState().snapshot.tick - startTick;
}

beforeEach(() => {
  jest.useFakeTimers();
  timeMs = 5000;
  jest.spyOn(performance, 'now').mockImplementation(() => timeMs);
  session = createSession();
  startTick = session.getState().snapshot.tick;
});

afterEach(() => jest.useRealTimers());

it('advances by the elapsed time and not by the nominal interval', () => {
  startController(session);

  fireInterval(180);

  expect(getElapsedTicks()).toBe(18);
});

it('carries the fractional tick into the next advance', () => {
  startController(session);

  for (let count = 0; count < 10; count += 1) fireInterval(104);

  expect(getElapsedTicks()).toBe(104);
});

it('drops the part of a stall beyond 300 ms', () => {
  startController(session);

  fireInterval(5000);
  fireInterval(100);

  expect(getElapsedTicks()).toBe(40);
});

it('does not count the time between a stop and the next start', () => {
  startController(session)();
  fireInterval(60_000);

  startController(session);
  fireInterval(100);

  expect(getElapsedTicks()).toBe(10);
});

it('publishes isRunning from start to stop', () => {
  const stopController = startController(session);
  expect(session.getState().isRunning).toBe(true);

  stopController();
  expect(session.getState().isRunning).toBe(false);
});
