import { render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, TextInput } from 'react-native';

import { TextField } from './TextField';

it('shows and announces the error of a labelled input', () => {
  render(<TextField label="Name" value="ARDS" error="Name is too long" />);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('ARDS');
  expect(screen.getByRole('alert')).toHaveTextContent('Name is too long');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Name is too long', {
    queue: true,
  });
});

it('implements autoFocus with a deferred focus command', async () => {
  render(<TextField label="Name" autoFocus />);

  expect(screen.getByLabelText('Name')).not.toHaveProp('autoFocus');
  expect(TextInput.prototype.focus).not.toHaveBeenCalled();
  await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1));
});
