import { fireEvent, screen } from '@testing-library/react-native';

import { createLinkScenario, getTopic } from '@/content/topics';
import { createSimulatorSession, SessionProvider } from '@/modules/simulator';
import { renderWithProviders } from '@test/render';

import { ArticleScreen } from './ArticleScreen';

const session = createSimulatorSession(createLinkScenario(getTopic('vcv')));

async function renderArticle(params) {
  const navigation = { popTo: jest.fn(), push: jest.fn() };
  await renderWithProviders(
    <SessionProvider session={session}>
      <ArticleScreen navigation={navigation} route={{ params }} />
    </SessionProvider>,
  );
  return navigation;
}

async function openInSimulator(topicId) {
  const navigation = await renderArticle({ topicId });
  fireEvent.press(screen.getByRole('button', { name: 'Open in simulator' }));
  return navigation;
}

it.each(['vcv', 'asynchrony'].map(getTopic))('shows every diagram of $id with its alternative text', async (topic) => {
  await renderArticle({ topicId: topic.id });

  for (const { diagram } of [topic, ...topic.sections].filter((part) => part.diagram)) {
    expect(screen.getByLabelText(diagram.altText)).toBeOnTheScreen();
  }
});

it('loads the linked patient and mode, and shows the Simulator tab', async () => {
  const navigation = await openInSimulator('psv');

  expect(session.getState().snapshot.scenario).toMatchObject({
    patient: { id: 'healthy-spontaneous' },
    settings: { mode: 'PSV' },
  });
  expect(navigation.popTo).toHaveBeenCalledWith('Home', { screen: 'Simulator' });
});

it.each([
  ['capnogram', { view: 'bedside' }],
  ['flow-volume-loop', { view: 'ventilator', panelTab: 'loops' }],
  ['vcv', { view: 'ventilator', panelTab: 'waveforms' }],
])('opens %s in its view', async (topicId, expected) => {
  await openInSimulator(topicId);

  expect(session.getState()).toMatchObject(expected);
});

it('applies the alarm limits and the complication of the link', async () => {
  await openInSimulator('high-pressure-alarm');

  expect(session.getState().snapshot).toMatchObject({
    scenario: { alarmLimits: { highPressureCmH2O: 30 } },
    untreatedComplication: 'tubeObstruction',
  });
});

it('hides "Open in simulator" in a tutorial', async () => {
  await renderArticle({ topicId: 'psv', isFromTutorial: true });

  expect(screen.queryByRole('button', { name: 'Open in simulator' })).toBeNull();
});

it('passes isFromTutorial on to a related topic', async () => {
  const navigation = await renderArticle({ topicId: 'psv', isFromTutorial: true });

  fireEvent.press(screen.getByRole('button', { name: /^Apnoea alarm/ }));

  expect(navigation.push).toHaveBeenCalledWith('Article', { topicId: 'apnoea-alarm', isFromTutorial: true });
});
