const CAPTION_WORD = /^(?:account|code|copy|key|manual|secret|seed|setup|token|your)$/i;
/** Services print a secret whole, or in groups of up to this many characters. */
const MAX_GROUP_LENGTH = 8;

function isEvenlyGrouped(words: readonly string[]): boolean {
  const groupLength = words[0]?.length ?? 0;
  return (
    groupLength <= MAX_GROUP_LENGTH &&
    words.slice(0, -1).every((word) => word.length === groupLength) &&
    words.every((word) => word.length <= groupLength)
  );
}

/**
 * Returns `true` if words such as `Setup key` were copied with the secret in `text`. They are valid
 * Base32 and would change every code. A real secret can show any one of the three signs, so two
 * are required.
 */
export function hasExtraWords(text: string): boolean {
  const words = text.match(/[a-z2-7]+/gi) ?? [];
  if (words.length < 2) return false;
  const signs = [
    words.some((word) => CAPTION_WORD.test(word)),
    /[a-z]/.test(text) && /[A-Z]/.test(text),
    !isEvenlyGrouped(words),
  ];
  return signs.filter(Boolean).length >= 2;
}
