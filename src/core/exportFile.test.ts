import type { CsvRow } from './csv';
import { createExportFile } from './exportFile';
import { parseOtpauthUri } from './otpauthUri';

const LATE_EVENING = new Date(2027, 0, 2, 23, 59).getTime();

test.each([
  ['csv', 'authenticator-export-2027-01-02.csv'],
  ['uriList', 'authenticator-export-2027-01-02.txt'],
] as const)('names a %s file after the local date', (format, expectedName) => {
  expect(createExportFile(format, [], LATE_EVENING).fileName).toBe(expectedName);
});

test('writes one URI per line, with the current name as the issuer', () => {
  const secret = 'JBSWY3DPEHPK3PXP';
  const rows = [
    { name: 'Work', issuer: 'Shop', accountName: 'ann', secret },
    { name: 'Two\nlines', issuer: null, accountName: null, secret },
  ] as CsvRow[];

  const { contents } = createExportFile('uriList', rows, LATE_EVENING);

  expect(contents.split('\n').map(parseOtpauthUri)).toEqual([
    { ok: true, value: { issuer: 'Work', accountName: 'ann', secret } },
    { ok: true, value: { issuer: 'Two lines', accountName: null, secret } },
  ]);
});
