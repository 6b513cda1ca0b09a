import { roundDecimal } from '../text/decimal';

export const VOLUME_UNITS = ['ml', 'oz'] as const;
export type VolumeUnit = (typeof VOLUME_UNITS)[number];

export const ML_PER_UNIT: Record<VolumeUnit, number> = { ml: 1, oz: 29.57 };

/** Converts `amount` to millilitres at storage precision. */
export function toMillilitres(amount: number, unit: VolumeUnit): number {
  return roundDecimal(amount * ML_PER_UNIT[unit], 3);
}

/** Converts `amountMl` to `unit` at display precision. */
export function fromMillilitres(amountMl: number, unit: VolumeUnit): number {
  return roundDecimal(amountMl / ML_PER_UNIT[unit], unit === 'ml' ? 1 : 2);
}

export function formatVolume(amountMl: number, unit: VolumeUnit): string {
  return `${fromMillilitres(amountMl, unit)} ${unit}`;
}
