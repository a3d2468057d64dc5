import { useEffect } from 'react';

import { useWorkspaceLayout } from '@/modules/simulator';

import type { TutorialSession } from './tutorial-session';

/** On a display that is too short for both, opening Tools collapses the step card, and expanding it closes Tools. */
export function useCollapseForTools(session: TutorialSession): void {
  const layout = useWorkspaceLayout();

  useEffect(() => {
    if (layout !== 'shortPhone' && layout !== 'landscapePhone') return;
    const unsubscribeFromTools = session.simulator.subscribe(({ toolsPage }, previousState) => {
      if (toolsPage !== null && toolsPage !== previousState.toolsPage) session.setCardText('none');
    });
    const unsubscribeFromCard = session.subscribe(({ cardText }, previousState) => {
      if (cardText !== 'none' && cardText !== previousState.cardText) session.simulator.setToolsPage(null);
    });
    return () => {
      unsubscribeFromTools();
      unsubscribeFromCard();
    };
  }, [layout, session]);
}
