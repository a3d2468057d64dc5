import { useShallow } from 'zustand/react/shallow';

import { useSessionState } from '../session/SessionProvider';
import { getVentilatorNotice, type VentilatorNotice } from './ventilator-notice';

export function useVentilatorNotice(): VentilatorNotice | null {
  return useSessionState(useShallow((state) => getVentilatorNotice(state.snapshot)));
}
