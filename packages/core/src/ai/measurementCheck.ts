import type { CatalogProduct } from '../catalog/catalog';
import type { DecimalValue } from '../common/decimal';
import type { Measurements } from './measurements';

import { Decimal } from '../common/decimal';
import { DENSITIES, getAlloyDensity, getDensityInWater, getDiscVolume, getEnclosingVolume } from './density';
import { findProductByName, isCircularForm } from './measurements';

/** One and a half steps of a scale that reads to 0.01 g. */
const SCALE_ERROR_GRAMS = '0.015';
const CALIPER_ERROR_MM = '0.05';

/** Mints strike bullion heavy, so that no piece is under its stated weight. */
const MAX_WEIGHT_RATIO = '1.006';
const MIN_WEIGHT_RATIOS = { bullion: '0.995', circulatedGold: '0.98', circulatedSilver: '0.94' };
const LAST_CIRCULATION_START_YEAR = 1945;
const MAX_CIRCULATION_PURITY = '0.925';

/** Some mints publish a maximum diameter, half a millimeter above the usual one. */
const DIAMETER_TOLERANCE_MM = '0.6';
const THICKNESS_TOLERANCE = '0.25';
const BRASS_THICKNESS_MARGIN = '0.97';

const WATER_DENSITY_TOLERANCE = '0.025';
/** With a wider tolerance than this, lead would pass as gold. */
const MAX_WATER_DENSITY_TOLERANCE = '0.35';
/** The smallest share of its enclosing volume that a real piece fills, given rims, relief and rounded edges. */
const MIN_FILL_RATIOS = { disc: '0.55', box: '0.75' };
const MAX_FILL_RATIO = '1.05';

export type CheckKind = 'weight' | 'diameter' | 'thickness' | 'densityFromSize' | 'densityInWater';

/** Values are in grams, millimeters or g/cm³, according to `kind`. */
export interface CompletedCheck {
  kind: CheckKind;
  status: 'withinRange' | 'tooLow' | 'tooHigh';
  measured: string;
  expected: string;
  min: string;
  max: string;
}

export interface SkippedCheck {
  kind: CheckKind;
  status: 'notChecked';
  reason: 'notMeasured' | 'noSpecification' | 'tooSmall';
}

export type MeasurementCheck = CompletedCheck | SkippedCheck;

type Range = Record<'expected' | 'min' | 'max', DecimalValue>;

function compareWithRange(kind: CheckKind, measured: DecimalValue | null, range: Range | null): MeasurementCheck {
  if (!range) return { kind, status: 'notChecked', reason: 'noSpecification' };
  if (!measured) return { kind, status: 'notChecked', reason: 'notMeasured' };

  let status: CompletedCheck['status'] = 'withinRange';
  if (new Decimal(measured).lt(range.min)) status = 'tooLow';
  if (new Decimal(measured).gt(range.max)) status = 'tooHigh';
  const toText = (value: DecimalValue): string => new Decimal(value).toDecimalPlaces(4).toString();
  return {
    kind,
    status,
    measured: toText(measured),
    expected: toText(range.expected),
    min: toText(range.min),
    max: toText(range.max),
  };
}

function getMinWeightRatio({ metal, purity, firstYear }: CatalogProduct): string {
  const hasCirculated =
    firstYear !== null && firstYear <= LAST_CIRCULATION_START_YEAR && new Decimal(purity).lte(MAX_CIRCULATION_PURITY);
  if (!hasCirculated) return MIN_WEIGHT_RATIOS.bullion;
  return metal === 'silver' ? MIN_WEIGHT_RATIOS.circulatedSilver : MIN_WEIGHT_RATIOS.circulatedGold;
}

function getWeightRange(product: CatalogProduct): Range {
  const expected = new Decimal(product.grossWeightGrams);
  return {
    expected,
    min: expected.times(getMinWeightRatio(product)).minus(SCALE_ERROR_GRAMS),
    max: expected.times(MAX_WEIGHT_RATIO).plus(SCALE_ERROR_GRAMS),
  };
}

