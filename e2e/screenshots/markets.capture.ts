import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fineweight/core/common/time';
import { storePriceHistory } from '../../packages/functions/dev/markets/storePriceHistory';
import { TEST_LOGINS } from '../../packages/functions/dev/testLogins';
import { createTestQuote } from '../../packages/functions/test/fakePriceSource';
import { expect, fillFields, getText, openTab, signIn, tapButton, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { chooseRadio, dragCrosshair, findChart } from '../support/markets';
import { createMember, firestore } from '../support/server';

test.beforeEach(() => storePriceHistory(Date.now()));

test('prices and charts', async ({ page }) => {
  await page.clock.install();
  await signIn(page, TEST_LOGINS.free);
  await openTab(page, 'Markets');
  await findChart(page, /^Gold.*past day/);
  await captureScreen(page, 'markets-day');
  await chooseRadio(page, '1M');
  await dragCrosshair(page, await findChart(page, /^Gold.*past month/), 0.5);
  await captureScreen(page, 'markets-crosshair');
  await page.mouse.up();
  await chooseRadio(page, /^Palladium/);
  await chooseRadio(page, '1Y');
  await findChart(page, /^Palladium.*past year/);
  await page.context().setOffline(true);
  await page.clock.fastForward(40 * MINUTE_MS);
  await captureScreen(page, 'markets-offline');
  await chooseRadio(page, '1W');
  await captureScreen(page, 'markets-offline-range');
});

test('the value history', async ({ page }) => {
  await signIn(page, TEST_LOGINS.free);
  await dragCrosshair(page, await findChart(page, /^Melt value/), 0.6);
  await captureScreen(page, 'markets-value-history');
});

test('a weekend gap and a new deployment, in Canadian dollars', async ({ page }) => {
  const weekReference = firestore.doc('priceSeries/1W');
  const { points } = (await weekReference.get()).data();
  const endTime = points.at(-1).time;
  const isInGap = ({ time }) => time > endTime - 4 * DAY_MS && time < endTime - 2 * DAY_MS;
  await weekReference.update({ points: points.filter((point) => !isInGap(point)) });
  await firestore.doc('priceSeries/1M').update({ points: [createTestQuote(endTime - 9 * HOUR_MS)] });

  await signIn(page, await createMember({ currency: 'CAD' }));
  await openTab(page, 'Markets');
  await chooseRadio(page, '1W');
  await findChart(page, /^Gold.*past week/);
  await captureScreen(page, 'markets-gap');
  await chooseRadio(page, '1M');
  await findChart(page, /^Gold.*since/);
  await captureScreen(page, 'markets-flat');
  await storePriceHistory(Date.now());

  await tapButton(page, 'Price alerts');
  await expect(getText(page, "Don't miss your price")).toBeVisible();
  await captureScreen(page, 'markets-alerts-empty');
});

test('price alerts', async ({ page }) => {
  await signIn(page, TEST_LOGINS.free);
  await openTab(page, 'Markets');
  await tapButton(page, 'Price alerts');
  await expect(getText(page, 'Watching')).toBeVisible();
  await captureScreen(page, 'markets-alerts');
  await tapButton(page, 'New alert');
  await fillFields(page, { 'Price per ozt (USD)': '4000' });
  await tapButton(page, 'Save alert');
  await captureScreen(page, 'markets-alert-form');
});
