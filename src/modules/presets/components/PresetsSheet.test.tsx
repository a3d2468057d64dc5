import { act, fireEvent, screen } from '@testing-library/react-native';

import { getPatient } from '@/content/patients';
import { createFakeStore } from '@test/fake-store';
import { createPreset } from '@test/record-factories';
import { renderWithProviders } from '@test/render';

import { PresetsSheet } from './PresetsSheet';

const EMPTY_MESSAGE = 'No presets yet — save one from the simulator.';
const PRESET = createPreset({ name: 'Low VT' });

let store;

beforeEach(() => {
  jest.useFakeTimers();
  store = createFakeStore({ presets: [PRESET] });
});

const renderSheet = (props) =>
  renderWithProviders(<PresetsSheet isOpen onClose={jest.fn()} onLoad={jest.fn()} {...props} />, { store });

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

it('reads no presets while closed', async () => {
  const listPresets = jest.spyOn(store, 'listPresets');

  await renderSheet({ isOpen: false });

  expect(listPresets).not.toHaveBeenCalled();
});

it('loads the scenario of a tapped preset and closes', async () => {
  const props = { onLoad: jest.fn(), onClose: jest.fn() };
  await renderSheet(props);

  await pressButton(/^Load Low VT\. ARDS, VCV/);

  const { settings, alarmLimits } = PRESET;
  expect(props.onLoad).toHaveBeenCalledWith({ patient: getPatient('ards'), settings, alarmLimits });
  expect(props.onClose).toHaveBeenCalledTimes(1);
});

it('returns to the list with the new name after a rename', async () => {
  await renderSheet();

  await pressButton('Rename Low VT');
  fireEvent.changeText(await screen.findByDisplayValue('Low VT'), 'Protective');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Load Protective/ })).toBeOnTheScreen();
  expect(await store.listPresets()).toMatchObject([{ name: 'Protective' }]);
});

it('restores a deleted preset on Undo', async () => {
  await renderSheet();
  await pressButton('Delete Low VT');
  await screen.findByText(EMPTY_MESSAGE);

  await pressButton('Undo');

  expect(await screen.findByText('Low VT')).toBeOnTheScreen();
  expect(await store.listPresets()).toEqual([PRESET]);
});

it('keeps the row when its delete fails', async () => {
  await renderSheet();
  store.failNext('writeFailed');

  await pressButton('Delete Low VT');

  expect(await screen.findByText('Could not delete — please try again')).toBeOnTheScreen();
  expect(screen.getByText('Low VT')).toBeOnTheScreen();
});

it('shows a delayed spinner, and no empty message, during a slow read', async () => {
  jest.spyOn(store, 'listPresets').mockReturnValue(new Promise(() => {}));
  await renderSheet();
  expect(screen.queryByRole('progressbar')).toBeNull();
  expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();

  act(() => jest.advanceTimersByTime(300));

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

it('mounts only the rows near the viewport of 1,000 presets', async () => {
  store = createFakeStore({ presets: Array.from({ length: 1000 }, (_, index) => createPreset({ id: `${index}` })) });

  await renderSheet();

  expect((await screen.findAllByLabelText(/^Load /)).length).toBeLessThan(40);
});
