import { execFileSync } from 'node:child_process';

import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SimulatorWorkspace } from '@/modules/simulator';
import { Snackbar } from '@/shared/ui/Snackbar';

import { createSession } from './create-session';
import { calledWorkletNames } from './isolate-worklet';
import { layOutCharts } from './lay-out-charts';
import { renderWithSession } from './render-session';

/** Babel runs in a child process, because this environment resolves modules as React Native does. */
function listWorkletNames() {
  return JSON.parse(execFileSync(process.execPath, [require.resolve('./list-worklets')], { encoding: 'utf8' }));
}

async function runAndDrawFrames(action) {
  await act(async () => action());
  layOutCharts();
  act(() => jest.advanceTimersByTime(300));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('calls every worklet in src in an isolated context', async () => {
  const session = createSession('ards', { tidalVolumeMl: 700 });
  await renderWithSession(
    <>
      <SimulatorWorkspace />
      <Snackbar message="Saved" onDismiss={jest.fn()} />
    </>,
    { session },
  );

  await runAndDrawFrames(() => session.setPanelTab('waveforms'));
  await runAndDrawFrames(() => session.setPanelTab('loops'));
  await runAndDrawFrames(() => session.setFrozen(true));
  await runAndDrawFrames(() => fireGestureHandler(getByGestureTestId('cursor-pan'), [{ state: State.ACTIVE, x: 100 }]));
  await runAndDrawFrames(() => session.setAlarmSheetOpen(true));

  expect(calledWorkletNames.size).toBeGreaterThan(0);
  expect([...calledWorkletNames].sort()).toEqual(listWorkletNames().sort());
});
