import { TOPICS } from '@/content/topics';

import { READOUT_EXPLANATIONS } from '.';

describe.each(Object.entries(READOUT_EXPLANATIONS))('%s', (_metric, { description, topicId }) => {
  it('is explained in two sentences', () => {
    expect(description.match(/\.( |$)/g)).toHaveLength(2);
  });

  it('links to a topic that exists', () => {
    expect(TOPICS.map(({ id }) => id)).toContain(topicId);
  });
});

it.each(['fio2', 'spo2', 'etco2'])('states that a real patient settles more slowly in %s', (metric) => {
  expect(READOUT_EXPLANATIONS[metric].modelNote).toContain('A real patient takes much longer');
});
