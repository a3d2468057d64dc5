import { act, fireEvent, screen } from '@testing-library/react-native';

import { getPatient } from '@/content/patients';
import { createScenario } from '@/engine';
import { SessionProvider } from '@/modules/simulator';
import { layOutCharts } from '@test/lay-out-charts';
import { createPreset } from '@test/record-factories';
import { renderWithSession } from '@test/render-session';
import { setWindowSize } from '@test/ui-actions';

import { CompareScreen } from './CompareScreen';

async function finishSlices() {
  await act(() => jest.advanceTimersByTimeAsync(500));
}

async function renderScreen(options = {}) {
  const result = await renderWithSession(<CompareScreen />, options);
  await finishSlices();
  return result;
}

async function pressControl(name) {
  fireEvent.press(screen.queryByLabelText(name) ?? screen.getByText(name));
  await finishSlices();
}

beforeAll(() => setWindowSize(390, 844));
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('opens with the simulator’s scenario beside a contrast', async () => {
  await renderScreen();

  expect(screen.getByLabelText('Edit A: Healthy adult, VCV 500 × 12 · PEEP 5')).toBeOnTheScreen();
  expect(screen.getByLabelText('PIP: A 19 cmH₂O; B 35 cmH₂O')).toBeOnTheScreen();
  expect(screen.getByText(/the extra load is resistance/)).toBeOnTheScreen();
});

it('shows PaCO₂ in kPa', async () => {
  await renderScreen({ prefs: { co2Unit: 'kPa' } });

  expect(screen.getByLabelText('PaCO₂: A 5.4 kPa; B 6.1 kPa')).toBeOnTheScreen();
});

it.each(['Waveforms', 'Loops'])('summarises the overlaid %s', async (tabName) => {
  await renderScreen();
  await pressControl(tabName);

  layOutCharts();

  expect(screen.getByLabelText(new RegExp(`^${tabName} of A and B.* B: PIP 35`))).toBeOnTheScreen();
});

it('shows the result of the latest edit and leaves the simulator unchanged', async () => {
  const { session } = await renderScreen();
  await pressControl(/^Edit A/);

  fireEvent.press(screen.getByText('PCV'));
  await pressControl('PSV');

  expect(screen.getByLabelText('Alarms: A Apnoea; B none')).toBeOnTheScreen();
  expect(session.getState().snapshot.scenario.settings.mode).toBe('VCV');
});

it('takes a side from a preset', async () => {
  const { store } = await renderScreen();
  const { settings } = createScenario(getPatient('ards'), { tidalVolumeMl: 350 });
  await act(() => store.savePreset(createPreset({ name: 'Low VT', patientId: 'ards', settings })));

  await pressControl(/^Edit B/);
  await pressControl('Take from a preset');
  await pressControl(/^(Load )?Low VT/);

  expect(screen.getByLabelText('VTe: A 500 mL; B 350 mL')).toBeOnTheScreen();
});

it('takes a side from the simulator', async () => {
  await renderScreen();

  await pressControl(/^Edit B/);
  await pressControl('Take from the simulator');

  expect(screen.getByText('A and B give the same numbers.')).toBeOnTheScreen();
});

it('rejects a copy of adult settings to the infant', async () => {
  await renderScreen();
  await pressControl(/^Edit B/);
  await pressControl('Choose a patient for B');
  await pressControl(/^Child with bronchiolitis/);

  await pressControl('Copy A’s settings');

  expect(screen.getByRole('alert')).toHaveTextContent(/Tidal volume must be between 20 and 300 mL/);
  expect(screen.getByLabelText(/^Edit B: Bronchiolitis, PCV 15/)).toBeOnTheScreen();
});

it('states that a running complication is excluded', async () => {
  const { session } = await renderScreen();

  act(() => void session.startComplication('cuffLeak'));

  expect(screen.getByText(/leaves out the complication/)).toBeOnTheScreen();
});

it('fills in all patients one result at a time', async () => {
  await renderScreen();

  await pressControl('All patients');

  expect(screen.getByLabelText('Healthy adult: 19 cmH₂O, aim 35 cmH₂O or less')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Septic shock: calculating/)).toBeOnTheScreen();
});

it('opens a side in the simulator', async () => {
  const { session } = await renderScreen();

  await pressControl('Open B in the simulator');

  expect(session.getState().snapshot.scenario).toEqual(createScenario(getPatient('severe-bronchospasm')));
});

describe('on a return after editing B', () => {
  let session;
  beforeEach(async () => {
    ({ session } = await renderScreen());
    await pressControl(/^Edit B/);
    await pressControl('PCV');
  });

  async function reopenScreen(actInSimulator = () => {}) {
    screen.rerender(<></>);
    actInSimulator();
    screen.rerender(
      <SessionProvider session={session}>
        <CompareScreen />
      </SessionProvider>,
    );
    await finishSlices();
  }

  it('keeps B after A was opened in the simulator', async () => {
    await pressControl('Open A in the simulator');

    await reopenScreen();

    expect(screen.getByLabelText(/^Edit B: Bronchospasm, PCV/)).toBeOnTheScreen();
  });

  it('starts from the simulator again once its settings have changed', async () => {
    await reopenScreen(() => session.applySettings({ rateBpm: 20 }));

    expect(screen.getByLabelText(/^Edit A: Healthy adult, VCV 500 × 20/)).toBeOnTheScreen();
  });
});
