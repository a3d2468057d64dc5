import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { alarmColors, MIN_TOUCH_TARGET } from '@/shared/theme';
import { createSession } from '@test/create-session';
import { layOutCharts } from '@test/lay-out-charts';
import { renderWithSession } from '@test/render-session';

import { BedsideMonitor } from './BedsideMonitor';

async function renderMonitor(options, size) {
  const result = await renderWithSession(<BedsideMonitor />, options);
  layOutCharts(size);
  return result;
}

it.each([
  { width: 344, height: 260 },
  { width: 374, height: 450 },
  { width: 450, height: 1000 },
  { width: 800, height: 640 },
])('shows four vital signs and four ventilator readouts at %j', async (size) => {
  await renderMonitor({}, size);

  expect(screen.getAllByRole('button')).toHaveLength(8);
  expect(screen.getByText('112/67')).toBeOnTheScreen();
});

it('keeps a whole touch target for a vital sign in the shortest panel', async () => {
  await renderMonitor({}, { width: 344, height: 110 });

  expect(screen.getByRole('button', { name: /^BP/ })).toHaveStyle({ minHeight: MIN_TOUCH_TARGET });
});

it('leaves a short frozen panel to the traces and the Loops button', async () => {
  const session = createSession();
  session.setFrozen(true);

  await renderMonitor({ session }, { width: 344, height: 260 });

  expect(screen.getByRole('button')).toHaveAccessibleName('Show loops');
});

it('keeps the vital signs of a frozen panel that is short but wide', async () => {
  const session = createSession();
  session.setFrozen(true);

  await renderMonitor({ session }, { width: 650, height: 260 });

  expect(screen.getByText('112/67')).toBeOnTheScreen();
});

it.each([
  [1, 'HR'],
  [1.3, 'HR /min'],
])('at a font scale of %d labels the heart rate "%s"', async (fontScale, expected) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

  await renderMonitor();

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('highlights a number in alarm', async () => {
  await renderMonitor({ session: createSession('ards', { fio2: 0.21 }) });

  expect(screen.getByRole('button', { name: /^SpO₂.*alert$/ })).toHaveStyle({ backgroundColor: alarmColors.high.fill });
});

it('requests the explanation of a tapped number', async () => {
  const { session } = await renderMonitor();

  fireEvent.press(screen.getByRole('button', { name: /^BP/ }));

  expect(session.getState().explainedMetric).toBe('meanBp');
});

it('reads every trace while frozen, with CO2 in the chosen unit', async () => {
  const { session } = await renderMonitor({ prefs: { co2Unit: 'kPa' } });
  act(() => session.setFrozen(true));
  layOutCharts();

  for (let stepIndex = 0; stepIndex < 30; stepIndex += 1) {
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  }

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: /ECG II .+ mV; Arterial \d+ mmHg; Pleth .+; CO₂ 4\.\d kPa; Pressure 5\.\d cmH₂O$/,
  });
});
