/** Returns `text` in lower case and without spaces, so "Digital Ocean" equals "DigitalOcean". */
export function normalizeBrandKey(text: string): string {
  return text.toLowerCase().replace(/\s/g, '');
}
