import { Image } from 'expo-image';
import { useState } from 'react';

import { DURATION_MS } from '@/ui/motion';
import { useColors } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';

const CROPPED_ASPECT_RATIO = 4 / 3;
const MIN_ASPECT_RATIO = 9 / 20;

interface PostPhotoProps {
  url: string;
  accessibilityLabel: string;
  /** Crops to a fixed shape, so that a list does not shift when the photo loads. */
  isCropped: boolean;
}

export function PostPhoto({ url, accessibilityLabel, isCropped }: PostPhotoProps) {
  const backgroundColor = useColors().surfaceMuted;
  const [aspectRatio, setAspectRatio] = useState(CROPPED_ASPECT_RATIO);
  return (
    <Image
      accessible
      accessibilityLabel={accessibilityLabel}
      source={url}
      recyclingKey={url}
      transition={DURATION_MS.fade}
      style={{ width: '100%', aspectRatio, borderRadius: RADIUS.control, backgroundColor }}
      onLoad={({ source }) => {
        if (!isCropped) setAspectRatio(Math.max(source.width / source.height, MIN_ASPECT_RATIO));
      }}
    />
  );
}
