import { useEffect } from 'react';

import { useWorkspaceLayout } from '@/modules/simulator';

import type { TutorialSession } from './tutorial-session';

/**
 * On a display that is too short for both, opening Tools or the bedside monitor collapses the step card, and expanding
 * the card closes Tools.
 */
export function useStepCardCollapse(session: TutorialSession): void {
  const layout = useWorkspaceLayout();

  useEffect(() => {
    if (layout !== 'shortPhone' && layout !== 'landscapePhone') return;
    const unsubscribeFromSimulator = session.simulator.subscribe(({ toolsPage, view }, previousState) => {
      const hasOpenedTools = toolsPage !== null && toolsPage !== previousState.toolsPage;
      const hasOpenedMonitor = view === 'bedside' && view !== previousState.view;
      if (hasOpenedTools || (hasOpenedMonitor && layout === 'shortPhone')) session.setCardText('none');
    });
    const unsubscribeFromCard = session.subscribe(({ cardText }, previousState) => {
      if (cardText !== 'none' && cardText !== previousState.cardText) session.simulator.setToolsPage(null);
    });
    return () => {
      unsubscribeFromSimulator();
      unsubscribeFromCard();
    };
  }, [layout, session]);
}
