import type { ComponentProps, ReactElement } from 'react';

import { Sheet } from '@/shared/ui/Sheet';

import { useSession, useSessionState } from '../session/SessionProvider';
import type { ToolSheet } from './tools-state';

type ToolSheetFrameProps = Omit<ComponentProps<typeof Sheet>, 'isOpen' | 'onClose'> & { sheet: ToolSheet };

/** A Sheet that is open while the session's `toolSheet` is `sheet`. */
export function ToolSheetFrame({ sheet, ...sheetProps }: ToolSheetFrameProps): ReactElement {
  const session = useSession();
  const isOpen = useSessionState((state) => state.toolSheet === sheet);

  return <Sheet isOpen={isOpen} onClose={() => session.setToolSheet(null)} {...sheetProps} />;
}
