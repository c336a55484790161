import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/ui/components/AppText';
import { Touchable } from '@/ui/components/Touchable';
import type { Listing } from '@/ui/market/queries';
import { DURATION_MS } from '@/ui/motion';
import { createThemedStyles } from '@/ui/theme';
import { GUTTER, RADIUS, SPACING } from '@/ui/tokens';

/** Leaves the edge of the next photo in view. */
const PHOTO_WIDTH_RATIO = 0.78;
const MAX_PHOTO_SIZE = 420;

/** The seller's photos side by side. A tap opens one at full size. */
export function ListingGallery({ listing: { id, photos } }: { listing: Listing }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const size = Math.min(
    Math.round(useWindowDimensions().width * PHOTO_WIDTH_RATIO),
    MAX_PHOTO_SIZE,
  );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={size + SPACING.sm}
      decelerationRate="fast"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={t('record.photos.label', { number: index + 1, total: photos.length })}
          onPress={() => router.push(`/listing/${id}/photos?photoId=${photo.id}`)}
        >
          <Image
            accessibilityLabel=""
            source={photo.url}
            placeholder={photo.thumbnail_url}
            placeholderContentFit="cover"
            cachePolicy="memory-disk"
            transition={DURATION_MS.fade}
            style={[styles.photo, { width: size, height: size }]}
          />
          <View style={styles.counter}>
            <AppText variant="tag">{`${index + 1} / ${photos.length}`}</AppText>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexGrow: 0, marginHorizontal: -GUTTER },
  stripContent: { gap: SPACING.sm, paddingHorizontal: GUTTER },
  photo: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  counter: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
