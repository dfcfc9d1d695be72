import { screen, userEvent } from '@testing-library/react-native';

import { DAY_MS } from '@fineweight/core/common/time';
import { summarizeHoldings } from '@fineweight/core/portfolio/sync/portfolioSummary';
import { createTestHolding, createTestPrices } from '@fineweight/core/test/fixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { DashboardView } from './DashboardView';

const TEN_COINS = createTestHolding({ quantity: 10, purity: '0.9167', totalCost: '19000' });

function renderDashboard({ holdings = [TEN_COINS], ...props } = {}, options = {}) {
  const view = <DashboardView summary={summarizeHoldings(holdings)} queue={[]} isDownloading={false} {...props} />;
  return renderScreen(view, { prices: createTestPrices({ gold: '2000' }), ...options });
}

describe('DashboardView', () => {
  it('invites a user without holdings to add one', async () => {
    const onAddHolding = jest.fn();
    await renderDashboard({ holdings: [], onAddHolding });
    await userEvent.press(screen.getByRole('button', { name: 'Add your first holding' }));
    expect(onAddHolding).toHaveBeenCalled();
  });

  it('shows a skeleton instead of the empty state during the first download', async () => {
    await renderDashboard({ holdings: [], isDownloading: true });
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('shows the gain with its sign and percentage', async () => {
    await renderDashboard();
    expect(screen.getByText('−$666.00 (−3.51%)')).toBeOnTheScreen();
  });

  it('shows the average cost per ounce of each metal', async () => {
    await renderDashboard();
    expect(screen.getByText('avg $2,072.65/ozt')).toBeOnTheScreen();
  });

  it('lists the five most recently added holdings', async () => {
    await renderDashboard({
      holdings: [3, 7, 1, 6, 2, 5, 4].map((createdAt) => createTestHolding({ name: `Coin ${createdAt}`, createdAt })),
    });
    expect(screen.getAllByText(/^Coin \d/).map(({ props }) => props.children)).toEqual([
      'Coin 7',
      'Coin 6',
      'Coin 5',
      'Coin 4',
      'Coin 3',
    ]);
  });

  it('says that the value is unavailable when the exchange rate is missing', async () => {
    await renderDashboard({}, { currency: 'GBP', prices: { ...createTestPrices(), fxRates: {} } });
    expect(screen.getAllByText('Unavailable')).not.toHaveLength(0);
    expect(screen.queryByText(/£/)).toBeNull();
  });

  it('marks a two-day-old quote as stale', async () => {
    await renderDashboard({}, { prices: createTestPrices({}, Date.now() - 2 * DAY_MS) });
    expect(screen.getByText('Stale')).toBeOnTheScreen();
  });

  it('masks amounts and weights when balances are hidden', async () => {
    await renderDashboard();
    await userEvent.press(screen.getByRole('button', { name: 'Hide balances' }));
    expect(screen.queryByText(/18,334|19,000|666|9\.167/)).toBeNull();
  });

  it('counts the changes waiting for a connection', async () => {
    await renderDashboard({ queue: [{ mutation: {} }] }, { isOnline: false });
    expect(screen.getByText("You're offline. 1 change will sync later.")).toBeOnTheScreen();
  });
});
