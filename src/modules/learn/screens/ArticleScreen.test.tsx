import { screen } from '@testing-library/react-native';

import { getTopic } from '@/content/topics';
import { renderWithSession } from '@test/render-session';
import { pressButton } from '@test/ui-actions';

import { ArticleScreen } from './ArticleScreen';

async function renderArticle(params) {
  const push = jest.fn();
  const navigation = { popTo: jest.fn(), push, isFocused: () => push.mock.calls.length === 0 };
  const { session } = await renderWithSession(<ArticleScreen navigation={navigation} route={{ params }} />);
  await screen.findByText('Read next');
  return { navigation, session };
}

async function openInSimulator(topicId) {
  const result = await renderArticle({ topicId });
  pressButton('Open in simulator');
  return result;
}

it.each(['vcv', 'asynchrony'].map(getTopic))('shows every diagram of $id with its alternative text', async (topic) => {
  await renderArticle({ topicId: topic.id });

  for (const { diagram } of [topic, ...topic.sections].filter((part) => part.diagram)) {
    expect(screen.getByLabelText(diagram.altText)).toBeOnTheScreen();
  }
});

it('loads the linked patient and mode, and shows the Simulator tab', async () => {
  const { navigation, session } = await openInSimulator('psv');

  expect(session.getState().snapshot.scenario).toMatchObject({
    patient: { id: 'healthy-spontaneous' },
    settings: { mode: 'PSV' },
  });
  expect(navigation.popTo).toHaveBeenCalledWith('Home', { screen: 'Simulator' });
});

it.each([
  ['capnogram', 'ventilator', { view: 'bedside' }],
  ['flow-volume-loop', 'bedside', { view: 'ventilator', panelTab: 'loops' }],
  ['vcv', 'bedside', { view: 'ventilator', panelTab: 'waveforms' }],
])('opens %s in its own view, from the %s view', async (topicId, previousView, expected) => {
  const { session } = await renderArticle({ topicId });
  session.setView(previousView);
  session.setPanelTab('trends');

  pressButton('Open in simulator');

  expect(session.getState()).toMatchObject(expected);
});

it('applies the alarm limits and the complication of the link', async () => {
  const { session } = await openInSimulator('high-pressure-alarm');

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
  const { navigation } = await renderArticle({ topicId: 'psv', isFromTutorial: true });

  pressButton(/^Apnoea alarm/);

  expect(navigation.push).toHaveBeenCalledWith('Article', { topicId: 'apnoea-alarm', isFromTutorial: true });
});

it('opens a related topic once on a double tap', async () => {
  const { navigation } = await renderArticle({ topicId: 'psv' });

  pressButton(/^Apnoea alarm/);
  pressButton(/^Apnoea alarm/);

  expect(navigation.push).toHaveBeenCalledTimes(1);
});
