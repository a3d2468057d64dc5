import { TUTORIALS, type Tutorial } from '@/content/tutorials';
import type { Attempt } from '@/storage';

/** Returns undefined if an app update has removed the tutorial. */
export function findAttemptTutorial(attempt: Attempt): Tutorial | undefined {
  return TUTORIALS.find((tutorial) => tutorial.id === attempt.tutorialId);
}

export function getAttemptTitle(attempt: Attempt): string {
  return findAttemptTutorial(attempt)?.title ?? 'Tutorial no longer available';
}
