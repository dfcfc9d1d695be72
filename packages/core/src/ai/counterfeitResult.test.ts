import { expect, it } from 'vitest';

import { createTestMeasurements } from '../../test/aiFixtures';
import { assessCounterfeitRisk } from './counterfeitResult';

const SILVER_EAGLE = {
  name: 'American Silver Eagle 1 oz',
  weightGrams: '31.1',
  diameterMm: '40.6',
  thicknessMm: '2.98',
};

it('keeps a measured flag when the model sees nothing wrong', () => {
  const result = assessCounterfeitRisk(createTestMeasurements({ thicknessMm: '4.9' }), { flags: [], confidence: 1 });
  expect(result.riskLevel).toBe('high');
});

it('raises a clean measurement to caution when the model flags a photo', () => {
  const inspection = { flags: [{ description: 'Casting seam', confidence: 0.7 }], confidence: 0.9 };
  expect(assessCounterfeitRisk(createTestMeasurements(), inspection).riskLevel).toBe('caution');
});

it('finds no flags in a gold coin of the right weight and size', () => {
  expect(assessCounterfeitRisk(createTestMeasurements(), null).riskLevel).toBe('noFlags');
});

it('is inconclusive from the weight alone', () => {
  const measurements = createTestMeasurements({ diameterMm: null, thicknessMm: null });
  expect(assessCounterfeitRisk(measurements, null).riskLevel).toBe('inconclusive');
});

it('asks for the weight in water of a silver coin', () => {
  const result = assessCounterfeitRisk(createTestMeasurements(SILVER_EAGLE), null);
  expect(result).toMatchObject({ riskLevel: 'inconclusive', needsWaterWeight: true });
});

it('finds no flags in a silver coin with the right weight in water', () => {
  const result = assessCounterfeitRisk(createTestMeasurements({ ...SILVER_EAGLE, waterWeightGrams: '2.96' }), null);
  expect(result).toMatchObject({ riskLevel: 'noFlags', needsWaterWeight: false });
});
