import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Card, ListCard } from '@/ui/components/Card';
import { Column } from '@/ui/components/Layout';
import { ListRow } from '@/ui/components/ListRow';
import { Section } from '@/ui/components/Section';
import { describeRowCause } from '@/ui/import/describeRowCause';
import { type ImportJob, isUnfinished } from '@/ui/import/importJob';
import { GradeUngradedButton } from '@/ui/value/GradeUngradedButton';
import { useCollectionValue } from '@/ui/value/useCollectionValue';

/** The job's counts and, once it has ended, what the user can do about the rest. */
export function ImportSummary({ job }: { job: ImportJob }) {
  const { t } = useTranslation();
  return (
    <>
      <ListCard>
        <ListRow title={t('imports.progress.added')} value={formatNumber(job.added_count)} />
        <ListRow
          title={t('imports.progress.skipped')}
          value={formatNumber(job.done - job.added_count)}
        />
        <ValuedRow />
      </ListCard>
      {!isUnfinished(job) && (
        <>
          <UngradedCard />
          <SkippedSection skippedCounts={job.skipped_counts} />
          <WarningSection warnings={job.warnings} />
        </>
      )}
    </>
  );
}

function ValuedRow() {
  const { t } = useTranslation();
  const { valuedCount, recordCount } = useCollectionValue();
  return (
    <ListRow
      title={t('imports.progress.valued')}
      value={t('imports.progress.valuedCount', { valuedCount, recordCount })}
    />
  );
}

function SkippedSection({ skippedCounts }: { skippedCounts: ImportJob['skipped_counts'] }) {
  const { t } = useTranslation();
  if (skippedCounts.length === 0) return null;
  return (
    <Section title={t('imports.skipped.title')}>
      <ListCard>
        {skippedCounts.map(({ reason, count }) => (
          <ListRow
            key={reason}
            title={t(`imports.skipped.reasons.${reason}`)}
            value={formatNumber(count)}
            onPress={() => router.push({ pathname: '/import/skipped', params: { reason } })}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function WarningSection({ warnings }: { warnings: ImportJob['warnings'] }) {
  const { t } = useTranslation();
  if (warnings.length === 0) return null;
  return (
    <Section title={t('imports.warnings.title')}>
      <ListCard>
        {warnings.map(({ cause, count, first_row_number: rowNumber }) => (
          <ListRow
            key={cause}
            title={t('imports.warnings.rows', { count, rowNumber: rowNumber ?? '' })}
            subtitle={describeRowCause(t, cause)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function UngradedCard() {
  const { t } = useTranslation();
  const count = useCollectionValue().ungradedCount;
  if (count === 0) return null;
  return (
    <Card>
      <Column gap="xs">
        <AppText variant="bodyStrong">{t('imports.ungraded.title', { count })}</AppText>
        <AppText variant="detail" color="textMuted">
          {t('imports.ungraded.message')}
        </AppText>
      </Column>
      <GradeUngradedButton />
    </Card>
  );
}
