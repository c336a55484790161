import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getOwnership } from '@/core/ownership';
import type { CollectionRecord } from '@/core/types';
import { useOwnedRecords } from '@/hooks/useCollection';
import { formatDate, joinDetails } from '@/i18n/format';
import { PressingIdentifiers } from '@/ui/catalog/PressingIdentifiers';
import { useReleaseDetails } from '@/ui/catalog/queries';
import type { ReleaseSummary } from '@/ui/catalog/releaseFields';
import { Tracklist } from '@/ui/catalog/Tracklist';
import { AppText } from '@/ui/components/AppText';
import { Banner } from '@/ui/components/Banner';
import { ListCard } from '@/ui/components/Card';
import { DiscogsAttribution } from '@/ui/components/DiscogsAttribution';
import { Row } from '@/ui/components/Layout';
import { Section } from '@/ui/components/Section';
import { Skeleton, SkeletonBlock } from '@/ui/components/Skeleton';
import { OwnedRecordList } from '@/ui/record/OwnedRecordList';
import { RADIUS, SPACING } from '@/ui/tokens';

interface RecordProps {
  record: CollectionRecord;
}

function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <Row accessible gap="lg" style={styles.row}>
      <AppText variant="detail" color="textMuted" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="detailStrong" style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

export function CopySection({ record }: RecordProps) {
  const { t } = useTranslation();
  return (
    <Section
      title={t('record.sections.copy')}
      action={
        record.notes
          ? undefined
          : { label: t('record.addNotes'), onPress: () => router.push(`/record/${record.id}/edit`) }
      }
    >
      <ListCard>
        {!!record.notes && (
          <AppText selectable style={styles.row}>
            {record.notes}
          </AppText>
        )}
        {!!record.shelf_location && (
          <DetailRow label={t('record.fields.shelf_location')} value={record.shelf_location} />
        )}
        <DetailRow
          label={t('record.fields.added')}
          value={formatDate(new Date(record.created_at))}
        />
      </ListCard>
    </Section>
  );
}

export function OtherCopiesSection({ record }: RecordProps) {
  const { t } = useTranslation();
  const { copies, otherPressings } = getOwnership(useOwnedRecords(), record);
  const otherRecords = [...copies, ...otherPressings].filter(({ id }) => id !== record.id);
  if (otherRecords.length === 0) return null;
  return (
    <Section title={t('record.sections.otherCopies')}>
      <OwnedRecordList
        records={otherRecords}
        getSubtitle={(other) =>
          other.release_id === record.release_id
            ? t('record.samePressing')
            : joinDetails([other.year, other.country, other.catno])
        }
        getDetail={(other) => joinDetails([other.variant, other.shelf_location])}
      />
    </Section>
  );
}

const PRESSING_FIELD_NAMES = [
  'label',
  'catno',
  'year',
  'country',
  'format',
  'variant',
  'genres',
] as const;

export function PressingSection({ record }: { record: CollectionRecord | ReleaseSummary }) {
  const { t } = useTranslation();
  const rows = PRESSING_FIELD_NAMES.map((name) => ({
    label: t(`record.fields.${name}`),
    value: joinDetails([record[name]].flat()),
  })).filter(({ value }) => value !== '');
  if (rows.length === 0) return null;
  return (
    <Section title={t('record.sections.pressing')}>
      <ListCard>
        {rows.map((row) => (
          <DetailRow key={row.label} {...row} />
        ))}
      </ListCard>
    </Section>
  );
}

export function ReleaseSections({ releaseId }: { releaseId: number }) {
  const { t } = useTranslation();
  const { details, isLoading, refetch } = useReleaseDetails(releaseId);

  if (details) {
    return (
      <>
        <PressingIdentifiers identifiers={details.identifiers} />
        <Tracklist tracks={details.tracklist} />
        <DiscogsAttribution releaseId={releaseId} />
      </>
    );
  }
  if (isLoading) {
    return (
      <Skeleton>
        <SkeletonBlock width={120} height={22} />
        <SkeletonBlock height={180} radius={RADIUS.card} />
      </Skeleton>
    );
  }
  return (
    <Banner
      icon={CloudOff}
      message={t('catalog.detailsUnavailable')}
      action={{ label: t('common.tryAgain'), onPress: refetch }}
    />
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: SPACING.md },
  label: { maxWidth: '45%' },
  value: { flex: 1, textAlign: 'right' },
});
