import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { getTutorial } from '@/content/tutorials';
import { createFakeStore } from '@test/fake-store';
import { renderApp, TEST_APP_VERSION } from '@test/render-app';
import { advanceSeconds, pressText, setWindowSize } from '@test/ui-actions';

const TUTORIAL = getTutorial('first-settings');
const [FIRST_STEP] = TUTORIAL.steps;

function queryPartialText(text) {
  return screen.queryByText(text, { exact: false });
}

async function openBriefing(prefs = {}) {
  const store = createFakeStore({ prefs: { disclaimerAcceptedVersion: TEST_APP_VERSION, ...prefs } });
  await renderApp({ store });
  await pressText('Tutorials');
  await pressText(/^Start · about/);
  return store;
}

async function beginAttempt(prefs = {}) {
  const store = await openBriefing(prefs);
  await pressText('Begin step 1');
  return store;
}

function solveFirstStep() {
  for (let count = 0; count < 25; count += 1) fireEvent.press(screen.getByLabelText('Decrease Tidal volume'));
}

async function skipStep() {
  await pressText('Check');
  advanceSeconds(30);
  await pressText(/ · 0 points$/);
}

async function skipEveryStep() {
  for (let count = 0; count < TUTORIAL.steps.length; count += 1) {
    await skipStep();
    await pressText(/^Continue to step|^See your score/);
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  setWindowSize(390, 844);
});

afterEach(() => jest.useRealTimers());

it('saves no attempt and uses no time during the briefing', async () => {
  const store = await openBriefing();
  advanceSeconds(30);
  expect(await store.listAttempts()).toEqual([]);

  await pressText('Begin step 1');

  expect(screen.getByLabelText('3:00 left')).toBeOnTheScreen();
});

it('waits visibly after an early Check, then passes', async () => {
  await beginAttempt();
  solveFirstStep();

  await pressText('Check');
  expect(screen.getByText('Checking')).toBeOnTheScreen();

  advanceSeconds(60);
  expect(await screen.findByText('10 of 10 points.')).toBeOnTheScreen();
});

it('replaces the targets of a skipped step with a notice of its solution', async () => {
  await beginAttempt();

  await skipStep();

  expect(screen.getByText('Solution applied')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/\. Target /)).toBeNull();
});

it('keeps the clock running when the first save fails', async () => {
  const store = await openBriefing();
  store.failNext('storageFull');

  await pressText('Begin step 1');
  expect(screen.getByText('Could not save — storage full')).toBeOnTheScreen();

  advanceSeconds(5);
  expect(screen.getByLabelText('2:55 left')).toBeOnTheScreen();
});

describe('hint', () => {
  it('keeps the full points if declined', async () => {
    await beginAttempt();

    await pressText('Hint');
    await pressText('Not yet');

    expect(queryPartialText(FIRST_STEP.hint)).toBeNull();
    expect(screen.queryByText('Half points')).toBeNull();
  });

  it('stops the clock while its confirmation is open', async () => {
    await beginAttempt();

    await pressText('Hint');
    advanceSeconds(5);

    expect(screen.getByLabelText('3:00 left')).toBeOnTheScreen();
  });

  it('requests confirmation only the first time', async () => {
    await beginAttempt();
    await pressText('Hint');
    await pressText('Show hint');
    await pressText('Task');

    await pressText('Hint');

    expect(queryPartialText(FIRST_STEP.hint)).toBeOnTheScreen();
  });

  it('is offered at the timeout, and restarts the clock', async () => {
    await beginAttempt();
    advanceSeconds(182);

    await pressText(/^Take the hint/);

    expect(queryPartialText(FIRST_STEP.hint)).toBeOnTheScreen();
    expect(screen.getByLabelText('3:00 left')).toBeOnTheScreen();
  });
});

describe('miss', () => {
  it('names the missed value and its direction', async () => {
    await beginAttempt();

    await pressText('Check');

    expect(await screen.findByText('VTe 800 mL is too high. Aim for 420–560 mL.')).toBeOnTheScreen();
  });

  it('keeps the clock stopped while its feedback is closed', async () => {
    await beginAttempt();
    await pressText('Check');

    fireEvent.press(await screen.findByLabelText('Close'));
    advanceSeconds(10);
    await pressText('Show feedback');

    expect(await screen.findByText('Not there yet')).toBeOnTheScreen();
    expect(screen.getByLabelText('3:00 left')).toBeOnTheScreen();
  });

  it('shows and applies the solution on Next step', async () => {
    await beginAttempt();

    await skipStep();

    expect(screen.getByText('was 800 mL')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tidal volume 500 mL')).toBeOnTheScreen();
  });
});

it('shows a CO₂ target in the preferred unit', async () => {
  await beginAttempt({ co2Unit: 'kPa' });

  await skipStep();
  await pressText('Continue to step 2');

  expect(screen.getByLabelText(/^EtCO₂ .* Target 4.3–5.6 kPa$/)).toBeOnTheScreen();
});

it('keeps the card collapsed after a rotation', async () => {
  await beginAttempt();
  await pressText('Step 1.');

  setWindowSize(844, 390);

  expect(queryPartialText(FIRST_STEP.instruction)).toBeNull();
  expect(screen.getByText('Check')).toBeOnTheScreen();
});

describe('leaving', () => {
  it('requests confirmation on the hardware back button, with the clock stopped', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await beginAttempt();

    act(() => void addBackListener.mock.lastCall[1]());
    advanceSeconds(10);

    expect(screen.getByText('Leave this tutorial?')).toBeOnTheScreen();
    expect(screen.getByLabelText('3:00 left')).toBeOnTheScreen();
  });

  it('requests confirmation when the native stack cancels a back swipe', async () => {
    await beginAttempt();
    const [nativeScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });

    act(() => nativeScreen.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }));

    expect(await screen.findByText('Leave this tutorial?')).toBeOnTheScreen();
  });

  it('stores the attempt as abandoned', async () => {
    const store = await beginAttempt();

    fireEvent.press(screen.getByLabelText('Leave tutorial'));
    await pressText('Leave');

    expect(screen.queryByText('Check')).toBeNull();
    expect(await store.listAttempts()).toMatchObject([{ status: 'abandoned' }]);
  });
});

describe('end screen', () => {
  it('starts a separate attempt from the start settings on Retry', async () => {
    const store = await beginAttempt();
    await skipEveryStep();

    await pressText('Retry');

    expect(screen.getByLabelText('Tidal volume 800 mL')).toBeOnTheScreen();
    expect(await store.listAttempts()).toMatchObject([{ status: 'inProgress' }, { status: 'completed' }]);
  });

  it('opens its topic with "Open in simulator"', async () => {
    await beginAttempt();
    await skipEveryStep();

    await pressText('Read the topic');

    expect(screen.getByText('Open in simulator')).toBeOnTheScreen();
  });

  it('opens the briefing of the next tutorial', async () => {
    await beginAttempt();
    await skipEveryStep();

    await pressText('Next tutorial');

    expect(screen.getByText(getTutorial('pressure-control').caseSummary)).toBeOnTheScreen();
  });
});
