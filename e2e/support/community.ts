import { openTab, tapButton } from './app';

export async function openCommunity(page) {
  await openTab(page, 'More');
  await tapButton(page, /^Community/);
}

export async function openAdmin(page) {
  await openTab(page, 'More');
  await tapButton(page, /^Admin/);
}

export async function openDeleteAccount(page) {
  await openTab(page, 'More');
  await tapButton(page, 'Settings');
  await tapButton(page, 'Delete account');
}

export async function chooseRadio(page, name) {
  await page.getByRole('radio', { name, exact: true }).click();
}
