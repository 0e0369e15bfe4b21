import { setImmediate as flushPromises } from 'node:timers/promises';

import type { FakeServices } from '../../test/fakes/createFakeServices';
import { FAKE_TRANSACTION } from '../../test/fakes/purchases';
import { launchAfterExpiry, relaunchStores } from '../../test/support/launchEntitlementStores';

const PURCHASE_KEY = 'entitlement.purchase';
const REFUND = { ...FAKE_TRANSACTION, purchased: false };
const OTHER_REFUND = { ...REFUND, transactionId: '2000000001' };

async function launchAndBuy(arrange?: (services: FakeServices) => void) {
  const launch = await launchAfterExpiry(arrange);
  await launch.purchase.getState().buyUnlock();
  return launch;
}

function failWrites({ keychain }: FakeServices): void {
  keychain.calls.failWhen(({ method }) => method === 'setItem');
}

describe('a verified purchase', () => {
  test('is stored with its transaction id and verification time', async () => {
    const lastVerifiedAt = '2100-01-02T03:04:05.000Z';

    const { services } = await launchAndBuy(({ clock }) =>
      clock.freezeTime(Date.parse(lastVerifiedAt)),
    );

    const item = services.keychain.peekItem(PURCHASE_KEY, 'local');
    expect(JSON.parse(item?.value ?? '')).toEqual({ ...FAKE_TRANSACTION, lastVerifiedAt });
  });

  test('is finished', async () => {
    const { services } = await launchAndBuy();

    expect(services.purchases.listUnfinishedTransactions()).toEqual([]);
  });

  test('unlocks even if it cannot be stored', async () => {
    const { entitlement } = await launchAndBuy(failWrites);

    expect(entitlement.getState().access).toBe('purchased');
  });

  test('stays unfinished if it cannot be stored', async () => {
    const { services } = await launchAndBuy(failWrites);

    expect(services.purchases.listUnfinishedTransactions()).toEqual([FAKE_TRANSACTION]);
  });

  test('unlocks the next launch from the unfinished transaction', async () => {
    const { entitlement } = await relaunchStores(await launchAndBuy(failWrites), ({ purchases }) =>
      purchases.setAvailability('unreachable'),
    );

    expect(entitlement.getState().access).toBe('purchased');
  });

  test('unlocks even if it cannot be finished', async () => {
    const { entitlement } = await launchAndBuy(({ purchases }) =>
      purchases.calls.failNext('finishTransaction'),
    );

    expect(entitlement.getState().access).toBe('purchased');
  });

  test('unlocks when an approval arrives', async () => {
    const { services, entitlement, purchase } = await launchAndBuy(({ purchases }) =>
      purchases.purchaseSheet.setAutomaticAnswer('pending'),
    );

    services.purchases.sendPurchase();
    await flushPromises();

    expect([entitlement.getState().access, purchase.getState().activity]).toEqual([
      'purchased',
      'idle',
    ]);
  });

  test('unlocks at launch if it was made on another device', async () => {
    const { entitlement } = await launchAfterExpiry(({ purchases }) =>
      purchases.setStoreTransaction(FAKE_TRANSACTION),
    );

    expect(entitlement.getState().access).toBe('purchased');
  });

  test('of another product does not unlock', async () => {
    const { entitlement } = await launchAfterExpiry(({ device }) => {
      device.state.unfinishedTransactions = [{ ...FAKE_TRANSACTION, productId: 'other' }];
    });

    expect(entitlement.getState().access).toBe('expired');
  });
});

describe('a stored purchase', () => {
  test.each<[string, (services: FakeServices) => void]>([
    ['is unreachable', ({ purchases }) => purchases.setAvailability('unreachable')],
    ['does not answer', ({ purchases }) => purchases.setAvailability('hanging')],
    ['has no transaction', ({ purchases }) => purchases.setStoreTransaction(null)],
  ])('is trusted if the store %s', async (_description, arrange) => {
    const { entitlement } = await relaunchStores(await launchAndBuy(), arrange);

    expect(entitlement.getState().access).toBe('purchased');
  });

  test('is not rewritten when the store confirms it at launch', async () => {
    const launch = await launchAndBuy();
    const item = launch.services.keychain.peekItem(PURCHASE_KEY, 'local');

    const { services } = await relaunchStores(launch, ({ clock }) => clock.shiftTime(1000));

    expect(services.keychain.peekItem(PURCHASE_KEY, 'local')).toBe(item);
  });

  test('survives a background launch on a locked device', async () => {
    const { services } = await relaunchStores(await launchAndBuy(), ({ appLifecycle, device }) => {
      appLifecycle.moveToBackground();
      device.state.isLocked = true;
    });

    expect(services.keychain.peekItem(PURCHASE_KEY, 'local')).not.toBeNull();
  });
});

describe('a refund', () => {
  test('ends access while the app runs', async () => {
    const { services, entitlement } = await launchAndBuy();

    services.purchases.sendRefund();
    await flushPromises();

    expect(entitlement.getState().access).toBe('expired');
  });

  test('is remembered if the store is unreachable at the next launch', async () => {
    const launch = await launchAndBuy();
    launch.services.purchases.sendRefund();

    const { entitlement } = await relaunchStores(launch, ({ purchases }) =>
      purchases.setAvailability('unreachable'),
    );

    expect(entitlement.getState().access).toBe('expired');
  });

  test.each([REFUND, OTHER_REFUND])(
    'ends access at launch if $transactionId is the latest transaction',
    async (refund) => {
      const { entitlement } = await relaunchStores(await launchAndBuy(), ({ purchases }) =>
        purchases.setStoreTransaction(refund),
      );

      expect(entitlement.getState().access).toBe('expired');
    },
  );

  test('of an earlier purchase does not end access', async () => {
    const { entitlement } = await relaunchStores(await launchAndBuy(), ({ device, purchases }) => {
      purchases.setAvailability('unreachable');
      device.state.unfinishedTransactions = [OTHER_REFUND];
    });

    expect(entitlement.getState().access).toBe('purchased');
  });

  test('that the launch check reports after a new purchase does not end access', async () => {
    let sendAnswer = () => {};
    const { entitlement } = await launchAndBuy(({ purchases }) => {
      purchases.getLatestTransaction = () =>
        new Promise((resolve) => (sendAnswer = () => resolve(OTHER_REFUND)));
    });

    sendAnswer();
    await flushPromises();

    expect(entitlement.getState().access).toBe('purchased');
  });
});
