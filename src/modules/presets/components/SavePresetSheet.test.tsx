import { act, fireEvent, screen } from '@testing-library/react-native';

import { getPatient } from '@/content/patients';
import { createScenario } from '@/engine';
import { renderWithProviders } from '@test/render';

import { SavePresetSheet } from './SavePresetSheet';

const SCENARIO = createScenario(getPatient('ards'), { mode: 'PCV' }, { lowSpo2Percent: 88 });

let store;
let onClose;

const createSheet = (props) => <SavePresetSheet isOpen onClose={onClose} scenario={SCENARIO} {...props} />;
const getNameField = () => screen.getByLabelText('Preset name');
const typeName = (name) => fireEvent.changeText(getNameField(), name);
const pressSave = () => act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));

function reopenSheet(props) {
  screen.rerender(createSheet({ isOpen: false }));
  screen.rerender(createSheet(props));
}

beforeEach(async () => {
  onClose = jest.fn();
  ({ store } = await renderWithProviders(createSheet()));
});

it('saves the whole scenario under the suggested name', async () => {
  await pressSave();

  expect(await store.listPresets()).toMatchObject([
    { name: 'ARDS on PCV', patientId: 'ards', settings: SCENARIO.settings, alarmLimits: SCENARIO.alarmLimits },
  ]);
});

it('saves the name without its surrounding spaces', async () => {
  typeName('  ARDS low VT ');
  await pressSave();

  expect(await store.listPresets()).toMatchObject([{ name: 'ARDS low VT' }]);
});

it('closes and confirms after a save', async () => {
  await pressSave();

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Saved to Presets')).toBeOnTheScreen();
});

it.each([
  ['  ', 'Enter a name for this preset.'],
  ['x'.repeat(41), 'Use 40 characters or fewer. This name has 41.'],
])('rejects the name %j', async (name, expectedMessage) => {
  typeName(name);
  await pressSave();

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(await store.listPresets()).toEqual([]);
});

it('saves once when a second tap arrives during the write', async () => {
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(await store.listPresets()).toHaveLength(1);
});

it('saves once when a second tap arrives after the write', async () => {
  await pressSave();
  await pressSave();

  expect(await store.listPresets()).toHaveLength(1);
});

it('starts again from the suggested name when reopened after a save', async () => {
  typeName('First');
  await pressSave();
  reopenSheet();
  await pressSave();

  expect(await store.listPresets()).toMatchObject([{ name: 'ARDS on PCV' }, { name: 'First' }]);
});

it.each([
  ['storageFull', 'Could not save — storage full'],
  ['writeFailed', 'Could not save — please try again'],
])('reports %s and saves the typed name on the next tap', async (failure, expectedMessage) => {
  store.failNext(failure);
  typeName('Night shift');
  await pressSave();
  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(onClose).not.toHaveBeenCalled();

  await pressSave();

  expect(await store.listPresets()).toMatchObject([{ name: 'Night shift' }]);
});

it('keeps the typed name when dismissed and reopened', () => {
  typeName('Night shift');
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  reopenSheet();

  expect(getNameField()).toHaveDisplayValue('Night shift');
});

it('suggests a new name when reopened for another patient', () => {
  typeName('Night shift');
  reopenSheet({ scenario: createScenario(getPatient('obesity'), { mode: 'VCV' }) });

  expect(getNameField()).toHaveDisplayValue('Obesity on VCV');
});
