import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Recap } from '@/core/recap';
import { AppText } from '@/ui/components/AppText';
import { Cover } from '@/ui/components/Cover';
import { Section } from '@/ui/components/Section';
import { Touchable } from '@/ui/components/Touchable';
import { createOpenRecordHandler } from '@/ui/recaps/createOpenRecordHandler';
import { GUTTER, SPACING } from '@/ui/tokens';

const COVER_SIZE = 108;

export function FirstPlaysSection({
  recap: { firstPlays, firstPlayCount: count },
}: {
  recap: Recap;
}) {
  const { t } = useTranslation();
  return (
    <Section title={t('recaps.details.firstPlays')}>
      <AppText color="textMuted">
        {count > 0
          ? t('recaps.details.firstPlayCount', { count })
          : t('recaps.details.noFirstPlays')}
      </AppText>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.covers}
        contentContainerStyle={styles.coversContent}
      >
        {firstPlays.map(({ item: record }) => (
          <Touchable
            key={record.id}
            style={styles.firstPlay}
            onPress={createOpenRecordHandler(record)}
            role={record.deleted ? 'none' : 'button'}
          >
            <Cover source={record} size={COVER_SIZE} />
            <AppText variant="detailStrong" numberOfLines={2} style={styles.firstPlayTitle}>
              {record.title}
            </AppText>
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {record.artist}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  covers: { marginHorizontal: -GUTTER },
  coversContent: { gap: SPACING.md, paddingHorizontal: GUTTER },
  firstPlay: { width: COVER_SIZE },
  firstPlayTitle: { marginTop: SPACING.xs },
});
