import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { COMPLICATION_TYPES } from '@/engine';
import { COMPLICATIONS } from '@/content/complications';
import { createSession } from '@test/create-session';
import { renderWithSession } from '@test/render-session';
import { advanceSession, pressButton } from '@test/ui-actions';

import { ToolSheets } from './ToolSheets';
import { ToolsSlot } from './ToolsSlot';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderTools(session = createSession(), isTutorial = false) {
  session.setRunning(true);
  session.setToolsPage('menu');
  return renderWithSession(
    <>
      <ToolsSlot isTutorial={isTutorial}>{null}</ToolsSlot>
      <ToolSheets isTutorial={isTutorial} />
    </>,
    { session },
  );
}

/** Also waits for one sheet to close and the next to open. */
async function pressAndSettle(name: string | RegExp) {
  pressButton(name);
  for (let index = 0; index < 3; index += 1) await act(() => jest.advanceTimersByTimeAsync(500));
}

describe('holds', () => {
  it('passes through waiting and holding to a result', async () => {
    const { session } = await renderTools();

    await pressAndSettle('Inspiratory hold');
    expect(screen.getByText('Waiting for a full breath')).toBeOnTheScreen();
    while (session.getState().snapshot.holdStatus?.stage === 'waiting') advanceSession(session, 1);
    expect(screen.getByText('Holding for 2 seconds')).toBeOnTheScreen();
    advanceSession(session, 2);

    expect(screen.getByLabelText(/^Static compliance 50 mL\/cmH₂O.*500 ÷ 10\.0$/)).toBeOnTheScreen();
  });

  it('keeps a result, with its age, after the settings change', async () => {
    const session = createSession();
    session.requestHold('expiratory');
    session.advanceTicks(4000);
    session.applySettings({ peepCmH2O: 8 });
    await renderTools(session);

    await pressAndSettle('Expiratory hold, Total 5.0');

    expect(screen.getByText('30 s ago, on earlier settings')).toBeOnTheScreen();
  });

  it('marks a hold with effort as unreliable', async () => {
    const { session } = await renderTools(createSession('septic-shock-pneumonia'));

    await pressAndSettle('Inspiratory hold');
    advanceSession(session, 6);

    expect(screen.getByText('Unreliable: patient effort')).toBeOnTheScreen();
  });

  it('explains why an open circuit cannot be held', async () => {
    const session = createSession();
    session.startComplication('disconnection');
    session.advanceTicks(100);
    await renderTools(session);

    await pressAndSettle('Inspiratory hold');

    expect(screen.getByText('Nothing to hold')).toBeOnTheScreen();
  });
});

it('shows a new blood gas beside the previous one', async () => {
  const { session } = await renderTools();
  await pressAndSettle('Blood gas');
  act(() => void session.applySettings({ rateBpm: 8 }));
  advanceSession(session, 180);

  await pressAndSettle('Take a new sample');

  expect(screen.getByText(/^Acute respiratory acidosis\. No hypoxaemia/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^PaCO₂\. Result 6\d, high\. Previous 4\d\. 35–45 mmHg$/)).toBeOnTheScreen();
});

it('flags an injurious plateau', async () => {
  await renderTools(createSession('ards', { tidalVolumeMl: 700 }));

  await pressAndSettle('Lung protection');

  expect(screen.getByLabelText(/^Pplat \d+\. High\. Aim 30 cmH₂O or less/)).toBeOnTheScreen();
});

it('switches the effort overlay on', async () => {
  const { session } = await renderTools();

  fireEvent.press(screen.getByRole('switch', { name: 'Effort overlay', checked: false }));

  expect(session.getState().isEffortOverlayVisible).toBe(true);
});

it('offers no skip while frozen', async () => {
  const session = createSession();
  session.setFrozen(true);
  await renderTools(session);

  expect(screen.getByRole('button', { name: 'Skip 2 minutes' })).toBeDisabled();
});

it('closes on the back button, which only Android has', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const { session } = await renderTools();

  act(() => addListener.mock.calls.forEach(([, listener]) => (listener as () => void)()));

  expect(session.getState().toolsPage).toBe(Platform.OS === 'android' ? null : 'menu');
});

describe('complications', () => {
  it('explains a wrong treatment and leaves the complication', async () => {
    const { session } = await renderTools();
    await pressAndSettle('Complications');
    await pressAndSettle('Start blocked tube');
    await pressAndSettle('Examine & treat');

    await pressAndSettle('Give a bronchodilator');

    expect(screen.getByRole('alert')).toHaveTextContent(/Tight airways are not the problem/);
    expect(session.getState()).toMatchObject({
      wrongTreatmentCount: 1,
      snapshot: { untreatedComplication: 'tubeObstruction' },
    });
  });

  it('debriefs with the learner’s own numbers', async () => {
    const session = createSession();
    session.startComplication('tubeObstruction');
    session.advanceTicks(6000);
    await renderTools(session);
    await pressAndSettle('Examine & treat');
    await pressAndSettle('Suction the tube');
    advanceSession(session, 30);

    await pressAndSettle('Debrief');

    expect(screen.getByLabelText('PIP. Before 19. During 44. Now 19. cmH₂O')).toBeOnTheScreen();
  });

  it.each(COMPLICATION_TYPES)('names a hidden %s in no text or label', async (type) => {
    const session = createSession();
    session.startComplication(type);
    session.requestHold('inspiratory');
    session.advanceTicks(3000);
    session.takeBloodGas();
    await renderTools(session);
    const namePattern = new RegExp(`${COMPLICATIONS[type].name}|leak`, 'i');

    for (const tool of [/^Complications/, /^Examine/, /^Blood gas/, /^Lung protection/, /^Inspiratory hold/]) {
      await pressAndSettle(tool);
      expect([...screen.queryAllByText(namePattern), ...screen.queryAllByLabelText(namePattern)]).toHaveLength(0);
      await pressAndSettle(/^(Close|All tools)$/);
    }
  });
});

describe('in a tutorial', () => {
  it('offers only measuring, examining and treating', async () => {
    await renderTools(createSession(), true);

    expect(screen.queryByRole('button', { name: /Complications|Skip|Compare/ })).toBeNull();
    expect(screen.getByRole('switch', { name: 'Effort overlay' })).toBeOnTheScreen();
  });

  it('confirms the right treatment without a debrief', async () => {
    const session = createSession();
    session.startComplication('cuffLeak');
    await renderTools(session, true);
    await pressAndSettle('Examine & treat');

    await pressAndSettle('Inflate the cuff');

    expect(screen.getByText('Cuff inflated')).toBeOnTheScreen();
    expect(screen.queryByText('Debrief')).toBeNull();
  });
});
