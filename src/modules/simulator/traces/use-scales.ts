import { useShallow } from 'zustand/react/shallow';

import type { Scale } from '@/shared/charts/scale';

import type { SessionState } from '../session/session';
import { useSessionState } from '../session/SessionProvider';

/** Runs `fitScales` on every advance, and renders only when a bound changes. */
export function useScales(fitScales: (state: SessionState) => Scale[]): Scale[] {
  const bounds = useSessionState(useShallow((state) => fitScales(state).flatMap(({ min, max }) => [min, max])));
  return Array.from({ length: bounds.length / 2 }, (_, index) => ({
    min: bounds[2 * index]!,
    max: bounds[2 * index + 1]!,
  }));
}
