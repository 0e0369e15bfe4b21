import { base32 } from '@scure/base';

import { DEFAULT_ACCOUNT_ID } from '../fakes/deviceState';
import { takeConsoleMessages } from '../support/consoleGuard';
import { launchApp, performAction, type RunningApp } from '../support/launchApp';
import { GITHUB, SLACK } from '../support/testEntries';
import {
  addEntry,
  deleteEntry,
  enterText,
  leaveAndReturn,
  openDetail,
  openSettingsRow,
  pressButton,
  revealSecret,
  scanCodes,
} from '../support/userActions';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

/** The session also enters invalid variants of the first secret, which have this prefix. */
const SECRET_PREFIX_LENGTH = 12;

const SECRET_PATTERN = new RegExp(
  [GITHUB.secret, SLACK.secret]
    .flatMap((secret) => {
      const bytes = Buffer.from(base32.decode(secret));
      return [secret, bytes.toString('hex'), bytes.toString('base64url')];
    })
    .map((encoding) => encoding.slice(0, SECRET_PREFIX_LENGTH))
    .join('|'),
  'i',
);

const originalDescriptors = Object.getOwnPropertyDescriptors(globalThis);
const replacedGlobalNames: string[] = [];

function replaceGlobal(name: string, value: unknown): void {
  replacedGlobalNames.push(name);
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

afterEach(() => {
  for (const name of replacedGlobalNames.splice(0)) {
    const descriptor = originalDescriptors[name];
    if (descriptor === undefined) Reflect.deleteProperty(globalThis, name);
    else Object.defineProperty(globalThis, name, descriptor);
  }
});

/** Collects every later `new Error`, whether or not the app catches it. */
function recordErrors(): Error[] {
  const errors: Error[] = [];
  const construct: ProxyHandler<ErrorConstructor>['construct'] = (target, values, newTarget) => {
    const error: Error = Reflect.construct(target, values, newTarget);
    errors.push(error);
    return error;
  };
  replaceGlobal('Error', new Proxy(Error, { construct }));
  return errors;
}

function spyOnNetwork(): jest.Mock {
  const request = jest.fn();
  for (const name of NETWORK_GLOBALS) replaceGlobal(name, request);
  return request;
}

/** Takes secrets through every screen that handles one, with invalid input and failures. */
async function runFullSession(): Promise<RunningApp> {
  const app = await launchApp();
  await addEntry('GitHub', `${GITHUB.secret}0`);
  await enterText('Secret', `otpauth://hotp/GitHub?secret=${GITHUB.secret}`);
  await enterText('Secret', GITHUB.secret);
  // A write that leaves no item fails the read-back.
  jest.spyOn(app.keychain, 'setItem').mockResolvedValueOnce();
  await pressButton('Save');
  await pressButton('Save');
  await scanCodes(app, `otpauth://totp/Slack?secret=${SLACK.secret}`);
  await pressButton('Save');
  await openDetail('GitHub');
  await revealSecret();
  await pressButton('Transfer QR code, Show');
  await leaveAndReturn(app);
  await deleteEntry(app, 'Slack');
  await openSettingsRow('Buy once');
  await pressButton('Export CSV');
  app.fileSharing.calls.failNext('writeTemporaryFile');
  await pressButton('Export 1 entry');
  await pressButton('Export 1 entry');
  await performAction(() => app.fileSharing.shareSheet.answer('shared'));
  expect(app.fileSharing.shareSheet.requests[0].contents).toMatch(SECRET_PATTERN);
  return app;
}

describe('after a full session', () => {
  test('the database file has no secret', async () => {
    const { device } = await runFullSession();

    const contents = Buffer.from(device.databaseFile.exportBytes() ?? []).toString('latin1');

    expect(contents).toContain('GitHub');
    expect(contents).not.toMatch(SECRET_PATTERN);
  });

  test('the cloud records have the fields of the data model and no secret', async () => {
    const { device } = await runFullSession();

    const records = device.iCloud.server.listRecords(DEFAULT_ACCOUNT_ID);

    expect(new Set(records.flatMap(Object.keys))).toEqual(
      new Set(['id', 'name', 'issuer', 'accountName', 'createdAt', 'updatedAt', 'deletedAt']),
    );
    expect(JSON.stringify(records)).not.toMatch(SECRET_PATTERN);
  });

  test('no error message has had a secret', async () => {
    const errors = recordErrors();

    await runFullSession();

    const messages = errors.map(({ message }) => message).join('\n');
    expect(messages).toContain('did not return the value that was written');
    expect(messages).not.toMatch(SECRET_PATTERN);
  });

  test('nothing has been logged', async () => {
    await runFullSession();

    expect(takeConsoleMessages()).toEqual([]);
  });

  test('JavaScript has made no network request', async () => {
    const request = spyOnNetwork();

    await runFullSession();

    expect(request).not.toHaveBeenCalled();
  });
});
