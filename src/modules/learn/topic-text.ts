import { ABBREVIATIONS, type LearnTopic, type TopicDiagram, type TopicItem, type TopicSection } from '@/content/topics';

const WORD_SEPARATOR = /[^A-Za-z₂]+/;

/** Everything that the article displays, one passage a line. */
export function collectTopicText(topic: LearnTopic): string {
  return [
    topic.title,
    topic.summary,
    topic.body,
    ...listDiagramPassages(topic.diagram),
    ...topic.sections.flatMap((section) => [section.heading, ...listSectionPassages(section)]),
    ...topic.trySteps.flatMap(({ action, result }) => [action, result]),
    topic.modelNote,
  ].join('\n');
}

export function findAbbreviations(topic: LearnTopic): TopicItem[] {
  const words = new Set(collectTopicText(topic).split(WORD_SEPARATOR));
  return Object.entries(ABBREVIATIONS)
    .filter(([term]) => words.has(term))
    .map(([term, text]) => ({ term, text }));
}

function listSectionPassages(section: TopicSection): string[] {
  switch (section.type) {
    case 'text':
      return [section.formula ?? '', ...section.paragraphs];
    case 'list':
    case 'steps':
    case 'table':
      return section.items.map(joinItem);
    case 'diagram':
      return listDiagramPassages(section.diagram);
    case 'warning':
      return [section.text];
  }
}

function listDiagramPassages({ caption, callouts }: TopicDiagram): string[] {
  return [caption, ...callouts.map(joinItem)];
}

function joinItem({ term, text }: TopicItem): string {
  return `${term} ${text}`;
}
