import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useConfirm } from '@/hooks/useConfirm';
import { useIsOnline } from '@/providers/SessionProvider';
import { useAccount } from '@/providers/UserProvider';
import { Button } from '@/ui/components/Button';
import { Row } from '@/ui/components/Layout';
import { hasUsableLink, type ImportJob, isUnfinished } from '@/ui/import/importJob';
import { useCancelImport, useResumeImport, useStartImport } from '@/ui/import/queries';
import { useLinkDiscogs } from '@/ui/import/useDiscogsLink';
import { showErrorToast } from '@/ui/toast';

const ERROR_TOAST = { onError: showErrorToast };

export function ImportActions({ job, onNewImport }: { job: ImportJob; onNewImport: () => void }) {
  const { t } = useTranslation();
  return (
    <Row isWrapping>
      {isUnfinished(job) ? (
        <CancelButton jobId={job.id} />
      ) : (
        <Button
          label={t('imports.progress.newImport')}
          variant="secondary"
          onPress={onNewImport}
          style={styles.button}
        />
      )}
      {job.state === 'paused' ? (
        <ResumeButton job={job} />
      ) : (
        <Button
          label={t('imports.progress.seeCollection')}
          onPress={() => router.dismissTo('/')}
          style={styles.button}
        />
      )}
    </Row>
  );
}

function CancelButton({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const cancelImport = useCancelImport(jobId);

  async function confirmCancel() {
    const isConfirmed = await confirm({
      title: t('imports.progress.cancelTitle'),
      message: t('imports.progress.cancelMessage'),
      confirmLabel: t('imports.progress.cancel'),
      cancelLabel: t('imports.progress.keepImporting'),
      isDestructive: true,
    });
    if (isConfirmed) cancelImport.mutate(undefined, ERROR_TOAST);
  }

  return (
    <Button
      label={t('imports.progress.cancel')}
      variant="secondary"
      isBusy={cancelImport.isPending}
      isDisabled={!isOnline}
      onPress={confirmCancel}
      style={styles.button}
    />
  );
}

function ResumeButton({ job }: { job: ImportJob }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const account = useAccount();
  const resumeImport = useResumeImport(job.id);
  // Starting resumes this job, or replaces it if the user has linked a different account.
  const startImport = useStartImport();
  const link = useLinkDiscogs(() => startImport.mutate(undefined, ERROR_TOAST));
  const needsLink = job.source === 'discogs' && !hasUsableLink(account);
  return (
    <Button
      label={t(needsLink ? 'imports.progress.reconnect' : 'imports.progress.resume')}
      isBusy={resumeImport.isPending || link.isPending || startImport.isPending}
      isDisabled={!isOnline}
      onPress={() => (needsLink ? link : resumeImport).mutate(undefined, ERROR_TOAST)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } });
