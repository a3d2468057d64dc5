import { Picker } from '@react-native-picker/picker';
import { NavigationContainer } from '@react-navigation/native';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { AppVersionContext } from '@/shared/app-version';
import { StoreProvider } from '@/storage';
import { createFakeStore } from '@test/fake-store';

import { SettingsScreen } from './SettingsScreen';

async function renderSettings() {
  const store = createFakeStore();
  await renderAsync(
    <AppVersionContext value="2.3.4">
      <StoreProvider store={store}>
        <SettingsScreen />
      </StoreProvider>
    </AppVersionContext>,
    { wrapper: NavigationContainer },
  );
  return store;
}

async function selectChoice(label, value) {
  if (Platform.OS === 'ios') await fireEventAsync.press(screen.getByRole('button', { name: new RegExp(label) }));
  const picker = screen.UNSAFE_getAllByType(Picker).find(({ props }) => props.accessibilityLabel === label);
  await fireEventAsync(picker, 'valueChange', value);
}

function disableKeepAwake() {
  return fireEventAsync(screen.getByLabelText('Keep screen awake'), 'valueChange', false);
}

it.each([
  ['CO₂ unit', 'co2Unit', 'kPa'],
  ['Sweep speed', 'sweepSpeed', 'slow'],
])('stores the choice of %s', async (label, prefName, value) => {
  const store = await renderSettings();

  await selectChoice(label, value);

  expect(await store.getPrefs()).toMatchObject({ [prefName]: value });
});

it('stores the keep-awake switch', async () => {
  const store = await renderSettings();

  await disableKeepAwake();

  expect(await store.getPrefs()).toMatchObject({ keepAwake: false });
});

it('toggles keep-awake on a tap anywhere in its row', async () => {
  const store = await renderSettings();

  await fireEventAsync.press(screen.getByText('Keep screen awake'));

  expect(await store.getPrefs()).toMatchObject({ keepAwake: false });
});

it.each(['cmH₂O', 'Never for a real patient', 'Gases settle faster here', 'Bellows version 2.3.4'])(
  'shows %p',
  async (expectedText) => {
    await renderSettings();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

describe('after a failed save', () => {
  let store;
  beforeEach(async () => {
    store = await renderSettings();
    store.failNext('storageFull');
    await disableKeepAwake();
  });

  it('shows the reason', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('Could not save — storage full');
  });

  it.each([
    ['Retry', () => fireEventAsync.press(screen.getByRole('button', { name: 'Retry' }))],
    ['the next change', () => selectChoice('CO₂ unit', 'kPa')],
  ])('stores the unsaved change on %s', async (_name, triggerSave) => {
    await triggerSave();

    expect(await store.getPrefs()).toMatchObject({ keepAwake: false });
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
