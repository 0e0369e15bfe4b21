// Hermes has no Intl.Segmenter. These patterns cover the rules of Unicode Standard Annex 29 that
// apply to the first grapheme cluster of a name in Normalization Form C.
const FLAG = /\p{Regional_Indicator}{2}/u;
const KEYCAP = /[#*0-9]\uFE0F?\u20E3/u;
/** A pictograph with its skin tone, variation selector or tags, and those joined to it by ZWJ. */
const EMOJI =
  /\p{Extended_Pictographic}(?:\p{Emoji_Modifier}|\uFE0F|[\u{E0020}-\u{E007F}]|\u200D\p{Extended_Pictographic})*/u;
/** A letter or digit with its marks, and the consonants that an Indic virama joins to it. */
const LETTER =
  /[\p{L}\p{N}](?:[\u094D\u09CD\u0ACD\u0B4D\u0C4D\u0D4D\u1039\u17D2]\u200D?\p{L}|\p{M}|\u0E33|\u0EB3|\uFF9E|\uFF9F)*/u;

const INITIAL = new RegExp(
  [FLAG, KEYCAP, EMOJI, LETTER].map((pattern) => pattern.source).join('|'),
  'u',
);

const DEFAULT_INITIAL = '#';

/** Returns the first letter, digit or emoji of `name` in upper case, or "#" if it has none. */
export function getInitial(name: string): string {
  const initial = INITIAL.exec(name.normalize('NFC'))?.[0] ?? DEFAULT_INITIAL;
  const upperCaseInitial = initial.toUpperCase();
  // Upper-casing expands some letters: "ß" becomes "SS".
  return upperCaseInitial.length === initial.length ? upperCaseInitial : initial;
}
