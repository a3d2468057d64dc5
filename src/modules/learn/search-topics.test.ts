import { searchTopics } from './search-topics';

const findBestIds = (query) => searchTopics(query).bestMatches.map(({ id }) => id);

it.each([
  ['apnea', 'apnoea-alarm'],
  ['  APNOEA ', 'apnoea-alarm'],
  ['apno', 'apnoea-alarm'],
  ['autopeep', 'auto-peep'],
  ['auto peep', 'auto-peep'],
  ['Auto-PEEP?', 'auto-peep'],
  ['CO2', 'ventilation-and-co2'],
  ['CO₂', 'ventilation-and-co2'],
  ['spo2', 'low-spo2-alarm'],
  ['psv', 'psv'],
  ['p-v loop', 'pressure-volume-loop'],
  ['loops', 'pressure-volume-loop'],
  ['support pressure', 'psv'],
  ['synchronized', 'simv'],
  ['esophageal', 'capnogram'],
  ['pneumothorax', 'sudden-deterioration'],
  ['c02', 'ventilation-and-co2'],
  ['CO 2', 'ventilation-and-co2'],
  ['low Sp02', 'low-spo2-alarm'],
  ['deadspace', 'ventilation-and-co2'],
  ['What is auto-PEEP?', 'auto-peep'],
  ['what’s a plateau', 'peak-and-plateau'],
  ['an', 'breath-phases'],
  ['apneic', 'apnoea-alarm'],
  ['asthmatic', 'auto-peep'],
  ['disconnected', 'disconnect-alarm'],
  ['volume controlled', 'vcv'],
])('ranks first for %j the topic %s', (query, topicId) => {
  expect(findBestIds(query)[0]).toBe(topicId);
});

it('finds both sides of "vs"', () => {
  expect(findBestIds('VCV vs PCV')).toEqual(['vcv', 'pcv']);
});

it('finds a word that is only in the text, without its accent', () => {
  const { bestMatches, mentions } = searchTopics('drager');

  expect(bestMatches).toEqual([]);
  expect(mentions.map(({ id }) => id)).toEqual(['vcv', 'pcv', 'prvc', 'simv', 'psv', 'aprv']);
});

it('lists a topic once', () => {
  const { bestMatches, mentions } = searchTopics('pressure');

  expect(new Set([...bestMatches, ...mentions]).size).toBe(bestMatches.length + mentions.length);
});

it.each(['xylophone', 'peep xylophone', 'ressure', '(*', '🙂'])('finds nothing for %j', (query) => {
  expect(searchTopics(query)).toEqual({ bestMatches: [], mentions: [] });
});
