import { PATIENTS } from '@/content/patients';
import { BREATH_CHANNELS } from '@/shared/charts/breath-loops';
import { createSession } from '@test/create-session';
import { readLastSeconds } from '@test/simulation';

import { fitLaneScale, fitLoopScale } from './trace-scales';

const OPTIONS = { co2Unit: 'mmHg', highPressureLimitCmH2O: 40, hasEffortOverlay: false, hasEffortMarks: false };

function fitScale(session, channel, options) {
  return fitLaneScale(session.getState(), channel, { ...OPTIONS, ...options });
}

it.each(PATIENTS.map(({ id }) => id))('fills each lane of %s without clipping', (patientId) => {
  const session = createSession(patientId);

  for (const channel of BREATH_CHANNELS) {
    const peak = Math.max(...readLastSeconds(session.getState().simulation, channel, 10).map(Math.abs));
    const filledFraction = peak / fitScale(session, channel).max;
    expect(filledFraction).toBeGreaterThan(0.45);
    expect(filledFraction).toBeLessThan(1);
  }
});

it('grows during the first larger breath', () => {
  const session = createSession();

  session.applySettings({ tidalVolumeMl: 900 });
  session.advanceTicks(130);

  expect(fitScale(session, 'volume').max).toBe(1000);
});

it('shrinks only after a few smaller breaths', () => {
  const session = createSession();

  session.applySettings({ tidalVolumeMl: 250 });
  session.advanceTicks(1500);
  expect(fitScale(session, 'volume').max).toBe(600);

  session.advanceTicks(600);
  expect(fitScale(session, 'volume').max).toBe(300);
});

it('extends below zero when lowering PEEP releases extra volume', () => {
  const session = createSession('healthy-passive', { peepCmH2O: 12 });

  session.applySettings({ peepCmH2O: 5 });
  session.advanceTicks(500);

  expect(fitScale(session, 'volume').min).toBe(-400);
});

it.each([
  [40, 40],
  [90, 20],
])('with a high-pressure limit of %d, scales a PIP of 19 to %d', (highPressureLimitCmH2O, expected) => {
  expect(fitScale(createSession(), 'pressure', { highPressureLimitCmH2O }).max).toBe(expected);
});

it('scales the capnogram in the chosen unit', () => {
  expect(fitScale(createSession(), 'co2', { co2Unit: 'kPa' })).toEqual({ min: 0, max: 6 });
});

it('keeps the last loop within its axes through apnoea', () => {
  const session = createSession('healthy-passive', {}, { apnoeaS: 60 });

  session.applySettings({ mode: 'PSV' });
  session.advanceTicks(4000);

  expect(fitLoopScale(session.getState(), 'volume', null).max).toBe(600);
});
