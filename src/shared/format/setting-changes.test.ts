import { getPatient } from '@/content/patients';
import { createScenario } from '@/engine';

import { listSettingChanges } from './setting-changes';

const { settings } = createScenario(getPatient('healthy-passive'));

it('lists a changed setting as displayed', () => {
  expect(listSettingChanges(settings, { ...settings, fio2: 0.5 })).toMatchObject([
    { label: 'FiO₂', previousText: '30', currentText: '50', unit: '%' },
  ]);
});

it('gives no previous value for a setting that the previous mode lacks', () => {
  expect(listSettingChanges(settings, { ...settings, mode: 'PCV' })).toMatchObject([
    { label: 'Mode', previousText: 'VCV', currentText: 'PCV' },
    { label: 'Pinsp', previousText: null },
  ]);
});

it('ignores a setting that does not act in the current mode', () => {
  expect(listSettingChanges(settings, { ...settings, pHighCmH2O: 33 })).toEqual([]);
});
