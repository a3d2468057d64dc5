import { VENT_MODES } from '@/engine';
import { loadPatient } from '@test/simulation';

import { PATIENTS } from '.';

describe.each(PATIENTS.filter(({ spontaneous }) => spontaneous))('$id', ({ id }) => {
  // A ventilator period close to the period of the efforts drifts slowly in and out of phase with them.
  it.each(VENT_MODES)('holds PaCO2 within 6 mmHg on the defaults of %s', (mode) => {
    const simulation = loadPatient(id, { mode });

    simulation.advanceSeconds(300);

    const paco2Values = simulation
      .getState()
      .trend.slice(-180)
      .map(({ readouts }) => readouts.paco2);
    expect(Math.max(...paco2Values) - Math.min(...paco2Values)).toBeLessThan(6);
  });
});
