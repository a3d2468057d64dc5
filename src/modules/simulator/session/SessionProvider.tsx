import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { DEFAULT_PATIENT_ID, getPatient } from '@/content/patients';
import { createScenario } from '@/engine';

import { createSimulatorSession, type SessionState, type SimulatorSession } from './session';

type SessionProviderProps = { session: SimulatorSession; children: ReactNode };

const SessionContext = createContext<SimulatorSession | null>(null);

export function SessionProvider({ session, children }: SessionProviderProps): ReactElement {
  return <SessionContext value={session}>{children}</SessionContext>;
}

/** Holds the Simulator tab's session above the navigator, so that any screen can load a scenario into it. */
export function MainSessionProvider({ children }: { children: ReactNode }): ReactElement {
  const [session] = useState(() => createSimulatorSession(createScenario(getPatient(DEFAULT_PATIENT_ID))));

  return <SessionProvider session={session}>{children}</SessionProvider>;
}

/** The nearest session, for its commands. It causes no render. */
export function useSession(): SimulatorSession {
  const session = use(SessionContext);
  if (session === null) throw new Error('useSession requires a SessionProvider ancestor');
  return session;
}

/** Renders when the selected value changes identity. Wrap a selector that builds an object in zustand's `useShallow`. */
export function useSessionState<Selected>(selector: (state: SessionState) => Selected): Selected {
  return useStore(useSession(), selector);
}
