import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { SwipeToDeleteRow } from './SwipeToDeleteRow';

it('calls onDelete once the swipe has completed', () => {
  const onDelete = jest.fn();
  render(
    <SwipeToDeleteRow onDelete={onDelete}>
      <Text>ARDS low VT</Text>
    </SwipeToDeleteRow>,
  );

  fireEvent(screen.getByText('ARDS low VT'), 'swipeableOpen');

  expect(onDelete).toHaveBeenCalledTimes(1);
});
