import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Recap } from '@/core/recap';
import { formatNumber } from '@/i18n/format';
import { CardText, createCardStyles } from '@/ui/recaps/ShareCardFrame';
import { LIGHT_COLORS } from '@/ui/tokens';

/** The scale of the spin count by its number of characters, so that the genre fits beside it. */
const COUNT_SCALES = [1, 1, 1, 0.85, 0.7, 0.62];
const MIN_COUNT_SCALE = 0.52;
const MAX_SHORT_GENRE_LENGTH = 7;
const MAX_MEDIUM_GENRE_LENGTH = 11;

function getGenreSize(genre: string, countText: string): number {
  if (genre.length <= MAX_SHORT_GENRE_LENGTH) return 21;
  return genre.length <= MAX_MEDIUM_GENRE_LENGTH && countText.length <= 2 ? 19 : 14;
}

interface SpinSummaryProps {
  recap: Recap;
  /** The font size of a two-digit count, in card units. */
  size: number;
  /** Puts the genre on an orange tag. */
  hasGenreTag?: boolean;
}

/** The spin count, with the top genre beside it. */
export function SpinSummary({ recap, size, hasGenreTag }: SpinSummaryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const countText = formatNumber(recap.spinCount);
  const genre = recap.genres[0]?.item;
  return (
    <View style={styles.summary}>
      <View style={styles.count}>
        <CardText
          font="display"
          size={size * (COUNT_SCALES[countText.length] ?? MIN_COUNT_SCALE)}
          style={styles.digits}
        >
          {countText}
        </CardText>
        <CardText font="heading" size={21}>
          {t('recaps.spinUnit', { count: recap.spinCount })}
        </CardText>
      </View>
      {genre && (
        <View style={styles.genre}>
          <CardText size={12}>{t('recaps.card.topGenre')}</CardText>
          <View style={hasGenreTag && styles.tag}>
            <CardText
              font="heading"
              size={getGenreSize(genre, countText)}
              numberOfLines={2}
              style={[styles.genreName, hasGenreTag && styles.tagText]}
            >
              {genre}
            </CardText>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createCardStyles((unit) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 10 * unit },
  count: { flexDirection: 'row', alignItems: 'baseline' },
  // The padding keeps the last digit, which negative spacing pushes out of its box, unclipped.
  digits: { letterSpacing: -1.6 * unit, paddingRight: 6 * unit },
  genre: { flex: 1, alignItems: 'flex-end', gap: 3 * unit, paddingTop: 10 * unit },
  genreName: { textAlign: 'right' },
  tag: {
    paddingHorizontal: 7 * unit,
    paddingVertical: 2 * unit,
    borderRadius: 4 * unit,
    backgroundColor: LIGHT_COLORS.accent,
  },
  tagText: { color: LIGHT_COLORS.onAccent, textAlign: 'center' },
}));
