import { createId } from '@fineweight/core/common/id';
import {
  expect,
  fillFields,
  getButton,
  getField,
  getText,
  signIn,
  tapButton,
  tapSheetButton,
  test,
} from './support/app';
import { addHoldings, createMember, firestore, setSpotPrices } from './support/server';

async function signInWithHoldings(page, fieldOverrides, memberOptions = {}) {
  const member = await createMember(memberOptions);
  await addHoldings(member.uid, fieldOverrides);
  await signIn(page, member);
  return member;
}

async function renameHolding(page, currentName, newName) {
  await tapButton(page, new RegExp(currentName));
  await tapButton(page, 'Edit');
  await fillFields(page, { Name: newName });
  await tapButton(page, 'Save');
  await expect(page.getByRole('heading', { name: newName })).toBeVisible();
}

test('a new member adds two Krugerrands from the catalog and sees their melt value and gain', async ({ page }) => {
  await page.goto('/');
  await tapButton(page, 'Sign up with email');
  await fillFields(page, { Email: `${createId()}@example.com`, Password: 'long enough' });
  await tapButton(page, 'Create account');
  await fillFields(page, { 'Display name': 'New stacker' });
  await tapButton(page, 'Get started');

  await tapButton(page, 'Add your first holding');
  await fillFields(page, { Name: 'krug' });
  await tapButton(page, /Gold Krugerrand 1 oz/);
  await fillFields(page, { Quantity: '2', Cost: '4,105.00' });
  await tapButton(page, 'Save');

  await expect(getText(page, '+$226.24 (+2.76%)')).toBeVisible();
  await expect(getText(page, '$8,436.24').first()).toBeVisible();
});

test('acceptance 1: a new account shows the empty Dashboard', async ({ page }) => {
  await signIn(page, await createMember());
  await expect(getButton(page, 'Add your first holding')).toBeVisible();
});

test('acceptance 2: ten 22-karat ounces at a spot of 2,000 melt to 18,334.00', async ({ page }) => {
  await setSpotPrices({ gold: '2000' });
  await signIn(page, await createMember());
  await tapButton(page, 'Add your first holding');
  await fillFields(page, {
    Name: 'Estate coins',
    Quantity: '10',
    'Unit weight': '1',
    Purity: '0.9167',
    Cost: '19,000',
  });
  await page.getByRole('radio', { name: 'Total' }).click();
  await tapButton(page, 'Save');

  await expect(getText(page, '−$666.00 (−3.51%)')).toBeVisible();
  await expect(getText(page, '$18,334.00').first()).toBeVisible();
});

test('acceptance 3: 100 g of silver at 0.999 shows 3.212 ozt', async ({ page }) => {
  await signIn(page, await createMember());
  await tapButton(page, 'Add your first holding');
  await fillFields(page, { Name: 'Cast piece', 'Unit weight': '100', Purity: '0.999', Cost: '95' });
  await getField(page, 'Metal').selectOption('Silver');
  await getField(page, 'Unit').selectOption('g');
  await tapButton(page, 'Save');
  await tapButton(page, /Cast piece/);

  await expect(getText(page, '3.212 ozt')).toBeVisible();
});

test('acceptance 5: an offline edit reaches a second device after reconnecting', async ({ page, openDevice }) => {
  const member = await signInWithHoldings(page, [{ name: 'Original name' }]);
  const secondDevice = await openDevice(member);
  await expect(getText(page, 'Original name')).toBeVisible();

  await page.context().setOffline(true);
  await renameHolding(page, 'Original name', 'Edited in flight');
  await expect(getText(secondDevice, 'Original name')).toBeVisible();

  await page.context().setOffline(false);
  await expect(getText(secondDevice, 'Edited in flight')).toBeVisible();
});

test('the app reopens on the cached Dashboard, with its unsent edit, while the server is unreachable', async ({
  page,
}) => {
  await signInWithHoldings(page, [{ name: 'Original name' }]);
  await expect(getText(page, '$4,217.68').first()).toBeVisible();
  await page.route(/:(9099|8080|5001)\//, (route) => route.abort());
  await renameHolding(page, 'Original name', 'Not sent yet');

  await page.reload();
  await expect(getButton(page, /Not sent yet.*\$4,217\.68/)).toBeVisible();
});

test('a save whose reply is lost makes one holding', async ({ page }) => {
  const member = await createMember();
  await signIn(page, member);
  await page.route('**/syncHoldings', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await tapButton(page, 'Add your first holding');
  await fillFields(page, { Name: 'Only once', 'Unit weight': '1', Purity: '1', Cost: '1' });
  const retriedResponse = page.waitForResponse('**/syncHoldings');
  await getButton(page, 'Save').dblclick();

  await retriedResponse;
  expect((await firestore.collection(`users/${member.uid}/holdings`).get()).size).toBe(1);
});

test('reopening the app asks only for holdings after the last revision', async ({ page }) => {
  await signInWithHoldings(page, [{ name: 'First coin' }, { name: 'Second coin' }]);
  await expect(getText(page, 'Second coin')).toBeVisible();

  const listenRequests = [];
  page.on('request', (request) => listenRequests.push(decodeURIComponent(request.postData() ?? '')));
  await page.reload();
  await expect
    .poll(() => listenRequests.find((body) => body.includes('"holdings"')))
    .toContain('"values":[{"integerValue":"2"}]');
});

test('a list of 1,200 holdings mounts fewer than 40 rows', async ({ page }) => {
  await signInWithHoldings(
    page,
    Array.from({ length: 1200 }, (_, index) => ({ name: `Round ${index}` })),
    { plan: 'premium' },
  );
  await tapButton(page, 'All holdings');
  await expect(getText(page, /^1,200 holdings/)).toBeVisible();
  await expect(getButton(page, /^Round \d/).first()).toBeVisible();
  expect(await getButton(page, /^Round \d/).count()).toBeLessThan(40);
});

test('a purchase date stays the same day in UTC−7', async ({ page }) => {
  await signInWithHoldings(page, [{ name: 'Dated coin' }]);
  await tapButton(page, /Dated coin/);
  await tapButton(page, 'Edit');
  await tapButton(page, 'Purchased: Choose');
  await fillFields(page, { Date: '2020-10-30' });
  await tapSheetButton(page, 'Done');
  await tapButton(page, 'Save');
  await expect(getButton(page, 'Edit')).toBeVisible();
  await expect(getText(page, '30 Oct 2020')).toBeVisible();
});

test('leaving a changed form asks first', async ({ page }) => {
  await signIn(page, await createMember());
  await tapButton(page, 'Add your first holding');
  await fillFields(page, { Name: 'Half typed' });
  await tapButton(page, 'Back');
  await tapSheetButton(page, 'Keep editing');
  await expect(getField(page, 'Name')).toHaveValue('Half typed');
});

test('deleting a holding from its changed form returns to the Dashboard without it', async ({ page }) => {
  await signInWithHoldings(page, [{ name: 'Unwanted coin' }]);
  await tapButton(page, /Unwanted coin/);
  await tapButton(page, 'Edit');
  await fillFields(page, { Notes: 'Half typed' });
  await tapButton(page, 'Delete holding');
  await tapSheetButton(page, 'Delete');
  await expect(getButton(page, 'Add your first holding')).toBeVisible();
});

test('hidden balances stay hidden after a restart', async ({ page }) => {
  await signInWithHoldings(page, [{}]);
  await tapButton(page, 'Hide balances');
  await expect(getButton(page, 'Show balances')).toBeEnabled();
  await page.reload();
  await expect(getButton(page, 'Show balances')).toBeVisible();
});
