import { useDeferredValue } from 'react';

/** True in the render that responds to a tap. Content omitted from it follows in an interruptible background render. */
export function useIsFirstFrame(): boolean {
  return useDeferredValue(false, true);
}
