import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Photo } from '@/core/types';
import { useUploadPhoto } from '@/hooks/useUploadPhoto';
import { useIsOnline } from '@/providers/SessionProvider';
import { AppText } from '@/ui/components/AppText';
import { FieldError } from '@/ui/components/FieldError';
import { Icon } from '@/ui/components/Icon';
import { Column } from '@/ui/components/Layout';
import { PhotoSourceSheet } from '@/ui/components/PhotoSourceSheet';
import { Touchable } from '@/ui/components/Touchable';
import { createThemedStyles, useColors } from '@/ui/theme';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/ui/tokens';

interface PhotoPickerGridProps {
  photos: readonly Photo[];
  onChange: (photos: Photo[]) => void;
  maxCount: number;
  error?: string;
  /** Lets a form wait for an upload before it submits. */
  onUploadingChange?: (isUploading: boolean) => void;
}

/** The photos of a form. A picked photo is uploaded at once, and the grid is locked meanwhile. */
export function PhotoPickerGrid({
  photos,
  onChange,
  maxCount,
  error,
  onUploadingChange,
}: PhotoPickerGridProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isOnline = useIsOnline();
  const uploadPhoto = useUploadPhoto();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isUploading, setIsUploading] = useState(false);

  async function addPhoto(photoUri: string): Promise<void> {
    setIsUploading(true);
    onUploadingChange?.(true);
    try {
      onChange([...photos, await uploadPhoto(photoUri)]);
    } finally {
      setIsUploading(false);
      onUploadingChange?.(false);
    }
  }

  return (
    <Column gap="xs">
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <View key={photo.id} style={styles.cell}>
            <View style={styles.tile}>
              <Image
                accessibilityLabel=""
                source={photo.thumbnail_url}
                style={StyleSheet.absoluteFill}
              />
              <Touchable
                aria-label={t('market.photos.remove', { number: index + 1 })}
                disabled={isUploading}
                onPress={() => onChange(photos.filter(({ id }) => id !== photo.id))}
                style={styles.removeButton}
              >
                <View style={styles.removeMark}>
                  <Icon icon={X} size={16} />
                </View>
              </Touchable>
            </View>
          </View>
        ))}
        {photos.length < maxCount && (
          <View style={styles.cell}>
            {isUploading ? (
              <View style={styles.tile}>
                <ActivityIndicator aria-label={t('market.photos.uploading')} color={colors.text} />
              </View>
            ) : (
              <Touchable
                aria-label={t('common.photo.add')}
                disabled={!isOnline}
                onPress={() => setIsSheetOpen(true)}
                style={[styles.tile, styles.addTile, !!error && styles.invalid]}
              >
                <Icon icon={Camera} size={24} />
                <AppText variant="tag">{t('market.photos.add')}</AppText>
              </Touchable>
            )}
          </View>
        )}
      </View>
      <FieldError message={error} />
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onPick={addPhoto}
      />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '25%', padding: SPACING.xs },
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  addTile: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'flex-end',
    padding: SPACING.xs,
  },
  removeMark: { padding: SPACING.xs, borderRadius: RADIUS.pill, backgroundColor: colors.surface },
}));
