import type { Domain } from './projection';

const STEP_MULTIPLIERS = [1, 2, 2.5, 5, 10];
const CENTS_PER_UNIT = 100;

export interface ValueTicks {
  values: number[];
  decimalPlaces: number;
}

/** Returns round values inside `domain`, at most `maxStepCount` steps across it. A step is whole cents. */
export function getValueTicks({ min, max }: Domain, maxStepCount: number): ValueTicks {
  const minStepCents = Math.max(((max - min) * CENTS_PER_UNIT) / maxStepCount, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStepCents));
  const steps = STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude);
  const stepCents = steps.find((step) => step >= minStepCents && Number.isInteger(step)) ?? 10 * magnitude;

  const firstMultiple = Math.ceil((min * CENTS_PER_UNIT) / stepCents);
  const lastMultiple = Math.floor((max * CENTS_PER_UNIT) / stepCents);
  return {
    values: Array.from(
      { length: lastMultiple - firstMultiple + 1 },
      (_, index) => ((firstMultiple + index) * stepCents) / CENTS_PER_UNIT,
    ),
    decimalPlaces: stepCents % CENTS_PER_UNIT === 0 ? 0 : 2,
  };
}
