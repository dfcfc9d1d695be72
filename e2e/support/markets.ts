import { expect } from '@playwright/test';

/** Returns the chart whose spoken summary matches `summaryPattern`, once Skia has mounted its canvas. */
export async function findChart(page, summaryPattern) {
  const chart = page.getByRole('img', { name: summaryPattern });
  await expect(chart.locator('canvas')).toBeVisible();
  return chart;
}

export async function chooseRadio(page, name) {
  await page.getByRole('radio', { name }).click();
}

/** Presses the chart and drags sideways to `widthFraction` of its width, without releasing. */
export async function dragCrosshair(page, chart, widthFraction) {
  const { x, y, width, height } = await chart.boundingBox();
  await page.mouse.move(x + width * 0.2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * widthFraction, y + height / 2, { steps: 5 });
}
