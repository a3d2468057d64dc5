import { chooseReadoutDensity } from './readout-density';

it.each([
  ['waveforms', 350, 'regular'],
  ['waveforms', 210, 'dense'],
  ['waveforms', 180, 'vitalsOnly'],
  ['waveforms', 140, 'hidden'],
  ['loops', 210, 'vitalsOnly'],
  ['frozen', 350, 'dense'],
  ['trends', 440, 'hidden'],
  ['trends', 950, 'regular'],
] as const)('beside %s in %i pt, the readouts are %s', (content, heightPt, expected) => {
  expect(chooseReadoutDensity(content, heightPt, 1)).toBe(expected);
});

it('makes the readouts dense where large text would compress the waveforms', () => {
  expect(chooseReadoutDensity('waveforms', 300, 1)).toBe('regular');
  expect(chooseReadoutDensity('waveforms', 300, 1.3)).toBe('dense');
});

it('keeps the readouts of a short phone at the largest font scale', () => {
  expect(chooseReadoutDensity('waveforms', 235, 2)).toBe('dense');
});
