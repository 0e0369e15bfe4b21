import fc from 'fast-check';

import { createEntry, createRecord, type Entry, type EntryLabel } from './entry';
import { findEntryByName, searchEntries, sortEntries, updateSortedEntries } from './entryList';

function createEntries(labels: (string | (Partial<EntryLabel> & { name: string }))[]): Entry[] {
  return labels.map((label, index) => {
    const fields = typeof label === 'string' ? { name: label } : label;
    const fullLabel = { issuer: null, accountName: null, ...fields };
    return createEntry(createRecord(`id-${index}`, fullLabel, '2026-03-01T12:00:00.000Z'), 'local');
  });
}

function getNames(entries: readonly Entry[]): string[] {
  return entries.map(({ name }) => name);
}

describe('sortEntries', () => {
  test.each([
    ['ignores case', ['apple', 'Bank', 'cloud']],
    ['ignores accents', ['Eagle', 'Écran', 'Edge']],
    ['sorts a letter with a stroke as its base letter', ['Orca', 'Ørsted', 'Oslo']],
    ['puts a name before the longer names that it starts', ['Git', 'Git Tower', 'GitHub']],
  ])('%s', (_, sortedNames) => {
    const entries = createEntries([...sortedNames].reverse());

    expect(getNames(sortEntries(entries))).toEqual(sortedNames);
  });

  test('orders equal names by account name', () => {
    const entries = createEntries([
      { name: 'Mail', accountName: 'Work' },
      { name: 'mail', accountName: 'home' },
    ]);

    expect(sortEntries(entries).map(({ accountName }) => accountName)).toEqual(['home', 'Work']);
  });
});

describe('updateSortedEntries', () => {
  test('returns the same array if nothing changes', () => {
    const entries = createEntries(['Bank']);

    expect(updateSortedEntries(entries, new Set(), [])).toBe(entries);
  });

  test('agrees with a full sort', () => {
    const itemArbitrary = fc.tuple(
      fc.string({ maxLength: 2 }),
      fc.constantFrom('kept', 'added', 'removed'),
    );
    const property = fc.property(fc.array(itemArbitrary, { size: 'medium' }), (items) => {
      const entries = createEntries(items.map(([name]) => name));
      const select = (...roles: string[]) =>
        entries.filter((_, index) => roles.includes(items[index][1]));
      const initialEntries = sortEntries(select('kept', 'removed'));

      const result = updateSortedEntries(
        initialEntries,
        new Set(select('removed')),
        select('added'),
      );

      expect(result).toEqual(sortEntries(select('kept', 'added')));
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('searchEntries', () => {
  const entries = createEntries([
    { name: 'Crédit Agricole', accountName: 'ann@example.com' },
    { name: 'Work', issuer: 'GitHub', accountName: 'bob' },
    'Straße (old)',
    '銀行',
  ]);

  test.each([
    ['CREDIT', ['Crédit Agricole']],
    ['wörk', ['Work']],
    ['hub', ['Work']],
    ['ann@', ['Crédit Agricole']],
    [' bob  github ', ['Work']],
    ['bob credit', []],
    ['workbob', []],
    ['strasse', ['Straße (old)']],
    ['(', ['Straße (old)']],
    ['銀', ['銀行']],
    ['id-', []],
  ])('"%s" finds %j', (query, expectedNames) => {
    expect(getNames(searchEntries(entries, query))).toEqual(expectedNames);
  });

  test('returns the same array for a blank query', () => {
    expect(searchEntries(entries, '  ')).toBe(entries);
  });
});

describe('findEntryByName', () => {
  const entries = createEntries(['GitHub']);

  test('ignores case and surrounding white space', () => {
    expect(findEntryByName(entries, ' github ')).toBe(entries[0]);
  });

  test('does not match a part of a name', () => {
    expect(findEntryByName(entries, 'Git')).toBeUndefined();
  });
});
