import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAccount } from '@/providers/UserProvider';
import { useUpdateAccount } from '@/ui/account/queries';
import { SaveAccountButton } from '@/ui/account/SaveAccountButton';
import { StepHeading } from '@/ui/account/StepHeading';
import { Card } from '@/ui/components/Card';
import { Cover } from '@/ui/components/Cover';
import { SleeveWithDisc } from '@/ui/components/Disc';
import { ScrollScreen } from '@/ui/components/Screen';
import { ImportStatusLine } from '@/ui/import/ImportStatusLine';
import { useImportJob } from '@/ui/import/queries';
import { SPACING } from '@/ui/tokens';

export function FinishStep() {
  const { t } = useTranslation();
  const { handle } = useAccount();
  const update = useUpdateAccount();
  const { data: job } = useImportJob();
  const { width, height } = useWindowDimensions();
  const sleeveSize = Math.round(Math.min(width * 0.58, height * 0.27));
  const isImporting = job?.state === 'running';

  function getMessage(): string {
    if (isImporting) return t('account.setup.finishImportingMessage');
    if (job?.state === 'paused') return t('account.setup.finishPausedMessage');
    return t(
      job?.added_count ? 'account.setup.finishImportedMessage' : 'account.setup.finishMessage',
    );
  }

  return (
    <ScrollScreen
      contentStyle={styles.content}
      footer={
        <SaveAccountButton
          label={t('account.setup.finish')}
          update={update}
          onPress={() => update.mutate({ setup_completed: true })}
        />
      }
    >
      <View style={styles.sleeve}>
        <SleeveWithDisc size={sleeveSize} isSpinning={isImporting}>
          <Cover
            source={{ artist: `@${handle}`, title: t('account.setup.sleeveTitle') }}
            size={sleeveSize}
          />
        </SleeveWithDisc>
      </View>
      <StepHeading title={t('account.setup.finishTitle')} message={getMessage()} />
      {job && (
        <Card>
          <ImportStatusLine job={job} />
        </Card>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  sleeve: { marginBottom: SPACING.lg },
});
