import { pickByHash } from '@/core/pickByHash';
import { Disc } from '@/ui/components/Disc';

/** Each stands out against black vinyl. */
const LABEL_COLORS = ['#3F8FD2', '#E9B824', '#EE4F27', '#F29BBF', '#C5E063', '#2BB3A3'] as const;

/** A room's picture: a disc whose label colour follows from its name. */
export function RoomDisc({ name, size }: { name: string; size: number }) {
  return <Disc size={size} labelColor={pickByHash(name, LABEL_COLORS)} />;
}
