import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { type CoverSource, getCoverUrls } from '@/ui/components/Cover';
import { createCardStyles, useCardUnit } from '@/ui/recaps/ShareCardFrame';
import { useCardImage } from '@/ui/recaps/useCardImage';

/** Dark enough for light text at 4.5:1 over a white cover. */
const OVERLAY_COLORS = ['#0A090C9E', '#0A090CDB'] as const;
const BLUR_RADIUS = 56;

function BlurredImage({ url }: { url: string }) {
  const styles = useStyles();
  const unit = useCardUnit();
  const { hasTimedOut, onReady } = useCardImage();
  if (hasTimedOut) return null;
  return (
    <Image
      accessibilityLabel=""
      source={url}
      cachePolicy="memory-disk"
      blurRadius={BLUR_RADIUS * unit}
      style={styles.image}
      onLoad={onReady}
      onError={onReady}
    />
  );
}

/** Fills a card with the blurred cover and darkens it, or darkens the card's own colour. */
export function CoverBackdrop({ source }: { source: CoverSource }) {
  const [thumbnailUrl] = getCoverUrls(source, 0);
  return (
    <>
      {!!thumbnailUrl && <BlurredImage url={thumbnailUrl} />}
      <LinearGradient colors={OVERLAY_COLORS} style={StyleSheet.absoluteFill} />
    </>
  );
}

const useStyles = createCardStyles((unit) => ({
  // Larger than the card, which crops the edges that a blur fades.
  image: { position: 'absolute', inset: -2 * BLUR_RADIUS * unit },
}));
