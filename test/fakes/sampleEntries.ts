import { sha1 } from '@noble/hashes/legacy.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base32 } from '@scure/base';

import type { NewEntry } from '../../src/core/entry';

/** Returns an entry whose secret is a function of `name` and `accountName`. */
export function createSampleEntry(name: string, accountName: string | null = null): NewEntry {
  const secret = base32.encode(sha1(utf8ToBytes(`${name}:${accountName ?? ''}`)));
  return { name, issuer: name, accountName, secret };
}

export const SAMPLE_ENTRIES: readonly NewEntry[] = [
  createSampleEntry('Cloudflare', 'ops@example.com'),
  createSampleEntry('Discord', 'ann'),
  createSampleEntry('Dropbox', 'ann@example.com'),
  createSampleEntry('GitHub', 'ann-lee'),
  createSampleEntry('Google', 'ann@example.com'),
  { ...createSampleEntry('Home server'), issuer: null },
  createSampleEntry('Microsoft', 'ann@example.org'),
  createSampleEntry('Reddit', 'ann_l'),
  createSampleEntry('Slack', 'Design team'),
  createSampleEntry('Stripe', 'billing@example.com'),
];

export const LONG_NAME_ENTRIES: readonly NewEntry[] = [
  createSampleEntry(
    'Amazon Web Services production account for the European region',
    'infrastructure.administrator+production@platform-engineering.example.com',
  ),
  createSampleEntry('W'.repeat(64), 'w'.repeat(128)),
  createSampleEntry('GitHub', 'continuous-integration-and-release-automation@example.com'),
  createSampleEntry('Überweisungsfreigabe der Genossenschaftsbank Süd'),
  createSampleEntry('🏠 Home network and media server in the basement', 'admin'),
  createSampleEntry('東京オフィスの社内ポータルと勤怠管理システム', 'ann@example.com'),
  createSampleEntry('بوابة الخدمات المصرفية للشركات عبر الإنترنت', 'ann@example.com'),
];

const SERVICE_NAMES = [
  ...['Zoom', 'amazon', 'PayPal', 'École', 'GitLab', 'Coinbase', 'npm', 'Universität', 'LinkedIn'],
  ...['Twitch', 'Bank', 'VPN', 'Notion', 'Figma', 'Router', 'Wiki', 'Apple', 'Heroku', '1Password'],
];
const QUALIFIERS = ['work', 'personal', 'staging', 'café', 'admin', 'family', 'backup'];

/** The list lengths are coprime, so consecutive entries are unsorted and combinations vary. */
export function generateEntry(index: number): NewEntry {
  const issuer = SERVICE_NAMES[index % SERVICE_NAMES.length] ?? null;
  const qualifier = QUALIFIERS[index % QUALIFIERS.length];
  const name = [issuer, qualifier, index + 1].join(' ');
  return { ...createSampleEntry(name, `user${index + 1}@example.com`), issuer };
}

export function generateEntries(count: number): NewEntry[] {
  return Array.from({ length: count }, (_, index) => generateEntry(index));
}
