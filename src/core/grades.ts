import type { MediaGrade, SleeveGrade } from '@/core/types';

/** Best first, which is also the order of a valuation's arrays. */
export const MEDIA_GRADES: readonly MediaGrade[] = ['M', 'NM', 'VG+', 'VG', 'G+', 'G', 'F', 'P'];
export const SLEEVE_GRADES: readonly SleeveGrade[] = [...MEDIA_GRADES, 'Generic', 'None'];
