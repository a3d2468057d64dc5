import { z } from 'zod/v3';

/** Each field falls back to its own default, so one invalid value resets no other. */
export const appPrefsSchema = z.object({
  /** Empty until the disclaimer has been accepted. */
  disclaimerAcceptedVersion: z.string().catch(''),
  co2Unit: z.enum(['mmHg', 'kPa']).catch('mmHg'),
  sweepSpeed: z.enum(['slow', 'normal', 'fast']).catch('normal'),
  keepAwake: z.boolean().catch(true),
  isSimulatorTipDismissed: z.boolean().catch(false),
});

export type AppPrefs = z.infer<typeof appPrefsSchema>;
export type Co2Unit = AppPrefs['co2Unit'];
export type SweepSpeed = AppPrefs['sweepSpeed'];

export const DEFAULT_PREFS: AppPrefs = appPrefsSchema.parse({});
