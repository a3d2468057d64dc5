import type { ReactElement } from 'react';

import type { SimulatorSession } from '@/modules/simulator/session/session';
import { SessionProvider } from '@/modules/simulator/session/SessionProvider';
import type { AppPrefs } from '@/storage';

import { createSession } from './create-session';
import { createFakeStore } from './fake-store';
import { renderWithProviders } from './render';

type SessionRenderOptions = { session?: SimulatorSession; prefs?: Partial<AppPrefs> };

export async function renderWithSession(
  element: ReactElement,
  { session = createSession(), prefs }: SessionRenderOptions = {},
) {
  const result = await renderWithProviders(<SessionProvider session={session}>{element}</SessionProvider>, {
    store: createFakeStore({ prefs }),
  });
  return { ...result, session };
}
