import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/providers/SessionProvider';
import { AppText } from '@/ui/components/AppText';
import { ErrorBanner } from '@/ui/components/Banner';
import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { Icon } from '@/ui/components/Icon';
import { Column, Row } from '@/ui/components/Layout';
import { DiscogsExportSteps } from '@/ui/csv/DiscogsExportSteps';
import { useImportCsv } from '@/ui/csv/useImportCsv';

/** Starts an import from a CSV file on the phone. */
export function CsvImportCard({ onStarted }: { onStarted: () => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const importCsv = useImportCsv(onStarted);
  const [areStepsShown, setAreStepsShown] = useState(false);
  return (
    <Card>
      <Column gap="xs">
        <Row>
          <Icon icon={FileSpreadsheet} color="text" />
          <AppText role="heading" variant="heading">
            {t('csv.title')}
          </AppText>
        </Row>
        <AppText color="textMuted">{t('csv.message')}</AppText>
      </Column>
      <ErrorBanner error={importCsv.error} />
      <Button
        label={t('csv.chooseFile')}
        variant="secondary"
        isBusy={importCsv.isPending}
        isDisabled={!isOnline}
        onPress={() => importCsv.mutate()}
      />
      <Button
        label={t(areStepsShown ? 'csv.hideSteps' : 'csv.showSteps')}
        variant="plain"
        isCompact
        onPress={() => setAreStepsShown(!areStepsShown)}
      />
      {areStepsShown && <DiscogsExportSteps />}
    </Card>
  );
}
