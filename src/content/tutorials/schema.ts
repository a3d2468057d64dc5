import { z } from 'zod/v3';

import { patientIdSchema } from '@/content/patients';
import { alarmLimitsSchema, COMPLICATION_TYPES, VENT_MODES, ventSettingsSchema, type MetricKey } from '@/engine';

/** In course order. */
export const TUTORIAL_GROUPS = ['firstSteps', 'stiffLungs', 'obstruction', 'breathingPatients', 'emergencies'] as const;

export type TutorialGroup = (typeof TUTORIAL_GROUPS)[number];

export const TUTORIAL_GROUP_TITLES: Record<TutorialGroup, string> = {
  firstSteps: 'First steps',
  stiffLungs: 'Stiff lungs',
  obstruction: 'Obstruction',
  breathingPatients: 'Breathing patients',
  emergencies: 'Emergencies',
};

const TARGET_METRICS = [
  'vte',
  'pip',
  'pplat',
  'drivingPressure',
  'peep',
  'totalPeep',
  'autoPeep',
  'totalRate',
  'minuteVol',
  'ieRatio',
  'peakInspFlow',
  'fio2',
  'spo2',
  'etco2',
  'paco2',
  'ph',
  'meanBp',
] as const satisfies readonly MetricKey[];

/** The capacity of the step card on a 360 × 640 phone. A required mode takes the space of one target. */
const MAX_TARGET_COUNT = 4;
const MAX_INSTRUCTION_LENGTH = 160;

/** Inclusive bounds in the unit of the engine's readout: CO2 in mmHg, `fio2` in percent, `ieRatio` as Ti/Te. */
const targetSchema = z
  .strictObject({ metric: z.enum(TARGET_METRICS), min: z.number().optional(), max: z.number().optional() })
  .refine(
    ({ min, max }) => min !== undefined || max !== undefined,
    ({ metric }) => ({ message: `Target ${metric} needs min, max or both` }),
  )
  .refine(
    ({ min = -Infinity, max = Infinity }) => min <= max,
    ({ min, max }) => ({ message: `min ${min} must not exceed max ${max}` }),
  );

const textSchema = z.string().min(1);

const tutorialStepSchema = z
  .strictObject({
    title: textSchema,
    instruction: textSchema.max(MAX_INSTRUCTION_LENGTH),
    /** Starts with the step, which cannot pass until it has been treated. */
    complicationType: z.enum(COMPLICATION_TYPES).optional(),
    requiredMode: z.enum(VENT_MODES).optional(),
    targets: z.array(targetSchema).min(1),
    /**
     * Bounds that reject a harmful way of meeting `targets`, displayed only while violated. Each lasts for the rest of
     * the tutorial, unless a later step sets another for the same metric.
     */
    safetyLimits: z.array(targetSchema).optional(),
    hint: textSchema,
    feedbackPass: textSchema,
    feedbackFail: textSchema,
    solutionSettings: ventSettingsSchema,
    /** Even, so that half points are whole. */
    maxPoints: z.number().positive().multipleOf(2),
  })
  .refine(
    ({ targets, requiredMode }) => targets.length + (requiredMode ? 1 : 0) <= MAX_TARGET_COUNT,
    `targets and requiredMode must total at most ${MAX_TARGET_COUNT}`,
  );

export const tutorialSchema = z.strictObject({
  id: textSchema,
  group: z.enum(TUTORIAL_GROUPS),
  title: textSchema,
  objective: textSchema,
  caseSummary: textSchema,
  estimatedMinutes: z.number().int().positive(),
  patientId: patientIdSchema,
  topicId: textSchema,
  startSettings: ventSettingsSchema,
  alarmLimits: alarmLimitsSchema.partial().optional(),
  steps: z.array(tutorialStepSchema).min(3).max(5),
  /** "What to remember" on the end screen. */
  keyPoints: z.array(textSchema).min(1),
});

export type Target = z.infer<typeof targetSchema>;
export type TutorialStep = z.infer<typeof tutorialStepSchema>;
export type Tutorial = z.infer<typeof tutorialSchema>;
