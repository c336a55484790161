import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { BLACK_VINYL } from '@/core/discColor';
import type { GearType } from '@/ui/gear/gearDetails';
import { DURATION_MS } from '@/ui/motion';
import { LIGHT_COLORS, RADIUS } from '@/ui/tokens';

const INK = BLACK_VINYL;
const CREAM = '#F3E9D2';
const WALNUT = '#8A5128';
const STEEL = '#B9B6AE';
const GROOVE = '#FFF3';
const { accent: ORANGE } = LIGHT_COLORS;

const turntable = (
  <G>
    <Rect x={10} y={18} width={80} height={64} rx={4} fill={CREAM} />
    <Circle cx={42} cy={50} r={28} fill={STEEL} />
    <Circle cx={42} cy={50} r={26} fill={INK} />
    {[13, 17.5, 22].map((radius) => (
      <Circle
        key={radius}
        cx={42}
        cy={50}
        r={radius}
        fill="none"
        stroke={GROOVE}
        strokeWidth={0.6}
      />
    ))}
    <Circle cx={42} cy={50} r={8.5} fill={ORANGE} />
    <Circle cx={42} cy={50} r={1.2} fill={INK} />
    <Circle cx={79} cy={30} r={6} fill={INK} />
    <Path d="M79 23v27L62 64" fill="none" stroke={STEEL} strokeWidth={2.4} strokeLinejoin="round" />
    <Path d="m63 63-6 5" stroke={CREAM} strokeWidth={5} />
    <Rect x={76} y={73} width={9} height={4} rx={1} fill={INK} />
  </G>
);

const cartridge = (
  <G>
    <Path d="M100 24H62l-8 6H20" fill="none" stroke={INK} strokeWidth={7} strokeLinejoin="round" />
    <Path d="M60 41h12M60 47h12M60 53h12" stroke={CREAM} strokeWidth={2.4} />
    <Path d="M22 34h40v24l-26 6-14-12z" fill={CREAM} />
    <Path d="M22 46h20v16.6L36 64 22 52z" fill={ORANGE} />
    <Path d="m40 63-12 9v7" fill="none" stroke={INK} strokeWidth={1.8} strokeLinejoin="round" />
    <Rect y={79} width={100} height={21} fill={INK} />
    <Path d="M0 84h100M0 89h100M0 94h100" stroke={GROOVE} strokeWidth={0.7} />
  </G>
);

const amp = (
  <G>
    <Path d="M17 73h9M74 73h9" stroke={INK} strokeWidth={5} />
    <Rect x={8} y={28} width={84} height={44} rx={3} fill={WALNUT} />
    <Rect x={12} y={31} width={76} height={38} rx={1} fill={CREAM} />
    {[17, 40].map((x) => (
      <G key={x}>
        <Rect x={x} y={36} width={20} height={14} rx={1.5} fill={INK} />
        <Path d={`M${x + 3} 43q7 -6 14 0`} fill="none" stroke={CREAM} strokeWidth={0.7} />
        <Path d={`M${x + 10} 49l4 -10`} stroke={ORANGE} strokeWidth={1.3} />
      </G>
    ))}
    {[21, 33, 45, 57].map((x) => (
      <Circle key={x} cx={x} cy={60} r={3.4} fill={INK} />
    ))}
    <Circle cx={74} cy={47} r={10} fill={INK} />
    <Path d="m74 47 5-6" stroke={CREAM} strokeWidth={1.6} strokeLinecap="round" />
    <Circle cx={82} cy={63} r={1.7} fill={ORANGE} />
  </G>
);

const speakers = (
  <G>
    {[12, 54].map((x) => (
      <G key={x}>
        <Rect x={x} y={18} width={34} height={64} rx={3} fill={WALNUT} />
        <Rect x={x + 3} y={21} width={28} height={58} rx={1} fill={CREAM} />
        <Circle cx={x + 17} cy={35} r={6.5} fill={INK} />
        <Circle cx={x + 17} cy={35} r={2.2} fill={STEEL} />
        <Circle cx={x + 17} cy={61} r={12} fill={INK} />
        <Circle cx={x + 17} cy={61} r={8.5} fill="none" stroke={GROOVE} />
        <Circle cx={x + 17} cy={61} r={4} fill={ORANGE} />
      </G>
    ))}
  </G>
);

const headphones = (
  <G>
    <Path d="M23 58V48a27 27 0 0 1 54 0v10" fill="none" stroke={INK} strokeWidth={6} />
    <Rect x={15} y={53} width={12} height={22} rx={5} fill={ORANGE} />
    <Rect x={73} y={53} width={12} height={22} rx={5} fill={ORANGE} />
    <Rect x={24} y={48} width={12} height={32} rx={6} fill={CREAM} />
    <Rect x={64} y={48} width={12} height={32} rx={6} fill={CREAM} />
  </G>
);

/** Each drawing fills a 100 by 100 box. */
const ARTWORK: Record<GearType, { background: string; drawing: ReactElement }> = {
  turntable: { background: '#1F5C49', drawing: turntable },
  cartridge: { background: '#3F8FD2', drawing: cartridge },
  amp: { background: '#E9B824', drawing: amp },
  speakers: { background: '#0F2A47', drawing: speakers },
  other: { background: '#7B5BB0', drawing: headphones },
};

interface GearPictureProps {
  type: GearType;
  size: number;
  photo?: { url: string; gearName: string } | null;
}

/** The owner's photo, over a drawing of `type` that shows while there is none. */
export function GearPicture({ type, size, photo }: GearPictureProps) {
  const { t } = useTranslation();
  const { background, drawing } = ARTWORK[type];
  return (
    <View style={[styles.frame, { width: size, height: size, backgroundColor: background }]}>
      <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
        {drawing}
      </Svg>
      {photo && (
        <Image
          accessible
          accessibilityLabel={t('gear.photo.label', { name: photo.gearName })}
          source={photo.url}
          cachePolicy="memory-disk"
          transition={DURATION_MS.fade}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', borderRadius: RADIUS.control } });
