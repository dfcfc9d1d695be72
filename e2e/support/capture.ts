import { expect } from '@playwright/test';

const VARIANTS = [
  { directory: 'light', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { directory: 'narrow', colorScheme: 'dark', viewport: { width: 320, height: 640 } },
  { directory: 'dark', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
];

/** The preview has no text size setting. This imitates 200% for the sizes that `Text` lets grow that far. */
const LARGE_TEXT_CSS = [11, 13, 15]
  .map(
    (size) =>
      `[style*="font-size: ${size}px"]:not([role=tab] *) { font-size: ${size * 2}px !important; line-height: 1.35 !important; }`,
  )
  .join('\n');

const CONTROL_ROLES = ['button', 'textbox', 'combobox', 'switch', 'radio', 'checkbox', 'tab', 'link'];
const UNNAMED_CONTROL_PATTERN = new RegExp(`^\\s*- (${CONTROL_ROLES.join('|')})( \\[.*\\])?(:.*)?$`, 'gm');

/** Resolves once images are decoded and the page has painted a few frames since the last change. */
function waitForPaint(page) {
  return page.evaluate(async () => {
    await Promise.allSettled([document.fonts.ready, ...[...document.images].map((image) => image.decode())]);
    for (let frameIndex = 0; frameIndex < 6; frameIndex += 1) await new Promise(requestAnimationFrame);
  });
}

/** Saves `screenshots/{dark,light,narrow,large-text}/<name>.png`, and checks that every control has an accessible name. */
export async function captureScreen(page, name) {
  for (const { directory, colorScheme, viewport } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await waitForPaint(page);
    await page.screenshot({ path: `screenshots/${directory}/${name}.png`, animations: 'disabled' });
  }
  const largeTextStyle = await page.addStyleTag({ content: LARGE_TEXT_CSS });
  await waitForPaint(page);
  await page.screenshot({ path: `screenshots/large-text/${name}.png`, animations: 'disabled' });
  await largeTextStyle.evaluate((element) => element.remove());

  const accessibilityTree = await page.locator('body').ariaSnapshot();
  expect.soft(accessibilityTree.match(UNNAMED_CONTROL_PATTERN), `Controls without a name on ${name}`).toBeNull();
}
