import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { roundParts } from '@/core/money';
import { sumByDecade, sumByGenre, sumPurchases, type ValuedRecord } from '@/core/valueBreakdown';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { AppText } from '@/ui/components/AppText';
import { Card, ListCard, Separator } from '@/ui/components/Card';
import { Column } from '@/ui/components/Layout';
import { GradeAndValue, RecordRow } from '@/ui/components/RecordRow';
import { Section } from '@/ui/components/Section';
import { AmountBars } from '@/ui/value/AmountBars';
import { AmountRow } from '@/ui/value/AmountRow';
import { ChangeText } from '@/ui/value/ChangeText';
import { useCollapsibleList } from '@/ui/value/useCollapsibleList';

interface BreakdownProps {
  /** The most valuable first. */
  valuedRecords: readonly ValuedRecord[];
}

const MOST_VALUABLE_COUNTS = { collapsed: 3, expanded: 20 };
const COLLAPSED_GENRE_COUNT = 6;

export function MostValuableSection({ valuedRecords }: BreakdownProps) {
  const { t } = useTranslation();
  const { visibleItems, action } = useCollapsibleList(
    valuedRecords.slice(0, MOST_VALUABLE_COUNTS.expanded),
    MOST_VALUABLE_COUNTS.collapsed,
  );
  return (
    <Section title={t('value.mostValuable')} action={action}>
      <ListCard>
        {visibleItems.map(({ record }) => (
          <RecordRow
            key={record.id}
            record={record}
            subtitle={record.artist}
            trailing={<GradeAndValue record={record} />}
            onPress={() => router.push(`/record/${record.id}`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function GenreSection({ valuedRecords }: BreakdownProps) {
  const { t } = useTranslation();
  const groups = useMemo(() => sumByGenre(valuedRecords), [valuedRecords]);
  const { visibleItems, action } = useCollapsibleList(groups, COLLAPSED_GENRE_COUNT);
  return (
    <Section title={t('value.groups.byGenre')} action={action}>
      <Card>
        <AmountBars
          bars={visibleItems.map(({ key, amount }) => ({
            label: key ?? t('value.groups.noGenre'),
            amount,
          }))}
        />
        <AppText variant="caption" color="textMuted">
          {t('value.groups.genreNote')}
        </AppText>
      </Card>
    </Section>
  );
}

export function DecadeSection({ valuedRecords }: BreakdownProps) {
  const { t } = useTranslation();
  const groups = useMemo(() => sumByDecade(valuedRecords), [valuedRecords]);
  const bars = groups.map(({ key, amount }) => ({
    label: key ? t('value.groups.decade', { year: key }) : t('value.groups.noYear'),
    amount,
  }));
  return (
    <Section title={t('value.groups.byDecade')}>
      <Card>
        <AmountBars bars={bars} />
      </Card>
    </Section>
  );
}

export function PurchaseSection({ valuedRecords }: BreakdownProps) {
  const { t } = useTranslation();
  const { formatRounded } = useMoneyFormat();
  const { paid, currentValue, recordCount } = useMemo(
    () => sumPurchases(valuedRecords),
    [valuedRecords],
  );
  const { gain } = roundParts({ paid, gain: currentValue - paid });
  return (
    <Section title={t('value.purchases.title')}>
      <Card>
        {recordCount > 0 && (
          <Column gap="sm">
            <AmountRow label={t('value.purchases.paid')}>
              <AppText variant="detailStrong">{formatRounded(paid)}</AppText>
            </AmountRow>
            <AmountRow label={t('value.purchases.worth')}>
              <AppText variant="detailStrong">{formatRounded(currentValue)}</AppText>
            </AmountRow>
            <Separator />
            <AmountRow label={t(gain < 0 ? 'value.purchases.loss' : 'value.purchases.gain')}>
              <ChangeText amount={gain} base={paid} variant="heading" />
            </AmountRow>
          </Column>
        )}
        <AppText variant={recordCount > 0 ? 'caption' : 'detail'} color="textMuted">
          {recordCount > 0
            ? t('value.purchases.note', { count: recordCount })
            : t('value.purchases.empty')}
        </AppText>
      </Card>
    </Section>
  );
}
