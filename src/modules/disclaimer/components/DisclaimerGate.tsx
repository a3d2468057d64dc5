import type { ReactNode } from 'react';

import { useAppVersion } from '@/shared/app-version';
import { usePrefs, useUpdatePrefs } from '@/storage';

import { DisclaimerScreen } from '../screens/DisclaimerScreen';

/** Renders `children` only once the disclaimer has been accepted for the running app version. */
export function DisclaimerGate({ children }: { children: ReactNode }): ReactNode {
  const appVersion = useAppVersion();
  const { disclaimerAcceptedVersion } = usePrefs();
  const updatePrefs = useUpdatePrefs();

  function acceptDisclaimer(): void {
    updatePrefs({ disclaimerAcceptedVersion: appVersion }).catch(() => {
      // The acceptance holds in memory. After a failed write, the next launch shows the disclaimer again.
    });
  }

  return disclaimerAcceptedVersion === appVersion ? children : <DisclaimerScreen onAccept={acceptDisclaimer} />;
}
