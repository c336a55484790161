import { StyleSheet, Text, View } from 'react-native';
import Svg from 'react-native-svg';

import { pickByHash } from '@/core/pickByHash';
import { type ArtworkPalette, getArtworkPalette } from '@/ui/artworkPalettes';
import { COVER_MOTIFS, type DrawMotif } from '@/ui/components/coverMotifs';
import { FONTS } from '@/ui/typography';

const MOTIFS = Object.values(COVER_MOTIFS) as [DrawMotif, ...DrawMotif[]];

interface GeneratedCoverProps {
  artist: string;
  title: string;
  size: number;
  palette?: ArtworkPalette;
  drawMotif?: DrawMotif;
}

/** Artwork for a record without a cover. The same artist and title always give the same picture. */
export function GeneratedCover({
  artist,
  title,
  size,
  palette = getArtworkPalette(artist + title),
  drawMotif = pickByHash(title + artist, MOTIFS),
}: GeneratedCoverProps) {
  const unit = size / 100;
  const titleSize = (title.length > 14 ? 8.5 : 11) * unit;
  return (
    <View aria-hidden style={{ width: size, height: size, backgroundColor: palette.background }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {drawMotif(palette)}
      </Svg>
      <View style={[StyleSheet.absoluteFill, { padding: 7 * unit }]}>
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[
            styles.artist,
            { color: palette.text, fontSize: 5.6 * unit, letterSpacing: 0.4 * unit },
          ]}
        >
          {artist}
        </Text>
        <Text
          allowFontScaling={false}
          numberOfLines={2}
          style={[
            styles.title,
            { color: palette.text, fontSize: titleSize, lineHeight: titleSize * 1.15 },
          ]}
        >
          {title}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  artist: { fontFamily: FONTS.bold, textTransform: 'uppercase' },
  title: { fontFamily: FONTS.heading },
});
