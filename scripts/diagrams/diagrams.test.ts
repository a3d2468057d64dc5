import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { TOPICS } from '@/content/topics';

import { buildDiagram, computeFingerprint, DIAGRAM_DEFINITIONS } from '.';
import fingerprints from './fingerprints.json';

const ASSET_DIRECTORY = path.join(__dirname, '../../assets/diagrams');
const DIAGRAMS = TOPICS.flatMap((topic) => [topic.diagram, ...topic.sections.flatMap(({ diagram }) => diagram ?? [])]);
const DIAGRAM_IDS = DIAGRAMS.map(({ id }) => id).sort();

function readPngSize(fileName) {
  const bytes = readFileSync(path.join(ASSET_DIRECTORY, fileName));
  return { width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20) };
}

it('defines exactly the diagrams that the topics use', () => {
  expect(Object.keys(DIAGRAM_DEFINITIONS).sort()).toEqual(DIAGRAM_IDS);
});

it('ships no image that the topics do not use', () => {
  const fileNames = readdirSync(ASSET_DIRECTORY, { recursive: true }).filter((name) => name.endsWith('.png'));

  expect(fileNames).toHaveLength(DIAGRAMS.length + TOPICS.length);
});

describe.each(DIAGRAMS)('$id', ({ id, callouts }) => {
  let diagram;

  beforeAll(() => {
    diagram = buildDiagram(DIAGRAM_DEFINITIONS[id]);
  });

  it('has one anchor for each callout', () => {
    expect(DIAGRAM_DEFINITIONS[id].anchors).toHaveLength(callouts.length);
  });

  it('builds from the engine at a third of the size of its image', () => {
    const { width, height } = diagram.figure.size;

    expect(readPngSize(`${id}.png`)).toEqual({ width: 3 * width, height: 3 * height });
  });

  it('is unchanged since its image was rendered (otherwise run `npm run render:diagrams`)', () => {
    expect(computeFingerprint(diagram.figure, diagram.thumbnail)).toBe(fingerprints[id]);
  });
});
