import { clampTranslation, getFocalTranslation } from './zoom';

it('stops a drag at the edge of the photo', () => {
  expect(clampTranslation({ length: 400, translation: -900 }, 3)).toBe(-400);
});

it('keeps the point under the fingers still while zooming in', () => {
  expect(getFocalTranslation({ length: 400, translation: 0 }, 300, 1, 2)).toBe(-100);
});

it('centers the photo again at a scale of 1', () => {
  expect(getFocalTranslation({ length: 400, translation: 250 }, 10, 3, 1)).toBe(0);
});
