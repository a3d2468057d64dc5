import { fireEvent, render, screen, within } from '@testing-library/react-native';

import { getPatient } from '@/content/patients';

import { PatientList } from './PatientList';

function renderList() {
  const onSelect = jest.fn();
  render(<PatientList currentPatientId="ards" onSelect={onSelect} />);
  return onSelect;
}

it('lists all 11 patients', () => {
  renderList();

  expect(screen.getAllByRole('button')).toHaveLength(11);
});

it.each([
  [/^Obesity/, ['Adult · 135 kg', 'No spontaneous breaths', '33', 'mL/cmH₂O', '14', 'cmH₂O/L/s']],
  [/^COPD/, ['Breathes spontaneously', /trapped gas/]],
  [/^Child/, [/^Child · \d+ kg$/]],
])('shows the profile of %s', (name, expectedTexts) => {
  renderList();

  const card = within(screen.getByRole('button', { name }));

  for (const expectedText of expectedTexts) expect(card.getByText(expectedText)).toBeOnTheScreen();
});

it('marks only the current patient', () => {
  renderList();

  expect(screen.getByRole('button', { name: /current patient/ })).toHaveTextContent(/^ARDS/);
});

it('passes the tapped profile to onSelect', () => {
  const onSelect = renderList();

  fireEvent.press(screen.getByRole('button', { name: /^Obesity/ }));

  expect(onSelect).toHaveBeenCalledWith(getPatient('obesity'));
});
