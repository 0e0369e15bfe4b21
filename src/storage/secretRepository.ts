import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { object, string } from 'yup';

import { createRecord, getSecretRef, SECRET_REF_PREFIX, type EntryRecord } from '../core/entry';
import { decodeSecret } from '../core/secret';
import type { Keychain, KeychainItem, KeychainScope } from '../services/keychain';

/** `username` is part of the identity of a synchronizable item, so all devices use one value. */
const SYNCHRONIZABLE_USERNAME = 'secret';

/** The form in which every secret is written: upper-case Base32 of at least 80 bits. */
const STORED_SECRET = /^[A-Z2-7]{16,}$/;

const usernameSchema = object({
  name: string().required(),
  issuer: string().nullable().defined(),
  accountName: string().nullable().defined(),
  createdAt: string().required(),
});

const FALLBACK_LABEL = { name: 'Recovered entry', issuer: null, accountName: null };

export interface SecretRepository {
  /** Resolves `null` if there is no item or its value is not a secret. */
  readSecret: (id: string, scope: KeychainScope) => Promise<string | null>;
  /** Resolves the local secret with the record that its item describes. */
  readLocalItem: (id: string) => Promise<{ secret: string; record: EntryRecord } | null>;
  /** Resolves only after it has read `secret` back. */
  writeLocalSecret: (record: EntryRecord, secret: string) => Promise<void>;
  publishSecret: (id: string, secret: string) => Promise<void>;
  deleteSecret: (id: string, scope: KeychainScope) => Promise<void>;
  listLocalIds: () => Promise<string[]>;
}

export function getSecretDigest(secret: string): string {
  return bytesToHex(sha256(decodeSecret(secret)));
}

function formatUsername({ name, issuer, accountName, createdAt }: EntryRecord): string {
  return JSON.stringify({ name, issuer, accountName, createdAt });
}

function parseUsername(id: string, username: string): EntryRecord {
  try {
    const fields = usernameSchema.validateSync(JSON.parse(username), { strict: true });
    return createRecord(id, fields, new Date(fields.createdAt).toISOString());
  } catch {
    // A damaged label must not hide its secret.
    return createRecord(id, FALLBACK_LABEL, new Date(0).toISOString());
  }
}

function parseValue(item: KeychainItem | null): string | null {
  return item !== null && STORED_SECRET.test(item.value) ? item.value : null;
}

export function createSecretRepository(keychain: Keychain): SecretRepository {
  async function readSecret(id: string, scope: KeychainScope): Promise<string | null> {
    return parseValue(await keychain.getItem(getSecretRef(id), scope));
  }

  return {
    readSecret,

    async readLocalItem(id) {
      const item = await keychain.getItem(getSecretRef(id), 'local');
      const secret = parseValue(item);
      if (item === null || secret === null) return null;
      return { secret, record: parseUsername(id, item.username) };
    },

    async writeLocalSecret(record, secret) {
      const key = getSecretRef(record.id);
      await keychain.setItem(key, { username: formatUsername(record), value: secret }, 'local');
      if ((await readSecret(record.id, 'local')) !== secret) {
        throw new Error(`Keychain item ${key} did not return the value that was written`);
      }
    },

    publishSecret(id, secret) {
      const item = { username: SYNCHRONIZABLE_USERNAME, value: secret };
      return keychain.setItem(getSecretRef(id), item, 'synchronizable');
    },

    deleteSecret: (id, scope) => keychain.deleteItem(getSecretRef(id), scope),

    async listLocalIds() {
      const keys = await keychain.listLocalKeys();
      return keys
        .filter((key) => key.startsWith(SECRET_REF_PREFIX))
        .map((key) => key.slice(SECRET_REF_PREFIX.length));
    },
  };
}
