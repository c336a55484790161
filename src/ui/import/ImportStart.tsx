import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/ui/components/Banner';
import { ListCard } from '@/ui/components/Card';
import { SleeveWithDisc } from '@/ui/components/Disc';
import { EmptyState } from '@/ui/components/EmptyState';
import { ListRow } from '@/ui/components/ListRow';
import { ScrollScreen } from '@/ui/components/Screen';
import { CsvImportCard } from '@/ui/csv/CsvImportCard';
import { DiscogsLinkCard } from '@/ui/import/DiscogsLinkCard';

interface ImportStartProps {
  onFileAccepted: () => void;
  onShowLastImport?: () => void;
}

/** Offers the sources from which a collection can be imported. */
export function ImportStart({ onFileAccepted, onShowLastImport }: ImportStartProps) {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <OfflineBanner />
      <EmptyState
        illustration={<SleeveWithDisc size={96} />}
        title={t('imports.start.title')}
        message={t('imports.start.message')}
      />
      <DiscogsLinkCard startsImport />
      <CsvImportCard onStarted={onFileAccepted} />
      {onShowLastImport && (
        <ListCard>
          <ListRow
            icon={History}
            title={t('imports.start.lastImport')}
            onPress={onShowLastImport}
          />
        </ListCard>
      )}
    </ScrollScreen>
  );
}
