import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGear, useOwnedRecords } from '@/hooks/useCollection';
import { useRequestSync } from '@/hooks/useSync';
import { AddGearButton } from '@/ui/collection/AddButtons';
import { FirstSyncGate } from '@/ui/components/FirstSyncGate';
import { ScrollScreen, TabScreen } from '@/ui/components/Screen';
import { ListSkeleton } from '@/ui/components/Skeleton';
import { useRefreshControl } from '@/ui/components/useRefreshControl';
import { GearList, NoGear } from '@/ui/gear/GearList';
import { StreakChip } from '@/ui/listening/StreakChip';

export function GearTab({ overview }: { overview: ReactNode }) {
  const { t } = useTranslation();
  const gear = useGear();
  const hasRecords = useOwnedRecords().length > 0;
  const refreshControl = useRefreshControl(useRequestSync());
  return (
    <TabScreen
      title={t('common.tabs.collection')}
      actions={
        <>
          {hasRecords && <StreakChip />}
          <AddGearButton />
        </>
      }
    >
      <ScrollScreen refreshControl={refreshControl}>
        {overview}
        {gear.length > 0 ? (
          <GearList gear={gear} />
        ) : (
          <FirstSyncGate skeleton={<ListSkeleton rowCount={4} />}>
            <NoGear />
          </FirstSyncGate>
        )}
      </ScrollScreen>
    </TabScreen>
  );
}
