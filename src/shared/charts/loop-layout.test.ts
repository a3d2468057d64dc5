import { createBreathLoops } from './breath-loops';
import { layOutLoops } from './loop-layout';

const SCALES = { pressure: { min: 0, max: 30 }, flow: { min: -60, max: 60 }, volume: { min: 0, max: 600 } };

function listLabelTexts(fontScale) {
  const { labels } = layOutLoops(createBreathLoops([], SCALES), { width: 344, height: 160 }, fontScale);
  return labels.map(({ spans }) => spans[0].text);
}

it('labels the middle and the end of each horizontal axis on a 360 pt phone', () => {
  expect(listLabelTexts(1)).toEqual(expect.arrayContaining(['15', '30 cmH₂O', '300', '600 mL']));
});

it('omits a middle label that large text would run into the last one', () => {
  expect(listLabelTexts(1.3)).not.toContain('15');
});
