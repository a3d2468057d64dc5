import { getModeSettingKeys, type VentSettings } from '@/engine';

import { formatSettingValue, MODE_FORMAT, SETTINGS, type SettingFormat } from './settings';

/** The texts are as displayed, without `unit`. */
export type SettingChange = Pick<SettingFormat, 'label' | 'name' | 'unit'> & {
  /** Null if the previous mode has no such setting. */
  previousText: string | null;
  currentText: string;
};

/** The mode, and the settings that act in `current`, that differ from `previous`. */
export function listSettingChanges(previous: VentSettings, current: VentSettings): SettingChange[] {
  const previousKeys = getModeSettingKeys(previous);
  const candidates = [
    { ...MODE_FORMAT, previousText: previous.mode, currentText: current.mode },
    ...getModeSettingKeys(current).map((key) => ({
      ...SETTINGS[key],
      previousText: previousKeys.includes(key) ? formatSettingValue(key, previous) : null,
      currentText: formatSettingValue(key, current),
    })),
  ];
  return candidates.filter(({ previousText, currentText }) => previousText !== currentText);
}
