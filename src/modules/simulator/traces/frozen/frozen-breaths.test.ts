import { getTreatment } from '@/engine';
import { createSession } from '@test/create-session';

import { findBreathAt, findInitialCursorIndex, readFrozenBreaths } from './frozen-breaths';

const SAMPLE_COUNT = 1000;

function freezeAfter(session, tickCount) {
  session.advanceTicks(tickCount);
  return readFrozenBreaths(session.getState(), SAMPLE_COUNT);
}

it('lists the breaths that overlap the window, the last one in progress', () => {
  expect(freezeAfter(createSession(), 200)).toMatchObject([
    { status: 'complete', startIndex: -200, endIndex: 300 },
    { status: 'complete', startIndex: 300, endIndex: 800 },
    { status: 'inProgress', startIndex: 800, endIndex: 1000 },
  ]);
});

it('starts the cursor at the end of inspiration in the last whole breath', () => {
  expect(
    findInitialCursorIndex(freezeAfter(createSession('healthy-passive', { inspTimeS: 1 }), 200), SAMPLE_COUNT),
  ).toBe(399);
});

it('starts the cursor in the breath in progress when only the end of the previous one is in view', () => {
  const session = createSession('healthy-passive', { rateBpm: 8 });
  const { tick, currentBreathStartTick } = session.getState().snapshot;

  const breaths = freezeAfter(session, currentBreathStartTick + 1200 - tick);

  expect(breaths.map(({ status }) => status)).toEqual(['complete', 'inProgress']);
  expect(findBreathAt(breaths, findInitialCursorIndex(breaths, SAMPLE_COUNT))).toBe(breaths[1]);
});

it.each(['VCV', 'PCV', 'PRVC', 'SIMV', 'PSV', 'APRV'])('selects each %s breath from within the window', (mode) => {
  const breaths = freezeAfter(createSession('septic-shock-pneumonia', { mode }), 137);

  expect(breaths[0].selectionIndex).toBeGreaterThanOrEqual(0);
  expect(breaths.map(({ selectionIndex }) => findBreathAt(breaths, selectionIndex))).toEqual(breaths);
});

it('ends a breath where apnoea follows it', () => {
  const session = createSession();
  session.advanceTicks(10);
  session.applySettings({ mode: 'PSV' });

  const breaths = freezeAfter(session, 1100);

  expect(breaths).toHaveLength(1);
  expect(findBreathAt(breaths, 999)).toBeUndefined();
});

it.each([9, 14])('keeps the breath in progress %d s into a T high without flow', (elapsedS) => {
  const session = createSession('restrictive', { mode: 'APRV', tHighS: 15, tLowS: 0.5 });
  const { tick, currentBreathStartTick } = session.getState().snapshot;
  const nextStartTick = currentBreathStartTick + 1550;

  const breaths = freezeAfter(session, nextStartTick + 100 * elapsedS - tick);

  expect(findBreathAt(breaths, SAMPLE_COUNT - 1)).toMatchObject({ status: 'inProgress' });
});

it('finds no breath in apnoea, and starts the cursor at the newest sample', () => {
  const session = createSession('healthy-passive', {}, { apnoeaS: 60 });
  session.applySettings({ mode: 'PSV' });

  const breaths = freezeAfter(session, 2000);

  expect(breaths).toEqual([]);
  expect(findInitialCursorIndex(breaths, SAMPLE_COUNT)).toBe(999);
});

it.each(['healthy-passive', 'healthy-spontaneous'])('finds no breath while %s is disconnected', (patientId) => {
  const session = createSession(patientId);
  session.startComplication('disconnection');

  expect(freezeAfter(session, 12_000)).toEqual([]);
});

it('marks a breath that a disconnection interrupted', () => {
  const session = createSession();
  session.advanceTicks(50);
  session.startComplication('disconnection');
  session.advanceTicks(300);
  session.applyTreatment(getTreatment('disconnection'));

  expect(freezeAfter(session, 600).map(({ status }) => status)).toContain('disconnected');
});

it('selects a breath whose volume peaks in the apnoea after it', () => {
  const session = createSession();
  session.advanceTicks(10);
  session.startComplication('disconnection');
  session.applySettings({ mode: 'PSV' });
  session.advanceTicks(1000);
  session.applyTreatment(getTreatment('disconnection'));

  const breaths = freezeAfter(session, 1000);

  expect(findBreathAt(breaths, breaths[0].selectionIndex)).toBe(breaths[0]);
});

it('marks the current breath while the circuit is still open', () => {
  const session = createSession();
  session.advanceTicks(50);
  session.startComplication('disconnection');

  expect(freezeAfter(session, 300).at(-1).status).toBe('disconnected');
});
