import { useTranslation } from 'react-i18next';

import { useCollection, useOwnedRecords } from '@/hooks/useCollection';
import { useSyncError } from '@/hooks/useSync';
import { useIsShortScreen } from '@/ui/collection/useIsShortScreen';
import { SegmentedControl } from '@/ui/components/SegmentedControl';
import { ImportStatusBanner } from '@/ui/import/ImportStatusBanner';
import { StreakRiskBanner } from '@/ui/listening/StreakRiskBanner';
import { SyncBanner } from '@/ui/sync/SyncBanner';
import { ValueCard } from '@/ui/value/ValueCard';

const COLLECTION_TABS = ['records', 'gear'] as const;
export type CollectionTab = (typeof COLLECTION_TABS)[number];

interface CollectionOverviewProps {
  tab: CollectionTab;
  onTabChange: (tab: CollectionTab) => void;
}

/** What both sub-tabs show above their content. */
export function CollectionOverview({ tab, onTabChange }: CollectionOverviewProps) {
  const { t } = useTranslation();
  const hasRecords = useOwnedRecords().length > 0;
  const isCompact = useIsShortScreen();
  const syncError = useSyncError();
  const isLoading = useCollection((state) => !state.hasSynced) && !syncError;
  return (
    <>
      <SyncBanner />
      <ImportStatusBanner />
      {(hasRecords || isLoading) && <ValueCard isCompact={isCompact} />}
      {hasRecords && <StreakRiskBanner isCompact={isCompact} />}
      <SegmentedControl
        options={COLLECTION_TABS.map((value) => ({ value, label: t(`collection.tabs.${value}`) }))}
        value={tab}
        onChange={onTabChange}
      />
    </>
  );
}
