import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { Card } from '@/ui/components/Card';
import { EmptyState } from '@/ui/components/EmptyState';
import { Column, Row } from '@/ui/components/Layout';
import { PagedList } from '@/ui/components/PagedList';
import { Skeleton, SkeletonBlock } from '@/ui/components/Skeleton';
import { CaseCard } from '@/ui/moderation/CaseCard';
import { useReportCases } from '@/ui/moderation/queries';
import { RADIUS } from '@/ui/tokens';

export function ReportQueue() {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useReportCases()}
      layout="cards"
      // The key keeps a recycled cell from showing the state of another case.
      renderItem={(reportCase) => <CaseCard key={reportCase.id} reportCase={reportCase} />}
      skeleton={
        <Skeleton>
          <CaseSkeleton />
          <CaseSkeleton />
        </Skeleton>
      }
      emptyState={
        <EmptyState
          icon={ShieldCheck}
          title={t('moderation.queue.empty.title')}
          message={t('moderation.queue.empty.message')}
        />
      }
    />
  );
}

function CaseSkeleton() {
  return (
    <Card>
      <Row gap="md">
        <SkeletonBlock width={40} height={40} radius={RADIUS.pill} />
        <Column gap="sm" isFlexible>
          <SkeletonBlock width="45%" />
          <SkeletonBlock width="30%" height={12} />
        </Column>
      </Row>
      <SkeletonBlock height={72} radius={RADIUS.control} />
      <SkeletonBlock width="60%" />
      <SkeletonBlock height={38} radius={RADIUS.control} />
    </Card>
  );
}
