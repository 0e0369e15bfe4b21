import { backgroundTasks, cloudKitClient, systemEvents } from '../../modules/apple-services';
import { createCloudDatabase } from './cloudDatabase';

jest.mock('../../modules/apple-services', () => ({
  backgroundTasks: { beginTask: jest.fn(), endTask: jest.fn() },
  cloudKitClient: {
    getAccountId: jest.fn(),
    createZone: jest.fn(),
    saveSubscription: jest.fn(),
    fetchChanges: jest.fn(),
    saveEntries: jest.fn(),
  },
  systemEvents: { addListener: jest.fn() },
}));

const FIELDS = {
  name: 'Shop',
  accountName: 'ann',
  createdAt: '2026-01-01T00:00:00.000Z',
  updatedAt: '2026-01-02T00:00:00.001Z',
};
const RECORD = { ...FIELDS, id: 'id-1', issuer: null, deletedAt: null };
const SERVER_ENTRY = { ...FIELDS, recordName: 'id-1', systemFields: 'tag-2' };
const FETCHED_RECORD = { record: RECORD, systemFields: 'tag-2' };
const client = cloudKitClient as unknown as Record<keyof typeof cloudKitClient, jest.Mock>;
const cloudDatabase = createCloudDatabase();

beforeEach(() => jest.resetAllMocks());

test.each([
  ['networkUnavailable', 'networkUnavailable'],
  ['networkFailure', 'networkUnavailable'],
  ['notAuthenticated', 'notAuthenticated'],
  ['managedAccountRestricted', 'notAuthenticated'],
  ['accountTemporarilyUnavailable', 'accountTemporarilyUnavailable'],
  ['quotaExceeded', 'quotaExceeded'],
  ['zoneNotFound', 'zoneNotFound'],
  ['userDeletedZone', 'userDeletedZone'],
  ['changeTokenExpired', 'changeTokenExpired'],
  ['limitExceeded', 'limitExceeded'],
  ['requestRateLimited', 'throttled'],
  ['zoneBusy', 'throttled'],
  ['serviceUnavailable', 'throttled'],
  ['otherError', 'unknown'],
])('maps the error %s to %s', async (code, error) => {
  client.fetchChanges.mockResolvedValue({ failure: { code } });

  await expect(cloudDatabase.fetchChanges(null)).resolves.toEqual({ ok: false, error });
});

const FAILURE = { code: 'zoneBusy', retryAfterSeconds: 3 };

describe.each([
  ['getAccountId', () => cloudDatabase.getAccountId(), { failure: FAILURE }],
  ['createZone', () => cloudDatabase.createZone(), FAILURE],
  ['saveSubscription', () => cloudDatabase.saveSubscription(), FAILURE],
  ['fetchChanges', () => cloudDatabase.fetchChanges(null), { failure: FAILURE }],
  ['saveEntries', () => cloudDatabase.saveRecords([]), { failure: FAILURE }],
] as const)('a failure of %s', (method, sendRequest, response) => {
  test('keeps the retry delay', async () => {
    client[method].mockResolvedValue(response);

    await expect(sendRequest()).resolves.toEqual({
      ok: false,
      error: 'throttled',
      retryAfterSeconds: 3,
    });
  });

  test('resolves unknown if the module rejects', async () => {
    client[method].mockRejectedValue(new Error('Native failure'));

    await expect(sendRequest()).resolves.toEqual({ ok: false, error: 'unknown' });
  });
});

test('resolves the account id', async () => {
  client.getAccountId.mockResolvedValue({ accountId: '_account' });

  await expect(cloudDatabase.getAccountId()).resolves.toEqual({ ok: true, value: '_account' });
});

test.each(['createZone', 'saveSubscription'] as const)(
  'resolves a successful %s',
  async (method) => {
    client[method].mockResolvedValue(undefined);

    await expect(cloudDatabase[method]()).resolves.toEqual({ ok: true, value: null });
  },
);

describe('fetchChanges', () => {
  test.each([
    [null, undefined],
    ['token-1', 'token-1'],
  ])('passes the token %s as %s', async (changeToken, expected) => {
    await cloudDatabase.fetchChanges(changeToken);

    expect(client.fetchChanges).toHaveBeenCalledWith(expected);
  });

  test('resolves a page in which absent fields are null', async () => {
    const position = { changeToken: 'token-2', hasMore: true };
    client.fetchChanges.mockResolvedValue({ entries: [SERVER_ENTRY], ...position });

    await expect(cloudDatabase.fetchChanges(null)).resolves.toEqual({
      ok: true,
      value: { records: [FETCHED_RECORD], ...position },
    });
  });

  test('fails the page if a record lacks its system fields', async () => {
    const entries = [SERVER_ENTRY, { ...SERVER_ENTRY, systemFields: undefined }];
    client.fetchChanges.mockResolvedValue({ entries, changeToken: 'token-2', hasMore: false });

    await expect(cloudDatabase.fetchChanges(null)).resolves.toEqual({
      ok: false,
      error: 'unknown',
    });
  });
});

describe('saveRecords', () => {
  test('sends the fields of the record and no other property', async () => {
    const entry = { ...RECORD, secretRef: 'secret.id-1', secretDigest: 'digest' };

    await cloudDatabase.saveRecords([{ record: entry, systemFields: 'tag-2' }]);

    expect(client.saveEntries).toHaveBeenCalledWith([SERVER_ENTRY]);
  });

  test.each([
    ['a save', { serverEntry: SERVER_ENTRY }, { status: 'saved', systemFields: 'tag-2' }],
    [
      'a stale change tag',
      { failure: { code: 'serverRecordChanged' }, serverEntry: SERVER_ENTRY },
      { status: 'serverRecordChanged', serverRecord: FETCHED_RECORD },
    ],
    [
      'a stale change tag without the server record',
      { failure: { code: 'serverRecordChanged' } },
      { status: 'failed', failure: { ok: false, error: 'unknown' } },
    ],
    ['a missing record', { failure: { code: 'unknownItem' } }, { status: 'unknownItem' }],
    [
      'full storage',
      { failure: { code: 'quotaExceeded' } },
      { status: 'failed', failure: { ok: false, error: 'quotaExceeded' } },
    ],
  ])('resolves the outcome of %s', async (_, response, outcome) => {
    client.saveEntries.mockResolvedValue({ records: [{ recordName: 'id-1', ...response }] });

    await expect(cloudDatabase.saveRecords([FETCHED_RECORD])).resolves.toEqual({
      ok: true,
      value: [{ id: 'id-1', ...outcome }],
    });
  });
});

test.each([
  ['onPush', 'cloudPush'],
  ['onAccountChange', 'cloudAccountChange'],
] as const)('%s delivers the event %s', (method, event) => {
  const listener = jest.fn();
  cloudDatabase[method](listener);

  jest
    .mocked(systemEvents.addListener)
    .mock.calls.find(([name]) => name === event)?.[1]();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('ends the background task that it began', () => {
  jest.mocked(backgroundTasks.beginTask).mockReturnValue(7);
  const endTask = cloudDatabase.beginBackgroundTask();

  endTask();

  expect(backgroundTasks.endTask).toHaveBeenCalledWith(7);
});
