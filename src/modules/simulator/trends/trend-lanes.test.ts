import type { Co2Unit } from '@/storage';
import { createSession } from '@test/create-session';

import type { SimulatorSession } from '../session/session';
import { buildTrendLanes } from './trend-lanes';

function buildLane(session: SimulatorSession, title: string, co2Unit: Co2Unit = 'mmHg') {
  const lane = buildTrendLanes(session.getState().snapshot.trend, [], co2Unit).find(
    (candidate) => candidate.title === title,
  )!;
  return { ...lane, values: Array.from(lane.series[0]!.values) };
}

it.each([
  [0, 30],
  [45, 60],
  [120, 180],
  [900, 600],
])('shows %d s of recording on an axis of %d s that ends at the newest point', (elapsedS, durationS) => {
  const session = createSession();
  session.advanceTicks(elapsedS * 100);

  const { values } = buildLane(session, 'VTe');

  expect(values).toHaveLength(durationS + 1);
  expect(values.at(-1)).toBeCloseTo(500, -1);
});

it('converts EtCO2 and its scale to kPa', () => {
  const { unit, scale, values } = buildLane(createSession(), 'EtCO₂', 'kPa');

  expect({ unit, scale }).toEqual({ unit: 'kPa', scale: { min: 4, max: 6 } });
  expect(values.at(-1)).toBeCloseTo(4.7, 0);
});

it('leaves a gap in EtCO2 while no gas is exhaled', () => {
  const session = createSession();
  session.startComplication('disconnection');
  session.advanceTicks(1000);

  expect(buildLane(session, 'EtCO₂').values.at(-1)).toBeNaN();
});

it('extends the SpO2 scale to hold a desaturation', () => {
  const session = createSession();
  session.startComplication('disconnection');
  session.advanceTicks(9000);

  const { scale, values } = buildLane(session, 'SpO₂');

  expect(values.at(-1)).toBeLessThan(80);
  expect(scale.min).toBeLessThanOrEqual(values.at(-1)!);
});
