import { useEffect, useState } from 'react';

import { useSession } from '../session/SessionProvider';
import { readTrendRecording, type TrendRecording } from './trend-events';

/**
 * Renders only for a new trend point, which is once a second. Events wait for that point, because a held stepper
 * changes them many times a second, and a skip is shown once, at its end.
 */
export function useTrendRecording(): TrendRecording {
  const session = useSession();
  const [recording, setRecording] = useState(() => readTrendRecording(session.getState()));
  const { points } = recording;

  useEffect(
    () =>
      session.subscribe((state) => {
        if (state.snapshot.trend !== points && !state.isSkipping) setRecording(readTrendRecording(state));
      }),
    [session, points],
  );

  return recording;
}
