/** Called between slices of long work with the fraction done. Awaiting a timer in it keeps the screen responsive. */
export type OnProgress = (fraction: number) => Promise<void> | void;

export const ROWS_PER_SLICE = 500;

export async function forEachInSlices<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => void,
  onProgress?: OnProgress,
): Promise<void> {
  for (let index = 0; index < items.length; index += ROWS_PER_SLICE) {
    await onProgress?.(index / items.length);
    items.slice(index, index + ROWS_PER_SLICE).forEach(visitItem);
  }
}
