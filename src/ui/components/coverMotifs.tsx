import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { ArtworkPalette } from '@/ui/artworkPalettes';

/** Draws in a 100 by 100 box, and leaves the top 36 units to the lettering. */
export type DrawMotif = (palette: ArtworkPalette) => ReactElement | ReactElement[];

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

const drawLeaves: DrawMotif = ({ primary, secondary }) =>
  [-75, 75, -56, 56, -38, 38, -19, 19, 0].map((angle, index) => (
    <Path
      key={angle}
      d="M50 98q-13 -32 0 -58q13 26 0 58z"
      transform={`rotate(${angle} 50 98)`}
      fill={index % 4 < 2 ? primary : secondary}
    />
  ));

const drawTiles: DrawMotif = ({ primary, secondary }) =>
  [0.45, 1, 0.7, 0.6, 0.85, 1, 0.8, 0.4, 0.6].map((opacity, index) => (
    <Rect
      key={index}
      x={8 + (index % 3) * 28.7}
      y={38 + Math.floor(index / 3) * 19}
      width={26.5}
      height={17}
      fill={index === 5 ? secondary : primary}
      opacity={opacity}
    />
  ));

const drawRoad: DrawMotif = ({ primary, secondary }) => (
  <G>
    <Path d="M45 38h3l-4 62H14zM55 38h-3l4 62h30z" fill={primary} />
    <Rect y={58} width={100} height={6} fill={secondary} />
  </G>
);

export const COVER_MOTIFS = {
  bars: drawBars,
  arches: drawArches,
  waves: drawWaves,
  mountains: drawMountains,
  eclipse: drawEclipse,
  ripples: drawRipples,
  sunset: drawSunset,
  leaves: drawLeaves,
  tiles: drawTiles,
  road: drawRoad,
};
