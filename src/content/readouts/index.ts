import type { MetricKey } from '@/engine';

import readoutsJson from './readouts.json';

export type ExplainedMetricKey = Extract<MetricKey, keyof typeof readoutsJson>;

export type ReadoutExplanation = {
  /** Two sentences. */
  description: string;
  /** By `ageGroup`. Without `child`, the adult range applies to the infant too. */
  usualRange: { adult: string; child?: string };
  /** How the simulator's reading differs from a bedside one. */
  modelNote?: string;
  topicId: string;
};

export const READOUT_EXPLANATIONS: Record<ExplainedMetricKey, ReadoutExplanation> = readoutsJson;
