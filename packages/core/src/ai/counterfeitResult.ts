import type { Metal, ProductForm } from '../common/metal';
import type { CompletedCheck, MeasurementCheck } from './measurementCheck';
import type { Measurements } from './measurements';

import { checkMeasurements } from './measurementCheck';
import { findProductByName } from './measurements';

/** No level means that a piece is genuine. `inconclusive` means that nothing tested its density. */
export type RiskLevel = 'high' | 'caution' | 'inconclusive' | 'noFlags';

export interface PhotoFlag {
  description: string;
  confidence: number;
}

export interface PhotoInspection {
  flags: PhotoFlag[];
  /** How well the photos could be judged. */
  confidence: number;
}

export interface CounterfeitResult {
  name: string;
  metal: Metal;
  form: ProductForm;
  isCatalogProduct: boolean;
  riskLevel: RiskLevel;
  checks: MeasurementCheck[];
  /** Copper is too close to silver in density for a thickness to expose it. */
  needsWaterWeight: boolean;
  /** Null when only the measurements were checked. */
  photoInspection: PhotoInspection | null;
}

export function getFailedChecks(checks: MeasurementCheck[]): CompletedCheck[] {
  return checks.filter((check): check is CompletedCheck => check.status === 'tooLow' || check.status === 'tooHigh');
}

function getRiskLevel(checks: MeasurementCheck[], metal: Metal, photoFlags: PhotoFlag[]): RiskLevel {
  if (getFailedChecks(checks).length > 0) return 'high';
  if (photoFlags.length > 0) return 'caution';
  const passedKinds = checks.filter(({ status }) => status === 'withinRange').map(({ kind }) => kind);
  if (passedKinds.includes('densityInWater')) return 'noFlags';
  const hasPassedSize =
    passedKinds.includes('densityFromSize') || (passedKinds.includes('diameter') && passedKinds.includes('thickness'));
  return hasPassedSize && metal !== 'silver' ? 'noFlags' : 'inconclusive';
}

/** The model's findings can raise the risk level. They cannot change a measurement check. */
export function assessCounterfeitRisk(
  measurements: Measurements,
  photoInspection: PhotoInspection | null,
): CounterfeitResult {
  const product = findProductByName(measurements.name);
  const { name, metal, form } = product ?? measurements;
  const checks = checkMeasurements(measurements);
  return {
    name,
    metal,
    form,
    isCatalogProduct: product !== null,
    riskLevel: getRiskLevel(checks, metal, photoInspection?.flags ?? []),
    checks,
    needsWaterWeight: metal === 'silver' && !measurements.waterWeightGrams,
    photoInspection,
  };
}
