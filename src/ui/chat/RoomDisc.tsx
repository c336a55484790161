import { getArtworkPalette } from '@/ui/artworkPalettes';
import { Disc } from '@/ui/components/Disc';

/** A room's picture: a disc whose label colour follows from its name. */
export function RoomDisc({ name, size }: { name: string; size: number }) {
  return <Disc size={size} labelColor={getArtworkPalette(name).background} />;
}
