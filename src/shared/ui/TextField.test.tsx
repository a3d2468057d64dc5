import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from './TextField';

it('shows and announces the error of a labelled input', () => {
  render(<TextField label="Name" value="ARDS" error="Name is too long" />);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('ARDS');
  expect(screen.getByRole('alert')).toHaveTextContent('Name is too long');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Name is too long');
});
