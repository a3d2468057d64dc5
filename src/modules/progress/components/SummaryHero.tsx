import type { ReactElement } from 'react';

import { formatCount } from '@/shared/format';
import { RingHero } from '@/shared/ui/RingHero';

import type { ProgressSummary } from '../progress-summary';

export function SummaryHero({ summary }: { summary: ProgressSummary }): ReactElement {
  const { completedTutorialCount, tutorialCount, averageBestScore } = summary;
  const scoreText =
    averageBestScore === null ? 'Finish a tutorial to earn a score' : `Average best score ${averageBestScore}`;

  return (
    <RingHero
      fraction={completedTutorialCount / tutorialCount}
      ringText={`${completedTutorialCount}/${tutorialCount}`}
      title={`${formatCount(completedTutorialCount, 'tutorial')} completed`}
      detail={scoreText}
      aria-label={`${completedTutorialCount} of ${tutorialCount} tutorials completed. ${scoreText}`}
    />
  );
}
