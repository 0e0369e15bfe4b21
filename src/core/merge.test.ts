import fc from 'fast-check';

import { createRecord, type EntryRecord } from './entry';
import { getConflictName, getNextUpdatedAt, mergeRecords } from './merge';

const EARLIER = '2026-03-01T12:00:00.000Z';
const LATER = '2026-03-01T12:00:01.000Z';

function createVersion(name: string, changes: Partial<EntryRecord>): EntryRecord {
  return { ...createRecord('id', { name, issuer: null, accountName: null }, EARLIER), ...changes };
}

describe('mergeRecords', () => {
  test.each([
    ['a later local edit wins', { updatedAt: LATER }, {}, 'local'],
    ['a later server edit wins', {}, { updatedAt: LATER }, 'server'],
    ['the server wins a tie', {}, {}, 'server'],
    [
      'a local tombstone wins over a later edit',
      { deletedAt: EARLIER },
      { updatedAt: LATER },
      'local',
    ],
    [
      'a server tombstone wins over a later edit',
      { updatedAt: LATER },
      { deletedAt: EARLIER },
      'server',
    ],
    [
      'the later of two tombstones wins',
      { deletedAt: LATER, updatedAt: LATER },
      { deletedAt: EARLIER },
      'local',
    ],
  ])('%s', (_, localChanges, serverChanges, expectedName) => {
    const localRecord = createVersion('local', localChanges);
    const serverRecord = createVersion('server', serverChanges);

    expect(mergeRecords(localRecord, serverRecord).name).toBe(expectedName);
  });

  test('the order in which distinct versions arrive does not change the winner', () => {
    const versionArbitrary = fc
      .tuple(fc.nat(1000), fc.constantFrom(null, EARLIER))
      .map(([time, deletedAt]) =>
        createVersion(`Name ${time}`, { updatedAt: new Date(time).toISOString(), deletedAt }),
      );
    const property = fc.property(fc.array(versionArbitrary, { minLength: 1 }), (versions) => {
      expect(versions.reduce(mergeRecords)).toEqual(versions.reduceRight(mergeRecords));
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('getNextUpdatedAt', () => {
  test('returns the current time', () => {
    expect(getNextUpdatedAt(createVersion('Shop', {}), Date.parse(LATER))).toBe(LATER);
  });

  test('returns 1 ms after the previous edit if the clock is behind', () => {
    expect(getNextUpdatedAt(createVersion('Shop', {}), 0)).toBe('2026-03-01T12:00:00.001Z');
  });
});

describe('getConflictName', () => {
  test('appends the suffix', () => {
    expect(getConflictName('Shop')).toBe('Shop (conflict)');
  });

  test('stays within 64 code points', () => {
    expect(getConflictName('🔑'.repeat(64))).toBe(`${'🔑'.repeat(53)} (conflict)`);
  });
});
