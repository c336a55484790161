import { z } from 'zod';

import type { Gear } from '@/core/types';
import { i18n } from '@/i18n';
import { GEAR_TYPES } from '@/ui/gear/gearDetails';

const MAX_NAME_LENGTH = 100;
const MAX_NOTES_LENGTH = 5000;

function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, { error: () => i18n.t('gear.tooLong', { maxLength }) });
}

export const gearFormSchema = z.object({
  type: z.enum(GEAR_TYPES),
  brand: createTextSchema(MAX_NAME_LENGTH).min(1, { error: () => i18n.t('gear.brandRequired') }),
  model: createTextSchema(MAX_NAME_LENGTH),
  notes: createTextSchema(MAX_NOTES_LENGTH),
  photoUri: z.string().nullable(),
});
export type GearFormValues = z.infer<typeof gearFormSchema>;

export function toFormValues(gear: Gear | undefined): GearFormValues {
  const { type = 'turntable', brand = '', model = '', notes = '', photo } = gear ?? {};
  return { type, brand, model, notes, photoUri: photo?.url ?? null };
}
