import { act, fireEvent, screen } from '@testing-library/react-native';

import { createSession } from '@test/create-session';
import { renderWithSession } from '@test/render-session';

import { useSession, useSessionState } from '../session/SessionProvider';
import { SettingsCard } from './SettingsCard';

function SessionSettingsCard({ layout }) {
  const { patient, settings } = useSessionState((state) => state.snapshot.scenario);
  return <SettingsCard patient={patient} settings={settings} layout={layout} onChange={useSession().applySettings} />;
}

async function renderCard({ patientId, settings, layout } = {}) {
  const session = createSession(patientId, settings);
  await renderWithSession(<SessionSettingsCard layout={layout} />, { session });
  return { session, getSettings: () => session.getState().snapshot.scenario.settings };
}

function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
}

function fireSliderEventAtMaximum(eventName) {
  const slider = screen.getByTestId('setting-slider', { includeHiddenElements: true });
  act(() => slider.props[eventName]({ nativeEvent: { value: slider.props.maximumValue } }));
  return slider;
}

it('replaces tidal volume with inspiratory pressure in PCV', async () => {
  await renderCard();

  pressControl('radio', 'PCV');

  expect(screen.queryByRole('tab', { name: /Tidal volume/ })).toBeNull();
  expect(screen.getByRole('tab', { name: 'Inspiratory pressure 11 cmH₂O' })).toBeSelected();
});

it('has a tile for each of the eight SIMV settings', async () => {
  await renderCard({ settings: { mode: 'SIMV' } });

  expect(screen.getAllByRole('tab')).toHaveLength(8);
});

it('changes the mode from its tile in the shortest layout', async () => {
  await renderCard({ layout: 'tileRowWithMode' });

  pressControl('tab', 'Mode VCV');
  pressControl('radio', 'PCV');

  expect(screen.getByRole('tab', { name: 'Mode PCV' })).toBeSelected();
});

it('changes the mandatory breath type of SIMV', async () => {
  const { getSettings } = await renderCard({ settings: { mode: 'SIMV' } });

  pressControl('tab', 'Mandatory breath type Volume');
  pressControl('radio', 'Pressure control');

  expect(getSettings().simvMandatoryType).toBe('pressure');
});

it('has a slider for each setting in the rows layout', async () => {
  await renderCard({ layout: 'rows' });

  expect(screen.getAllByRole('adjustable')).toHaveLength(6);
});

it('steps to an exact decimal', async () => {
  const { getSettings } = await renderCard();

  pressControl('tab', /Inspiratory time/);
  pressControl('button', 'Decrease Inspiratory time');

  expect(getSettings().inspTimeS).toBe(1.1);
});

it('uses the step and the maximum of the child', async () => {
  const { getSettings } = await renderCard({
    patientId: 'child-bronchiolitis',
    settings: { mode: 'VCV', tidalVolumeMl: 295 },
  });

  pressControl('button', 'Increase Tidal volume');

  expect(getSettings().tidalVolumeMl).toBe(300);
  expect(screen.getByRole('button', { name: 'Increase Tidal volume' })).toBeDisabled();
});

it('previews a drag without applying it', async () => {
  const { getSettings } = await renderCard();

  fireSliderEventAtMaximum('onRNCSliderValueChange');

  expect(screen.getByText('14.3 mL/kg ideal weight')).toBeOnTheScreen();
  expect(getSettings().tidalVolumeMl).toBe(500);
});

it('applies the value on release', async () => {
  const { getSettings } = await renderCard();

  fireSliderEventAtMaximum('onRNCSliderSlidingComplete');

  expect(getSettings().tidalVolumeMl).toBe(1000);
});

it('is adjustable by a screen reader', async () => {
  await renderCard();
  const slider = screen.getByRole('adjustable', { name: 'Tidal volume' });

  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(slider).toHaveAccessibilityValue({ text: '490 mL, 7.0 mL/kg ideal weight' });
});

it('warns of an inverse ratio and applies it', async () => {
  const { getSettings } = await renderCard({ settings: { rateBpm: 15 } });
  pressControl('tab', /Inspiratory time/);

  fireSliderEventAtMaximum('onRNCSliderSlidingComplete');

  expect(screen.getByText('Inverse I:E 3.0:1 can trap gas')).toBeOnTheScreen();
  expect(getSettings().inspTimeS).toBe(3);
});

describe('after a rejected release', () => {
  let session;
  let draggedSlider;
  let previousPosition;

  beforeEach(async () => {
    ({ session } = await renderCard({ settings: { rateBpm: 30, inspTimeS: 0.8 } }));
    pressControl('tab', /Inspiratory time/);
    draggedSlider = fireSliderEventAtMaximum('onRNCSliderValueChange');
    previousPosition = screen.getByRole('adjustable').props['aria-valuenow'];
    fireSliderEventAtMaximum('onRNCSliderSlidingComplete');
  });

  it('gives the reason and keeps the previous value', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('No time to breathe out: at rate 30, Ti must be under 2 s.');
    expect(screen.getByRole('tab', { name: 'Inspiratory time 0.8 s' })).toBeOnTheScreen();
  });

  it('remounts the native slider at the previous value', () => {
    const slider = screen.getByTestId('setting-slider', { includeHiddenElements: true });

    expect(slider === draggedSlider).toBe(false);
    expect(slider.props.value).toBe(previousPosition);
  });

  it('removes the reason when the settings change', () => {
    act(() => session.resetPatient());

    expect(screen.queryByRole('alert')).toBeNull();
  });
});
