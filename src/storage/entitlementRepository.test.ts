import { createFakeServices } from '../../test/fakes/createFakeServices';
import { FAKE_TRANSACTION } from '../../test/fakes/purchases';
import { createEntitlementRepository } from './entitlementRepository';

const ISO_TIME = '2027-01-02T03:04:05.006Z';
const TIME_MS = Date.parse(ISO_TIME);
const PURCHASE = { ...FAKE_TRANSACTION, lastVerifiedAt: ISO_TIME };

function createRepository() {
  const { keychain, device } = createFakeServices();
  return { keychain, device, repository: createEntitlementRepository(keychain) };
}

test('stores the entitlement in three local keychain items', async () => {
  const { device, repository } = createRepository();

  await repository.writeTrialTime('trialStartedAt', TIME_MS);
  await repository.writeTrialTime('maxObservedAt', TIME_MS);
  await repository.writePurchase(PURCHASE);

  expect(Object.fromEntries(device.state.localItems)).toEqual({
    'entitlement.trialStartedAt': { username: 'entitlement', value: ISO_TIME },
    'entitlement.maxObservedAt': { username: 'entitlement', value: ISO_TIME },
    'entitlement.purchase': { username: 'entitlement', value: JSON.stringify(PURCHASE) },
  });
});

test('reads a missing trial time as null', async () => {
  const { repository } = createRepository();
  await repository.writeTrialTime('trialStartedAt', TIME_MS);

  expect(await repository.readTrial()).toEqual({ trialStartedAt: TIME_MS, maxObservedAt: null });
});

test('reads the purchase back', async () => {
  const { repository } = createRepository();
  await repository.writePurchase(PURCHASE);

  expect(await repository.readPurchase()).toEqual(PURCHASE);
});

test.each(['', '{', '{}', 'true'])('reads the malformed purchase %j as null', async (value) => {
  const { keychain, repository } = createRepository();
  keychain.replaceItem('entitlement.purchase', { username: 'entitlement', value }, 'local');

  expect(await repository.readPurchase()).toBeNull();
});

test.each(['readTrial', 'readPurchase'] as const)('%s rejects on a read error', async (method) => {
  const { keychain, repository } = createRepository();
  keychain.calls.failNext('getItem');

  await expect(repository[method]()).rejects.toThrow('keychain failure');
});

test('keeps the previous item if a write starts while the device is locked', async () => {
  const { keychain, device, repository } = createRepository();
  await repository.writeTrialTime('maxObservedAt', TIME_MS);
  device.state.isLocked = true;

  await Promise.allSettled([repository.writeTrialTime('maxObservedAt', TIME_MS + 1)]);

  expect(keychain.peekItem('entitlement.maxObservedAt', 'local')?.value).toBe(ISO_TIME);
});
