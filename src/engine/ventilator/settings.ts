import { z } from 'zod/v3';

export const VENT_MODES = ['VCV', 'PCV', 'PRVC', 'SIMV', 'PSV', 'APRV'] as const;

export type VentMode = (typeof VENT_MODES)[number];

/** The fields that only some modes use. Inspiratory pressure and pressure support are above PEEP. */
export const modeSettingsSchema = z.strictObject({
  tidalVolumeMl: z.number(),
  inspPressureCmH2O: z.number(),
  pressureSupportCmH2O: z.number(),
  rateBpm: z.number(),
  inspTimeS: z.number(),
  pHighCmH2O: z.number(),
  pLowCmH2O: z.number(),
  tHighS: z.number(),
  tLowS: z.number(),
  simvMandatoryType: z.enum(['volume', 'pressure']),
});

/** Checks the shape only. The ranges depend on the patient: see `validateSettings`. */
export const ventSettingsSchema = modeSettingsSchema.partial().extend({
  mode: z.enum(VENT_MODES),
  peepCmH2O: z.number(),
  fio2: z.number(),
  triggerFlowLpm: z.number(),
});

export type ModeSettings = z.infer<typeof modeSettingsSchema>;

export type VentSettings = z.infer<typeof ventSettingsSchema>;

/** Holds a value for the fields of every mode, so a mode switch changes `mode` alone and loses nothing. */
export type CompleteSettings = Required<VentSettings>;

export type SettingKey = Exclude<keyof VentSettings, 'mode'>;

export type NumericSettingKey = Exclude<SettingKey, 'simvMandatoryType'>;

export function completeSettings(settings: VentSettings, patient: { modeDefaults: ModeSettings }): CompleteSettings {
  return { ...patient.modeDefaults, ...settings };
}

/** Whether the mode's mandatory breaths are volume-controlled. */
export function hasConstantFlow({ mode, simvMandatoryType }: CompleteSettings): boolean {
  return mode === 'VCV' || (mode === 'SIMV' && simvMandatoryType === 'volume');
}

const TIMING_KEYS = ['rateBpm', 'inspTimeS'] as const;
const BASELINE_KEYS = ['peepCmH2O', 'fio2', 'triggerFlowLpm'] as const;

/** The settings that act in `settings.mode`, in display order. APRV is unsynchronised, so it has no trigger. */
export function getModeSettingKeys(settings: VentSettings): SettingKey[] {
  switch (settings.mode) {
    case 'VCV':
    case 'PRVC':
      return ['tidalVolumeMl', ...TIMING_KEYS, ...BASELINE_KEYS];
    case 'PCV':
      return ['inspPressureCmH2O', ...TIMING_KEYS, ...BASELINE_KEYS];
    case 'SIMV': {
      const mandatoryKey = settings.simvMandatoryType === 'pressure' ? 'inspPressureCmH2O' : 'tidalVolumeMl';
      return [mandatoryKey, ...TIMING_KEYS, 'pressureSupportCmH2O', ...BASELINE_KEYS, 'simvMandatoryType'];
    }
    case 'PSV':
      return ['pressureSupportCmH2O', ...BASELINE_KEYS];
    case 'APRV':
      return ['pHighCmH2O', 'pLowCmH2O', 'tHighS', 'tLowS', 'fio2'];
  }
}
