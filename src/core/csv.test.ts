import fc from 'fast-check';
import Papa from 'papaparse';

import { formatCsv, type CsvRow } from './csv';

const HEADER = 'name,issuer,secret,algorithm,digits,period,createdAt,accountName';
const ROW: CsvRow = {
  name: 'Shop',
  issuer: null,
  secret: 'JBSWY3DPEHPK3PXP',
  algorithm: 'SHA1',
  digits: 6,
  period: 30,
  createdAt: '2027-01-02T03:04:05.000Z',
  accountName: 'ann@example.com',
};

function parseCsv(text: string): Record<string, string>[] {
  return Papa.parse<Record<string, string>>(text, { header: true, delimiter: ',', newline: '\r\n' })
    .data;
}

test('writes a header and CRLF-separated rows, without a byte order mark', () => {
  const line = 'Shop,,JBSWY3DPEHPK3PXP,SHA1,6,30,2027-01-02T03:04:05.000Z,ann@example.com';

  expect(formatCsv([ROW, ROW])).toBe(`${HEADER}\r\n${line}\r\n${line}`);
});

test('writes only the header for no rows', () => {
  expect(formatCsv([])).toBe(HEADER);
});

test('quotes a cell with a comma or a quotation mark', () => {
  expect(formatCsv([{ ...ROW, name: 'A, "B"' }])).toContain('\r\n"A, ""B""",');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1\n+1'])(
  'prefixes the formula %j with an apostrophe',
  (text) => {
    const csv = formatCsv([{ ...ROW, name: text, issuer: text, accountName: text }]);

    expect(parseCsv(csv)).toMatchObject([
      { name: `'${text}`, issuer: `'${text}`, accountName: `'${text}` },
    ]);
  },
);

test('reads back to the same rows', () => {
  const unit = fc.oneof(
    fc.constantFrom(...',;"\'\r\n ='),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  );
  const cells = fc.string({ unit }).filter((text) => !/^[=+\-@\t\r]/.test(text));
  const labels = fc.array(fc.record({ name: cells, issuer: cells, accountName: cells }));

  fc.assert(
    fc.property(labels, (rowLabels) => {
      const rows = rowLabels.map((label) => ({ ...ROW, ...label }));

      expect(parseCsv(formatCsv(rows))).toEqual(
        rows.map((row) => ({ ...row, digits: '6', period: '30' })),
      );
    }),
    { seed: 4180, numRuns: 500 },
  );
});
