import { collectBreaths, getReadouts, loadPatient } from '@test/simulation';

function collectFindings(patientId, settings) {
  return collectBreaths(loadPatient(patientId, settings), 20).flatMap((breath) => breath.findings);
}

it.each(['healthy-passive', 'healthy-spontaneous'])('reports no finding for %s on defaults', (patientId) => {
  expect(collectFindings(patientId)).toEqual([]);
});

it.each([
  ['missedEffort', 'copd', { pressureSupportCmH2O: 20 }],
  ['doubleTrigger', 'septic-shock-pneumonia', { tidalVolumeMl: 300, inspTimeS: 0.3 }],
  ['flowStarvation', 'septic-shock-pneumonia', { inspTimeS: 1.5 }],
  ['airTrapping', 'acute-asthma', { rateBpm: 24 }],
  ['overdistension', 'ards', { tidalVolumeMl: 700 }],
])('reports %s for %s on %j', (finding, patientId, settings) => {
  expect(collectFindings(patientId, settings)).toContain(finding);
});

it('lowers the total rate well below the effort rate of 18 in over-supported COPD', () => {
  expect(getReadouts(loadPatient('copd', { pressureSupportCmH2O: 20 })).totalRate).toBeLessThan(15);
});

it('marks every effort of over-supported COPD as triggered or missed', () => {
  const simulation = loadPatient('copd', { pressureSupportCmH2O: 20 });
  const startTick = simulation.tick;

  simulation.advanceSeconds(120);

  expect(simulation.getState().effortMarks.filter(({ tick }) => tick >= startTick)).toHaveLength(2 * 18);
});

it('marks no effort as missed in APRV', () => {
  expect(loadPatient('septic-shock-pneumonia', { mode: 'APRV' }).getState().effortMarks).toEqual([]);
});
