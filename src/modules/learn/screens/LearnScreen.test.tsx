import { act, fireEvent, screen } from '@testing-library/react-native';

import { getTopic } from '@/content/topics';
import { renderWithSession } from '@test/render-session';
import { pressButton } from '@test/ui-actions';

import { loadTopicLink } from '../topic-link';
import { LearnScreen } from './LearnScreen';

const LINKED_TOPIC = getTopic('psv');
const FIRST_ACTION = LINKED_TOPIC.trySteps[0].action;

async function renderLearn() {
  const result = await renderWithSession(<LearnScreen />);
  await screen.findByText('Modes');
  return result;
}

async function renderWithLinkedTopic() {
  const { session } = await renderLearn();
  await act(async () => loadTopicLink(session, LINKED_TOPIC));
  return session;
}

function enterQuery(query) {
  fireEvent.changeText(screen.getByLabelText('Search topics'), query);
}

it('opens the article of a search result', async () => {
  const { navigationRef } = await renderLearn();

  enterQuery('apnea');
  pressButton(/^Apnoea alarm/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Article', params: { topicId: 'apnoea-alarm' } });
});

it('returns from no results to the groups', async () => {
  await renderLearn();
  enterQuery('xylophone');

  pressButton('Show all topics');

  expect(screen.getByRole('heading', { name: 'Modes' })).toBeOnTheScreen();
});

it('shows the steps of the topic that the simulator is running', async () => {
  await renderWithLinkedTopic();

  expect(screen.getByText(FIRST_ACTION)).toBeOnTheScreen();
});

it('removes the steps when the patient is reset', async () => {
  const session = await renderWithLinkedTopic();

  await act(async () => session.resetPatient());

  expect(screen.queryByText(FIRST_ACTION)).toBeNull();
});

it('removes the steps on request', async () => {
  await renderWithLinkedTopic();

  pressButton('Hide these steps');

  expect(screen.queryByText(FIRST_ACTION)).toBeNull();
});
