import { useEffect } from 'react';

import { useWorkspaceLayout } from '@/modules/simulator';

import type { TutorialSession } from './tutorial-session';

/** Collapses the step card when a page of Tools opens on a display that is too short for both. */
export function useCollapseForTools(session: TutorialSession): void {
  const layout = useWorkspaceLayout();

  useEffect(() => {
    if (layout !== 'shortPhone' && layout !== 'landscapePhone') return;
    return session.simulator.subscribe(({ toolsPage }, previousState) => {
      if (toolsPage !== null && toolsPage !== previousState.toolsPage) session.setCardText('none');
    });
  }, [layout, session]);
}
