import { getTopic, TOPICS } from '@/content/topics';

import { collectTopicText, findAbbreviations } from './topic-text';

const WORDS_PER_MINUTE = 200;
/** A unit, a mnemonic that its article expands, and parts of manufacturers' mode names. */
const EXEMPT_WORDS = ['cmH₂O', 'DOPES', 'VC', 'PC', 'AC', 'APV', 'SPN', 'SPONT', 'AutoFlow'];

describe.each(TOPICS)('$id', (topic) => {
  const text = collectTopicText(topic);

  it('takes two to three minutes to read', () => {
    expect([2, 3]).toContain(Math.round(text.split(/\s+/).length / WORDS_PER_MINUTE));
  });

  it('spells out every abbreviation', () => {
    const explainedWords = [...findAbbreviations(topic).map(({ term }) => term), ...EXEMPT_WORDS];
    const abbreviations = text.split(/[^A-Za-z₂]+/).filter((word) => /[A-Z].*[A-Z]/.test(word));

    expect(abbreviations.filter((word) => !explainedWords.includes(word))).toEqual([]);
  });
});

it('does not list an abbreviation that is only part of another', () => {
  const terms = findAbbreviations(getTopic('low-vt-alarm')).map(({ term }) => term);

  expect(terms).toEqual(['EtCO₂', 'VTe']);
});
