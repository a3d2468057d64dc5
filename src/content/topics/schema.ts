import { z } from 'zod/v3';

import { patientIdSchema } from '@/content/patients';
import { alarmLimitsSchema, COMPLICATION_TYPES, VENT_MODES, ventSettingsSchema } from '@/engine';

const textSchema = z.string().min(1);

/** `term` is set in bold before `text`. */
const topicItemSchema = z.strictObject({ term: textSchema, text: textSchema });

const topicDiagramSchema = z.strictObject({
  /** Names the definition in scripts/diagrams and the image in assets/diagrams. */
  id: textSchema,
  caption: textSchema,
  altText: textSchema,
  /** In the order of the numbers in the image. */
  callouts: z.array(topicItemSchema).min(1),
});

const topicSectionSchema = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.literal('text'),
    heading: textSchema,
    formula: textSchema.optional(),
    paragraphs: z.array(textSchema).min(1),
  }),
  z.strictObject({
    type: z.enum(['list', 'steps', 'table']),
    heading: textSchema,
    items: z.array(topicItemSchema).min(2),
  }),
  z.strictObject({ type: z.literal('diagram'), heading: textSchema, diagram: topicDiagramSchema }),
  z.strictObject({ type: z.literal('warning'), heading: textSchema, text: textSchema }),
]);

export const learnTopicSchema = z.strictObject({
  id: textSchema,
  group: z.enum(['modes', 'waveforms', 'alarms']),
  title: textSchema,
  /** One line, shown under the title and in lists. */
  summary: textSchema,
  /** Search ranks these with the summary. */
  keywords: z.array(textSchema),
  /** The lead: the key point. */
  body: textSchema,
  /** Follows the lead and supplies the thumbnail. */
  diagram: topicDiagramSchema,
  sections: z.array(topicSectionSchema).min(1),
  /** An exercise that starts from the link. */
  trySteps: z.array(z.strictObject({ action: textSchema, result: textSchema })).min(1),
  /** Where the model is simpler than a patient. */
  modelNote: textSchema,
  relatedTopicIds: z.array(textSchema).min(1),
  linkPatientId: patientIdSchema,
  linkMode: z.enum(VENT_MODES),
  /** Overrides of the patient's defaults, as are the alarm limits. */
  linkSettings: ventSettingsSchema.omit({ mode: true }).partial().optional(),
  linkAlarmLimits: alarmLimitsSchema.partial().optional(),
  /** Without it, the link shows the ventilator's waveforms. */
  linkView: z.enum(['loops', 'bedside']).optional(),
  /** Starts as soon as the patient has loaded. */
  linkComplicationType: z.enum(COMPLICATION_TYPES).optional(),
});

export type LearnTopic = z.infer<typeof learnTopicSchema>;

export type TopicGroup = LearnTopic['group'];

export type TopicItem = z.infer<typeof topicItemSchema>;

export type TopicDiagram = z.infer<typeof topicDiagramSchema>;

export type TopicSection = z.infer<typeof topicSectionSchema>;
