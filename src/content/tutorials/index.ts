import { getPatient } from '@/content/patients';
import { createScenario, type CompleteScenario, type VentMode } from '@/engine';

import aprvRelease from './aprv-release.json';
import asthmaExhale from './asthma-exhale.json';
import copdMissedEfforts from './copd-missed-efforts.json';
import drillHypotension from './drill-hypotension.json';
import drillInfant from './drill-infant.json';
import drillTheatre from './drill-theatre.json';
import drillTurn from './drill-turn.json';
import firstSettings from './first-settings.json';
import infantBronchiolitis from './infant-bronchiolitis.json';
import peakOrPlateau from './peak-or-plateau.json';
import peepInObesity from './peep-in-obesity.json';
import peepInShock from './peep-in-shock.json';
import pressureControl from './pressure-control.json';
import protectArdsLung from './protect-ards-lung.json';
import prvcScarredLungs from './prvc-scarred-lungs.json';
import type { Tutorial } from './schema';
import simvWeakBreathing from './simv-weak-breathing.json';
import weaningOnPsv from './weaning-on-psv.json';

export { TUTORIAL_GROUP_TITLES, TUTORIAL_GROUPS } from './schema';
export type { Target, Tutorial, TutorialGroup, TutorialStep } from './schema';

/** In course order. The tests parse every file with `tutorialSchema`, which keeps that cost out of app start-up. */
export const TUTORIALS = [
  firstSettings,
  pressureControl,
  peakOrPlateau,
  protectArdsLung,
  peepInObesity,
  prvcScarredLungs,
  aprvRelease,
  peepInShock,
  asthmaExhale,
  copdMissedEfforts,
  infantBronchiolitis,
  simvWeakBreathing,
  weaningOnPsv,
  drillTheatre,
  drillTurn,
  drillInfant,
  drillHypotension,
] as readonly Tutorial[];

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
