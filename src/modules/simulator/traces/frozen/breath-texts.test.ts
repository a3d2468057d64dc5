import { getTopic } from '@/content/topics';

import { BREATH_TOPIC_ID, FINDING_TEXTS } from './breath-texts';

it.each([BREATH_TOPIC_ID, ...Object.values(FINDING_TEXTS).map(({ topicId }) => topicId)])(
  'links to the existing topic %s',
  (topicId) => {
    expect(getTopic(topicId).id).toBe(topicId);
  },
);
