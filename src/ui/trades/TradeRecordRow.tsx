import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/core/types';
import { joinDetails } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Cover } from '@/ui/components/Cover';
import { Icon } from '@/ui/components/Icon';
import { Column, Row } from '@/ui/components/Layout';
import { PriceTag } from '@/ui/components/PriceTag';
import { formatAmount } from '@/ui/deals/dealText';
import { GradeChips } from '@/ui/market/GradeChips';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';
import { getTradeRecordValue, type TradeRecord } from '@/ui/trades/tradeSides';

interface TradeRecordRowProps {
  record: TradeRecord;
  /** A line under the grades. */
  note?: { text: string; color: 'danger' | 'accentText' };
  trailing?: ReactNode;
}

const COVER_SIZE = 64;

/** A record with both grades and its value, as a row of a ListCard. */
export function TradeRecordRow({ record, note, trailing }: TradeRecordRowProps) {
  return (
    <Row gap="md" style={useStyles().row}>
      <Cover source={record} size={COVER_SIZE} />
      <Column isFlexible gap="xs">
        <Row>
          <Column isFlexible>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {record.title}
            </AppText>
            <AppText variant="detail" color="textMuted">
              {joinDetails([record.artist, record.year, record.variant])}
            </AppText>
          </Column>
          {trailing}
        </Row>
        <Row gap="xs" isWrapping>
          <PriceTag value={getTradeRecordValue(record)} />
          <GradeChips grades={record} />
        </Row>
        {note && (
          <AppText variant="detailStrong" color={note.color}>
            {note.text}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

export function TopUpRow({ terms }: { terms: Schemas['TradeTerms'] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.row}>
      <View style={styles.cash}>
        <Icon icon={Banknote} />
      </View>
      <Column isFlexible>
        <AppText variant="bodyStrong">{t('trades.topUp')}</AppText>
      </Column>
      <AppText variant="bodyStrong">{formatAmount(terms.cash_top_up, terms.currency)}</AppText>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: SPACING.md },
  cash: {
    width: COVER_SIZE,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.cover,
    backgroundColor: colors.surfaceMuted,
  },
}));
