import { open } from '@op-engineering/op-sqlite';

import { createDatabase } from './database';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

const QUERY = { sql: 'SELECT name FROM entries WHERE id = ?', parameters: ['1'] };
const connection = { execute: jest.fn(), executeBatch: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  (open as jest.Mock).mockReturnValue(connection);
  connection.execute.mockResolvedValue({ rows: [{ name: 'Shop' }] });
});

test('does not open the file before the first call', () => {
  createDatabase();

  expect(open).not.toHaveBeenCalled();
});

test('opens the file once for several calls', async () => {
  const database = createDatabase();

  await Promise.all([database.executeQuery(QUERY), database.executeQuery(QUERY)]);

  expect(jest.mocked(open).mock.calls).toEqual([[{ name: 'authenticator.sqlite' }]]);
});

test('passes the parameters of a query', async () => {
  await createDatabase().executeQuery(QUERY);

  expect(connection.execute).toHaveBeenCalledWith(QUERY.sql, ['1']);
});

describe('when the file fails to open once', () => {
  beforeEach(() => {
    jest.mocked(open).mockImplementationOnce(() => {
      throw new Error('unable to open database file');
    });
  });

  test('rejects the call', async () => {
    await expect(createDatabase().executeQuery(QUERY)).rejects.toThrow('unable to open');
  });

  test('resolves the rows of the next call', async () => {
    const database = createDatabase();
    await Promise.allSettled([database.executeQuery(QUERY)]);

    await expect(database.executeQuery(QUERY)).resolves.toEqual([{ name: 'Shop' }]);
  });
});

test('runs statements as one batch', async () => {
  await createDatabase().executeBatch([
    { sql: 'DELETE FROM entries' },
    { sql: 'INSERT INTO entries VALUES (?, ?)', parameters: [null, 1] },
  ]);

  expect(connection.executeBatch).toHaveBeenCalledWith([
    ['DELETE FROM entries', []],
    ['INSERT INTO entries VALUES (?, ?)', [null, 1]],
  ]);
});

test('skips an empty batch, which the library would reject', async () => {
  await createDatabase().executeBatch([]);

  expect(connection.executeBatch).not.toHaveBeenCalled();
});
