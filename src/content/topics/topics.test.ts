import { READOUT_EXPLANATIONS } from '@/content/readouts';
import { getModeSettingKeys, VENT_MODES } from '@/engine';
import { MMHG_PER_KPA } from '@/shared/format';

import { createLinkScenario, getTopic, TOPICS } from '.';
import { learnTopicSchema } from './schema';

const TOPIC_IDS = TOPICS.map(({ id }) => id);

it('has 27 topics with distinct ids', () => {
  expect(new Set(TOPIC_IDS).size).toBe(27);
});

it('rejects an unknown topicId', () => {
  expect(() => getTopic('hfov')).toThrow('Unknown topicId "hfov"');
});

it.each(VENT_MODES)('has a topic that opens %s', (mode) => {
  expect(createLinkScenario(getTopic(mode.toLowerCase())).settings.mode).toBe(mode);
});

it('gives the same pressure in mmHg and in kPa', () => {
  const text = JSON.stringify([TOPICS, READOUT_EXPLANATIONS]);
  const pairs = [...text.matchAll(/([\d–]+) mmHg \(([\d.–]+) kPa\)/g)];

  expect(pairs).toHaveLength(text.match(/\bkPa\b/g).length);
  for (const [, mmHg, kPa] of pairs) {
    expect(mmHg.replace(/\d+/g, (value) => (value / MMHG_PER_KPA).toFixed(1))).toBe(kPa);
  }
});

describe.each(TOPICS)('$id', (topic) => {
  it('matches the schema', () => {
    expect(learnTopicSchema.safeParse(topic).error).toBeUndefined();
  });

  it('relates only to other topics that exist', () => {
    expect(TOPIC_IDS.filter((id) => id !== topic.id)).toEqual(expect.arrayContaining(topic.relatedTopicIds));
  });

  it('overrides only settings of its mode', () => {
    const modeKeys = getModeSettingKeys(createLinkScenario(topic).settings);

    expect(modeKeys).toEqual(expect.arrayContaining(Object.keys(topic.linkSettings ?? {})));
  });
});
