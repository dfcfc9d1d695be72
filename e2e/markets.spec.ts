import { toCalendarDate } from '@fineweight/core/common/calendarDate';
import { DAY_MS, MINUTE_MS } from '@fineweight/core/common/time';
import { storePriceHistory } from '../packages/functions/dev/markets/storePriceHistory';
import { readMarketPrices } from '../packages/functions/src/markets/readMarketPrices';
import { triggerPriceAlerts } from '../packages/functions/src/markets/triggerPriceAlerts';
import { storePriceAlerts } from '../packages/functions/test/priceAlerts';
import { expect, fillFields, getButton, getText, openTab, signIn, tapButton, test } from './support/app';
import { chooseRadio, dragCrosshair, findChart } from './support/markets';
import { addHoldings, createMember } from './support/server';

async function openMarkets(page, member) {
  await signIn(page, member);
  await openTab(page, 'Markets');
}

test.beforeEach(() => storePriceHistory(Date.now()));

test("a member reads a metal's month in their currency with the crosshair", async ({ page }) => {
  await openMarkets(page, await createMember({ currency: 'GBP' }));
  await chooseRadio(page, /^Silver, £47\.91/);
  await chooseRadio(page, '1M');
  const chart = await findChart(page, /^Silver · GBP per ozt, past month: from .* to 47\.91/);

  await dragCrosshair(page, chart, 0.5);
  const draggedPicture = await chart.screenshot();
  await page.mouse.up();
  await expect.poll(async () => (await chart.screenshot()).equals(draggedPicture)).toBe(false);
});

test('acceptance 12: Markets opens offline on 40-minute-old prices with the stale badge', async ({ page }) => {
  await page.clock.install();
  await openMarkets(page, await createMember());
  await findChart(page, /^Gold.*past day/);
  await openTab(page, 'Dashboard');

  await page.context().setOffline(true);
  await page.clock.fastForward(40 * MINUTE_MS);
  await openTab(page, 'Markets');

  await expect(getText(page, "You're offline. Updated 40 minutes ago.")).toBeVisible();
  await expect(getText(page, 'Stale')).toBeVisible();
  await expect(getText(page, '$4,218.10')).toBeVisible();
  await findChart(page, /^Gold.*past day/);
});

test("the Dashboard's value history ends at the melt value", async ({ page }) => {
  const member = await createMember();
  await addHoldings(member.uid, [{ quantity: 2, purity: '1', purchasedAt: toCalendarDate(Date.now() - 90 * DAY_MS) }]);
  await signIn(page, member);
  await findChart(page, /^Melt value, past year: from .* to \$8,436\.20$/);
});

test('a member adds a price alert, deletes it and undoes that', async ({ page }) => {
  await openMarkets(page, await createMember());
  await tapButton(page, 'Price alerts');
  await tapButton(page, 'New alert');
  await chooseRadio(page, 'Falls below');
  await fillFields(page, { 'Price per ozt (USD)': '4,000' });
  await tapButton(page, 'Save alert');

  await tapButton(page, 'Delete Gold below $4,000.00');
  await expect(getText(page, "Don't miss your price")).toBeVisible();
  await tapButton(page, 'Undo');
  await expect(getText(page, 'Gold below $4,000.00')).toBeVisible();
});

test('a reached alert arrives as a push, which opens the alert for rearming', async ({ page }) => {
  const member = await createMember();
  await storePriceAlerts(member.uid, [{ targetPrice: '4200' }]);
  await openMarkets(page, member);
  await findChart(page, /^Gold/);

  await triggerPriceAlerts(await readMarketPrices());
  await expect
    .poll(() => page.evaluate(() => window.fakePush.displayedNotifications))
    .toMatchObject([{ title: 'Gold is above $4,200.00', body: 'Spot reached $4,218.10 per ozt.' }]);
  await page.evaluate(() => window.fakePush.pressNotification(window.fakePush.displayedNotifications[0]));

  await tapButton(page, /^Rearm Gold/);
  await expect(getButton(page, /^Rearm Gold/)).toBeHidden();
  await expect(getText(page, 'Watching')).toBeVisible();
});
