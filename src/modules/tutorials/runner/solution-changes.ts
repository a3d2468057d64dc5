import { getModeSettingKeys, type SettingKey, type VentSettings } from '@/engine';
import { formatSettingWithUnit, MANDATORY_TYPE_NAMES, SETTINGS } from '@/shared/format';

export type SolutionChange = {
  name: string;
  /** Null if the learner's mode has no such setting. */
  previousText: string | null;
  solutionText: string | null;
};

function formatModeSetting(key: SettingKey, settings: VentSettings): string | null {
  if (!getModeSettingKeys(settings).includes(key)) return null;
  if (key === 'simvMandatoryType') return settings[key] ? MANDATORY_TYPE_NAMES[settings[key]] : null;
  return settings[key] === undefined ? null : formatSettingWithUnit(key, settings[key]);
}

/** The mode and settings of `solution` that differ from `learnerSettings`, as displayed. */
export function listSolutionChanges(learnerSettings: VentSettings, solution: VentSettings): SolutionChange[] {
  const modeChange = { name: 'Mode', previousText: learnerSettings.mode, solutionText: solution.mode };
  const settingChanges = getModeSettingKeys(solution).map((key) => ({
    name: SETTINGS[key].name,
    previousText: formatModeSetting(key, learnerSettings),
    solutionText: formatModeSetting(key, solution),
  }));
  return [modeChange, ...settingChanges].filter(({ previousText, solutionText }) => previousText !== solutionText);
}
