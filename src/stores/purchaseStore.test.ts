import { setImmediate as flushPromises } from 'node:timers/promises';

import type { FakeServices } from '../../test/fakes/createFakeServices';
import { FAKE_PRODUCT, FAKE_TRANSACTION } from '../../test/fakes/purchases';
import { launchAfterExpiry, relaunchStores } from '../../test/support/launchEntitlementStores';

function makeStoreHang({ purchases }: FakeServices): void {
  purchases.setAvailability('hanging');
}

function makeStoreUnreachable({ purchases }: FakeServices): void {
  purchases.setAvailability('unreachable');
}

async function fireTimeout({ clock }: FakeServices): Promise<void> {
  await flushPromises();
  clock.fireTimers();
  await flushPromises();
}

describe('price', () => {
  test('is loaded at launch for a user who has not paid', async () => {
    const { purchase } = await launchAfterExpiry();

    expect(purchase.getState()).toMatchObject({ price: '$4.99', priceStatus: 'ready' });
  });

  test('is loaded when the connection returns', async () => {
    const { purchase, services } = await launchAfterExpiry(({ network }) =>
      network.setConnected(false),
    );

    services.network.setConnected(true);
    await flushPromises();

    expect(purchase.getState().price).toBe('$4.99');
  });

  test('is not requested for a user who has paid', async () => {
    const launch = await launchAfterExpiry();
    await launch.purchase.getState().buyUnlock();

    const { services } = await relaunchStores(launch);

    expect(services.purchases.calls.getCount('loadProduct')).toBe(0);
  });

  test('leaves no timer once the store has answered', async () => {
    const { services } = await launchAfterExpiry();

    expect(services.clock.getActiveTimerCount()).toBe(0);
  });

  test('is unavailable if the store is unreachable', async () => {
    const { purchase } = await launchAfterExpiry(makeStoreUnreachable);

    expect(purchase.getState().priceStatus).toBe('unavailable');
  });

  test('has a timeout of 10 seconds', async () => {
    const { services } = await launchAfterExpiry(({ clock }) => jest.spyOn(clock, 'startTimer'));

    expect(services.clock.startTimer).toHaveBeenCalledWith(expect.any(Function), 10_000);
  });

  test('is unavailable after the timeout', async () => {
    const { services, purchase } = await launchAfterExpiry(makeStoreHang);

    await fireTimeout(services);

    expect(purchase.getState().priceStatus).toBe('unavailable');
  });

  test('is ready if the store answers after the timeout', async () => {
    let sendAnswer = () => {};
    const { services, purchase } = await launchAfterExpiry(({ purchases }) => {
      purchases.loadProduct = () =>
        new Promise((resolve) => (sendAnswer = () => resolve(FAKE_PRODUCT)));
    });
    await fireTimeout(services);

    sendAnswer();
    await flushPromises();

    expect(purchase.getState().priceStatus).toBe('ready');
  });

  test('can be requested again after a failure', async () => {
    const { services, purchase } = await launchAfterExpiry(makeStoreUnreachable);
    services.purchases.setAvailability('available');

    await purchase.getState().loadPrice();

    expect(purchase.getState().priceStatus).toBe('ready');
  });

  test('has one request in flight', async () => {
    const { services, purchase } = await launchAfterExpiry(makeStoreHang);

    void purchase.getState().loadPrice();

    expect(services.purchases.calls.getCount('loadProduct')).toBe(1);
  });
});

