import { renderHook, waitFor } from '@testing-library/react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, makeMutable, useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { isolateWorklet } from './isolate-worklet';

function doubleOnJsThread(value: number) {
  return value * 2;
}

function doubleInWorklet(value: number) {
  'worklet';
  return value * 2;
}

function createReader(source: { count: number }) {
  return () => {
    'worklet';
    return source.count;
  };
}

describe('isolateWorklet', () => {
  it("runs a worklet that calls the app's and a library's worklets", () => {
    const maximum = 5;
    function computeClampedDouble(value: number) {
      'worklet';
      return clamp(doubleInWorklet(value), 0, maximum);
    }

    expect([2, 3].map(isolateWorklet(computeClampedDouble))).toEqual([4, 5]);
  });

  it('keeps the identity of a shared value', () => {
    const count = makeMutable(1);
    function incrementCount() {
      'worklet';
      count.set(count.get() + 1);
    }

    isolateWorklet(incrementCount)();

    expect(count.get()).toBe(2);
  });

  it('copies a captured object, so a later mutation is not visible', () => {
    const source = { count: 1 };
    const readCount = isolateWorklet(createReader(source));

    source.count = 2;

    expect(readCount()).toBe(1);
  });

  it('rejects a captured class instance', () => {
    class Counter {
      count = 1;
    }

    expect(() => isolateWorklet(createReader(new Counter()))).toThrow('captures source, an instance of Counter');
  });

  it('rejects a function that is not a worklet', () => {
    expect(() => isolateWorklet(doubleOnJsThread)).toThrow('doubleOnJsThread is not a worklet');
  });

  it('delivers a call made through scheduleOnRN', async () => {
    const onChange = jest.fn();
    function reportChange() {
      'worklet';
      scheduleOnRN(onChange, 7);
    }

    isolateWorklet(reportChange)();

    await waitFor(() => expect(onChange).toHaveBeenCalledWith(7));
  });
});

describe('the Jest setup', () => {
  it('fails a Reanimated hook whose worklet calls a non-worklet', () => {
    expect(() => renderHook(() => useDerivedValue(() => doubleOnJsThread(1)))).toThrow(
      'calls the non-worklet function doubleOnJsThread',
    );
  });

  it('fails a Reanimated hook whose callback is not a worklet', () => {
    expect(() => renderHook(() => useDerivedValue(Date.now))).toThrow('is not a worklet');
  });

  it('fails a gesture callback that calls a non-worklet', () => {
    const { handlers } = Gesture.Pan().onUpdate((event) => doubleOnJsThread(event.x));

    expect(() => handlers.onUpdate!({ x: 1 } as never)).toThrow('calls the non-worklet function doubleOnJsThread');
  });

  it('leaves a gesture with runOnJS on the JS thread', () => {
    const { handlers } = Gesture.Pan()
      .onUpdate((event) => doubleOnJsThread(event.x))
      .runOnJS(true);

    expect(handlers.onUpdate!({ x: 1 } as never)).toBe(2);
  });
});
