import { advanceUntil, collectBreaths, getReadouts, loadPatient, readLastSeconds } from '@test/simulation';

it('reads the set PEEP while effort pulls airway pressure below it', () => {
  const simulation = loadPatient('septic-shock-pneumonia', { inspTimeS: 1.5 });

  expect(Math.min(...readLastSeconds(simulation, 'pressure', 10))).toBeLessThan(7.5);
  expect(getReadouts(simulation).peep).toBe(8);
});

it('changes PIP only when a breath completes', () => {
  const simulation = loadPatient('healthy-passive', { inspTimeS: 0.5 });
  simulation.applySettings({ tidalVolumeMl: 950 });

  const pips = Array.from({ length: 900 }, () => {
    simulation.advanceTicks(1);
    return Math.round(getReadouts(simulation).pip);
  });

  expect(pips.filter((pip, index) => pip !== pips[index - 1])).toEqual([25, 43]);
});

it('shows a new rate after one whole breath', () => {
  const simulation = loadPatient('healthy-passive');

  simulation.applySettings({ rateBpm: 20 });
  collectBreaths(simulation, 1);

  expect(getReadouts(simulation).totalRate).toBeCloseTo(20);
});

it('lowers the total rate while a breath is overdue', () => {
  const simulation = loadPatient('healthy-passive');

  simulation.applySettings({ mode: 'PSV' });
  simulation.advanceSeconds(10);

  expect(getReadouts(simulation).totalRate).toBeCloseTo((8 * 60) / 50);
});

it('shows no ventilation and no EtCO2 after 20 s of apnoea', () => {
  const simulation = loadPatient('healthy-passive');

  simulation.applySettings({ mode: 'PSV' });
  advanceUntil(simulation, ({ isBackupActive }) => isBackupActive);

  expect(getReadouts(simulation)).toMatchObject({ totalRate: 0, minuteVol: 0, etco2: null });
});

it('reads no auto-PEEP when PEEP is lowered late in expiration', () => {
  const simulation = loadPatient('healthy-passive', { peepCmH2O: 15 });
  simulation.advanceSeconds(4.9);

  simulation.applySettings({ peepCmH2O: 5 });
  simulation.advanceSeconds(0.2);

  expect(getReadouts(simulation).autoPeep).toBeLessThan(0.1);
});
