import type { CompleteSettings, PatientProfile, SettingKey, SettingsError, VentSettings } from '@/engine';

export type ControlProps = {
  patient: PatientProfile;
  settings: CompleteSettings;
  /** Returns the reason if it rejects `changes`, in which case `settings` must stay as they are. */
  onChange: (changes: Partial<VentSettings>) => SettingsError | null;
};

export type ControlKey = SettingKey | 'mode';
