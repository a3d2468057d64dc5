import { getPatient } from '@/content/patients';
import { createScenario, type CompleteScenario } from '@/engine';

import type { LearnTopic } from './schema';

export function createLinkScenario(topic: LearnTopic): CompleteScenario {
  const settings = { ...topic.linkSettings, mode: topic.linkMode };
  return createScenario(getPatient(topic.linkPatientId), settings, topic.linkAlarmLimits);
}
