import { z } from 'zod/v3';

import { getPatient, patientIdSchema } from '@/content/patients';
import { createScenario, ventSettingsSchema, type CompleteScenario } from '@/engine';

import comparisonsJson from './comparisons.json';
import contrastsJson from './contrasts.json';

/** `settings` overrides the patient's defaults. */
const scenarioSchema = z
  .strictObject({ patientId: patientIdSchema, settings: ventSettingsSchema.partial().optional() })
  .transform(({ patientId, settings }) => createScenario(getPatient(patientId), settings));

const comparisonSchema = z.strictObject({
  id: z.string(),
  title: z.string(),
  /** What to look for. */
  question: z.string(),
  A: scenarioSchema,
  B: scenarioSchema,
});

export type ReadyComparison = z.infer<typeof comparisonSchema>;

export const READY_COMPARISONS: readonly ReadyComparison[] = z.array(comparisonSchema).parse(comparisonsJson);

/** By patient id: a scenario that is instructive beside that patient's default settings. */
export const CONTRAST_SCENARIOS: Record<string, CompleteScenario> = z
  .record(patientIdSchema, scenarioSchema)
  .parse(contrastsJson);
