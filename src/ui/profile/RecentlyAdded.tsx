import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { getDefaultSort, sortRecords } from '@/core/recordSort';
import { useCollection, useOwnedRecords } from '@/hooks/useCollection';
import { useRequestSync, useSyncError } from '@/hooks/useSync';
import { ListCard } from '@/ui/components/Card';
import { Cover } from '@/ui/components/Cover';
import { ErrorState } from '@/ui/components/ErrorState';
import { Row } from '@/ui/components/Layout';
import { ListRow } from '@/ui/components/ListRow';
import { Skeleton, SkeletonBlock } from '@/ui/components/Skeleton';
import { Touchable } from '@/ui/components/Touchable';
import { GUTTER, SPACING } from '@/ui/tokens';

const COLUMN_COUNT = 3;
const COVER_COUNT = 9;

/** The covers of the signed-in user's newest records. */
export function RecentlyAdded() {
  const { t } = useTranslation();
  const records = useOwnedRecords();
  const hasSynced = useCollection((state) => state.hasSynced);
  const syncError = useSyncError();
  const requestSync = useRequestSync();
  const rowWidth = useWindowDimensions().width - 2 * GUTTER;
  const coverSize = Math.floor((rowWidth - (COLUMN_COUNT - 1) * SPACING.sm) / COLUMN_COUNT);
  const newestRecords = useMemo(
    () => sortRecords(records, getDefaultSort('added')).slice(0, COVER_COUNT),
    [records],
  );

  if (records.length > 0) {
    return (
      <Row isWrapping>
        {newestRecords.map((record) => (
          <Touchable
            key={record.id}
            aria-label={t('profiles.coverLabel', {
              title: record.title,
              artist: record.artist,
            })}
            onPress={() => router.push(`/record/${record.id}`)}
          >
            <Cover source={record} size={coverSize} />
          </Touchable>
        ))}
      </Row>
    );
  }
  if (hasSynced) {
    return (
      <ListCard>
        <ListRow
          icon={Plus}
          title={t('profiles.own.noRecordsTitle')}
          subtitle={t('profiles.own.noRecordsMessage')}
          onPress={() => router.push('/add')}
        />
      </ListCard>
    );
  }
  if (syncError) return <ErrorState error={syncError} onRetry={requestSync} />;
  return (
    <Skeleton>
      <Row>
        {Array.from({ length: COLUMN_COUNT }, (_, index) => (
          <SkeletonBlock key={index} width={coverSize} height={coverSize} />
        ))}
      </Row>
    </Skeleton>
  );
}
