import type { Recap } from '@/core/recap';
import type { Genre } from '@/core/types';

const MAX_SLICE_COUNT = 5;

export interface GenreSlice {
  /** Null for the remaining genres together. */
  genre: Genre | null;
  percent: number;
}

/** Returns up to MAX_SLICE_COUNT slices, whose whole percentages add up to 100. */
export function getGenreMix(genres: Recap['genres']): GenreSlice[] {
  const totalCount = genres.reduce((sum, { spinCount }) => sum + spinCount, 0);
  const namedGenres =
    genres.length > MAX_SLICE_COUNT ? genres.slice(0, MAX_SLICE_COUNT - 1) : genres;
  const shares = namedGenres.map(({ item, spinCount }): GenreSlice => ({
    genre: item,
    percent: (100 * spinCount) / totalCount,
  }));
  if (namedGenres !== genres) shares.push({ genre: null, percent: 100 - sumPercents(shares) });
  return roundByLargestRemainder(shares);
}

function sumPercents(slices: readonly GenreSlice[]): number {
  return slices.reduce((sum, { percent }) => sum + percent, 0);
}

function roundByLargestRemainder(shares: readonly GenreSlice[]): GenreSlice[] {
  const floorTotal = shares.reduce((sum, { percent }) => sum + Math.floor(percent), 0);
  const roundedUpShares = [...shares]
    .sort((first, second) => (second.percent % 1) - (first.percent % 1))
    .slice(0, 100 - floorTotal);
  return shares.map((share) => ({
    genre: share.genre,
    percent: Math.floor(share.percent) + (roundedUpShares.includes(share) ? 1 : 0),
  }));
}
