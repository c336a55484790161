import type { Genre, MediaGrade } from '@/core/types';
import { i18n } from '@/i18n';
import type { ListingQuery } from '@/ui/market/queries';

/** In minor units. Null leaves that end open. */
export interface PriceRange {
  min: number | null;
  max: number | null;
}

export interface MarketFilter {
  genre?: Genre[];
  grade?: MediaGrade;
  price?: PriceRange;
  kind?: 'sale' | 'trade';
}

export type Facet = keyof MarketFilter;
export const FACETS: readonly Facet[] = ['genre', 'grade', 'price', 'kind'];

function toMajorUnits(amount: number | null = null): number | undefined {
  return amount === null ? undefined : amount / 100;
}

export function toListingQuery({ genre, grade, price, kind }: MarketFilter): ListingQuery {
  return {
    genre,
    min_grade: grade,
    min_price: toMajorUnits(price?.min),
    max_price: toMajorUnits(price?.max),
    kind,
  };
}

export function describePriceRange(
  { min, max }: PriceRange,
  formatAmount: (amount: number) => string,
): string | undefined {
  if (max === null) {
    return min === null
      ? undefined
      : i18n.t('market.filters.priceFrom', { min: formatAmount(min) });
  }
  return min === null
    ? i18n.t('market.filters.priceUpTo', { max: formatAmount(max) })
    : i18n.t('market.filters.priceRange', { min: formatAmount(min), max: formatAmount(max) });
}

/** Returns the text of each facet's chosen value, or undefined where nothing is chosen. */
export function describeFilter(
  { genre: [genre, ...otherGenres] = [], grade, price, kind }: MarketFilter,
  formatAmount: (amount: number) => string,
): Record<Facet, string | undefined> {
  return {
    genre:
      genre && otherGenres.length > 0
        ? i18n.t('market.filters.moreGenres', { genre, count: otherGenres.length })
        : genre,
    grade: grade === 'M' ? grade : grade && i18n.t('market.filters.gradeOrBetter', { grade }),
    price: price && describePriceRange(price, formatAmount),
    kind: kind && i18n.t(`market.kinds.${kind}`),
  };
}
