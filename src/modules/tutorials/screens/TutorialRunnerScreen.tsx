import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { getTutorial } from '@/content/tutorials';
import type { RootScreenProps } from '@/shared/routes';
import { DoubleTapGuard } from '@/shared/ui/DoubleTapGuard';
import { usePrefs, useStorage } from '@/storage';

import { AttemptSummary } from '../runner/AttemptSummary';
import { AttemptWorkspace } from '../runner/AttemptWorkspace';
import { CaseBriefing } from '../runner/CaseBriefing';
import { startTutorialSession, type TutorialSession } from '../runner/tutorial-session';

export function TutorialRunnerScreen({ route }: RootScreenProps<'TutorialRunner'>): ReactElement {
  const tutorial = getTutorial(route.params.tutorialId);
  const store = useStorage();
  const { co2Unit } = usePrefs();
  const [session, setSession] = useState<TutorialSession | null>(null);

  function startAttempt(): void {
    setSession(startTutorialSession(tutorial, co2Unit, store.saveAttempt));
  }

  return session === null ? (
    <CaseBriefing tutorial={tutorial} onBegin={startAttempt} />
  ) : (
    <AttemptView session={session} onRetry={startAttempt} />
  );
}

function AttemptView({ session, onRetry }: { session: TutorialSession; onRetry: () => void }): ReactElement {
  const isFinished = useStore(session, ({ run }) => run.phase === 'finished');

  return (
    <>
      {isFinished ? <AttemptSummary session={session} onRetry={onRetry} /> : <AttemptWorkspace session={session} />}
      <DoubleTapGuard key={isFinished ? 'summary' : 'workspace'} />
    </>
  );
}
