import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Schemas } from '@/core/types';
import { joinDetails } from '@/i18n/format';
import { getArtworkPalette } from '@/ui/artworkPalettes';
import { AppText } from '@/ui/components/AppText';
import { Cover, getCoverUrls } from '@/ui/components/Cover';
import { SleeveWithDisc } from '@/ui/components/Disc';
import { Column, Row } from '@/ui/components/Layout';
import { FixedScheme } from '@/ui/theme';
import { DARK_COLORS, RADIUS, SPACING } from '@/ui/tokens';

/** The gutters, paddings and gap that a post leaves around the sleeve and the text. */
const HORIZONTAL_INSET = 100;
/** The sleeve's share of the remaining width, without its disc. */
const COVER_WIDTH_RATIO = 0.36;
const MAX_COVER_SIZE = 140;
/** With less room than this beside the disc, the text goes below it. */
const MIN_TEXT_WIDTH = 100;

interface NowPlayingCardProps {
  record: Schemas['PostRecord'];
  isSpinning: boolean;
}

/** The sleeve and its disc over the blurred cover. Dark in both schemes. */
export function NowPlayingCard({ record, isSpinning }: NowPlayingCardProps) {
  const { width, fontScale } = useWindowDimensions();
  const coverSize = Math.min(
    Math.round((width - HORIZONTAL_INSET) * COVER_WIDTH_RATIO),
    MAX_COVER_SIZE,
  );
  const [backdropUrl] = getCoverUrls(record, 0);
  const { background } = getArtworkPalette(record.artist + record.title);
  return (
    <FixedScheme scheme="dark">
      <Row gap="md" isWrapping style={[styles.card, { backgroundColor: background }]}>
        {!!backdropUrl && (
          <Image
            accessibilityLabel=""
            accessible={false}
            source={backdropUrl}
            recyclingKey={backdropUrl}
            blurRadius={30}
            cachePolicy="memory-disk"
            style={[StyleSheet.absoluteFill, styles.backdrop]}
          />
        )}
        <View style={[StyleSheet.absoluteFill, styles.scrim]} />
        <SleeveWithDisc size={coverSize} variant={record.variant} isSpinning={isSpinning}>
          <View aria-hidden style={styles.sleeve}>
            <Cover source={record} size={coverSize} />
          </View>
        </SleeveWithDisc>
        <Column isFlexible style={{ minWidth: MIN_TEXT_WIDTH * fontScale }}>
          <AppText variant="heading" numberOfLines={3} style={styles.title}>
            {record.title}
          </AppText>
          <AppText variant="detailStrong" numberOfLines={2}>
            {record.artist}
          </AppText>
          <AppText variant="detail" numberOfLines={2}>
            {joinDetails([record.year, record.variant])}
          </AppText>
        </Column>
      </Row>
    </FixedScheme>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, borderRadius: RADIUS.control, overflow: 'hidden' },
  // A blur fades at the picture's edges, which the enlargement moves out of view.
  backdrop: { transform: [{ scale: 1.8 }] },
  // Dark enough for light text at 4.5:1 over a white cover.
  scrim: { backgroundColor: `${DARK_COLORS.background}A8` },
  sleeve: { alignSelf: 'flex-start', borderRadius: RADIUS.cover, boxShadow: '2px 2px 10px #0008' },
  title: { marginBottom: SPACING.xs, fontSize: 18, lineHeight: 21 },
});
