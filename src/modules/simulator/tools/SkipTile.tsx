import { useEffect, useState, type ReactElement } from 'react';

import { useAnnouncement } from '@/shared/ui/use-announcement';

import { useSession, useSessionState } from '../session/SessionProvider';
import { SKIP_DURATION_S } from './tools-state';
import { ToolTile } from './ToolTile';

const SKIP_CONFIRMATION_MS = 2000;

export function SkipTile(): ReactElement {
  const session = useSession();
  const isSkipping = useSessionState((state) => state.isSkipping);
  const isFrozen = useSessionState((state) => state.isFrozen);
  const [wasPressed, setWasPressed] = useState(false);
  // A settled patient looks the same afterwards, so the tile confirms that time has passed.
  const isConfirming = wasPressed && !isSkipping && !isFrozen;
  useAnnouncement(isConfirming ? 'Skipped' : null);

  useEffect(() => {
    if (!wasPressed || isSkipping) return undefined;
    const timer = setTimeout(() => setWasPressed(false), SKIP_CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [wasPressed, isSkipping]);

  function skipTime(): void {
    session.skipTime();
    setWasPressed(true);
  }

  const idleStatus = isConfirming ? 'Done' : undefined;
  return (
    <ToolTile
      icon="fast-forward-outline"
      label={`Skip ${SKIP_DURATION_S / 60} minutes`}
      status={isSkipping ? 'Skipping' : idleStatus}
      variant={isSkipping || isConfirming ? 'active' : 'plain'}
      aria-busy={isSkipping}
      disabled={isFrozen}
      onPress={skipTime}
    />
  );
}
