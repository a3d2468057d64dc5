import { ALARM_TYPES, loadSimulation } from '@/engine';
import { advanceUntil, getAlarmTypes, getReadouts } from '@test/simulation';
import { TOPIC_CASES } from '@test/topic-cases';

import { ALARM_TOPIC_IDS, createLinkScenario, getTopic, TOPICS } from '.';

const SETTLING_S = 120;
const ALARM_TIMEOUT_S = 20;
/** A learner acts at any point of the breath. */
const REACTION_DELAYS_S = [0, 1.7, 3.1];
/** These are quoted as approximate. Every other readout must round to the quoted value. */
const TOLERANCES = { vte: 10, etco2: 1, paco2: 1, spo2: 1, meanBp: 1 };

function loadLink(topic) {
  const simulation = loadSimulation(createLinkScenario(topic), { hasBedsideSignals: true });
  if (topic.linkComplicationType) simulation.startComplication(topic.linkComplicationType);
  return simulation;
}

function performStep(simulation, { settings, complication, treatment, hold, waitS }) {
  if (settings) expect(simulation.applySettings(settings)).toBeNull();
  if (complication) expect(simulation.startComplication(complication)).toBe(true);
  if (treatment) expect(simulation.applyTreatment(treatment)).toBe(true);
  if (hold) simulation.requestHold(hold);
  simulation.advanceSeconds(waitS ?? (settings || complication || treatment || hold ? SETTLING_S : 0));
}

/** A step with a hold quotes the hold's own measurement. */
function readMetric(simulation, metric, hold) {
  return simulation.getState().holdResults[hold]?.[`${metric}CmH2O`] ?? getReadouts(simulation)[metric];
}

function extractNumbers(text) {
  return (text.match(/\d+(\.\d+)?/g) ?? []).map(Number);
}

describe.each(TOPICS)('$id', (topic) => {
  const cases = TOPIC_CASES[topic.id];

  it('states the settings and readouts of its cases', () => {
    expect(cases).toHaveLength(topic.trySteps.length);
    topic.trySteps.forEach(({ action, result }, index) => {
      const { settings: { mode = '', fio2, ...settings } = {}, quoted = {} } = cases[index];
      const settingValues = [...Object.values(settings), ...(fio2 ? [fio2 * 100] : [])];

      expect(action).toContain(mode);
      expect(extractNumbers(action)).toEqual(expect.arrayContaining(settingValues));
      expect(extractNumbers(result)).toEqual(expect.arrayContaining(Object.values(quoted)));
    });
  });

  it.each(REACTION_DELAYS_S)('shows what its steps describe, each taken %d s late', (delayS) => {
    const simulation = loadLink(topic);

    cases.forEach((stepCase, stepIndex) => {
      const { quoted = {}, alarms, predicate, hold } = stepCase;
      simulation.advanceSeconds(delayS);
      performStep(simulation, stepCase);

      const mismatches = Object.entries(quoted)
        .map(([metric, expected]) => ({ stepIndex, metric, expected, actual: readMetric(simulation, metric, hold) }))
        .filter(({ metric, expected, actual }) => !(Math.abs(actual - expected) <= (TOLERANCES[metric] ?? 0.5)));
      expect(mismatches).toEqual([]);
      if (alarms) expect(getAlarmTypes(simulation)).toEqual(alarms);
      if (predicate) expect({ stepIndex, isMet: predicate(simulation) }).toEqual({ stepIndex, isMet: true });
    });
  });
});

it.each(ALARM_TYPES)('raises %s from the link of its topic', (alarmType) => {
  const simulation = loadLink(getTopic(ALARM_TOPIC_IDS[alarmType]));

  const elapsedS = advanceUntil(simulation, () => getAlarmTypes(simulation).includes(alarmType));

  expect(elapsedS).toBeLessThanOrEqual(ALARM_TIMEOUT_S);
});
