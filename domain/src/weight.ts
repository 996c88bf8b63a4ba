export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export function startingWeightUnit(countryId: string): WeightUnit {
  return countryId === 'US' ? 'lb' : 'kg';
}
