import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { joinDetails } from '@/i18n/format';
import { formatTimeAgo } from '@/i18n/formatTimeAgo';
import { AppText } from '@/ui/components/AppText';
import { Card } from '@/ui/components/Card';
import { Icon } from '@/ui/components/Icon';
import { Column, Row } from '@/ui/components/Layout';
import { Touchable } from '@/ui/components/Touchable';
import { UserRow } from '@/ui/components/UserRow';
import { DecisionButtons } from '@/ui/moderation/DecisionButtons';
import { ReportedContent } from '@/ui/moderation/ReportedContent';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

const COLLAPSED_REPORT_COUNT = 3;

export function CaseCard({ reportCase }: { reportCase: Schemas['ReportCase'] }) {
  const { t } = useTranslation();
  const { author, target_type, report_count, is_hidden } = reportCase;
  return (
    <Card role="group" aria-label={t('moderation.queue.caseLabel', { handle: author.handle })}>
      <UserRow
        user={author}
        subtitle={joinDetails([
          t(`moderation.targets.${target_type}`),
          t('moderation.queue.reportCount', { count: report_count }),
        ])}
        trailing={is_hidden && <HiddenTag />}
        isCompact
      />
      <ReportedContent reportCase={reportCase} />
      <ReportList reports={reportCase.first_reports} />
      <DecisionButtons reportCase={reportCase} />
    </Card>
  );
}

function HiddenTag() {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={useStyles().tag}>
      <Icon icon={EyeOff} size={14} color="onAccent" />
      <AppText variant="tag" color="onAccent">
        {t('moderation.queue.hidden')}
      </AppText>
    </Row>
  );
}

function ReportList({ reports }: { reports: readonly Schemas['CaseReport'][] }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleReports = isExpanded ? reports : reports.slice(0, COLLAPSED_REPORT_COUNT);
  const remainingCount = reports.length - visibleReports.length;
  return (
    <Column gap="sm">
      {visibleReports.map((report) => (
        <Column key={report.id}>
          <Row isWrapping gap="xs">
            <AppText variant="detailStrong">
              {t(`moderation.categories.${report.category}`)}
            </AppText>
            <AppText variant="detail" color="textMuted">
              {joinDetails([report.reporter.handle, formatTimeAgo(report.created_at)])}
            </AppText>
          </Row>
          {!!report.reason && <AppText variant="detail">{report.reason}</AppText>}
        </Column>
      ))}
      {remainingCount > 0 && (
        <Touchable hitSlop={SPACING.lg} onPress={() => setIsExpanded(true)}>
          <AppText variant="detailStrong" color="accentText">
            {t('moderation.queue.showMore', { count: remainingCount })}
          </AppText>
        </Touchable>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tag: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.cover,
    backgroundColor: colors.accent,
  },
}));
