import { getPatient } from '@/content/patients';
import { createScenario, getTreatment } from '@/engine';
import { createSession } from '@test/create-session';

it('generates bedside signals', () => {
  const { ecg } = createSession().getState().simulation.samples.channels;

  expect(ecg.some((sample) => sample !== 0)).toBe(true);
});

it.each([
  ['applySettings', { peepCmH2O: 9 }, { scenario: { settings: { peepCmH2O: 9 } } }],
  ['applyAlarmLimits', { apnoeaS: 30 }, { scenario: { alarmLimits: { apnoeaS: 30 } } }],
  ['silenceAlarms', undefined, { silenceRemainingS: 120 }],
  ['requestHold', 'inspiratory', { holdStatus: { kind: 'inspiratory' } }],
  ['startComplication', 'cuffLeak', { untreatedComplication: 'cuffLeak' }],
])('publishes the result of %s', (command, argument, expected) => {
  const session = createSession('ards', { tidalVolumeMl: 700 });

  session[command](argument);

  expect(session.getState().snapshot).toMatchObject(expected);
});

it('returns the error of a rejected change and keeps the settings', () => {
  const session = createSession('healthy-passive', { rateBpm: 30 });
  const { settings } = session.getState().snapshot.scenario;

  expect(session.applySettings({ inspTimeS: 3 })).toEqual({ code: 'inspTimeExceedsPeriod', periodS: 2 });
  expect(session.getState().snapshot.scenario.settings).toBe(settings);
});

it('resets to the state of a fresh load in mid-breath', () => {
  const session = createSession('ards', { tidalVolumeMl: 700 }, { highPressureCmH2O: 60 });
  session.startComplication('tubeObstruction');
  while (session.getState().snapshot.breathPhase !== 'insp') session.advanceTicks(10);

  session.resetPatient();

  expect(session.getState().snapshot).toEqual(createSession('ards').getState().snapshot);
});

it('unfreezes on reset', () => {
  const session = createSession();
  session.setFrozen(true);

  session.resetPatient();

  expect(session.getState().isFrozen).toBe(false);
});

it('closes its sheets but keeps the view when it loads a scenario', () => {
  const session = createSession();
  session.setView('bedside');
  session.setAlarmSheetOpen(true);
  session.setExplainedMetric('pip');

  session.loadScenario(createScenario(getPatient('copd')));

  expect(session.getState()).toMatchObject({ view: 'bedside', isAlarmSheetOpen: false, explainedMetric: null });
});

it('counts only the wrong treatments', () => {
  const session = createSession();
  session.startComplication('cuffLeak');

  session.applyTreatment(getTreatment('bronchospasm'));
  session.applyTreatment(getTreatment('cuffLeak'));

  expect(session.getState()).toMatchObject({ wrongTreatmentCount: 1, snapshot: { untreatedComplication: null } });
});
