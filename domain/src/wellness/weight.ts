export type WeightUnit = 'lb' | 'kg';

const KG_PER_UNIT: Record<WeightUnit, number> = { lb: 0.45359237, kg: 1 };

const rounded = (value: number, decimals: number): number => Number(value.toFixed(decimals));

/** Four decimals are enough to give back exactly the pounds that were typed. */
export function toKilograms(weight: number, unit: WeightUnit): number {
  return rounded(weight * KG_PER_UNIT[unit], 4);
}

/** As it was typed when it was typed in this unit, and otherwise to one decimal. */
export function weightIn(unit: WeightUnit, kilograms: number): number {
  const exact = kilograms / KG_PER_UNIT[unit];
  const asTyped = rounded(exact, 2);
  return toKilograms(asTyped, unit) === kilograms ? asTyped : rounded(exact, 1);
}
