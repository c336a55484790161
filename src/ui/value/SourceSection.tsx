import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { roundSubtotals } from '@/core/collectionValue';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { AppText } from '@/ui/components/AppText';
import { Card } from '@/ui/components/Card';
import { Column, Row } from '@/ui/components/Layout';
import { Section } from '@/ui/components/Section';
import { useColors } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { useCollectionValue } from '@/ui/value/useCollectionValue';

/** The records split between community sales, estimates and no value. */
export function SourceSection() {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatRounded } = useMoneyFormat();
  const value = useCollectionValue();
  const { community, estimated, recordCount, valuedCount } = value;
  const subtotals = roundSubtotals(value);
  const sources = [
    { name: 'community', color: colors.accent, ...community, amount: subtotals.community },
    { name: 'estimated', color: colors.borderStrong, ...estimated, amount: subtotals.estimated },
    {
      name: 'unvalued',
      color: colors.border,
      amount: null,
      recordCount: recordCount - valuedCount,
    },
  ] as const;
  const presentSources = sources.filter((source) => source.recordCount > 0);

  return (
    <Section title={t('value.sources.title')}>
      <Card>
        <View aria-hidden style={styles.bar}>
          {presentSources.map(({ name, color, recordCount: flex }) => (
            <View key={name} style={[styles.segment, { flex, backgroundColor: color }]} />
          ))}
        </View>
        {presentSources.map(({ name, color, amount, recordCount: count }) => (
          <Row key={name} accessible>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Column isFlexible>
              <AppText variant="detail">{t(`value.sources.${name}`)}</AppText>
              <AppText variant="caption" color="textMuted">
                {t('common.recordCount', { count })}
              </AppText>
            </Column>
            <AppText variant="detailStrong">
              {amount === null ? '—' : formatRounded(amount)}
            </AppText>
          </Row>
        ))}
        <AppText variant="caption" color="textMuted">
          {t('value.sources.explanation')}
        </AppText>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  bar: { height: 14, flexDirection: 'row', gap: 2, borderRadius: RADIUS.cover, overflow: 'hidden' },
  segment: { minWidth: 4 },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
