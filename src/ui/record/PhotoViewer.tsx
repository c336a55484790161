import { Image } from 'expo-image';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Photo } from '@/core/types';
import { Touchable } from '@/ui/components/Touchable';
import { DarkHeader } from '@/ui/record/DarkHeader';
import { ZoomablePhoto } from '@/ui/record/ZoomablePhoto';
import { DARK_COLORS, GUTTER, RADIUS, SPACING, TOUCH_TARGET } from '@/ui/tokens';

interface PhotoViewerProps {
  photos: readonly Photo[];
  initialPhotoId?: string;
  /** Returns the header's button for the photo in view. */
  renderAction?: (photo: Photo) => ReactNode;
}

/** A full screen of photos to page through and zoom. */
export function PhotoViewer({ photos, initialPhotoId, renderAction }: PhotoViewerProps) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const pager = useRef<FlatList<Photo>>(null);
  const [initialIndex] = useState(
    Math.max(
      photos.findIndex(({ id }) => id === initialPhotoId),
      0,
    ),
  );
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [zoomedPhotoId, setZoomedPhotoId] = useState<string | null>(null);
  const currentIndex = Math.min(Math.max(pageIndex, 0), photos.length - 1);
  const currentPhoto = photos[currentIndex];

  function showPhoto(index: number): void {
    setZoomedPhotoId(null);
    setPageIndex(index);
    pager.current?.scrollToIndex({ index, animated: false });
  }

  if (!currentPhoto) return <View style={styles.screen} />;
  return (
    <View style={styles.screen}>
      <DarkHeader
        title={t('record.photos.label', { number: currentIndex + 1, total: photos.length })}
        action={renderAction?.(currentPhoto)}
      />
      <FlatList
        ref={pager}
        data={photos}
        horizontal
        pagingEnabled
        windowSize={3}
        initialNumToRender={1}
        initialScrollIndex={initialIndex}
        scrollEnabled={zoomedPhotoId !== currentPhoto.id}
        showsHorizontalScrollIndicator={false}
        getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item: photo }) => (
          <ZoomablePhoto
            photo={photo}
            width={width}
            height={height}
            isZoomed={photo.id === zoomedPhotoId}
            onZoomChange={(isZoomed) => setZoomedPhotoId(isZoomed ? photo.id : null)}
          />
        )}
      />
      {photos.length > 1 && (
        <ThumbnailStrip photos={photos} currentIndex={currentIndex} onSelect={showPhoto} />
      )}
    </View>
  );
}

interface ThumbnailStripProps {
  photos: readonly Photo[];
  currentIndex: number;
  onSelect: (index: number) => void;
}

function ThumbnailStrip({ photos, currentIndex, onSelect }: ThumbnailStripProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, { bottom: bottom + SPACING.lg }]}
      contentContainerStyle={styles.stripContent}
    >
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={t('record.photos.show', { number: index + 1 })}
          aria-selected={index === currentIndex}
          onPress={() => onSelect(index)}
          style={[styles.thumbnailFrame, index === currentIndex && styles.currentFrame]}
        >
          <Image source={photo.thumbnail_url} style={styles.thumbnail} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_COLORS.background },
  strip: { position: 'absolute', left: 0, right: 0 },
  stripContent: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: GUTTER },
  thumbnailFrame: { padding: 2, borderWidth: 2, borderRadius: 8, borderColor: 'transparent' },
  currentFrame: { borderColor: DARK_COLORS.accent },
  thumbnail: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: RADIUS.cover },
});
