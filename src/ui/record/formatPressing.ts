import type { CollectionRecord } from '@/core/types';
import { joinDetails } from '@/i18n/format';

type Pressing = Pick<CollectionRecord, 'label' | 'catno' | 'year' | 'country' | 'variant'>;

/** Returns the line that identifies a pressing, such as "Meridian · MR 4021 · 1961 · US · Mono". */
export function formatPressing({ label, catno, year, country, variant }: Pressing): string {
  return joinDetails([label, catno, year, country, variant]);
}
