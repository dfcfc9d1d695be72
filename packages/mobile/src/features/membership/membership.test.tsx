import { notifyManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { AppError } from '@fineweight/core/common/appError';
import { DAY_MS } from '@fineweight/core/common/time';
import { PRODUCT_IDS } from '@fineweight/core/membership/products';
import { createMemoryStorage } from '@fineweight/core/test/memoryStorage';
import { createFakeBilling } from '../../../dev/standIns/fakeBilling';
import { renderScreen, TEST_UID } from '../../../test/renderScreen';
import { MembershipRows } from './MembershipRows';
import { PaywallScreen } from './paywall/PaywallScreen';
import { PurchaseSync } from './PurchaseSync';

const mockRecordPurchase = jest.fn();
jest.mock('../../services/backend/useCallable', () => ({ useCallable: () => mockRecordPurchase }));

// By default a query notifies from a timer, after the render's act() scope has ended.
notifyManager.setScheduler(queueMicrotask);

const PREMIUM_USER = { plan: 'premium', planRenewsAt: new Date(2099, 0, 15).getTime() };
const STORE_ERROR = new AppError('storeUnavailable', 'Test failure.');

let billing;

beforeEach(() => {
  billing = createFakeBilling(createMemoryStorage());
  mockRecordPurchase.mockReset().mockResolvedValue(null);
});

function renderPaywall({ limit, ...options } = {}) {
  return renderScreen(<PaywallScreen route={{ params: { limit } }} />, { services: { billing }, ...options });
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function isPurchaseFinished() {
  const [purchase] = await billing.getEntitlement();
  return purchase.isFinished;
}

describe('the Paywall', () => {
  it('names the limit that opened it', async () => {
    await renderPaywall({ limit: 'activeListings' });

    expect(screen.getByText("You've used all 3 of your free listings.")).toBeVisible();
  });

  it('compares the plans', async () => {
    await renderPaywall();

    expect(screen.getByLabelText('Holdings. Free: 50. Premium: Unlimited.')).toBeVisible();
  });

  it("shows the store's prices", async () => {
    await renderPaywall();

    expect(await screen.findByRole('radio', { name: /Yearly/ })).toHaveTextContent(/Save 33%\$39\.99\$3\.33 per month/);
  });

  it('cannot be continued while the prices load', async () => {
    billing.getProducts = () => new Promise(() => {});
    await renderPaywall();

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('loads the prices again on Retry', async () => {
    jest.spyOn(billing, 'getProducts').mockRejectedValueOnce(STORE_ERROR);
    await renderPaywall();

    await pressButton('Retry');

    expect(await screen.findByText('$4.99')).toBeVisible();
  });

  it('asks for a connection while offline', async () => {
    await renderPaywall({ isOnline: false });

    expect(screen.getByText("You're offline. Connect to subscribe.")).toBeVisible();
  });

  it('buys the chosen product once for the signed-in account, despite a double tap', async () => {
    jest.spyOn(billing, 'purchaseProduct');
    await renderPaywall();
    await userEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));

    await pressButton('Continue with Monthly');
    await pressButton('Continue with Monthly');

    expect(billing.purchaseProduct.mock.calls).toEqual([[PRODUCT_IDS.monthly, TEST_UID]]);
  });

  it.each([
    ['cancelled', async () => ({ status: 'cancelled' }), "Purchase cancelled. You weren't charged."],
    ['pending', async () => ({ status: 'pending' }), 'Waiting for the store'],
    ['failed', () => Promise.reject(STORE_ERROR), "The store isn't available right now. Try again later."],
  ])('reports a %s purchase', async (_, purchaseProduct, expectedText) => {
    billing.purchaseProduct = purchaseProduct;
    await renderPaywall();

    await pressButton('Continue with Yearly');

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('leaves a purchase unfinished until the server has recorded it', async () => {
    mockRecordPurchase.mockRejectedValueOnce(new AppError('offline', 'Test failure.'));
    await renderPaywall();

    await pressButton('Continue with Yearly');
    expect(await isPurchaseFinished()).toBe(false);

    await pressButton('Activate Premium');
    expect(await isPurchaseFinished()).toBe(true);
  });

  it("opens the store's subscription page for a Premium member", async () => {
    await renderPaywall({ user: PREMIUM_USER });

    await pressButton('Manage subscription');

    expect(Linking.openURL).toHaveBeenCalledWith(billing.managementUrl);
  });
});

describe('the membership rows', () => {
  function renderRows(user = {}) {
    return renderScreen(<MembershipRows />, { services: { billing }, user });
  }

  it('show until when Premium is paid', async () => {
    await renderRows(PREMIUM_USER);

    expect(screen.getByText('Paid through 15 Jan 2099')).toBeVisible();
  });

  it('show a lapsed plan as free', async () => {
    await renderRows({ plan: 'premium', planRenewsAt: Date.now() - DAY_MS });

    expect(screen.getByRole('button', { name: 'Free plan' })).toHaveTextContent(/Premium ended/);
  });

  it('restore a purchase', async () => {
    await billing.purchaseProduct(PRODUCT_IDS.yearly, TEST_UID);
    await renderRows();

    await pressButton('Restore purchases');

    expect(await screen.findByText('Premium restored')).toBeOnTheScreen();
  });

  it('say when there is nothing to restore', async () => {
    await renderRows();

    await pressButton('Restore purchases');

    expect(await screen.findByText('This store account has no Premium subscription.')).toBeOnTheScreen();
  });

  it('say when the subscription belongs to another account', async () => {
    await billing.purchaseProduct(PRODUCT_IDS.yearly, 'other-account');
    mockRecordPurchase.mockRejectedValue(new AppError('receiptOfOtherAccount', 'Test failure.'));
    await renderRows();

    await pressButton('Restore purchases');

    expect(await screen.findByText('This subscription belongs to another Fineweight account.')).toBeOnTheScreen();
  });
});

describe('PurchaseSync', () => {
  function renderSync() {
    return renderScreen(<PurchaseSync />, { services: { billing } });
  }

  it('records a pending purchase when the store completes it', async () => {
    const subscribeToPurchases = jest.spyOn(billing, 'subscribeToPurchases');
    await renderSync();
    const [notifyListener] = subscribeToPurchases.mock.lastCall;

    await billing.purchaseProduct(PRODUCT_IDS.yearly, TEST_UID);
    await act(async () => notifyListener());

    expect(await isPurchaseFinished()).toBe(true);
  });

  it('does not resend a finished purchase', async () => {
    const { purchase } = await billing.purchaseProduct(PRODUCT_IDS.yearly, TEST_UID);
    await billing.finishPurchase(purchase);

    await renderSync();

    expect(mockRecordPurchase).not.toHaveBeenCalled();
  });

  it.each([
    ['receiptExpired', true],
    ['receiptOfOtherAccount', false],
  ])('after %s, leaves isFinished %s', async (code, expected) => {
    await billing.purchaseProduct(PRODUCT_IDS.yearly, TEST_UID);
    mockRecordPurchase.mockRejectedValue(new AppError(code, 'Test failure.'));

    await renderSync();

    await waitFor(() => expect(mockRecordPurchase).toHaveBeenCalled());
    expect(await isPurchaseFinished()).toBe(expected);
  });
});
