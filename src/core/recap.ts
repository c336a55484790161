import { addLocalDays, getDayNumber, type LocalDate } from '@/core/localDate';
import { containsDate, type DateRange, getPreviousPeriod, type Period } from '@/core/recapPeriod';
import { type Ranked, selectTop, SpinRanking } from '@/core/recapRanking';
import { groupSpinsByDate } from '@/core/spinsByDate';
import { listRuns } from '@/core/streak';
import type { CollectionRecord, Genre, Spin } from '@/core/types';

/** The largest cover grid has this many covers. */
const TOP_RECORD_COUNT = 12;
const TOP_ARTIST_COUNT = 5;
const FIRST_PLAY_COUNT = 10;
/** The artist that Discogs gives to compilations, in lower case. */
const COMPILATION_ARTIST = 'various';

export type RankedRecord = Ranked<CollectionRecord>;

export interface Recap {
  period: Period;
  /** True while the period has days after today. */
  isInProgress: boolean;
  spinCount: number;
  /** Against the previous period, or against as many of its days as this one has had. */
  spinCountChange: number;
  playedDayCount: number;
  elapsedDayCount: number;
  longestStreakDays: number;
  topRecords: RankedRecord[];
  topArtists: Ranked<string>[];
  /** Every genre played. A spin counts for each genre of its record. */
  genres: Ranked<Genre>[];
  /** The most played of the `firstPlayCount` releases that had no spin before the period. */
  firstPlays: RankedRecord[];
  firstPlayCount: number;
}

interface RecapInput {
  period: Period;
  today: LocalDate;
  spins: readonly Spin[];
  /** Includes tombstones, so that a deleted record stays in past recaps. */
  records: ReadonlyMap<string, CollectionRecord>;
}

function listSpinsOfEachDay(spins: readonly Spin[], range: DateRange): (readonly Spin[])[] {
  return [...groupSpinsByDate(spins)]
    .filter(([date]) => containsDate(range, date))
    .map(([, spinsOfDay]) => spinsOfDay);
}

export function countSpins(spins: readonly Spin[], range: DateRange): number {
  return listSpinsOfEachDay(spins, range).reduce((sum, spinsOfDay) => sum + spinsOfDay.length, 0);
}

/** Copies of one release share a key. */
function getReleaseKey(record: CollectionRecord): string | number {
  return record.release_id ?? record.id;
}

function rankReleases({ period, spins, records }: RecapInput) {
  const releases = new SpinRanking<CollectionRecord>();
  const earlierReleaseKeys = new Set<string | number>();
  for (const spin of spins) {
    const record = spin.local_date <= period.endDate && records.get(spin.record_id);
    if (!record) continue;
    if (spin.local_date < period.startDate) earlierReleaseKeys.add(getReleaseKey(record));
    else releases.add(getReleaseKey(record), record, 1, spin.played_at);
  }
  const firstPlays = [...releases.entries.values()].filter(
    ({ item }) => !earlierReleaseKeys.has(getReleaseKey(item)),
  );
  return { releases, firstPlays };
}

function rankArtistsAndGenres(releases: Iterable<RankedRecord>) {
  const artists = new SpinRanking<string>();
  const genres = new SpinRanking<Genre>();
  for (const { item: record, spinCount, lastPlayedAt } of releases) {
    artists.add(record.artist.toLowerCase(), record.artist, spinCount, lastPlayedAt);
    for (const genre of record.genres) genres.add(genre, genre, spinCount, lastPlayedAt);
  }
  artists.entries.delete(COMPILATION_ARTIST);
  return { artists, genres };
}

function countPreviousSpins(spins: readonly Spin[], period: Period, dayLimit: number): number {
  const { startDate, endDate } = getPreviousPeriod(period);
  const limitDate = addLocalDays(startDate, dayLimit - 1);
  return countSpins(spins, { startDate, endDate: limitDate < endDate ? limitDate : endDate });
}

/** Returns the highest number that the streak reached on a day of `period`. */
function getLongestStreakDays(spins: readonly Spin[], period: Period): number {
  const endDayNumber = getDayNumber(period.endDate);
  const dayCounts = listRuns(spins)
    .filter(({ lastDate }) => lastDate >= period.startDate)
    .map(({ lastDate, dayCount }) => dayCount - Math.max(0, getDayNumber(lastDate) - endDayNumber));
  return Math.max(0, ...dayCounts);
}

export function calculateRecap(input: RecapInput): Recap {
  const { period, today, spins } = input;
  const { releases, firstPlays } = rankReleases(input);
  const { artists, genres } = rankArtistsAndGenres(releases.entries.values());
  const isInProgress = today < period.endDate;
  const spinCount = countSpins(spins, period);
  const playedDayCount = listSpinsOfEachDay(spins, period).length;
  // After a westward flight, a spin can be dated tomorrow.
  const elapsedDayCount = Math.max(
    playedDayCount,
    getDayNumber(isInProgress ? today : period.endDate) - getDayNumber(period.startDate) + 1,
  );
  const previousSpinCount = isInProgress
    ? countPreviousSpins(spins, period, elapsedDayCount)
    : countSpins(spins, getPreviousPeriod(period));

  return {
    period,
    isInProgress,
    spinCount,
    spinCountChange: spinCount - previousSpinCount,
    playedDayCount,
    elapsedDayCount,
    longestStreakDays: getLongestStreakDays(spins, period),
    topRecords: releases.listTop(TOP_RECORD_COUNT),
    topArtists: artists.listTop(TOP_ARTIST_COUNT),
    genres: genres.listTop(genres.entries.size),
    firstPlays: selectTop(firstPlays, FIRST_PLAY_COUNT),
    firstPlayCount: firstPlays.length,
  };
}
