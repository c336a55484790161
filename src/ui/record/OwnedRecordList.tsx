import { router } from 'expo-router';

import type { CollectionRecord } from '@/core/types';
import { ListCard } from '@/ui/components/Card';
import { GradeAndValue, RecordRow } from '@/ui/components/RecordRow';

interface OwnedRecordListProps {
  records: readonly CollectionRecord[];
  getSubtitle?: (record: CollectionRecord) => string;
  getDetail?: (record: CollectionRecord) => string;
}

/** A short list of the user's records, each of which opens its Record Detail. */
export function OwnedRecordList({ records, getSubtitle, getDetail }: OwnedRecordListProps) {
  return (
    <ListCard>
      {records.map((record) => (
        <RecordRow
          key={record.id}
          record={record}
          subtitle={getSubtitle?.(record)}
          detail={getDetail?.(record)}
          trailing={<GradeAndValue record={record} />}
          onPress={() => router.push(`/record/${record.id}`)}
        />
      ))}
    </ListCard>
  );
}
