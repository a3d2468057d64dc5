import type { ReactElement } from 'react';

import { TREATMENTS } from '@/content/complications';
import { getTreatment } from '@/engine';

import { useSession, useSessionState } from '../../session/SessionProvider';
import { StatusMessage } from '../StatusMessage';
import { ToolPage } from '../ToolPage';

/** Confirms a right treatment while the traces recover above it. A tutorial step gives its own debrief. */
export function OutcomePage({ isTutorial }: { isTutorial: boolean }): ReactElement | null {
  const session = useSession();
  const type = useSessionState(({ incident }) => incident?.type);
  if (type === undefined) return null;

  const { completedName, outcome } = TREATMENTS[getTreatment(type)];
  return (
    <ToolPage
      title={completedName}
      action={isTutorial ? null : { label: 'Debrief', onPress: () => session.setToolSheet('debrief') }}
    >
      <StatusMessage icon="check-bold" title="That was the right treatment" detail={outcome} />
    </ToolPage>
  );
}
