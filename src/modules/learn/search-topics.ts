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

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const PUNCTUATION = /[^a-z0-9\s]+/g;

/** Built by the first search, to keep it out of app start-up. */
let searchIndex: IndexEntry[] | undefined;

/** A topic matches if every term of `query` starts one of its words, ignoring case, punctuation and subscripts. */
export function searchTopics(query: string): SearchResults {
  const entries = (searchIndex ??= TOPICS.map(createIndexEntry));
  const terms = normalizeText(query)
    .split(/\s+/)
    .map((term) => term.split(PUNCTUATION).filter((part) => part !== ''))
    .filter((parts) => parts.length > 0);
  if (terms.length === 0) return { bestMatches: [], mentions: [] };

  const findMatches = (field: Exclude<keyof IndexEntry, 'topic'>): LearnTopic[] =>
    entries.filter((entry) => terms.every((parts) => containsTerm(entry[field], parts))).map(({ topic }) => topic);
  const bestMatches = [...new Set([...findMatches('title'), ...findMatches('subject')])];
  return { bestMatches, mentions: findMatches('fullText').filter((topic) => !bestMatches.includes(topic)) };
}

function createIndexEntry(topic: LearnTopic): IndexEntry {
  const subject = [topic.title, topic.summary, TOPIC_GROUP_TITLES[topic.group], ...topic.keywords].join(' ');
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

/** `parts` are the pieces of one term between its punctuation. A plural matches its singular. */
function containsTerm(searchText: string, parts: readonly string[]): boolean {
  return [parts.join(''), parts.join(' ')].some((term) => searchText.includes(` ${term.replace(/(\w{4})s$/, '$1')}`));
}
