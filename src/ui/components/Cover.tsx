import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Photo } from '@/core/types';
import { GeneratedCover } from '@/ui/components/GeneratedCover';
import { DURATION_MS } from '@/ui/motion';
import { useColors } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';

/** Anything that has a cover: a record, a release or a search result. */
export interface CoverSource {
  artist: string;
  title: string;
  cover_url?: string | null;
  thumbnail_url?: string | null;
  photos?: readonly Photo[];
}

interface CoverProps {
  source: CoverSource;
  size: number;
  radius?: number;
  /** Called once the final picture is on screen. Passing it turns the fade off. */
  onReady?: () => void;
}

/** Discogs thumbnails have 150 pixels, which stay sharp up to this many points. */
const MAX_THUMBNAIL_SIZE = 64;

/** Returns the URLs to try, best first. The owner's first photo serves where there is no cover. */
export function getCoverUrls(source: CoverSource, size: number): string[] {
  const photo = source.photos?.[0];
  const urls =
    size <= MAX_THUMBNAIL_SIZE
      ? [source.thumbnail_url, source.cover_url, photo?.thumbnail_url]
      : [source.cover_url, source.thumbnail_url, photo?.url, photo?.thumbnail_url];
  return urls.filter((url): url is string => Boolean(url));
}

export function Cover({ source, size, radius = RADIUS.cover, onReady }: CoverProps) {
  const colors = useColors();
  const [failedUrls, setFailedUrls] = useState<readonly string[]>([]);
  const url = getCoverUrls(source, size).find((candidate) => !failedUrls.includes(candidate));

  useEffect(() => {
    if (!url) onReady?.();
  }, [onReady, url]);

  return (
    <View
      style={[
        styles.frame,
        { width: size, height: size, borderRadius: radius, backgroundColor: colors.surfaceMuted },
      ]}
    >
      {url ? (
        <Image
          accessibilityLabel=""
          accessible={false}
          source={url}
          recyclingKey={url}
          cachePolicy="memory-disk"
          transition={onReady ? 0 : DURATION_MS.fade}
          style={StyleSheet.absoluteFill}
          onLoad={() => onReady?.()}
          onError={() => setFailedUrls((urls) => [...urls, url])}
        />
      ) : (
        <GeneratedCover artist={source.artist} title={source.title} size={size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
