import { appStoreClient } from '../../modules/apple-services';
import { createPurchases } from './purchases';

jest.mock('../../modules/apple-services', () => ({
  appStoreClient: {
    loadPrice: jest.fn(),
    purchase: jest.fn(),
    synchronize: jest.fn(),
    getCurrentEntitlement: jest.fn(),
    getLatestTransaction: jest.fn(),
    finishTransaction: jest.fn(),
    addTransactionListener: jest.fn(),
    removeTransactionListener: jest.fn(),
  },
}));

const PRODUCT_ID = 'unlock.lifetime';
const IDS = { productId: PRODUCT_ID, transactionId: '2000000123' };
const PURCHASE_RESPONSE = {
  status: 'succeeded',
  transaction: { ...IDS, isRevoked: false },
} as const;
const REFUND_RESPONSE = { status: 'succeeded', transaction: { ...IDS, isRevoked: true } } as const;
const EMPTY_RESPONSE = { status: 'succeeded' } as const;
const client = jest.mocked(appStoreClient);
const purchases = createPurchases();

beforeEach(() => jest.resetAllMocks());

describe('loadProduct', () => {
  test('resolves the local price', async () => {
    client.loadPrice.mockResolvedValue({ status: 'succeeded', displayPrice: '4,99 €' });

    await expect(purchases.loadProduct(PRODUCT_ID)).resolves.toEqual({
      productId: PRODUCT_ID,
      displayPrice: '4,99 €',
    });
  });

  test('rejects with network if the store omits the product', async () => {
    client.loadPrice.mockResolvedValue({ status: 'productUnavailable' });

    await expect(purchases.loadProduct(PRODUCT_ID)).rejects.toEqual(new Error('network'));
  });
});

describe('purchase', () => {
  test('resolves the verified transaction', async () => {
    client.purchase.mockResolvedValue(PURCHASE_RESPONSE);

    await expect(purchases.purchase(PRODUCT_ID)).resolves.toEqual({ ...IDS, purchased: true });
  });

  test('leaves the transaction unfinished', async () => {
    client.purchase.mockResolvedValue(PURCHASE_RESPONSE);

    await purchases.purchase(PRODUCT_ID);

    expect(client.finishTransaction).not.toHaveBeenCalled();
  });

  test.each([
    ['userCancelled', 'cancelled'],
    ['pending', 'pending'],
    ['unverified', 'unverified'],
    ['purchaseNotAllowed', 'notAllowed'],
    ['productUnavailable', 'network'],
    ['otherError', 'network'],
  ] as const)('maps the status %s to the error %s', async (status, expected) => {
    client.purchase.mockResolvedValue({ status });

    await expect(purchases.purchase(PRODUCT_ID)).rejects.toEqual(new Error(expected));
  });
});

describe('getLatestTransaction', () => {
  test.each([
    ['a refund', REFUND_RESPONSE, { ...IDS, purchased: false }],
    ['the absence of a transaction', EMPTY_RESPONSE, null],
  ])('resolves %s', async (_, response, expected) => {
    client.getLatestTransaction.mockResolvedValue(response);

    await expect(purchases.getLatestTransaction(PRODUCT_ID)).resolves.toEqual(expected);
  });

  test('does not prompt for credentials', async () => {
    client.getLatestTransaction.mockResolvedValue(EMPTY_RESPONSE);

    await purchases.getLatestTransaction(PRODUCT_ID);

    expect(client.synchronize).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  test.each([
    ['the current entitlement', PURCHASE_RESPONSE, EMPTY_RESPONSE],
    ['the latest transaction if there is no entitlement', EMPTY_RESPONSE, PURCHASE_RESPONSE],
  ])('resolves %s', async (_, entitlement, latestTransaction) => {
    client.synchronize.mockResolvedValue('succeeded');
    client.getCurrentEntitlement.mockResolvedValue(entitlement);
    client.getLatestTransaction.mockResolvedValue(latestTransaction);

    await expect(purchases.restore(PRODUCT_ID)).resolves.toEqual({ ...IDS, purchased: true });
  });

  test('rejects with cancelled if the user closes the sign-in prompt', async () => {
    client.synchronize.mockResolvedValue('userCancelled');

    await expect(purchases.restore(PRODUCT_ID)).rejects.toEqual(new Error('cancelled'));
  });
});

test('finishes a transaction by its id', async () => {
  await purchases.finishTransaction(IDS.transactionId);

  expect(client.finishTransaction).toHaveBeenCalledWith(IDS.transactionId);
});

describe('onTransaction', () => {
  test('delivers an update', () => {
    const listener = jest.fn();
    purchases.onTransaction(listener);

    client.addTransactionListener.mock.lastCall?.[0](REFUND_RESPONSE.transaction);

    expect(listener).toHaveBeenCalledWith({ ...IDS, purchased: false });
  });

  test('removes the native listener on unsubscribe', () => {
    client.addTransactionListener.mockReturnValue(7);
    const unsubscribe = purchases.onTransaction(jest.fn());

    unsubscribe();

    expect(client.removeTransactionListener).toHaveBeenCalledWith(7);
  });
});
