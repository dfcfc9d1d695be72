import { test as baseTest, expect } from '@playwright/test';

import { TEST_PASSWORD } from '../../packages/functions/dev/testLogins';
import { setSpotPrices } from './server';

export { expect };

/** Messages that come from the browser or from a library's web build, not from the app. */
const IGNORED_CONSOLE_PATTERNS = [
  /Failed to load resource/,
  /@firebase\/firestore/,
  /WebGL|GL Driver/,
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
];

function recordProblems(page, problems) {
  page.on('pageerror', (error) => problems.push(error.stack || error.message));
  page.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !IGNORED_CONSOLE_PATTERNS.some((pattern) => pattern.test(message.text())))
      problems.push(message.text());
  });
}

/** Every test starts with fresh test prices, and fails when a page throws or logs a warning. */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
  pageProblems: async ({}, provide) => {
    const problems = [];
    await setSpotPrices();
    await provide(problems);
    expect(problems).toEqual([]);
  },
  page: async ({ page, pageProblems }, provide) => {
    recordProblems(page, pageProblems);
    await provide(page);
  },
  /** Opens the app on a further device, with its own storage, signed in as the given member. */
  openDevice: async ({ browser, pageProblems }, provide) => {
    const contexts = [];
    await provide(async (member) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      recordProblems(page, pageProblems);
      await signIn(page, member);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

// Screens lower in the stack stay mounted, so these locators match only what is visible.
export function getText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** Taps the button with exactly this name, or the first whose name matches a pattern. */
export async function tapButton(page, name) {
  await getButton(page, name).first().click();
}

/** Taps a button of the open sheet. */
export async function tapSheetButton(page, name) {
  await getButton(page.getByRole('dialog'), name).click();
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) await getField(page, label).fill(value);
}

export async function submitSignIn(page, { email }, password = TEST_PASSWORD) {
  await tapButton(page, 'Sign in');
  await fillFields(page, { Email: email, Password: password });
  await tapButton(page, 'Sign in');
}

export async function signIn(page, member) {
  await page.goto('/');
  await submitSignIn(page, member);
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
}
