import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatNumber } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Column, Row } from '@/ui/components/Layout';
import { ProgressBar } from '@/ui/components/ProgressBar';
import { getProgressFraction, type ImportJob } from '@/ui/import/importJob';

/** The job's state and count above a progress bar. */
export function ImportStatusLine({ job }: { job: ImportJob }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Row>
        <AppText variant="detailStrong" style={styles.state}>
          {describeState(t, job)}
        </AppText>
        {!!job.total && (
          <AppText variant="detail" color="textMuted">
            {formatNumber(job.done)}/{formatNumber(job.total)}
          </AppText>
        )}
      </Row>
      <ImportProgressBar job={job} />
    </Column>
  );
}

export function ImportProgressBar({ job }: { job: ImportJob }) {
  const { t } = useTranslation();
  const stoppedColor = job.state === 'done' ? 'success' : 'borderStrong';
  return (
    <ProgressBar
      fraction={getProgressFraction(job)}
      color={job.state === 'running' ? 'accent' : stoppedColor}
      accessibilityLabel={t('imports.progress.label')}
    />
  );
}

function describeState(t: TFunction, job: ImportJob): string {
  if (job.state === 'paused') return t('imports.status.paused');
  if (job.state !== 'running') return t('imports.status.added', { count: job.added_count });
  return t(job.is_waiting ? 'imports.status.waiting' : 'imports.status.running');
}

const styles = StyleSheet.create({ state: { flex: 1 } });
