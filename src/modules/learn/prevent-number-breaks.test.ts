import { preventNumberBreaks } from './prevent-number-breaks';

it('joins a range and its unit', () => {
  expect(preventNumberBreaks('Use 6–8 mL/kg')).toBe('Use 6–\u20608\u00a0mL/kg');
});

it('leaves a word that only starts like a unit', () => {
  expect(preventNumberBreaks('3 small breaths')).toBe('3 small breaths');
});
