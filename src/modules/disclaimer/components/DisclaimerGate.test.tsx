import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { AppVersionContext } from '@/shared/app-version';
import { StoreProvider } from '@/storage';
import { createFakeStore } from '@test/fake-store';

import { DisclaimerGate } from './DisclaimerGate';

function renderGate(store) {
  return renderAsync(
    <StoreProvider store={store}>
      <AppVersionContext value="1.1.0">
        <DisclaimerGate>
          <Text>Home</Text>
        </DisclaimerGate>
      </AppVersionContext>
    </StoreProvider>,
  );
}

function acceptDisclaimer() {
  fireEvent.press(screen.getByRole('button', { name: 'I understand' }));
}

it.each([
  ['', 'For education only'],
  ['1.0.0', 'For education only'],
  ['1.2.0', 'For education only'],
  ['1.1.0', 'Home'],
])('for the accepted version %p shows only %p', async (disclaimerAcceptedVersion, expectedText) => {
  await renderGate(createFakeStore({ prefs: { disclaimerAcceptedVersion } }));

  expect(screen.getByText(/^(For education only|Home)$/)).toHaveTextContent(expectedText);
});

it('stores the app version on acceptance', async () => {
  const store = createFakeStore();
  await renderGate(store);

  acceptDisclaimer();

  expect(await store.getPrefs()).toMatchObject({ disclaimerAcceptedVersion: '1.1.0' });
});

it('renders its children when the acceptance cannot be saved', async () => {
  const store = createFakeStore();
  store.failNext('storageFull');
  await renderGate(store);

  acceptDisclaimer();

  expect(await store.getPrefs()).toMatchObject({ disclaimerAcceptedVersion: '' });
  expect(screen.getByText('Home')).toBeOnTheScreen();
});

it('shows the disclaimer when the stored acceptance cannot be read', async () => {
  const store = createFakeStore({ prefs: { disclaimerAcceptedVersion: '1.1.0' } });
  store.failNext('readFailed');

  await renderGate(store);

  expect(screen.getByText('For education only')).toBeOnTheScreen();
});
