import type { DecimalValue } from '../common/decimal';
import type { Metal } from '../common/metal';
import type { Measurements } from './measurements';

import { Decimal } from '../common/decimal';

/** In g/cm³. */
export const DENSITIES = {
  gold: '19.30',
  silver: '10.49',
  platinum: '21.45',
  palladium: '12.02',
  lead: '11.34',
  copper: '8.96',
  brass: '8.5',
  water: '0.998',
};

const CUBIC_MM_PER_CUBIC_CM = 1000;

/** The density of `metal` at `purity` when the rest is `alloyMetal`. The volumes of the two parts add up. */
export function getAlloyDensity(metal: Metal, purity: string, alloyMetal: 'copper' | 'silver'): Decimal {
  const fineVolume = new Decimal(purity).div(DENSITIES[metal]);
  const alloyVolume = new Decimal(1).minus(purity).div(DENSITIES[alloyMetal]);
  return new Decimal(1).div(fineVolume.plus(alloyVolume));
}

/** In cm³. */
export function getDiscVolume(diameterMm: DecimalValue, thicknessMm: DecimalValue): Decimal {
  return new Decimal(diameterMm).div(2).pow(2).times(Math.PI).times(thicknessMm).div(CUBIC_MM_PER_CUBIC_CM);
}

/** The volume of the enclosing disc or box in cm³, or null when a dimension is missing. */
export function getEnclosingVolume({ diameterMm, lengthMm, widthMm, thicknessMm }: Measurements): Decimal | null {
  if (!thicknessMm) return null;
  if (diameterMm) return getDiscVolume(diameterMm, thicknessMm);
  return lengthMm && widthMm
    ? new Decimal(lengthMm).times(widthMm).times(thicknessMm).div(CUBIC_MM_PER_CUBIC_CM)
    : null;
}

/**
 * A hanging scale reads the piece's apparent weight, and a scale under a tared cup reads the water displaced.
 * The two add up to the dry weight, and for any metal the water is the smaller, so either reading is accepted.
 */
export function getDensityInWater(weightGrams: string, waterWeightGrams: string): Decimal {
  const displacedGrams = Decimal.min(waterWeightGrams, new Decimal(weightGrams).minus(waterWeightGrams));
  return new Decimal(weightGrams).times(DENSITIES.water).div(displacedGrams);
}
