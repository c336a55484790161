import Check from 'lucide-react-native/icons/check';
import { useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import { GENRES } from '@/core/genres';
import type { Genre } from '@/core/types';
import { ARTWORK_PALETTES } from '@/ui/artworkPalettes';
import { AppText } from '@/ui/components/AppText';
import { COVER_MOTIFS } from '@/ui/components/coverMotifs';
import { Icon } from '@/ui/components/Icon';
import { Touchable } from '@/ui/components/Touchable';
import { playHaptic } from '@/ui/haptics';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

const MOTIFS = Object.values(COVER_MOTIFS);
const ARTWORK_SIZE = 44;
/** The narrowest screen, in points at the default text size, on which two columns fit. */
const MIN_TWO_COLUMN_WIDTH = 310;

interface GenreTilesProps {
  value: readonly Genre[];
  onChange: (genres: Genre[]) => void;
}

/** A multiple choice of every genre, each with its own artwork. */
export function GenreTiles({ value, onChange }: GenreTilesProps) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale < MIN_TWO_COLUMN_WIDTH ? '100%' : '45%';

  function toggleGenre(genre: Genre) {
    playHaptic('selection');
    onChange(value.includes(genre) ? value.filter((other) => other !== genre) : [...value, genre]);
  }

  return (
    <View style={styles.grid}>
      {GENRES.map((genre, index) => {
        const isSelected = value.includes(genre);
        return (
          <Touchable
            key={genre}
            role="checkbox"
            aria-label={genre}
            aria-checked={isSelected}
            onPress={() => toggleGenre(genre)}
            style={[styles.tile, { flexBasis }, isSelected && styles.selectedTile]}
          >
            {isSelected ? (
              <View style={[styles.artwork, styles.checkMark]}>
                <Icon icon={Check} size={24} color="onAccent" />
              </View>
            ) : (
              <GenreArtwork index={index} />
            )}
            <AppText
              variant="detailStrong"
              color={isSelected ? 'background' : 'text'}
              style={styles.label}
            >
              {genre}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

function GenreArtwork({ index }: { index: number }) {
  const palette = ARTWORK_PALETTES[index % ARTWORK_PALETTES.length] ?? ARTWORK_PALETTES[0];
  // The shift gives a repeated palette a different motif.
  const shift = 3 * Math.floor(index / ARTWORK_PALETTES.length);
  const drawMotif = MOTIFS[(index + shift) % MOTIFS.length];
  return (
    <View style={[useStyles().artwork, { backgroundColor: palette.background }]}>
      <Svg width={ARTWORK_SIZE} height={ARTWORK_SIZE} viewBox="12 24 76 76">
        {drawMotif?.(palette)}
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 6,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.text, backgroundColor: colors.text },
  artwork: {
    width: ARTWORK_SIZE,
    height: ARTWORK_SIZE,
    borderRadius: RADIUS.cover,
    overflow: 'hidden',
  },
  checkMark: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accent },
  label: { flex: 1 },
}));
