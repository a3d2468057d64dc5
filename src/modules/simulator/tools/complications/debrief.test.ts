import { getTreatment, type ComplicationType, type VentSettings } from '@/engine';
import { createSession } from '@test/create-session';

import type { SimulatorSession } from '../../session/session';
import { buildDebrief } from './debrief';

function startIncident(type: ComplicationType, settings: Partial<VentSettings> = {}, patientId = 'healthy-passive') {
  const session = createSession(patientId, settings);
  session.startComplication(type);
  session.advanceTicks(6500);
  return session;
}

function treatIncident(session: SimulatorSession) {
  session.applyTreatment(getTreatment(session.getState().incident!.type));
  const incident = session.getState().incident!;
  return {
    ...buildDebrief(incident, incident.treatment!),
    before: incident.onset.readouts,
    during: incident.treatment!.readouts,
  };
}

it.each<[Partial<VentSettings>, string, string]>([
  [{ mode: 'VCV' }, 'healthy-passive', 'Volume breaths in VCV'],
  [{ mode: 'PCV' }, 'healthy-passive', 'Pressure breaths in PCV'],
  [{ mode: 'PRVC' }, 'healthy-passive', 'Volume-targeted breaths in PRVC'],
  [{ mode: 'SIMV', simvMandatoryType: 'volume' }, 'healthy-passive', 'Volume breaths in SIMV'],
  [{ mode: 'SIMV', simvMandatoryType: 'pressure' }, 'healthy-passive', 'Pressure breaths in SIMV'],
  [{ mode: 'PSV' }, 'healthy-spontaneous', 'Pressure breaths in PSV'],
  [{ mode: 'PSV' }, 'healthy-passive', 'Volume breaths in PSV backup'],
  [{ mode: 'APRV' }, 'ards', 'Pressure breaths in APRV'],
])('chooses the signs for %j in %s', (settings, patientId, expected) => {
  expect(treatIncident(startIncident('tubeObstruction', settings, patientId)).ventilatorTitle).toBe(expected);
});

describe.each(['tubeObstruction', 'bronchospasm', 'endobronchialIntubation', 'tensionPneumothorax'] as const)(
  '%s',
  (type) => {
    it('leaves PIP unchanged in PCV, in both the text and the readouts', () => {
      const { ventilatorSigns, before, during } = treatIncident(startIncident(type, { mode: 'PCV' }));

      expect(ventilatorSigns).toMatch(/PIP gives no warning.*VTe/);
      expect(during.pip).toBeCloseTo(before.pip, 0);
      expect(during.vte).toBeLessThan(0.7 * before.vte);
    });

    it.each(['VCV', 'PRVC'] as const)('raises the pressure in %s, in both the text and the readouts', (mode) => {
      const { ventilatorSigns, before, during } = treatIncident(startIncident(type, { mode }));

      expect(ventilatorSigns).toMatch(/rise|climb|widens|raises/);
      expect(during.pip).toBeGreaterThan(before.pip + 5);
    });
  },
);

it('reports the time taken and the wrong choices', () => {
  const session = startIncident('cuffLeak');
  session.applyTreatment('suction');

  expect(treatIncident(session)).toMatchObject({
    performanceText: 'Treated in 1:05, after 1 wrong choice',
    caveat: null,
  });
});

it('warns that a change of settings also moved the numbers', () => {
  const session = startIncident('cuffLeak');
  session.applySettings({ fio2: 1 });

  expect(treatIncident(session).caveat).toMatch(/changed the settings/);
});

it('warns that an immediate treatment leaves the numbers unchanged', () => {
  const session = createSession();
  session.startComplication('tensionPneumothorax');

  expect(treatIncident(session).caveat).toMatch(/before all the numbers/);
});

it('warns that a switch to backup also moved the numbers', () => {
  const session = startIncident('tubeObstruction', {}, 'inadequate-spontaneous');

  expect(treatIncident(session).caveat).toMatch(/switched to backup/);
});
