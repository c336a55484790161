import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { pickByHash } from '@/core/pickByHash';
import { type ArtworkPalette, getArtworkPalette } from '@/ui/artworkPalettes';
import { FONTS } from '@/ui/typography';

/** Draws in a 100 by 100 box, and leaves the top 36 units to the lettering. */
type DrawMotif = (palette: ArtworkPalette) => ReactElement | ReactElement[];

const drawBars: DrawMotif = ({ primary, secondary }) =>
  [58, 50, 42, 34, 55, 47, 39].map((height, index) => (
    <Rect
      key={index}
      x={8 + index * 12.4}
      y={100 - height}
      width={9}
      height={height}
      fill={index === 4 ? secondary : primary}
    />
  ));

const drawArches: DrawMotif = ({ primary, secondary, background }) =>
  [60, 50, 40, 30, 20, 10].map((radius, index) => (
    <Circle
      key={radius}
      cx={50}
      cy={100}
      r={radius}
      fill={[primary, secondary, background][index % 3]}
    />
  ));

const drawWaves: DrawMotif = ({ primary, secondary }) =>
  [48, 58, 68, 78, 88, 98].map((y, index) => (
    <Path
      key={y}
      d={`M-10 ${y} q17 -11 34 0 t34 0 t34 0 t34 0`}
      stroke={index % 2 ? secondary : primary}
      strokeWidth={5}
      fill="none"
    />
  ));

const drawMountains: DrawMotif = ({ primary, secondary }) => (
  <G>
    <Circle cx={70} cy={53} r={12} fill={secondary} />
    <Path d="M0 78 28 48l28 34 20-14 24 18v14H0z" fill={primary} />
  </G>
);

const drawEclipse: DrawMotif = ({ primary, secondary }) => (
  <G>
    <Circle cx={40} cy={67} r={26} fill={primary} />
    <Circle cx={63} cy={63} r={22} fill={secondary} opacity={0.88} />
  </G>
);

const drawRipples: DrawMotif = ({ primary, secondary }) =>
  [50, 43, 36, 29, 22, 15, 8].map((radius, index) => (
    <Circle
      key={radius}
      cx={68}
      cy={90}
      r={radius}
      stroke={index % 2 ? secondary : primary}
      strokeWidth={3}
      fill="none"
    />
  ));

const drawSunset: DrawMotif = ({ primary, secondary }) => (
  <G>
    <Path d="M22 72a28 28 0 0 1 56 0z" fill={primary} />
    <Path d="M0 77h100M0 85h100M0 93h100" stroke={secondary} strokeWidth={4} />
  </G>
);

const MOTIFS = [
  drawBars,
  drawArches,
  drawWaves,
  drawMountains,
  drawEclipse,
  drawRipples,
  drawSunset,
] as const;

interface GeneratedCoverProps {
  artist: string;
  title: string;
  size: number;
}

/** Artwork for a record without a cover. The same artist and title always give the same picture. */
export function GeneratedCover({ artist, title, size }: GeneratedCoverProps) {
  const palette = getArtworkPalette(artist + title);
  const drawMotif = pickByHash(title + artist, MOTIFS);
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
