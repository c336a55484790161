import type { Gear } from '@/core/types';

export type GearType = Gear['type'];

/** In the order of the signal path. */
export const GEAR_TYPES = [
  'turntable',
  'cartridge',
  'amp',
  'speakers',
  'other',
] as const satisfies readonly GearType[];

export function getGearName({ brand, model }: Pick<Gear, 'brand' | 'model'>): string {
  return `${brand} ${model}`.trim();
}

export function sortBySignalPath(gear: readonly Gear[]): Gear[] {
  return [...gear].sort(
    (first, second) =>
      GEAR_TYPES.indexOf(first.type) - GEAR_TYPES.indexOf(second.type) ||
      Date.parse(first.created_at) - Date.parse(second.created_at),
  );
}
