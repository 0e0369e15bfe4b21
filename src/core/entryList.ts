import type { Entry } from './entry';

const NON_ASCII_CHARACTER = /[^\n -~]/;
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

interface KeyedEntry {
  entry: Entry;
  sortKey: string;
  searchKey: string;
}

// Entries and their arrays are immutable, so the keys are valid for the lifetime of the array.
const keyedEntriesByList = new WeakMap<readonly Entry[], readonly KeyedEntry[]>();

/** Removes the differences of case and accents. */
function foldText(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(VARIANT_LETTERS, (letter) => BASE_LETTERS[letter] ?? letter);
}

function createKeyedEntry(entry: Entry): KeyedEntry {
  const prefix =
    foldText(entry.name + FIELD_SEPARATOR + (entry.accountName ?? '')) + FIELD_SEPARATOR;
  return { entry, sortKey: prefix + entry.id, searchKey: prefix + foldText(entry.issuer ?? '') };
}

function getKeyedEntries(entries: readonly Entry[]): readonly KeyedEntry[] {
  return keyedEntriesByList.get(entries) ?? entries.map(createKeyedEntry);
}

/** Returns the entries of `keyedEntries` as a list whose keys are cached. */
function createList(keyedEntries: readonly KeyedEntry[]): Entry[] {
  const entries = keyedEntries.map(({ entry }) => entry);
  keyedEntriesByList.set(entries, keyedEntries);
  return entries;
}

function sortByKey(entries: readonly Entry[]): KeyedEntry[] {
  return entries
    .map(createKeyedEntry)
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
}

/** Sorts by name, then account name, ignoring case and accents. The id breaks a tie. */
export function sortEntries(entries: readonly Entry[]): Entry[] {
  return createList(sortByKey(entries));
}

function findInsertionIndex(sortedEntries: readonly KeyedEntry[], sortKey: string): number {
  let lowIndex = 0;
  let highIndex = sortedEntries.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const middleEntry = sortedEntries[middleIndex];
    if (middleEntry && middleEntry.sortKey < sortKey) lowIndex = middleIndex + 1;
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
  if (sortedEntries.length === 0) return sortEntries(addedEntries);

  const keptEntries = getKeyedEntries(sortedEntries).filter(
    ({ entry }) => !removedEntries.has(entry),
  );
  const segments: KeyedEntry[][] = [];
  let startIndex = 0;
  for (const addedEntry of sortByKey(addedEntries)) {
    const endIndex = findInsertionIndex(keptEntries, addedEntry.sortKey);
    segments.push(keptEntries.slice(startIndex, endIndex), [addedEntry]);
    startIndex = endIndex;
  }
  segments.push(keptEntries.slice(startIndex));
  return createList(segments.flat());
}

/**
 * Returns the entries whose name, issuer and account name together contain every word of `query`,
 * ignoring case and accents. Returns `entries` itself for a blank `query`.
 */
export function searchEntries(entries: readonly Entry[], query: string): readonly Entry[] {
  const words = foldText(query).match(/\S+/g);
  if (words === null) return entries;

  let matches = getKeyedEntries(entries);
  for (const word of words) matches = matches.filter(({ searchKey }) => searchKey.includes(word));
  return matches.map(({ entry }) => entry);
}

/** Returns the first entry whose name equals `name`, ignoring case and surrounding white space. */
export function findEntryByName(entries: readonly Entry[], name: string): Entry | undefined {
  const lowerCaseName = name.trim().toLowerCase();
  return entries.find((entry) => entry.name.toLowerCase() === lowerCaseName);
}
