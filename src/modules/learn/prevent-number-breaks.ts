import { NO_BREAK_SPACE } from '@/shared/format';

const WORD_JOINER = '\u2060';

/** Keeps a range, and a number with its unit, on one line: a break after "6–" leaves "8 mL/kg" to be misread. */
export function preventNumberBreaks(text: string): string {
  return text
    .replace(/(\d) (?=(?:cmH₂O|mmHg|kPa|mL|L|kg|cm|s)\b)/g, `$1${NO_BREAK_SPACE}`)
    .replace(/(\d–)(?=\d)/g, `$1${WORD_JOINER}`);
}
