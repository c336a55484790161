import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RecordValue } from '@/core/recordValue';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { AppText } from '@/ui/components/AppText';
import { Card } from '@/ui/components/Card';
import { DiscogsAttribution } from '@/ui/components/DiscogsAttribution';
import { Column, Row } from '@/ui/components/Layout';
import { createThemedStyles } from '@/ui/theme';
import { calculateSideValue, type TradeSide } from '@/ui/trades/tradeSides';

interface BalanceCardProps {
  given: TradeSide;
  received: TradeSide;
}

/** Rounds minor units as the totals are shown, so that their difference adds up on screen. */
const roundToMajorUnit = (amount: number) => Math.round(amount / 100) * 100;

/** The value of both sides, top-up included, and their difference. */
export function BalanceCard({ given, received }: BalanceCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRounded } = useMoneyFormat();
  const givenValue = calculateSideValue(given);
  const receivedValue = calculateSideValue(received);
  const unvaluedCount = givenValue.unvaluedCount + receivedValue.unvaluedCount;
  const difference = roundToMajorUnit(receivedValue.amount) - roundToMajorUnit(givenValue.amount);
  const isEven = difference === 0;
  const differenceText = t(`trades.balance.${difference > 0 ? 'ahead' : 'behind'}`, {
    amount: formatRounded(Math.abs(difference)),
  });
  return (
    <Card>
      <Row isWrapping style={styles.totals}>
        <SideTotal label={t('trades.give')} value={givenValue} />
        <SideTotal label={t('trades.get')} value={receivedValue} isTrailing />
      </Row>
      {givenValue.amount + receivedValue.amount > 0 && (
        <Row gap="xs">
          <View style={[styles.bar, styles.given, { flexGrow: givenValue.amount }]} />
          <View style={[styles.bar, styles.received, { flexGrow: receivedValue.amount }]} />
        </Row>
      )}
      {unvaluedCount === 0 ? (
        <AppText variant="bodyStrong" color={difference > 0 ? 'success' : 'text'}>
          {isEven ? t('trades.balance.even') : differenceText}
        </AppText>
      ) : (
        <AppText variant="detail" color="textMuted">
          {t('trades.balance.unvalued', { count: unvaluedCount })}
        </AppText>
      )}
      {(givenValue.isEstimate || receivedValue.isEstimate) && <DiscogsAttribution />}
    </Card>
  );
}

interface SideTotalProps {
  label: string;
  value: RecordValue;
  isTrailing?: boolean;
}

function SideTotal({ label, value, isTrailing }: SideTotalProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRounded } = useMoneyFormat();
  return (
    <Column accessible style={isTrailing && styles.trailing}>
      <AppText variant="detail" color="textMuted">
        {label}
      </AppText>
      <AppText variant="heading">
        {value.amount > 0 ? formatRounded(value.amount) : '—'}
        {value.isEstimate && (
          <AppText variant="detailStrong" color="textMuted">
            {` ${t('common.price.estimate')}`}
          </AppText>
        )}
      </AppText>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  totals: { justifyContent: 'space-between' },
  trailing: { alignItems: 'flex-end' },
  bar: { minWidth: 8, height: 8, borderRadius: 4 },
  given: { backgroundColor: colors.text },
  received: { backgroundColor: colors.accent },
}));
