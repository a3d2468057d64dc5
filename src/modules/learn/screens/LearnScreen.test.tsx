import { act, fireEvent, screen } from '@testing-library/react-native';

import { createLinkScenario, getTopic } from '@/content/topics';
import { createSimulatorSession, SessionProvider } from '@/modules/simulator';
import { renderWithProviders } from '@test/render';

import { loadTopicLink } from '../topic-link';
import { LearnScreen } from './LearnScreen';

const LINKED_TOPIC = getTopic('psv');
const FIRST_ACTION = LINKED_TOPIC.trySteps[0].action;

async function renderLearn() {
  const session = createSimulatorSession(createLinkScenario(getTopic('vcv')));
  const { navigationRef } = await renderWithProviders(
    <SessionProvider session={session}>
      <LearnScreen />
    </SessionProvider>,
  );
  return { session, navigationRef };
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
  fireEvent.press(screen.getByRole('button', { name: /^Apnoea alarm/ }));

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Article', params: { topicId: 'apnoea-alarm' } });
});

it('returns from no results to the groups', async () => {
  await renderLearn();
  enterQuery('xylophone');

  fireEvent.press(screen.getByRole('button', { name: 'Show all topics' }));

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

  fireEvent.press(screen.getByRole('button', { name: 'Hide these steps' }));

  expect(screen.queryByText(FIRST_ACTION)).toBeNull();
});
