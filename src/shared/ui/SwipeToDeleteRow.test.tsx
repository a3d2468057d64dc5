import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Button } from './Button';
import { SwipeToDeleteRow } from './SwipeToDeleteRow';

it.each([
  { events: ['swipeableOpenStartDrag'], expectedDeleteCount: 0, expectedPressCount: 0 },
  { events: ['swipeableOpenStartDrag', 'swipeableClose'], expectedDeleteCount: 0, expectedPressCount: 1 },
  { events: ['swipeableOpenStartDrag', 'swipeableOpen'], expectedDeleteCount: 1, expectedPressCount: 1 },
])(
  'after $events reports $expectedDeleteCount deletion and accepts $expectedPressCount press',
  async ({ events, expectedDeleteCount, expectedPressCount }) => {
    const onDelete = jest.fn();
    const onPress = jest.fn();
    render(
      <SwipeToDeleteRow onDelete={onDelete}>
        <Button label="Load" onPress={onPress} />
      </SwipeToDeleteRow>,
    );

    for (const eventName of events) fireEvent(screen.UNSAFE_getByType(ReanimatedSwipeable), eventName);
    await userEvent.press(screen.getByRole('button', { name: 'Load' }));

    expect(onDelete).toHaveBeenCalledTimes(expectedDeleteCount);
    expect(onPress).toHaveBeenCalledTimes(expectedPressCount);
  },
);
