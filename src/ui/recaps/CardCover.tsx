import { Cover, type CoverSource } from '@/ui/components/Cover';
import { useCardUnit } from '@/ui/recaps/ShareCardFrame';
import { useCardImage } from '@/ui/recaps/useCardImage';

interface CardCoverProps {
  source: CoverSource;
  /** In card units, like `radius`. */
  size: number;
  radius?: number;
}

/** A cover on a share card. The export waits for it, and uses generated artwork after a timeout. */
export function CardCover({ source, size, radius = 3 }: CardCoverProps) {
  const unit = useCardUnit();
  const { hasTimedOut, onReady } = useCardImage();
  return (
    <Cover
      source={hasTimedOut ? { artist: source.artist, title: source.title } : source}
      size={size * unit}
      radius={radius * unit}
      onReady={onReady}
    />
  );
}
