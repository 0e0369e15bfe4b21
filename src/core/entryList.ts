import type { Entry } from './entry';

const NON_ASCII_CHARACTER = /[^ -~]/;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
/** Letters that Unicode normalization does not reduce to the letters that people type for them. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};
const VARIANT_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');
/** Sorts before every printable character and is never part of a search word. */
const FIELD_SEPARATOR = '\n';

interface EntryKeys {
  sortKey: string;
  searchKey: string;
}

// Entries and their arrays are immutable, so a key is valid for the lifetime of its object.
const keysByEntry = new WeakMap<Entry, EntryKeys>();
const searchKeysByList = new WeakMap<readonly Entry[], string[]>();

/** Removes the differences of case and accents. */
function foldText(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(VARIANT_LETTERS, (letter) => BASE_LETTERS[letter] ?? letter);
}

function getKeys(entry: Entry): EntryKeys {
  let keys = keysByEntry.get(entry);
  if (keys === undefined) {
    const prefix = [entry.name, entry.accountName ?? '', ''].map(foldText).join(FIELD_SEPARATOR);
    keys = { sortKey: prefix + entry.id, searchKey: prefix + foldText(entry.issuer ?? '') };
    keysByEntry.set(entry, keys);
  }
  return keys;
}

function getSearchKeys(entries: readonly Entry[]): string[] {
  let searchKeys = searchKeysByList.get(entries);
  if (searchKeys === undefined) {
    searchKeys = entries.map((entry) => getKeys(entry).searchKey);
    searchKeysByList.set(entries, searchKeys);
  }
  return searchKeys;
}

/** Sorts by name, then account name, ignoring case and accents. The id breaks a tie. */
export function sortEntries(entries: readonly Entry[]): Entry[] {
  return entries
    .map((entry) => ({ entry, sortKey: getKeys(entry).sortKey }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ entry }) => entry);
}

function findInsertionIndex(sortedEntries: readonly Entry[], entry: Entry): number {
  const { sortKey } = getKeys(entry);
  let lowIndex = 0;
  let highIndex = sortedEntries.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const middleEntry = sortedEntries[middleIndex];
    if (middleEntry && getKeys(middleEntry).sortKey < sortKey) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Returns a sorted list with the given changes. Only `addedEntries` are sorted. */
export function updateSortedEntries(
  sortedEntries: readonly Entry[],
  removedEntries: ReadonlySet<Entry>,
  addedEntries: readonly Entry[],
): readonly Entry[] {
  if (removedEntries.size === 0 && addedEntries.length === 0) return sortedEntries;

  const keptEntries = sortedEntries.filter((entry) => !removedEntries.has(entry));
  const segments: Entry[][] = [];
  let startIndex = 0;
  for (const entry of sortEntries(addedEntries)) {
    const endIndex = findInsertionIndex(keptEntries, entry);
    segments.push(keptEntries.slice(startIndex, endIndex), [entry]);
    startIndex = endIndex;
  }
  segments.push(keptEntries.slice(startIndex));
  return segments.flat();
}

function containsEveryWord(text: string, words: readonly string[]): boolean {
  for (const word of words) {
    if (!text.includes(word)) return false;
  }
  return true;
}

/**
 * Returns the entries whose name, issuer and account name together contain every word of `query`,
 * ignoring case and accents. Returns `entries` itself for a blank `query`.
 */
export function searchEntries(entries: readonly Entry[], query: string): readonly Entry[] {
  const words = foldText(query).match(/\S+/g);
  if (words === null) return entries;

  const searchKeys = getSearchKeys(entries);
  return entries.filter((_, index) => containsEveryWord(searchKeys[index] ?? '', words));
}

/** Returns the first entry whose name equals `name`, ignoring case and surrounding white space. */
export function findEntryByName(entries: readonly Entry[], name: string): Entry | undefined {
  const lowerCaseName = name.trim().toLowerCase();
  return entries.find((entry) => entry.name.toLowerCase() === lowerCaseName);
}
