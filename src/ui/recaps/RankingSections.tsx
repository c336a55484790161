import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Recap } from '@/core/recap';
import { formatNumber } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { ListCard } from '@/ui/components/Card';
import { ListRow } from '@/ui/components/ListRow';
import { RecordRow } from '@/ui/components/RecordRow';
import { Section } from '@/ui/components/Section';
import { formatSpinCount } from '@/ui/listening/formatSpinCount';
import { createOpenRecordHandler } from '@/ui/recaps/createOpenRecordHandler';
import { LISTED_RECORD_COUNT } from '@/ui/recaps/recapText';
import { SPACING } from '@/ui/tokens';

function Rank({ index }: { index: number }) {
  return (
    <AppText variant="heading" color="textMuted" style={styles.rank}>
      {formatNumber(index + 1)}
    </AppText>
  );
}

/** The card's ranking as rows, which follow the system text size and open their records. */
export function TopRecordsSection({ topRecords }: Pick<Recap, 'topRecords'>) {
  const { t } = useTranslation();
  return (
    <Section title={t('recaps.details.topRecords')}>
      <ListCard>
        {topRecords.slice(0, LISTED_RECORD_COUNT).map(({ item: record, spinCount }, index) => (
          <RecordRow
            key={record.id}
            record={record}
            subtitle={record.artist}
            detail={formatSpinCount(spinCount)}
            leading={<Rank index={index} />}
            onPress={createOpenRecordHandler(record)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function TopArtistsSection({ topArtists }: Pick<Recap, 'topArtists'>) {
  const { t } = useTranslation();
  return (
    <Section title={t('recaps.details.topArtists')}>
      <ListCard>
        {topArtists.map(({ item: artist, spinCount }, index) => (
          <ListRow
            key={artist}
            title={artist}
            value={formatSpinCount(spinCount)}
            leading={<Rank index={index} />}
          />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ rank: { minWidth: SPACING.lg } });
