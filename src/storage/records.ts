import { z } from 'zod/v3';

import { getPatient, patientIdSchema } from '@/content/patients';
import { alarmLimitsSchema, validateAlarmLimits, validateSettings, ventSettingsSchema } from '@/engine';

/** UTC, as returned by `Date.prototype.toISOString`, so text order is time order. */
const timestampSchema = z.string().datetime();

export const presetSchema = z
  .object({
    id: z.string().min(1),
    name: z.string().min(1),
    patientId: patientIdSchema,
    settings: ventSettingsSchema,
    alarmLimits: alarmLimitsSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine(({ settings, patientId }) => validateSettings(settings, getPatient(patientId)) === null)
  .refine(({ alarmLimits }) => validateAlarmLimits(alarmLimits) === null);

export const attemptSchema = z.object({
  id: z.string().min(1),
  /** Not checked against the bundled tutorials: an attempt outlives the removal of its tutorial. */
  tutorialId: z.string().min(1),
  startedAt: timestampSchema,
  finishedAt: timestampSchema.optional(),
  /** Points for each finished step, in step order. Shorter than the tutorial until the attempt is completed. */
  stepScores: z.array(z.number().finite().nonnegative()),
  totalScore: z.number().min(0).max(100),
  status: z.enum(['inProgress', 'completed', 'abandoned']),
});

export type Preset = z.infer<typeof presetSchema>;
export type Attempt = z.infer<typeof attemptSchema>;

export function abandonIfInProgress(attempt: Attempt): Attempt {
  return attempt.status === 'inProgress' ? { ...attempt, status: 'abandoned' } : attempt;
}
