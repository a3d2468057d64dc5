import { z } from 'zod';

export const learnTopicSchema = z.strictObject({
  id: z.string(),
  group: z.enum(['modes', 'waveforms', 'alarms']),
  title: z.string(),
  /** One line, shown under the title and in lists. */
  summary: z.string(),
  /** The lead: the key point. */
  body: z.string(),
});

export type LearnTopic = z.infer<typeof learnTopicSchema>;
