import type { CounterfeitResult, RiskLevel } from '@fineweight/core/ai/counterfeitResult';
import type { CompletedCheck } from '@fineweight/core/ai/measurementCheck';
import type { Metal } from '@fineweight/core/common/metal';

import { getFailedChecks } from '@fineweight/core/ai/counterfeitResult';
import { METAL_LABELS } from '@fineweight/core/common/metal';

export const RISK_TITLES: Record<RiskLevel, string> = {
  high: 'High risk',
  caution: 'Take a closer look',
  inconclusive: 'Not enough to tell',
  noFlags: 'No warning signs',
};

const FURTHER_TESTS = 'An ultrasound or conductivity test at a dealer can.';

export const MEASUREMENT_LIMITS: Record<Metal, string> = {
  gold: `These measurements cannot tell tungsten from gold. ${FURTHER_TESTS}`,
  silver: `These measurements cannot tell molybdenum from silver. ${FURTHER_TESTS}`,
  platinum: `These measurements may not tell plated tungsten from platinum. ${FURTHER_TESTS}`,
  palladium: `These measurements may not tell a lead or molybdenum alloy from palladium. ${FURTHER_TESTS}`,
};

function describeFailure({ kind, status }: CompletedCheck, { metal, checks }: CounterfeitResult): string {
  const isLow = status === 'tooLow';
  const lighterMetalText = `That fits a lighter metal such as ${metal === 'silver' ? 'copper' : 'brass'}.`;
  switch (kind) {
    case 'weight':
      return isLow ? 'Too light, even allowing for wear.' : 'Heavier than the mint makes it.';
    case 'diameter':
      return isLow ? 'Narrower than the mint makes it.' : 'Wider than the mint makes it.';
    case 'thickness': {
      if (isLow) return 'Thinner than the mint makes it.';
      const hasRightWeight = checks.some((check) => check.kind === 'weight' && check.status === 'withinRange');
      return `${hasRightWeight ? 'Right weight, but too' : 'Too'} thick for ${metal}. ${lighterMetalText}`;
    }
    case 'densityFromSize':
    case 'densityInWater':
      return isLow ? `Not dense enough for ${metal}.` : `Too dense for ${metal} of this purity.`;
  }
}

export function describeRisk(result: CounterfeitResult): string {
  switch (result.riskLevel) {
    case 'high':
      return getFailedChecks(result.checks)
        .map((check) => describeFailure(check, result))
        .join(' ');
    case 'caution':
      return 'No measurement is out of range, but something in the photos looks wrong.';
    case 'inconclusive':
      return result.needsWaterWeight
        ? 'Nothing is out of range, but thickness cannot expose copper in silver. Add the weight in water.'
        : 'Nothing is out of range, but a copy could pass these checks too. Add the dimensions or the weight in water.';
    case 'noFlags':
      return "Everything that was checked is within range. That doesn't rule out a good copy.";
  }
}

/** The name is optional for a piece outside the catalog. */
export function getPieceName({ name, metal, form }: CounterfeitResult): string {
  return name || `${METAL_LABELS[metal]} ${form === 'other' ? 'piece' : form}`;
}
