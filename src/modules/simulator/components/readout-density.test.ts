import { chooseReadoutDensity } from './readout-density';

it.each([
  ['waveforms', 350, 'regular'],
  ['waveforms', 210, 'dense'],
  ['waveforms', 140, 'hidden'],
  ['loops', 210, 'hidden'],
  ['frozen', 350, 'dense'],
  ['trends', 440, 'hidden'],
  ['trends', 950, 'regular'],
] as const)('beside %s in %i pt, the readouts are %s', (content, heightPt, expected) => {
  expect(chooseReadoutDensity(content, heightPt)).toBe(expected);
});
