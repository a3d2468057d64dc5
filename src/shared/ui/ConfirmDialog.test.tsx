import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { ConfirmDialog } from './ConfirmDialog';

function renderDialog() {
  const props = {
    title: 'Clear progress?',
    message: 'This is permanent.',
    confirmLabel: 'Clear',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
  render(<ConfirmDialog isOpen {...props} />);
  return props;
}

it.each([
  ['Cancel', () => fireEvent.press(screen.getByRole('button', { name: 'Cancel' }))],
  ['the Android back button', () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')],
])('cancels without confirming on %s', (_name, triggerCancel) => {
  const { onConfirm, onCancel } = renderDialog();

  triggerCancel();

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

it('confirms once when a second tap arrives during the exit motion', () => {
  const props = renderDialog();
  const confirmButton = screen.getByRole('button', { name: 'Clear' });

  fireEvent.press(confirmButton);
  screen.rerender(<ConfirmDialog isOpen={false} {...props} />);
  fireEvent.press(confirmButton);

  expect(props.onConfirm).toHaveBeenCalledTimes(1);
});
