import { PATIENTS } from '@/content/patients';

import { normalizePresetName, suggestPresetName, validatePresetName } from './preset-name';

it.each([
  ['  ARDS low VT  ', 'ARDS low VT'],
  ['ARDS\n\tlow\u00A0 VT', 'ARDS low VT'],
  ['ARDS\u0000low', 'ARDS low'],
  ['Re\u0301a', 'Réa'],
  [`"Dr O'Neill" 🫁`, `"Dr O'Neill" 🫁`],
])('normalises %j to %j', (text, expectedName) => {
  expect(normalizePresetName(text)).toBe(expectedName);
});

it.each(['', '   ', '\n', '\u200B \u200D'])('rejects the blank name %j', (text) => {
  expect(validatePresetName(normalizePresetName(text))).toBe('Enter a name for this preset.');
});

it.each([
  ['a Latin letter', 'a'],
  ['a Han character outside the basic plane', '𠮷'],
  ['a Devanagari syllable', 'कि'],
  ['an Arabic letter with a vowel mark', 'بَ'],
  ['an emoji', '🫁'],
  ['an emoji with a skin tone', '👍🏽'],
  ['a joined emoji', '👩🏽‍⚕️'],
  ['a family emoji', '👨‍👩‍👧‍👦'],
  ['a country flag', '🇮🇪'],
  ['a tag-sequence flag', '🏴\u{E0067}\u{E0062}\u{E0077}\u{E006C}\u{E0073}\u{E007F}'],
  ['a keycap', '1️⃣'],
])('counts %s as one character', (_description, character) => {
  expect(validatePresetName(character.repeat(40))).toBeNull();
  expect(validatePresetName(character.repeat(41))).toBe('Use 40 characters or fewer. This name has 41.');
});

it.each(PATIENTS)('suggests a valid name for $id', (patient) => {
  expect(validatePresetName(suggestPresetName({ patient, settings: { mode: 'APRV' } }))).toBeNull();
});
