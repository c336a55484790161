import { router, Stack } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getDefaultSort, sortRecords } from '@/core/recordSort';
import { useOwnedRecords } from '@/hooks/useCollection';
import { useAccount } from '@/providers/UserProvider';
import { CatalogNotConfigured, CatalogSearch } from '@/ui/catalog/CatalogSearch';
import { ManualEntryButton } from '@/ui/catalog/ManualEntryButton';
import { useAddRelease } from '@/ui/catalog/useAddRelease';
import { OfflineBanner } from '@/ui/components/Banner';
import { ListCard } from '@/ui/components/Card';
import { SleeveWithDisc } from '@/ui/components/Disc';
import { EmptyState } from '@/ui/components/EmptyState';
import { IconButton } from '@/ui/components/IconButton';
import { Column } from '@/ui/components/Layout';
import { ListRow } from '@/ui/components/ListRow';
import { ScrollScreen } from '@/ui/components/Screen';
import { Section } from '@/ui/components/Section';
import { OwnedRecordList } from '@/ui/record/OwnedRecordList';

const RECENT_RECORD_COUNT = 3;

function openScan(): void {
  router.navigate('/scan');
}

export function AddRecordScreen({ initialText }: { initialText?: string }) {
  const { t } = useTranslation();
  const addRelease = useAddRelease();
  const account = useAccount();
  // The server searches with either its consumer key or its token.
  const isCatalogAvailable = account.catalog_available || account.estimates_available;
  return (
    <>
      <Stack.Screen options={{ title: t('catalog.addTitle') }} />
      {isCatalogAvailable ? (
        <CatalogSearch
          initialText={initialText}
          onSelect={addRelease}
          intro={<Intro />}
          fieldAction={
            <IconButton
              icon={ScanBarcode}
              variant="secondary"
              accessibilityLabel={t('scan.title')}
              onPress={openScan}
            />
          }
          fallbackAction={<ManualEntryButton />}
        />
      ) : (
        <ScrollScreen>
          <CatalogNotConfigured action={<ManualEntryButton />} />
          <RecentRecords />
        </ScrollScreen>
      )}
    </>
  );
}

function Intro() {
  const { t } = useTranslation();
  const hasRecords = useOwnedRecords().length > 0;
  return (
    <Column gap="md">
      <OfflineBanner />
      {!hasRecords && (
        <EmptyState
          illustration={<SleeveWithDisc size={120} />}
          title={t('catalog.intro.title')}
          message={t('catalog.intro.message')}
        />
      )}
      <ListCard>
        <ListRow
          icon={ScanBarcode}
          title={t('catalog.scan')}
          subtitle={t('catalog.scanDetail')}
          onPress={openScan}
        />
        <ListRow
          icon={PencilLine}
          title={t('catalog.enterManually')}
          subtitle={t('catalog.enterManuallyDetail')}
          onPress={() => router.push('/record/new')}
        />
      </ListCard>
      <RecentRecords />
    </Column>
  );
}

function RecentRecords() {
  const { t } = useTranslation();
  const ownedRecords = useOwnedRecords();
  const recentRecords = useMemo(
    () => sortRecords(ownedRecords, getDefaultSort('added')).slice(0, RECENT_RECORD_COUNT),
    [ownedRecords],
  );
  if (recentRecords.length === 0) return null;
  return (
    <Section title={t('catalog.recentlyAdded')}>
      <OwnedRecordList records={recentRecords} />
    </Section>
  );
}
