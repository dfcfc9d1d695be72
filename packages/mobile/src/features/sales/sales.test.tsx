import { act, screen, userEvent } from '@testing-library/react-native';

import { AppError } from '@fineweight/core/common/appError';
import { createTestHolding } from '@fineweight/core/test/fixtures';
import { createTestSale } from '@fineweight/core/test/saleFixtures';
import { renderScreen } from '../../../test/renderScreen';
import { storedTextsAtom } from '../../services/state/storedAtom';
import { areBalancesHiddenAtom } from '../portfolio/balances';
import { RealizedGainRow } from './RealizedGainRow';
import { SaleDetailView } from './SaleDetailView';
import { SaleFormView } from './SaleFormView';
import { saleCursorAtom, storeSalesAtom } from './saleMirror';
import { SalesView } from './SalesView';

const HOLDING = createTestHolding({ quantity: 4, totalCost: '12000' });
const SALE = createTestSale({ proceeds: '4500', fees: '20', cost: '4000', soldAt: '2025-06-01' });

function renderForm(props = {}, options = {}) {
  return renderScreen(
    <SaleFormView holding={HOLDING} initialTerms={{ quantity: 1, proceeds: '4200' }} {...props} />,
    options,
  );
}

function submitForm() {
  return userEvent.press(screen.getByRole('button', { name: 'Record sale' }));
}

describe('SaleFormView', () => {
  it('previews the gain of the prefilled terms', async () => {
    await renderForm();
    expect(screen.getByText('+$1,200.00')).toBeOnTheScreen();
  });

  it('masks the cost and the gain while balances are hidden', async () => {
    const { store } = await renderForm();
    await act(() => store.set(areBalancesHiddenAtom, true));
    expect(screen.queryByText(/\$/)).toBeNull();
  });

  it('refuses more pieces than are held', async () => {
    await renderForm();
    await userEvent.type(screen.getByLabelText('Pieces sold'), '0');
    await submitForm();
    expect(await screen.findByText('You hold 4.')).toBeOnTheScreen();
  });

  it('keeps the input after a failed submit', async () => {
    await renderForm({ onSave: () => Promise.reject(new AppError('offline', '')) });
    await userEvent.type(screen.getByLabelText('Fees'), '25');
    await submitForm();
    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Fees')).toHaveDisplayValue('25');
  });

  it('saves once on a double tap', async () => {
    const onSave = jest.fn(() => new Promise(() => {}));
    await renderForm({ onSave });
    await submitForm();
    await submitForm();
    expect(onSave).toHaveBeenCalledTimes(1);
  });
});

describe('SalesView', () => {
  it('shows a skeleton during the first download', async () => {
    await renderScreen(<SalesView sales={{ status: 'loading' }} />);
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('explains how to record the first sale', async () => {
    await renderScreen(<SalesView sales={{ status: 'ready', data: [] }} />);
    expect(screen.getByText('No sales yet')).toBeOnTheScreen();
  });

  it('shows the gain of each sale, each year and all years, also offline', async () => {
    const otherSales = [
      createTestSale({ proceeds: '3900', soldAt: '2025-01-01' }),
      createTestSale({ proceeds: '4005', soldAt: '2024-01-01' }),
    ];
    await renderScreen(<SalesView sales={{ status: 'ready', data: [SALE, ...otherSales] }} />, { isOnline: false });
    for (const gain of ['+$480.00', '−$100.00', '+$380.00', '+$385.00'])
      expect(screen.getByText(gain)).toBeOnTheScreen();
  });
});

describe('SaleDetailView', () => {
  it('masks every amount while balances are hidden', async () => {
    const { store } = await renderScreen(<SaleDetailView sale={SALE} />);
    await act(() => store.set(areBalancesHiddenAtom, true));
    expect(screen.queryByText(/\$/)).toBeNull();
  });

  it('says when the sale no longer exists', async () => {
    await renderScreen(<SaleDetailView sale={undefined} />);
    expect(screen.getByText('This sale was undone')).toBeOnTheScreen();
  });
});

describe('the sale mirror', () => {
  async function renderMirror(sales, cursor) {
    const { store } = await renderScreen(<RealizedGainRow />);
    await act(() => store.set(storeSalesAtom, sales, cursor));
    return store;
  }

  it('shows a stored sale on the Dashboard', async () => {
    await renderMirror([SALE], 1);
    expect(screen.getByText('+$480.00')).toBeOnTheScreen();
  });

  it('does not let a late response restore an undone sale', async () => {
    const store = await renderMirror([{ ...SALE, isUndone: true, revision: 2 }], 2);
    await act(() => store.set(storeSalesAtom, [SALE]));
    expect(screen.queryByText('Realized gain')).toBeNull();
  });

  it("keeps its cursor when it stores a callable's result", async () => {
    const store = await renderMirror([], 3);
    await act(() => store.set(storeSalesAtom, [{ ...SALE, revision: 9 }]));
    expect(store.get(saleCursorAtom)).toBe(3);
  });

  it('resets its cursor when a shard is corrupt', async () => {
    const store = await renderMirror([SALE], 1);
    const shardKey = Object.keys(store.get(storedTextsAtom)).find((key) => key.includes('sales.v1'));
    await act(async () => store.set(storedTextsAtom, (texts) => ({ ...texts, [shardKey]: '{' })));
    expect(store.get(saleCursorAtom)).toBeNull();
  });
});
