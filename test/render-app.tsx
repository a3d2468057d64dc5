import { render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/App';

import { createFakeStore } from './fake-store';

export const TEST_APP_VERSION = '1.0.0';

/** Renders the whole app and resolves on its first screen. The default store has accepted the disclaimer. */
export async function renderApp({
  store = createFakeStore({ prefs: { disclaimerAcceptedVersion: TEST_APP_VERSION } }),
  appVersion = TEST_APP_VERSION,
} = {}) {
  render(<App store={store} appVersion={appVersion} />);
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  return { store };
}
