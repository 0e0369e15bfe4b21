/**
 * The first grapheme cluster that is a letter, digit or emoji; Hermes has no Intl.Segmenter.
 * The alternatives are a flag, the keycap of "#" or "*", and a base character followed by any of:
 * - a virama and the consonant that it joins (Indic scripts, Myanmar, Khmer);
 * - a zero-width joiner and a pictograph;
 * - a mark (including variation selectors and the keycap), a skin tone, the Thai or Lao vowel AM,
 *   a halfwidth kana voicing mark, or a tag of a subdivision flag.
 *
 * This is one literal because Babel rewrites Unicode patterns, so their `source` is not composable.
 */
const INITIAL =
  /\p{Regional_Indicator}{2}|[#*]\uFE0F?\u20E3|[\p{L}\p{N}\p{Extended_Pictographic}](?:[\u094D\u09CD\u0ACD\u0B4D\u0C4D\u0D4D\u1039\u17D2]\u200D?\p{L}|\u200D\p{Extended_Pictographic}|[\p{M}\p{Emoji_Modifier}\u0E33\u0EB3\uFF9E-\uFF9F\u{E0020}-\u{E007F}])*/u;

const DEFAULT_INITIAL = '#';

/** Returns the first letter, digit or emoji of `name` in upper case, or "#" if it has none. */
export function getInitial(name: string): string {
  // NFC composes Hangul jamo into one syllable.
  const initial = INITIAL.exec(name.normalize('NFC'))?.[0] ?? DEFAULT_INITIAL;
  const upperCaseInitial = initial.toUpperCase();
  // Upper-casing expands some letters: "ß" becomes "SS".
  return upperCaseInitial.length === initial.length ? upperCaseInitial : initial;
}
