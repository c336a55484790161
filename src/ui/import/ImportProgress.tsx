import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatNumber } from '@/i18n/format';
import { useAccount } from '@/providers/UserProvider';
import { AppText } from '@/ui/components/AppText';
import { Banner, OfflineBanner } from '@/ui/components/Banner';
import { SleeveWithDisc } from '@/ui/components/Disc';
import { DiscogsAttribution } from '@/ui/components/DiscogsAttribution';
import { EmptyState } from '@/ui/components/EmptyState';
import type { IconComponent } from '@/ui/components/Icon';
import { Column } from '@/ui/components/Layout';
import { ScrollScreen } from '@/ui/components/Screen';
import { CoverWall } from '@/ui/import/CoverWall';
import { ImportActions } from '@/ui/import/ImportActions';
import { getNoticeKey, type ImportJob } from '@/ui/import/importJob';
import { ImportProgressBar } from '@/ui/import/ImportStatusLine';
import { ImportSummary } from '@/ui/import/ImportSummary';
import { SPACING } from '@/ui/tokens';

const NOTICE_ICONS: Record<ImportJob['state'], IconComponent> = {
  running: Hourglass,
  paused: CirclePause,
  failed: CircleStop,
  cancelled: CircleStop,
  done: CircleCheck,
};

/** An import in any state: its covers, count, summary and actions. */
export function ImportProgress({ job, onNewImport }: { job: ImportJob; onNewImport: () => void }) {
  const { t } = useTranslation();
  const noticeKey = getNoticeKey(job, useAccount());
  const source = t(`imports.sources.${job.source}`, { name: job.source_name });
  const footer = <ImportActions job={job} onNewImport={onNewImport} />;
  if (job.state === 'done' && job.total === 0) {
    return (
      <ScrollScreen footer={footer}>
        <EmptyState
          illustration={<SleeveWithDisc size={150} />}
          title={t('imports.progress.emptyTitle')}
          message={t('imports.progress.emptyMessage')}
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen footer={footer}>
      <OfflineBanner />
      <CoverWall covers={job.covers} hasEmptySlots={job.state !== 'done'} />
      <Column gap="md" style={styles.progress}>
        <Column>
          <ImportCount job={job} />
          <AppText variant="detail" color="textMuted">
            {t(`imports.states.${job.state}`, { source })}
          </AppText>
        </Column>
        <ImportProgressBar job={job} />
      </Column>
      {noticeKey && (
        <Banner
          icon={NOTICE_ICONS[job.state]}
          title={t(`imports.notices.${noticeKey}.title`)}
          message={t(`imports.notices.${noticeKey}.message`)}
        />
      )}
      <ImportSummary job={job} />
      {job.state === 'running' && (
        <AppText variant="detail" color="textMuted">
          {t('imports.progress.keepsGoing')}
        </AppText>
      )}
      {job.covers.some((cover) => cover.thumbnail_url) && <DiscogsAttribution />}
    </ScrollScreen>
  );
}

function ImportCount({ job: { done, total, state } }: { job: ImportJob }) {
  const { t } = useTranslation();
  if (!total) {
    const key = state === 'running' ? 'starting' : 'notStarted';
    return <AppText variant="title">{t(`imports.progress.${key}`)}</AppText>;
  }
  return (
    <AppText variant="display" aria-label={t('imports.progress.countLabel', { done, total })}>
      {formatNumber(done)}
      <AppText variant="display" color="textMuted">
        /{formatNumber(total)}
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({ progress: { marginTop: SPACING.md, marginBottom: SPACING.xs } });