describe('buyUnlock', () => {
  test('is never called without a tap', async () => {
    const { services } = await launchAfterExpiry();

    expect(services.purchases.purchaseSheet.requests).toEqual([]);
  });

  test.each([
    ['purchased', { outcome: 'purchased', access: 'purchased', activity: 'idle' }],
    ['cancelled', { outcome: 'cancelled', access: 'expired', activity: 'idle' }],
    ['pending', { outcome: 'awaitingApproval', access: 'expired', activity: 'awaitingApproval' }],
    ['unverified', { outcome: 'unverified', access: 'expired', activity: 'idle' }],
    ['notAllowed', { outcome: 'notAllowed', access: 'expired', activity: 'idle' }],
    ['network', { outcome: 'storeUnavailable', access: 'expired', activity: 'idle' }],
  ] as const)('handles the StoreKit result %s', async (answer, expected) => {
    const { services, entitlement, purchase } = await launchAfterExpiry();
    services.purchases.purchaseSheet.setAutomaticAnswer(answer);

    const outcome = await purchase.getState().buyUnlock();

    const { access } = entitlement.getState();
    expect({ outcome, access, activity: purchase.getState().activity }).toEqual(expected);
  });

  test('starts one purchase for two taps', async () => {
    const { purchase } = await launchAfterExpiry();

    const outcomes = await Promise.all([
      purchase.getState().buyUnlock(),
      purchase.getState().buyUnlock(),
    ]);

    expect(outcomes).toEqual(['purchased', 'busy']);
  });

  test('times out if the store does not answer', async () => {
    const { services, purchase } = await launchAfterExpiry();
    makeStoreHang(services);

    const outcome = purchase.getState().buyUnlock();
    await fireTimeout(services);

    expect(await outcome).toBe('storeUnavailable');
  });

  test('has no timeout while the purchase sheet is open', async () => {
    const { services, purchase } = await launchAfterExpiry();
    services.purchases.purchaseSheet.hold();

    void purchase.getState().buyUnlock();
    await fireTimeout(services);

    expect(purchase.getState().activity).toBe('purchasing');
  });

  test('can be tried again while an approval is outstanding', async () => {
    const { services, purchase } = await launchAfterExpiry();
    services.purchases.purchaseSheet.setAutomaticAnswer('pending');
    await purchase.getState().buyUnlock();
    services.purchases.purchaseSheet.setAutomaticAnswer('purchased');

    expect(await purchase.getState().buyUnlock()).toBe('purchased');
  });
});

describe('restorePurchase', () => {
  test('unlocks with an earlier purchase', async () => {
    const { services, entitlement, purchase } = await launchAfterExpiry();
    services.purchases.setStoreTransaction(FAKE_TRANSACTION);

    const outcome = await purchase.getState().restorePurchase();

    expect([outcome, entitlement.getState().access]).toEqual(['restored', 'purchased']);
  });

  test('keeps a purchase if the store has nothing to restore', async () => {
    const { services, entitlement, purchase } = await launchAfterExpiry();
    await purchase.getState().buyUnlock();
    services.purchases.setStoreTransaction(null);

    const outcome = await purchase.getState().restorePurchase();

    expect([outcome, entitlement.getState().access]).toEqual(['nothingToRestore', 'purchased']);
  });

  test.each([
    ['cancelled', 'cancelled'],
    ['unverified', 'unverified'],
    ['network', 'storeUnavailable'],
    ['An unexpected native error', 'storeUnavailable'],
  ])('maps the error %j to %s', async (message, expectedOutcome) => {
    const { services, purchase } = await launchAfterExpiry();
    jest.spyOn(services.purchases, 'restore').mockRejectedValue(new Error(message));

    expect(await purchase.getState().restorePurchase()).toBe(expectedOutcome);
  });

  test('is busy during a purchase', async () => {
    const { services, purchase } = await launchAfterExpiry();
    services.purchases.purchaseSheet.hold();
    void purchase.getState().buyUnlock();

    expect(await purchase.getState().restorePurchase()).toBe('busy');
  });

  test('times out if the store does not answer', async () => {
    const { services, purchase } = await launchAfterExpiry();
    makeStoreHang(services);

    const outcome = purchase.getState().restorePurchase();
    await fireTimeout(services);

    expect(await outcome).toBe('storeUnavailable');
  });

  test('unlocks if the user signs in after the timeout', async () => {
    const { services, entitlement, purchase } = await launchAfterExpiry();
    services.purchases.setStoreTransaction(FAKE_TRANSACTION);
    services.purchases.signInPrompt.hold();
    void purchase.getState().restorePurchase();
    await fireTimeout(services);

    services.purchases.signInPrompt.answer('signedIn');
    await flushPromises();

    expect(entitlement.getState().access).toBe('purchased');
  });
});
