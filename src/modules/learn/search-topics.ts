import { TOPIC_GROUP_TITLES, TOPICS, type LearnTopic } from '@/content/topics';

import { collectTopicText } from './topic-text';

export type SearchResults = {
  /** Topics about the query: title matches first, then summary and keyword matches. */
  bestMatches: LearnTopic[];
  /** The other topics whose text contains the query. */
  mentions: LearnTopic[];
};

/** Each field is the output of `createSearchText`, and includes the one before it. */
type IndexEntry = { topic: LearnTopic; title: string; subject: string; fullText: string };

/** The pieces of one word of the query, between its punctuation. */
type Term = readonly string[];

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const PUNCTUATION = /[^a-z0-9\s]+/g;
const ALTERNATIVE_SEPARATOR = /\s(?:vs\.?|versus|or)(?:\s|$)/;
const STOP_WORD = /^(an?|and|are|do|does|for|how|i|in|is|my|of|on|the|to|whats?|when|why|with)$/;
const WORD_WITH_SUFFIX = /\b([a-z]{4,}?)(l?ed|ing|t?ic)\b/g;

/** Built by the first search, to keep it out of app start-up. */
let searchIndex: IndexEntry[] | undefined;

/**
 * A topic matches if every term of `query` starts one of its words, ignoring case, punctuation and subscripts. Each
 * side of "vs" or "or" is a search of its own.
 */
export function searchTopics(query: string): SearchResults {
  const results = normalizeQuery(query).split(ALTERNATIVE_SEPARATOR).map(searchPhrase);
  const bestMatches = [...new Set(results.flatMap((result) => result.bestMatches))];
  const mentions = [...new Set(results.flatMap((result) => result.mentions))];
  return { bestMatches, mentions: mentions.filter((topic) => !bestMatches.includes(topic)) };
}

/** Word endings are dropped only if no topic is about `phrase` as typed, because a stem also starts unrelated words. */
function searchPhrase(phrase: string): SearchResults {
  const results = matchTerms(parseTerms(phrase));
  return results.bestMatches.length > 0 ? results : matchTerms(parseTerms(phrase.replace(WORD_WITH_SUFFIX, '$1')));
}

/** The two lists overlap, and can repeat a topic. */
function matchTerms(terms: readonly Term[]): SearchResults {
  if (terms.length === 0) return { bestMatches: [], mentions: [] };
  const entries = (searchIndex ??= TOPICS.map(createIndexEntry));
  const findMatches = (field: Exclude<keyof IndexEntry, 'topic'>): LearnTopic[] =>
    entries.filter((entry) => terms.every((term) => containsTerm(entry[field], term))).map(({ topic }) => topic);
  return { bestMatches: [...findMatches('title'), ...findMatches('subject')], mentions: findMatches('fullText') };
}

/** Also reads "c02" and "co 2" as "co2". */
function normalizeQuery(query: string): string {
  return normalizeText(query)
    .replace(/\b([a-z]*)02\b/g, '$1o2')
    .replace(/(co|fio|pao|po)\s+(?=2\b)/g, '$1');
}

/** A phrase of stop words alone keeps them, because each can be the start of a word that is still being typed. */
function parseTerms(phrase: string): Term[] {
  const terms = phrase
    .split(/\s+/)
    .map((word) => word.split(PUNCTUATION).filter((part) => part !== ''))
    .filter((term) => term.length > 0);
  const contentTerms = terms.filter((term) => !STOP_WORD.test(term.join('')));
  return contentTerms.length > 0 ? contentTerms : terms;
}

function createIndexEntry(topic: LearnTopic): IndexEntry {
  // "dead space" is also typed as "deadspace".
  const keywords = topic.keywords.flatMap((keyword) => [keyword, keyword.replace(/ /g, '')]);
  const subject = [topic.title, topic.summary, TOPIC_GROUP_TITLES[topic.group], ...keywords].join(' ');
  return {
    topic,
    title: createSearchText(topic.title),
    subject: createSearchText(subject),
    fullText: createSearchText(`${subject} ${collectTopicText(topic)}`),
  };
}

/** NFKD turns subscripts into digits and separates accents from their letters. */
function normalizeText(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_MARKS, '').toLowerCase();
}

/** The words of `text`, each after a space: split and joined at punctuation, in British and American spelling. */
function createSearchText(text: string): string {
  const normalizedText = normalizeText(text);
  const british = ` ${normalizedText.replace(PUNCTUATION, ' ')} ${normalizedText.replace(PUNCTUATION, '')}`;
  const american = british.replace(/[ao]e/g, 'e').replace(/([iy])s(ed|er|ation)/g, '$1z$2');
  return `${british}${american}`.replace(/\s+/g, ' ');
}

/** A plural matches its singular. */
function containsTerm(searchText: string, term: Term): boolean {
  return [term.join(''), term.join(' ')].some((text) => searchText.includes(` ${text.replace(/(\w{4})s$/, '$1')}`));
}
