import type { EntryRecord } from '../../src/core/entry';
import type {
  ChangePage,
  CloudErrorCode,
  CloudFailure,
  CloudResult,
  FetchedRecord,
  RecordToSave,
  SaveOutcome,
} from '../../src/services/cloudDatabase';
import type { Subscribe } from '../../src/services/subscription';
import { createEmitter } from './observable';

interface Zone {
  /** The prefix of every valid change token. */
  tokenEpoch: number;
  /** The id of each saved record. A change token is an index into it. */
  changeLog: string[];
  records: Map<string, FetchedRecord & { logIndex: number }>;
  hasSubscription: boolean;
}

type ZoneLoss = 'zoneNotFound' | 'userDeletedZone';

export interface CloudAccount {
  /** The zone, or the error that its absence causes. */
  zone: Zone | ZoneLoss;
  isQuotaExceeded: boolean;
}

export interface CloudServerState {
  /** The source of change tags and token epochs, which are unique across zones and accounts. */
  lastSerialNumber: number;
  pageSize: number;
  maxBatchSize: number;
  accounts: Map<string, CloudAccount>;
}

/** The private CloudKit databases of all accounts. */
export interface CloudServer {
  state: CloudServerState;
  getAccount: (accountId: string) => CloudAccount;
  listRecords: (accountId: string) => EntryRecord[];
  /** Saves `record` as another device would, whatever its change tag. Creates the zone. */
  writeRecord: (accountId: string, record: EntryRecord) => void;
  deleteZone: (accountId: string, error: ZoneLoss) => void;
  expireTokens: (accountId: string) => void;
  createZone: (accountId: string) => CloudResult<null>;
  saveSubscription: (accountId: string) => CloudResult<null>;
  fetchChanges: (accountId: string, changeToken: string | null) => CloudResult<ChangePage>;
  saveRecords: (accountId: string, records: readonly RecordToSave[]) => CloudResult<SaveOutcome[]>;
  /** Reports the id of an account whose subscribed zone changed. */
  onZoneChange: Subscribe<string>;
}

export function createFailure(error: CloudErrorCode): CloudFailure {
  return { ok: false, error };
}

function copyRecord({ record, systemFields }: FetchedRecord): FetchedRecord {
  return { record: { ...record }, systemFields };
}

export function createCloudServer(
  state: CloudServerState = {
    lastSerialNumber: 0,
    pageSize: 200,
    maxBatchSize: 400,
    accounts: new Map(),
  },
): CloudServer {
  const zoneChange = createEmitter<string>();

  function takeSerialNumber(): number {
    state.lastSerialNumber += 1;
    return state.lastSerialNumber;
  }

  function getAccount(accountId: string): CloudAccount {
    const account = state.accounts.get(accountId) ?? {
      zone: 'zoneNotFound',
      isQuotaExceeded: false,
    };
    state.accounts.set(accountId, account);
    return account;
  }

  function ensureZone(accountId: string): Zone {
    const account = getAccount(accountId);
    if (typeof account.zone === 'string') {
      const tokenEpoch = takeSerialNumber();
      account.zone = { tokenEpoch, changeLog: [], records: new Map(), hasSubscription: false };
    }
    return account.zone;
  }

  function appendRecord(zone: Zone, record: EntryRecord): string {
    const systemFields = `tag-${takeSerialNumber()}`;
    const logIndex = zone.changeLog.push(record.id) - 1;
    zone.records.set(record.id, { record: { ...record }, systemFields, logIndex });
    return systemFields;
  }

  function notifySubscribers(accountId: string): void {
    const { zone } = getAccount(accountId);
    if (typeof zone !== 'string' && zone.hasSubscription) zoneChange.emit(accountId);
  }

  function saveRecord(account: CloudAccount, { record, systemFields }: RecordToSave): SaveOutcome {
    const { id } = record;
    const { zone } = account;
    if (typeof zone === 'string') return { id, status: 'failed', failure: createFailure(zone) };
    if (account.isQuotaExceeded) {
      return { id, status: 'failed', failure: createFailure('quotaExceeded') };
    }
    const serverRecord = zone.records.get(id);
    if (serverRecord === undefined && systemFields !== null) return { id, status: 'unknownItem' };
    if (serverRecord !== undefined && serverRecord.systemFields !== systemFields) {
      return { id, status: 'serverRecordChanged', serverRecord: copyRecord(serverRecord) };
    }
    return { id, status: 'saved', systemFields: appendRecord(zone, record) };
  }

  function fetchChanges(accountId: string, changeToken: string | null): CloudResult<ChangePage> {
    const { zone } = getAccount(accountId);
    if (typeof zone === 'string') return createFailure(zone);
    const [tokenEpoch, startIndex = 0] = changeToken?.split(':').map(Number) ?? [zone.tokenEpoch];
    if (tokenEpoch !== zone.tokenEpoch) return createFailure('changeTokenExpired');
    const ids = zone.changeLog.slice(startIndex, startIndex + state.pageSize);
    const records = ids.flatMap((id, offset) => {
      const serverRecord = zone.records.get(id);
      // A record appears only at its latest change, so a page can be empty and have a successor.
      return serverRecord?.logIndex === startIndex + offset ? [copyRecord(serverRecord)] : [];
    });
    const endIndex = startIndex + ids.length;
    const hasMore = endIndex < zone.changeLog.length;
    return { ok: true, value: { records, changeToken: `${tokenEpoch}:${endIndex}`, hasMore } };
  }

  return {
    state,
    getAccount,
    fetchChanges,
    onZoneChange: zoneChange.subscribe,
    listRecords(accountId) {
      const { zone } = getAccount(accountId);
      return typeof zone === 'string' ? [] : [...zone.records.values()].map(({ record }) => record);
    },
    writeRecord(accountId, record) {
      appendRecord(ensureZone(accountId), record);
      notifySubscribers(accountId);
    },
    deleteZone(accountId, error) {
      getAccount(accountId).zone = error;
    },
    expireTokens(accountId) {
      const { zone } = getAccount(accountId);
      if (typeof zone !== 'string') zone.tokenEpoch = takeSerialNumber();
    },
    createZone(accountId) {
      ensureZone(accountId);
      return { ok: true, value: null };
    },
    saveSubscription(accountId) {
      const { zone } = getAccount(accountId);
      if (typeof zone === 'string') return createFailure(zone);
      zone.hasSubscription = true;
      return { ok: true, value: null };
    },
    saveRecords(accountId, records) {
      if (records.length > state.maxBatchSize) return createFailure('limitExceeded');
      const outcomes = records.map((record) => saveRecord(getAccount(accountId), record));
      if (outcomes.some(({ status }) => status === 'saved')) notifySubscribers(accountId);
      return { ok: true, value: outcomes };
    },
  };
}
