/** Control characters, line and paragraph separators, and bidirectional overrides and isolates. */
const CONTROL_CHARACTERS = /[\p{Control}\u2028\u2029\u202A-\u202E\u2066-\u2069]/gu;
/** A surrogate without its pair has no UTF-8 encoding, so it cannot be stored or exported. */
const LONE_SURROGATE = /^[\uD800-\uDFFF]$/;
const REPLACEMENT_CHARACTER = '\uFFFD';
const INVISIBLE_CHARACTER = /[\p{White_Space}\p{Control}\p{Default_Ignorable_Code_Point}]/u;

/** Returns `text` as one trimmed line that cannot reorder the text around it. */
export function cleanText(text: string): string {
  return Array.from(text, (character) => character.replace(LONE_SURROGATE, REPLACEMENT_CHARACTER))
    .join('')
    .replace(CONTROL_CHARACTERS, ' ')
    .trim();
}

/** Removes white space, control and zero-width characters from both ends of `text`. */
export function trimInvisibleCharacters(text: string): string {
  const characters = Array.from(text);
  const visibility = characters.map((character) => !INVISIBLE_CHARACTER.test(character));
  return characters.slice(visibility.indexOf(true), visibility.lastIndexOf(true) + 1).join('');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns at most the first `maxCodePoints` code points of `text`, without trailing white space. */
export function truncateText(text: string, maxCodePoints: number): string {
  return Array.from(text).slice(0, maxCodePoints).join('').trimEnd();
}
