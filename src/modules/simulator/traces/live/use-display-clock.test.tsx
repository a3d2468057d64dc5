import { act, renderHook } from '@testing-library/react-native';

import { createSession } from '@test/create-session';

import { startController } from '../../session/controller';
import { SessionProvider } from '../../session/SessionProvider';
import { MAX_LAG_TICKS } from './display-clock';
import { useDisplayClock } from './use-display-clock';

const SAMPLES = new Float32Array(2);

it.each([
  ['an advance', 1, (session) => session.advanceTicks(10)],
  ['a reset', 1, (session) => session.resetPatient()],
  [
    'a new reference loop',
    1,
    (session) => session.setReferenceLoop({ pressure: SAMPLES, flow: SAMPLES, volume: SAMPLES }),
  ],
  ['a setting change', 0, (session) => session.applySettings({ peepCmH2O: 8 })],
])('after %s the draw count is %i', (_, expectedCount, runCommand) => {
  const session = createSession();
  const draw = jest.fn();
  renderHook(() => useDisplayClock(draw), { wrapper: (props) => <SessionProvider session={session} {...props} /> });
  draw.mockClear();

  act(() => void runCommand(session));

  expect(draw).toHaveBeenCalledTimes(expectedCount);
});

it('catches up in the first frame after dropped frames', () => {
  jest.useFakeTimers();
  const session = createSession();
  const stopController = startController(session);
  const { result } = renderHook(() => useDisplayClock(() => {}), {
    wrapper: (props) => <SessionProvider session={session} {...props} />,
  });
  act(() => jest.advanceTimersByTime(50));
  act(() => [25, 25, 25, 25].forEach((tickCount) => session.advanceTicks(tickCount)));

  act(() => jest.advanceTimersToNextTimer());

  expect(result.current.get()).toBe(100 - MAX_LAG_TICKS);
  act(() => stopController());
});
