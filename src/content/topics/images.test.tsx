import { TOPICS } from '.';
import { DIAGRAM_IMAGES, THUMBNAIL_IMAGES } from './images';

it.each(TOPICS)('resolves the thumbnail and every diagram of $id', (topic) => {
  const diagramIds = [topic, ...topic.sections].flatMap(({ diagram }) => diagram?.id ?? []);

  expect(THUMBNAIL_IMAGES[topic.id].source).toBeDefined();
  expect(Object.keys(DIAGRAM_IMAGES)).toEqual(expect.arrayContaining(diagramIds));
});
