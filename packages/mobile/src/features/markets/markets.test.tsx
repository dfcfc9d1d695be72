import { act, fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import { Profiler } from 'react';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { AppError } from '@fineweight/core/common/appError';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fineweight/core/common/time';
import { MAX_PRICE_ALERTS } from '@fineweight/core/markets/priceAlert';
import { createTestHolding, createTestPrices } from '@fineweight/core/test/fixtures';
import { createTestPriceAlert, createTestPricePoints } from '@fineweight/core/test/marketFixtures';
import { renderScreen } from '../../../test/renderScreen';
import { ChartCanvas } from '../../chart/render/ChartCanvas';
import { areBalancesHiddenAtom } from '../portfolio/balances';
import { PriceAlertFormView } from './alerts/PriceAlertFormView';
import { PriceAlertsView } from './alerts/PriceAlertsView';
import { MarketsView } from './overview/MarketsView';
import { ValueHistoryView } from './ValueHistoryView';

const NO_PRICES = { spotPrices: {}, fxRates: {} };
const LOADING = { status: 'loading' };
const DAY_POINTS = createTestPricePoints(['4100', '4300', '4218.10'], 12 * HOUR_MS);

function createReady(data) {
  return { status: 'ready', data };
}

function createFailed(retry) {
  return { status: 'error', error: new AppError('unexpected', 'Test failure.'), retry };
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

describe('MarketsView', () => {
  function createView(props = {}) {
    const defaults = { metal: 'gold', range: '1D', series: createReady(DAY_POINTS), dayPoints: DAY_POINTS };
    return <MarketsView download={createReady(null)} {...defaults} {...props} />;
  }

  it("shows each price in the member's currency", async () => {
    await renderScreen(createView(), { currency: 'GBP' });
    expect(screen.getByRole('radio', { name: /^Silver, £47\.91/ })).toBeOnTheScreen();
  });

  it('shows the stored 24 h change', async () => {
    const prices = createTestPrices();
    prices.spotPrices.gold.change24hPct = '-1.10';
    await renderScreen(createView(), { prices });
    expect(screen.getByRole('radio', { name: /^Gold, .*−1\.10% in 24 hours/ })).toBeOnTheScreen();
  });

  it('shows no 24 h change until one is stored', async () => {
    await renderScreen(createView());
    expect(screen.queryByRole('radio', { name: /in 24 hours/ })).toBeNull();
  });

  it('shows a price as unavailable without its exchange rate', async () => {
    await renderScreen(createView(), { currency: 'EUR', prices: { ...createTestPrices(), fxRates: {} } });
    expect(screen.getAllByText('Unavailable')).toHaveLength(4);
  });

  it('shows the low, the high, the price per gram and the gold/silver ratio', async () => {
    await renderScreen(createView());
    for (const text of ['4,100.00', '4,300.00', '135.62', '68.0']) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('gives the chart a spoken summary', async () => {
    await renderScreen(createView());
    const summary = 'Gold · USD per ozt, past day: from 4,100.00 to 4,218.10, low 4,100.00, high 4,300.00';
    expect(screen.getByLabelText(summary)).toBeOnTheScreen();
  });

  it('says when the history is shorter than the range', async () => {
    await renderScreen(createView({ range: '1Y' }));
    expect(screen.getByText(/\+2\.88% since \d/)).toBeOnTheScreen();
  });

  it('moves the crosshair without a React render', async () => {
    const onRender = jest.fn();
    await renderScreen(
      <Profiler id="markets" onRender={onRender}>
        {createView()}
      </Profiler>,
    );
    await fireEventAsync(screen.getByLabelText(/past day/), 'layout', { nativeEvent: { layout: { width: 390 } } });
    const { touchX } = screen.UNSAFE_getByType(ChartCanvas).props;
    onRender.mockClear();

    const drag = createGestureController('crosshair-drag');
    await act(async () => {
      drag.begin({ x: 10 });
      drag.activate({ x: 20 });
      drag.update({ x: 200 });
    });
    expect(touchX.get()).toBe(200);
    expect(onRender).not.toHaveBeenCalled();
  });

  it('has no stale badge on current prices', async () => {
    await renderScreen(createView());
    expect(screen.queryByText('Stale')).toBeNull();
  });

  it.each([
    ['are 40 minutes old', { prices: createTestPrices({}, Date.now() - 40 * MINUTE_MS) }],
    ['are shown offline', { isOnline: false }],
  ])('marks prices that %s as stale', async (_, options) => {
    await renderScreen(createView(), options);
    expect(screen.getByText('Stale')).toBeOnTheScreen();
  });

  it.each([
    ['the first prices', { download: LOADING }, { prices: NO_PRICES }],
    ['a range', { series: LOADING }, {}],
  ])('shows a skeleton while it loads %s', async (_, props, options) => {
    await renderScreen(createView(props), options);
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it.each([
    ['No prices yet', {}, { prices: NO_PRICES }],
    ["You're offline", { download: LOADING }, { prices: NO_PRICES, isOnline: false }],
    ["There's no price history yet.", { series: createReady([]) }, {}],
    ["This chart loads when you're back online.", { series: LOADING }, { isOnline: false }],
  ])('says "%s" instead of drawing', async (expectedText, props, options) => {
    await renderScreen(createView(props), options);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['download', { prices: NO_PRICES }],
    ['series', {}],
  ])('offers a retry for a failed %s', async (propName, options) => {
    const retry = jest.fn();
    await renderScreen(createView({ [propName]: createFailed(retry) }), options);
    await pressButton('Retry');
    expect(retry).toHaveBeenCalledTimes(1);
  });
});

describe('ValueHistoryView', () => {
  function renderView(holdings) {
    const series = createReady(createTestPricePoints(['4000', '4100', '4200'], DAY_MS));
    return renderScreen(<ValueHistoryView holdings={holdings} soldLots={[]} series={series} range="1W" />);
  }

  it('summarizes the melt value over the range', async () => {
    await renderView([createTestHolding({ purity: '1', quantity: 2 })]);
    expect(screen.getByLabelText('Melt value, past week: from $8,000.00 to $8,400.00')).toBeOnTheScreen();
  });

  it('keeps amounts out of the summary and the tags while balances are hidden', async () => {
    const { store } = await renderView([createTestHolding()]);
    await act(() => store.set(areBalancesHiddenAtom, true));
    const chart = screen.getByLabelText('Melt value, past week');
    await fireEventAsync(chart, 'layout', { nativeEvent: { layout: { width: 390 } } });
    const { stops } = screen.UNSAFE_getByType(ChartCanvas).props.layout;
    expect(stops.map(({ valueTag }) => valueTag.text)).toEqual(['Hidden', 'Hidden', 'Hidden']);
  });

  it('explains that a stack added today has no history', async () => {
    await renderView([createTestHolding({ createdAt: Date.now() })]);
    expect(screen.getByText(/Add purchase dates/)).toBeOnTheScreen();
  });

  it('shows a skeleton until the holdings are read', async () => {
    await renderView(null);
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });
});

describe('PriceAlertsView', () => {
  function renderView(alerts, props = {}, options = {}) {
    return renderScreen(<PriceAlertsView alerts={alerts} areNotificationsEnabled {...props} />, options);
  }

  it('says when alerts reach the phone, even without any', async () => {
    await renderView(createReady([]));
    expect(screen.getByText(/reaches this phone while Fineweight is open/)).toBeOnTheScreen();
  });

  it.each([
    ['4400', '4.3% to go · spot $4,218.10'],
    ['4200', 'Goes off at the next price update'],
  ])('describes an armed alert above %s as "%s"', async (targetPrice, expectedText) => {
    await renderView(createReady([createTestPriceAlert({ targetPrice })]));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('rearms a triggered alert', async () => {
    const alert = createTestPriceAlert({ status: 'triggered', triggeredAt: Date.now(), triggeredPrice: '4401' });
    const onRearm = jest.fn();
    await renderView(createReady([alert]), { onRearm });
    await pressButton('Rearm Gold above $4,400.00');
    expect(onRearm).toHaveBeenCalledWith(alert);
  });

  it('disables New alert at the limit', async () => {
    await renderView(createReady(Array.from({ length: MAX_PRICE_ALERTS }, () => createTestPriceAlert())));
    expect(screen.getByRole('button', { name: 'New alert' })).toBeDisabled();
  });

  it('warns when price alert notifications are turned off', async () => {
    await renderView(createReady([]), { areNotificationsEnabled: false });
    expect(screen.getByText(/Price alert notifications are off/)).toBeOnTheScreen();
  });

  it.each([
    ["You're offline", LOADING, { isOnline: false }],
    ["This didn't load", createFailed(jest.fn()), {}],
  ])('says "%s" without the list', async (expectedText, alerts, options) => {
    await renderView(alerts, {}, options);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('PriceAlertFormView', () => {
  const INITIAL_FIELDS = { metal: 'gold', direction: 'above', targetPrice: '', currency: 'USD' };

  async function renderForm(onSave, targetPrice = '') {
    await renderScreen(<PriceAlertFormView title="New alert" initialFields={INITIAL_FIELDS} onSave={onSave} />);
    await fireEventAsync.changeText(screen.getByLabelText('Price per ozt (USD)'), targetPrice);
  }

  it('saves a target chosen as a distance from spot', async () => {
    const onSave = jest.fn();
    await renderForm(onSave);
    await userEvent.press(screen.getByRole('radio', { name: '+10%' }));
    await pressButton('Save alert');
    expect(onSave.mock.calls[0][0]).toEqual({ ...INITIAL_FIELDS, targetPrice: '4639.91' });
  });

  it('refuses a target that spot has already reached', async () => {
    await renderForm(jest.fn(), '4000');
    await pressButton('Save alert');
    expect(await screen.findByText('Gold is already above that price.')).toBeOnTheScreen();
  });

  it('keeps the input when the save fails', async () => {
    await renderForm(() => Promise.reject(new AppError('offline', 'Test failure.')), '4500');
    await pressButton('Save alert');
    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('4500')).toBeOnTheScreen();
  });

  it('saves once on a double tap', async () => {
    const onSave = jest.fn(() => new Promise(() => {}));
    await renderForm(onSave, '4500');
    await pressButton('Save alert');
    await pressButton('Save alert');
    expect(onSave).toHaveBeenCalledTimes(1);
  });
});
