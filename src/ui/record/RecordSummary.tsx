import type { CollectionRecord } from '@/core/types';
import type { ReleaseSummary } from '@/ui/catalog/releaseFields';
import { ListCard } from '@/ui/components/Card';
import { RecordRow } from '@/ui/components/RecordRow';
import { formatPressing } from '@/ui/record/formatPressing';

/** Names the pressing at the top of the record form. */
export function RecordSummary({ record }: { record: CollectionRecord | ReleaseSummary }) {
  return (
    <ListCard>
      <RecordRow record={record} subtitle={record.artist} detail={formatPressing(record)} />
    </ListCard>
  );
}
