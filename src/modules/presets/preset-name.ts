import type { Scenario } from '@/engine';

const MAX_NAME_LENGTH = 40;

/**
 * One user-perceived character: a flag, or a base with its marks, skin tone, tags and joined emoji. Hermes has no
 * `Intl.Segmenter`; unlike it, this pattern counts each consonant of an Indic conjunct.
 */
const GRAPHEME_PATTERN =
  /\p{Regional_Indicator}{2}|.(?:\p{Mark}|\p{Emoji_Modifier}|[\u{E0020}-\u{E007F}]|\u200D\p{Extended_Pictographic}|\p{Join_Control})*/gu;

const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}]/u;

/** Pasted text can carry line breaks and control characters; a NUL would truncate the name in SQLite on iOS. */
export function normalizePresetName(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Control}]+/gu, ' ')
    .trim();
}

/** Returns the message for an invalid normalised `name`, or null. */
export function validatePresetName(name: string): string | null {
  if (!VISIBLE_CHARACTER_PATTERN.test(name)) return 'Enter a name for this preset.';
  const characterCount = name.match(GRAPHEME_PATTERN)?.length ?? 0;
  return characterCount > MAX_NAME_LENGTH
    ? `Use ${MAX_NAME_LENGTH} characters or fewer. This name has ${characterCount}.`
    : null;
}

export function suggestPresetName({ patient, settings }: Scenario): string {
  return `${patient.shortName} on ${settings.mode}`;
}
