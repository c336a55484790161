import { Stack } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { getOwnership } from '@/core/ownership';
import { useOwnedRecords } from '@/hooks/useCollection';
import { hasErrorCode } from '@/services/api/errors';
import { useRelease } from '@/ui/catalog/queries';
import type { ReleaseSummary } from '@/ui/catalog/releaseFields';
import { useAddRelease } from '@/ui/catalog/useAddRelease';
import { OfflineBanner } from '@/ui/components/Banner';
import { Button } from '@/ui/components/Button';
import { QueryScreen } from '@/ui/components/QueryScreen';
import { Section } from '@/ui/components/Section';
import { Skeleton, SkeletonBlock } from '@/ui/components/Skeleton';
import { ReleaseValueCard } from '@/ui/discover/ReleaseValueCard';
import { useLoadedReleaseSummary } from '@/ui/discover/useOpenRelease';
import { ListingCarousel } from '@/ui/market/ListingCarousel';
import { NotFoundScreen } from '@/ui/navigation/MessageScreens';
import { formatPressing } from '@/ui/record/formatPressing';
import { HeroLayout } from '@/ui/record/HeroLayout';
import { OwnedRecordList } from '@/ui/record/OwnedRecordList';
import { RecordHero } from '@/ui/record/RecordHero';
import { PressingSection, ReleaseSections } from '@/ui/record/RecordSections';
import { RADIUS } from '@/ui/tokens';

/** A pressing of the catalog, which the user need not own. */
export function ReleaseScreen({ releaseId }: { releaseId: number }) {
  const { t } = useTranslation();
  const query = useRelease(releaseId);
  const summary = useLoadedReleaseSummary(releaseId);
  const release = query.data ?? summary;
  if (release) return <ReleaseDetail release={release} />;
  return (
    <>
      <Stack.Screen options={{ title: t('discover.release.title') }} />
      {hasErrorCode(query.error, 'not_found') ? (
        <NotFoundScreen />
      ) : (
        <QueryScreen query={query} skeleton={<ReleaseSkeleton />}>
          {(loadedRelease) => <ReleaseDetail release={loadedRelease} />}
        </QueryScreen>
      )}
    </>
  );
}

function ReleaseDetail({ release }: { release: ReleaseSummary }) {
  const { t } = useTranslation();
  const addRelease = useAddRelease();
  const { copies, otherPressings } = getOwnership(useOwnedRecords(), release);
  const isOwned = copies.length > 0;
  return (
    <HeroLayout
      title={release.title}
      hero={<RecordHero record={release} spinCount={0} />}
      footer={
        <Button
          label={t(isOwned ? 'discover.release.addAnother' : 'discover.release.add')}
          icon={Plus}
          variant={isOwned ? 'secondary' : 'primary'}
          onPress={() => addRelease(release)}
        />
      }
    >
      <OfflineBanner />
      {isOwned && (
        <Section title={t('catalog.owned', { count: copies.length })}>
          <OwnedRecordList records={copies} />
        </Section>
      )}
      <ReleaseValueCard releaseId={release.release_id} />
      {otherPressings.length > 0 && (
        <Section title={t('catalog.otherPressingOwned')}>
          <OwnedRecordList records={otherPressings} getSubtitle={formatPressing} />
        </Section>
      )}
      <ListingCarousel releaseId={release.release_id} />
      <PressingSection record={release} />
      <ReleaseSections releaseId={release.release_id} />
    </HeroLayout>
  );
}

function ReleaseSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={240} radius={RADIUS.card} />
      <SkeletonBlock width="60%" height={28} />
      <SkeletonBlock width="40%" />
      <SkeletonBlock height={200} radius={RADIUS.card} />
    </Skeleton>
  );
}
