import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CollectionRecord } from '@/core/types';
import { useRecord } from '@/hooks/useCollection';
import { Button } from '@/ui/components/Button';
import { Cover } from '@/ui/components/Cover';
import { SleeveWithDisc } from '@/ui/components/Disc';
import { EmptyState } from '@/ui/components/EmptyState';
import { FirstSyncGate } from '@/ui/components/FirstSyncGate';
import { ScrollScreen } from '@/ui/components/Screen';
import { Skeleton, SkeletonBlock } from '@/ui/components/Skeleton';
import { RADIUS } from '@/ui/tokens';

interface RecordGuardProps {
  recordId: string;
  /** Keeps rendering a deleted record, for the screen that deleted it and is closing. */
  allowsDeleted?: boolean;
  children: (record: CollectionRecord) => ReactNode;
}

const ILLUSTRATION_SIZE = 140;

/** Renders `children` with the record, or a screen that says why there is none. */
export function RecordGuard({ recordId, allowsDeleted, children }: RecordGuardProps) {
  const record = useRecord(recordId);
  if (record && (allowsDeleted || !record.deleted)) return children(record);
  return (
    <ScrollScreen>
      <Stack.Screen options={{ headerShown: true, title: '' }} />
      <FirstSyncGate skeleton={<RecordSkeleton />}>
        <MissingRecord tombstone={record} />
      </FirstSyncGate>
    </ScrollScreen>
  );
}

function MissingRecord({ tombstone }: { tombstone?: CollectionRecord }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={
        tombstone ? (
          <Cover source={tombstone} size={ILLUSTRATION_SIZE} />
        ) : (
          <SleeveWithDisc size={ILLUSTRATION_SIZE} />
        )
      }
      title={t(tombstone ? 'record.missing.deletedTitle' : 'record.missing.unknownTitle')}
      message={
        tombstone
          ? t('record.missing.deletedMessage', { title: tombstone.title, artist: tombstone.artist })
          : t('record.missing.unknownMessage')
      }
    >
      <Button label={t('common.notFound.action')} onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}

function RecordSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width={224} height={224} />
      <SkeletonBlock width="60%" height={28} />
      <SkeletonBlock width="40%" />
      <SkeletonBlock height={150} radius={RADIUS.card} />
      <SkeletonBlock height={64} radius={RADIUS.card} />
    </Skeleton>
  );
}
