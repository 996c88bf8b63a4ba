import { LIMITS, type Range } from './limits';
import { checkNumber, type Problem } from './problems';

export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

const KG_PER_POUND = 0.45359237;

export function startingWeightUnit(countryId: string | undefined): WeightUnit {
  return countryId === 'US' ? 'lb' : 'kg';
}

/** Pounds are shown to a tenth, which a weight stored to a hundredth of a kilogram gives back exactly. */
export function fromKg(kg: number, unit: WeightUnit): number {
  return unit === 'kg' ? kg : Number((kg / KG_PER_POUND).toFixed(1));
}

export function toKg(weight: number, unit: WeightUnit): number {
  return unit === 'kg' ? weight : Number((weight * KG_PER_POUND).toFixed(2));
}

/** Checks a weight as it was typed, and names the limit in the same unit. */
export function checkWeight(weight: number | null, unit: WeightUnit, kg: Range = LIMITS.weightKg): Problem | undefined {
  const pounds = {
    min: Math.ceil((kg.min / KG_PER_POUND) * 10) / 10,
    max: Math.floor((kg.max / KG_PER_POUND) * 10) / 10,
  };
  return checkNumber(weight, unit === 'kg' ? kg : pounds, 2);
}
