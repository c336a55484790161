import { Image } from 'expo-image';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { CollectionRecord } from '@/core/types';
import { useRepositories } from '@/hooks/useCollection';
import { AppText } from '@/ui/components/AppText';
import { ListCard } from '@/ui/components/Card';
import { Icon } from '@/ui/components/Icon';
import { ListRow } from '@/ui/components/ListRow';
import { PhotoSourceSheet } from '@/ui/components/PhotoSourceSheet';
import { Section } from '@/ui/components/Section';
import { Touchable } from '@/ui/components/Touchable';
import { createThemedStyles } from '@/ui/theme';
import { GUTTER, RADIUS, SPACING } from '@/ui/tokens';

/** The API's limit on the photos of one record. */
const MAX_PHOTO_COUNT = 12;
const TILE_SIZE = 96;

export function PhotosSection({ record }: { record: CollectionRecord }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { records } = useRepositories();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { photos } = record;
  const openSheet = () => setIsSheetOpen(true);

  return (
    <Section title={t('record.sections.photos')}>
      {photos.length === 0 ? (
        <ListCard>
          <ListRow
            icon={Camera}
            title={t('common.photo.add')}
            subtitle={t('record.photos.hint')}
            onPress={openSheet}
          />
        </ListCard>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.stripContent}
        >
          {photos.length < MAX_PHOTO_COUNT && (
            <Touchable
              aria-label={t('common.photo.add')}
              onPress={openSheet}
              style={[styles.tile, styles.addTile]}
            >
              <Icon icon={Camera} size={26} />
            </Touchable>
          )}
          {photos.map((photo, index) => (
            <Touchable
              key={photo.id}
              aria-label={t('record.photos.label', { number: index + 1, total: photos.length })}
              onPress={() => router.push(`/record/${record.id}/photos?photoId=${photo.id}`)}
            >
              <Image source={photo.thumbnail_url} cachePolicy="memory-disk" style={styles.tile} />
            </Touchable>
          ))}
        </ScrollView>
      )}
      {photos.length >= MAX_PHOTO_COUNT && (
        <AppText variant="caption" color="textMuted">
          {t('common.errors.photo_limit_reached')}
        </AppText>
      )}
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onPick={(photoUri) => records.addPhoto(record.id, photoUri)}
      />
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { marginHorizontal: -GUTTER },
  stripContent: { gap: SPACING.sm, paddingHorizontal: GUTTER },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
}));
