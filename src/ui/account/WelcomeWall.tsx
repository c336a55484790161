import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ARTWORK_PALETTES } from '@/ui/artworkPalettes';
import { COVER_MOTIFS } from '@/ui/components/coverMotifs';
import { GeneratedCover } from '@/ui/components/GeneratedCover';
import { RADIUS, SPACING } from '@/ui/tokens';

/** Invented albums. Each has the palette at its own index in ARTWORK_PALETTES. */
const ALBUMS = [
  { artist: 'Ada Marlowe', title: 'Blue Hours', drawMotif: COVER_MOTIFS.bars },
  { artist: 'Kora Sun Band', title: 'Night Bus', drawMotif: COVER_MOTIFS.sunset },
  { artist: 'The Low Tides', title: 'Red Weather', drawMotif: COVER_MOTIFS.waves },
  { artist: 'Haru Mori', title: 'Garden Music', drawMotif: COVER_MOTIFS.mountains },
  { artist: 'Velvet Arcade', title: 'Afterglow', drawMotif: COVER_MOTIFS.arches },
  { artist: 'Os Verdes', title: 'Floresta', drawMotif: COVER_MOTIFS.leaves },
  { artist: 'June Okafor', title: 'Slow Burn', drawMotif: COVER_MOTIFS.eclipse },
  { artist: 'Eli Brandt Trio', title: 'Embers', drawMotif: COVER_MOTIFS.tiles },
  { artist: 'Coral Dub Unit', title: 'Undertow', drawMotif: COVER_MOTIFS.ripples },
  { artist: 'Modul 4', title: 'Autobahnkreuz', drawMotif: COVER_MOTIFS.road },
] as const;

const ALBUM_INDEXES_BY_ROW = [
  [0, 4, 8, 2],
  [9, 1, 5, 6],
  [8, 7, 2, 3],
  [3, 6, 0, 4],
  [5, 9, 1, 8],
] as const;

/** A tilted grid of covers that overflows the top and both sides of the screen. */
export function WelcomeWall() {
  const coverSize = Math.round(useWindowDimensions().width * 0.35);
  return (
    <View aria-hidden style={styles.frame}>
      <View style={[styles.grid, { marginTop: -coverSize * 0.5 }]}>
        {ALBUM_INDEXES_BY_ROW.map((albumIndexes, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {albumIndexes.map((index) => (
              <View key={index} style={styles.cover}>
                <GeneratedCover
                  {...ALBUMS[index]}
                  palette={ARTWORK_PALETTES[index]}
                  size={coverSize}
                />
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, alignItems: 'center', overflow: 'hidden' },
  grid: { gap: SPACING.sm, transform: [{ rotate: '-9deg' }] },
  row: { flexDirection: 'row', gap: SPACING.sm },
  cover: { borderRadius: RADIUS.cover, overflow: 'hidden' },
});
