import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { Platform, Text } from 'react-native';

import { Stepper } from './Stepper';

function RateStepper() {
  const [rateBpm, setRateBpm] = useState(10);
  return (
    <Stepper
      label="rate"
      valueText={`${rateBpm} /min`}
      canIncrease={rateBpm < 15}
      onStep={(direction) => setRateBpm(rateBpm + direction)}
    >
      <Text>{rateBpm}</Text>
    </Stepper>
  );
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

function advanceRepeats(repeatCount) {
  for (let index = 0; index < repeatCount; index++) act(() => jest.advanceTimersByTime(120));
}

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  render(<RateStepper />);
});
afterEach(() => jest.useRealTimers());

it.each([
  ['Increase rate', '11'],
  ['Decrease rate', '9'],
])('steps once for a tap on %s', (name, expectedText) => {
  fireEvent.press(getButton(name));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('repeats from the latest value while held, with haptic feedback for each step', () => {
  fireEvent(getButton('Increase rate'), 'longPress');
  advanceRepeats(3);

  expect(screen.getByText('14')).toBeOnTheScreen();
  expect(Platform.select({ ios: selectionAsync, android: performAndroidHapticsAsync })).toHaveBeenCalledTimes(4);
});

it('stops repeating on release', () => {
  fireEvent(getButton('Increase rate'), 'longPress');
  fireEvent(getButton('Increase rate'), 'pressOut');
  advanceRepeats(3);

  expect(screen.getByText('11')).toBeOnTheScreen();
});

it('does not resume a hold that ended at the limit', () => {
  fireEvent(getButton('Increase rate'), 'longPress');
  advanceRepeats(10);

  fireEvent.press(getButton('Decrease rate'));
  advanceRepeats(3);

  expect(screen.getByText('14')).toBeOnTheScreen();
});

it('exposes the new value on the pressed button', () => {
  fireEvent.press(getButton('Increase rate'));

  expect(getButton('Increase rate')).toHaveAccessibilityValue({ text: '11 /min' });
});
