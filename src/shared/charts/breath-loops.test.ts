import { loadPatient } from '@test/simulation';

import { createBreathLoops, createReferenceBreath, readBreathSamples } from './breath-loops';
import { buildLoopScene } from './loop-scene';

function readLastBreath(settings) {
  const simulation = loadPatient('healthy-passive', settings);
  const { startTick, endTick } = simulation.getState().breaths.at(-1);
  return { samples: readBreathSamples(simulation.samples, startTick, endTick), variant: 'filled' };
}

it('starts a breath from PEEP at zero volume', () => {
  const { pressure, volume } = readLastBreath().samples;

  expect(pressure[0]).toBeCloseTo(5, 1);
  expect(volume[0]).toBe(0);
});

it('points the arrows up the inspiratory limb and down the expiratory limb', () => {
  const [pressureVolumeLoop] = createBreathLoops([readLastBreath()]);
  const { shapes } = buildLoopScene([pressureVolumeLoop], { width: 200, height: 200 });

  const [[inspTip, inspBase], [expTip, expBase]] = shapes.slice(-2).map(({ points }) => points);
  expect(inspTip.x).toBeGreaterThan(expTip.x);
  expect(inspTip.y).toBeLessThan(inspBase.y);
  expect(expTip.y).toBeGreaterThan(expBase.y);
});

it('scales the axes to a larger reference breath', () => {
  const reference = createReferenceBreath(readLastBreath({ tidalVolumeMl: 900 }).samples);

  expect(createBreathLoops([reference, readLastBreath()])[0].yAxis.scale.max).toBe(1000);
});

it.each([
  ['side by side in a wide space', { width: 400, height: 200 }, 'y'],
  ['one above the other in a tall space', { width: 200, height: 400 }, 'x'],
])('sets the loops %s', (_, size, sharedCoordinate) => {
  const [first, second] = buildLoopScene(createBreathLoops([]), size).plots;

  expect(second[sharedCoordinate]).toBe(first[sharedCoordinate]);
});
