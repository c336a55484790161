import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { getSpinStatisticsByRecordId } from '@/core/spinStatistics';
import type { Spin } from '@/core/types';

/** About the length of an LP. */
const PLAYING_MINUTES = 45;

/** Returns whether a record that was put on at `isoTime` may still be playing. */
export function isStillPlaying(isoTime: string, now = new Date()): boolean {
  return differenceInMinutes(now, new Date(isoTime)) < PLAYING_MINUTES;
}

export function hasCurrentSpin(spins: readonly Spin[], recordId: string, now?: Date): boolean {
  const lastSpin = getSpinStatisticsByRecordId(spins).get(recordId)?.lastSpin;
  return !!lastSpin && isStillPlaying(lastSpin.played_at, now);
}