function getDiameterRange({ diameterMm }: CatalogProduct): Range | null {
  if (!diameterMm) return null;
  const expected = new Decimal(diameterMm);
  return { expected, min: expected.minus(DIAMETER_TOLERANCE_MM), max: expected.plus(DIAMETER_TOLERANCE_MM) };
}

function getThicknessRange({ metal, grossWeightGrams, diameterMm, thicknessMm }: CatalogProduct): Range | null {
  if (!thicknessMm) return null;
  const expected = new Decimal(thicknessMm);
  const tolerance = expected.times(THICKNESS_TOLERANCE);
  const range = { expected, min: expected.minus(tolerance), max: expected.plus(tolerance) };
  if (metal !== 'gold' || !diameterMm) return range;

  // Where the published thickness is generous, the tolerance must still exclude a flat brass disc of the same weight.
  const brassThickness = new Decimal(grossWeightGrams).div(DENSITIES.brass).div(getDiscVolume(diameterMm, '1'));
  return { ...range, max: Decimal.min(range.max, brassThickness.times(BRASS_THICKNESS_MARGIN)) };
}

/** The alloy is unknown. Copper gives the lower bound, and silver the upper. */
function getDensityRange({ metal, purity }: Measurements, minRatio: DecimalValue, maxRatio: DecimalValue): Range {
  const expected = getAlloyDensity(metal, purity, 'copper');
  const upperDensity = metal === 'silver' ? expected : getAlloyDensity(metal, purity, 'silver');
  return { expected, min: expected.times(minRatio), max: upperDensity.times(maxRatio) };
}

function checkDensityInWater(measurements: Measurements, waterWeightGrams: string): MeasurementCheck {
  const { metal, purity, weightGrams } = measurements;
  const expectedVolume = new Decimal(weightGrams).div(getAlloyDensity(metal, purity, 'copper'));
  const tolerance = new Decimal(SCALE_ERROR_GRAMS).div(expectedVolume).plus(WATER_DENSITY_TOLERANCE);
  if (tolerance.gt(MAX_WATER_DENSITY_TOLERANCE))
    return { kind: 'densityInWater', status: 'notChecked', reason: 'tooSmall' };
  const range = getDensityRange(measurements, new Decimal(1).minus(tolerance), tolerance.plus(1));
  return compareWithRange('densityInWater', getDensityInWater(weightGrams, waterWeightGrams), range);
}

function checkDensityFromSize(measurements: Measurements): MeasurementCheck {
  const { weightGrams, diameterMm, thicknessMm } = measurements;
  const volume = getEnclosingVolume(measurements);
  if (!volume || !thicknessMm) return { kind: 'densityFromSize', status: 'notChecked', reason: 'notMeasured' };
  const maxRatio = new Decimal(CALIPER_ERROR_MM).div(thicknessMm).plus(MAX_FILL_RATIO);
  const range = getDensityRange(measurements, diameterMm ? MIN_FILL_RATIOS.disc : MIN_FILL_RATIOS.box, maxRatio);
  return compareWithRange('densityFromSize', new Decimal(weightGrams).div(volume), range);
}

/** Compares a piece with the catalog and with the density of its metal. It needs no model and no connection. */
export function checkMeasurements(input: Measurements): MeasurementCheck[] {
  const product = findProductByName(input.name);
  const { metal, form, purity } = product ?? input;
  const measurements = { ...input, metal, form, purity };
  const { weightGrams, diameterMm, thicknessMm, waterWeightGrams } = measurements;

  const checks = [compareWithRange('weight', weightGrams, product && getWeightRange(product))];
  if (isCircularForm(form)) {
    checks.push(compareWithRange('diameter', diameterMm, product && getDiameterRange(product)));
    checks.push(compareWithRange('thickness', thicknessMm, product && getThicknessRange(product)));
  }
  if (waterWeightGrams) checks.push(checkDensityInWater(measurements, waterWeightGrams));
  else if (!product?.thicknessMm) checks.push(checkDensityFromSize(measurements));
  return checks;
}
