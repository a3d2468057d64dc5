import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PanelTabs } from './PanelTabs';

const OPTIONS = [
  { value: 'waveforms', label: 'Waveforms' },
  { value: 'loops', label: 'Loops' },
];

it('marks only the tab of `value` as selected', () => {
  render(<PanelTabs options={OPTIONS} value="loops" onChange={jest.fn()} />);

  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Loops');
});

it('reports the value of a tapped tab', () => {
  const onChange = jest.fn();
  render(<PanelTabs options={OPTIONS} value="loops" onChange={onChange} />);

  fireEvent.press(screen.getByRole('tab', { name: 'Waveforms' }));

  expect(onChange).toHaveBeenCalledWith('waveforms');
});

it('names the role in the accessibility value on iOS only', () => {
  render(<PanelTabs options={OPTIONS} value="loops" onChange={jest.fn()} />);

  const { accessibilityValue } = screen.getByRole('tab', { name: 'Loops' }).props;

  expect(accessibilityValue.text).toBe(Platform.select({ ios: 'tab' }));
});
