import { z } from 'zod';

import { getPatient } from '@/content/patients';
import { createScenario, type CompleteScenario, type VentMode } from '@/engine';

import firstSettings from './first-settings.json';
import { tutorialSchema, type Tutorial } from './schema';

export { TUTORIAL_GROUP_TITLES, TUTORIAL_GROUPS } from './schema';
export type { Target, Tutorial, TutorialGroup, TutorialStep } from './schema';

/** In course order. */
export const TUTORIALS: readonly Tutorial[] = z.array(tutorialSchema).parse([firstSettings]);

export function getTutorial(tutorialId: string): Tutorial {
  const tutorial = TUTORIALS.find(({ id }) => id === tutorialId);
  if (tutorial === undefined) throw new RangeError(`Unknown tutorialId "${tutorialId}"`);
  return tutorial;
}

/** The mode that the tutorial teaches, which may differ from the one it starts in. */
export function getTutorialMode({ steps, startSettings }: Tutorial): VentMode {
  return steps.find((step) => step.requiredMode)?.requiredMode ?? startSettings.mode;
}

export function createTutorialScenario({ patientId, startSettings, alarmLimits }: Tutorial): CompleteScenario {
  return createScenario(getPatient(patientId), startSettings, alarmLimits);
}
