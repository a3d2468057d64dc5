import { getTreatment } from '@/engine';
import { createBreathLoops } from '@/shared/charts/breath-loops';
import { buildLoopScene } from '@/shared/charts/loop-scene';
import { createSession } from '@test/create-session';

import { buildLoopTails, readLastWholeBreath, readLiveBreaths } from './live-loops';

function readStateInInspiration() {
  const session = createSession();
  session.advanceTicks(100);
  return session.getState();
}

it('draws the current breath over the last whole one', () => {
  const [wholeBreath, currentBreath] = readLiveBreaths(readStateInInspiration());

  expect(Math.max(...wholeBreath.samples.volume)).toBeCloseTo(500, 0);
  expect(currentBreath.samples.volume.at(-1)).toBeCloseTo(260, -1);
});

it('starts a tail where the current breath ends', () => {
  const state = readStateInInspiration();
  const { shapes, plots } = buildLoopScene(createBreathLoops(readLiveBreaths(state)), { width: 374, height: 200 });

  expect(buildLoopTails(state, plots)[1][0]).toEqual(shapes.at(-1).points.at(-1));
});

it('does not keep the breath that a disconnection interrupts', () => {
  const session = createSession();
  session.advanceTicks(100);
  session.startComplication('disconnection');
  session.advanceTicks(300);

  expect(readLiveBreaths(session.getState())).toEqual([]);
});

it('draws nothing after a reconnection until a new breath is on display', () => {
  const session = createSession();
  session.advanceTicks(100);
  session.startComplication('disconnection');
  session.advanceTicks(300);
  session.applyTreatment(getTreatment('disconnection'));

  const drawnBreaths = Array.from({ length: 60 }, () => {
    session.advanceTicks(10);
    return readLiveBreaths(session.getState());
  }).flat();

  expect(drawnBreaths[0].samples.volume.length).toBeLessThan(15);
});

it('has no breath to draw or hold after a disconnection longer than the sample buffer', () => {
  const session = createSession();
  session.startComplication('disconnection');
  session.advanceTicks(12_000);

  const state = session.getState();
  expect(readLiveBreaths(state)).toEqual([]);
  expect(readLastWholeBreath(state, state.snapshot.tick)).toBeNull();
});
