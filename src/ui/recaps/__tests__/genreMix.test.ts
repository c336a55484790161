import { GENRES } from '@/core/genres';
import { getGenreMix } from '@/ui/recaps/genreMix';

function buildGenres(spinCounts: number[]) {
  return spinCounts.map((spinCount, index) => ({
    item: GENRES[index]!,
    spinCount,
    lastPlayedAt: '',
  }));
}

test('thirds are rounded so that they add up to 100', () => {
  expect(getGenreMix(buildGenres([1, 1, 1])).map(({ percent }) => percent)).toEqual([34, 33, 33]);
});

test('five genres are all named', () => {
  expect(getGenreMix(buildGenres([5, 4, 3, 2, 1])).map(({ genre }) => genre)).toEqual(
    GENRES.slice(0, 5),
  );
});

test('with more than five genres, those after the fourth are one slice', () => {
  expect(getGenreMix(buildGenres([4, 2, 1, 1, 1, 1])).slice(4)).toEqual([
    { genre: null, percent: 20 },
  ]);
});
