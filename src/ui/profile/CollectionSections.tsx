import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Schemas } from '@/core/types';
import { Banner } from '@/ui/components/Banner';
import { ListCard } from '@/ui/components/Card';
import { Cover } from '@/ui/components/Cover';
import { Row } from '@/ui/components/Layout';
import { ListRow } from '@/ui/components/ListRow';
import { Section } from '@/ui/components/Section';
import { Skeleton, SkeletonBlock } from '@/ui/components/Skeleton';
import { PublicRecordTile } from '@/ui/profile/PublicRecordTile';
import { usePublicRecords } from '@/ui/profile/queries';
import { GUTTER, SPACING } from '@/ui/tokens';

const TILE_SIZE = 108;
const TILE_COUNT = 10;
const SKELETON_TILE_COUNT = 3;
const COMMON_COVER_COUNT = 4;
const COMMON_COVER_SIZE = 27;
const MOSAIC_GAP = 2;

/** The records in common and the newest records of a profile, or why there are none to see. */
export function CollectionSections({ profile }: { profile: Schemas['Profile'] }) {
  const { t } = useTranslation();
  const { handle } = profile.user;
  const { record_count: recordCount, common_record_count: commonCount } = profile;
  if (!recordCount) {
    const textName = recordCount === null ? 'private' : 'empty';
    return (
      <ListCard>
        <ListRow
          icon={recordCount === null ? Lock : Disc3}
          title={t(`profiles.collection.${textName}Title`)}
          subtitle={t(`profiles.collection.${textName}Message`, { handle })}
        />
      </ListCard>
    );
  }
  return (
    <>
      {!!commonCount && <CommonRecordsRow handle={handle} count={commonCount} />}
      <NewestRecords handle={handle} count={recordCount} />
    </>
  );
}

interface RecordSummaryProps {
  handle: string;
  count: number;
}

function CommonRecordsRow({ handle, count }: RecordSummaryProps) {
  const { t } = useTranslation();
  const records = usePublicRecords(handle, { in_common: true, limit: COMMON_COVER_COUNT });
  return (
    <ListCard>
      <ListRow
        leading={
          <Row isWrapping style={styles.mosaic}>
            {records.data?.map((record) => (
              <Cover key={record.id} source={record} size={COMMON_COVER_SIZE} radius={2} />
            ))}
          </Row>
        }
        title={t('profiles.collection.inCommon', { count })}
        subtitle={t('profiles.collection.inCommonDetail')}
        onPress={() => router.push(`/user/${handle}/collection?scope=common`)}
      />
    </ListCard>
  );
}

function NewestRecords({ handle, count }: RecordSummaryProps) {
  const { t } = useTranslation();
  const records = usePublicRecords(handle, { limit: TILE_COUNT });
  return (
    <Section
      title={t('profiles.collection.title')}
      action={{
        label: t('profiles.collection.seeAll', { count }),
        onPress: () => router.push(`/user/${handle}/collection`),
      }}
    >
      {records.data && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.carousel}
          contentContainerStyle={styles.tiles}
        >
          {records.data.map((record) => (
            <PublicRecordTile key={record.id} record={record} size={TILE_SIZE} isCompact />
          ))}
        </ScrollView>
      )}
      {records.isPending && (
        <Skeleton>
          <Row>
            {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
              <SkeletonBlock key={index} width={TILE_SIZE} height={TILE_SIZE} />
            ))}
          </Row>
        </Skeleton>
      )}
      {records.isLoadingError && (
        <Banner
          icon={CircleAlert}
          message={t('profiles.collection.failed')}
          action={{ label: t('common.tryAgain'), onPress: records.refetch }}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  mosaic: { width: 2 * COMMON_COVER_SIZE + MOSAIC_GAP, gap: MOSAIC_GAP },
  carousel: { marginHorizontal: -GUTTER },
  tiles: { gap: SPACING.sm, paddingHorizontal: GUTTER },
});
