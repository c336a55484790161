import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { matchBarcode } from '@/core/barcodes';
import { useCollection, useOwnedRecords } from '@/hooks/useCollection';
import { NetworkError } from '@/services/api/errors';
import { ManualEntryButton } from '@/ui/catalog/ManualEntryButton';
import { useCatalogSearch } from '@/ui/catalog/queries';
import { ReleaseList } from '@/ui/catalog/ReleaseList';
import { useAddRelease } from '@/ui/catalog/useAddRelease';
import { Banner } from '@/ui/components/Banner';
import { DiscogsAttribution } from '@/ui/components/DiscogsAttribution';
import { Column } from '@/ui/components/Layout';
import { Section } from '@/ui/components/Section';
import { ListSkeleton } from '@/ui/components/Skeleton';
import { getErrorText } from '@/ui/errors';
import { BarcodeMatchSummary } from '@/ui/scan/BarcodeMatchSummary';
import { SPACING } from '@/ui/tokens';

/** The phone's own answer for a normalized `barcode` at once, then the catalog's pressings. */
export function ScanResult({ barcode }: { barcode: string }) {
  const { t } = useTranslation();
  const ownedRecords = useOwnedRecords();
  const hasSynced = useCollection((state) => state.hasSynced);
  const search = useCatalogSearch({ barcode });
  const addRelease = useAddRelease();
  const match = useMemo(
    () => matchBarcode({ barcode, ownedRecords, hasSynced, catalogReleases: search.data ?? [] }),
    [barcode, hasSynced, ownedRecords, search.data],
  );

  return (
    <ReleaseList
      search={search}
      onSelect={addRelease}
      header={
        <Column gap="md" style={styles.header}>
          <BarcodeMatchSummary barcode={barcode} match={match} />
          <Section title={t('scan.catalogPressings')} />
        </Column>
      }
      placeholder={
        search.isFetching ? (
          <ListSkeleton rowCount={2} />
        ) : (
          <NoPressings error={search.error} onRetry={search.refetch} />
        )
      }
      footer={<DiscogsAttribution />}
    />
  );
}

function NoPressings({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      {error ? (
        <Banner
          icon={CloudOff}
          message={
            error instanceof NetworkError ? t('catalog.offline.message') : getErrorText(error)
          }
          action={{ label: t('common.tryAgain'), onPress: onRetry }}
        />
      ) : (
        <Banner icon={SearchX} message={t('scan.noPressings')} />
      )}
      <ManualEntryButton variant="secondary" />
    </Column>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: SPACING.sm } });
