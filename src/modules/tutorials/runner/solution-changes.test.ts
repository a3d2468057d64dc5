import { listSolutionChanges } from './solution-changes';

const SHARED_SETTINGS = { rateBpm: 12, inspTimeS: 1.2, peepCmH2O: 5, fio2: 0.3, triggerFlowLpm: 2 };
const VCV_SETTINGS = { ...SHARED_SETTINGS, mode: 'VCV', tidalVolumeMl: 500 } as const;

it('lists only the settings that differ', () => {
  expect(listSolutionChanges({ ...VCV_SETTINGS, fio2: 1 }, VCV_SETTINGS)).toEqual([
    { name: 'FiO₂', previousText: '100%', solutionText: '30%' },
  ]);
});

it('omits the previous value of a setting that the previous mode did not use', () => {
  const solution = { ...SHARED_SETTINGS, mode: 'PCV', inspPressureCmH2O: 15 } as const;

  expect(listSolutionChanges({ ...VCV_SETTINGS, inspPressureCmH2O: 15 }, solution)).toEqual([
    { name: 'Mode', previousText: 'VCV', solutionText: 'PCV' },
    { name: 'Inspiratory pressure', previousText: null, solutionText: '15 cmH₂O' },
  ]);
});
