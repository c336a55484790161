import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CollectionRecord } from '@/core/types';
import { getArtworkPalette } from '@/ui/artworkPalettes';
import type { ReleaseSummary } from '@/ui/catalog/releaseFields';
import { AppText } from '@/ui/components/AppText';
import { Cover, getCoverUrls } from '@/ui/components/Cover';
import { Disc } from '@/ui/components/Disc';
import { DURATION_MS } from '@/ui/motion';
import { DARK_HEADER_HEIGHT } from '@/ui/record/DarkHeader';
import { formatPressing } from '@/ui/record/formatPressing';
import { FixedScheme } from '@/ui/theme';
import { DARK_COLORS, GUTTER, RADIUS, SPACING } from '@/ui/tokens';

interface RecordHeroProps {
  record: CollectionRecord | ReleaseSummary;
  spinCount: number;
}

const MAX_COVER_SIZE = 280;
/** The part of the cover's width by which the disc sticks out. */
const DISC_OFFSET_RATIO = 0.46;
const DISC_SLIDE_DURATION_MS = 650;
const LONG_TITLE_LENGTH = 40;
const SCRIM = DARK_COLORS.background;
/** Dark enough behind the header's buttons and behind the text, even over a white cover. */
const ARTWORK_SCRIM_COLORS = [`${SCRIM}80`, `${SCRIM}33`, `${SCRIM}B3`] as const;
const TEXT_SCRIM_COLORS = [`${SCRIM}B3`, `${SCRIM}F2`, SCRIM] as const;

/** The cover and disc over the blurred cover, with the record's name. Dark in both schemes. */
export function RecordHero({ record, spinCount }: RecordHeroProps) {
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const coverSize = Math.min(
    Math.round((width - SPACING.xxl * 2) / (1 + DISC_OFFSET_RATIO)),
    MAX_COVER_SIZE,
  );
  const [coverUrl] = getCoverUrls(record, coverSize);
  const backgroundColor = coverUrl
    ? DARK_COLORS.background
    : getArtworkPalette(record.artist + record.title).background;
  const pressing = formatPressing(record);

  return (
    <FixedScheme scheme="dark">
      <View style={[styles.hero, { backgroundColor }]}>
        {!!coverUrl && (
          <Image
            accessibilityLabel=""
            accessible={false}
            source={coverUrl}
            blurRadius={60}
            cachePolicy="memory-disk"
            transition={DURATION_MS.fade}
            style={[StyleSheet.absoluteFill, styles.backdrop]}
          />
        )}
        <LinearGradient
          colors={ARTWORK_SCRIM_COLORS}
          style={{ paddingTop: top + DARK_HEADER_HEIGHT }}
        >
          <Artwork record={record} size={coverSize} spinCount={spinCount} />
        </LinearGradient>
        <LinearGradient colors={TEXT_SCRIM_COLORS} style={styles.text}>
          <AppText
            role="heading"
            variant={record.title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
          >
            {record.title}
          </AppText>
          <AppText variant="bodyStrong">{record.artist}</AppText>
          {!!pressing && (
            <AppText variant="detail" color="textMuted" numberOfLines={3}>
              {pressing}
            </AppText>
          )}
        </LinearGradient>
      </View>
    </FixedScheme>
  );
}

function Artwork(props: RecordHeroProps & { size: number }) {
  const { record, size, spinCount } = props;
  const discOffset = size * DISC_OFFSET_RATIO;
  const slideProgress = useSharedValue(0);
  useEffect(() => {
    slideProgress.set(
      withDelay(DURATION_MS.fade, withTiming(1, { duration: DISC_SLIDE_DURATION_MS })),
    );
  }, [slideProgress]);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (slideProgress.get() - 1) * discOffset }],
  }));

  return (
    <View aria-hidden style={[styles.artwork, { width: size + discOffset }]}>
      <Animated.View style={[styles.disc, slideStyle]}>
        <Disc
          size={size * 0.96}
          variant={record.variant}
          labelColor={DARK_COLORS.text}
          turnCount={spinCount}
        />
      </Animated.View>
      <View style={styles.sleeve}>
        <Cover source={record} size={size} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: 'hidden' },
  text: { padding: GUTTER, paddingBottom: SPACING.xxl },
  // A blur fades at the picture's edges, which the enlargement moves out of view.
  backdrop: { transform: [{ scale: 1.8 }] },
  artwork: { alignSelf: 'center', justifyContent: 'center' },
  disc: { position: 'absolute', right: 0 },
  sleeve: { alignSelf: 'flex-start', borderRadius: RADIUS.cover, boxShadow: '4px 8px 24px #0007' },
});
