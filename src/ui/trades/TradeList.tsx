import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/core/types';
import { joinDetails } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { EmptyState } from '@/ui/components/EmptyState';
import { Column, Row } from '@/ui/components/Layout';
import { PagedList } from '@/ui/components/PagedList';
import { Touchable } from '@/ui/components/Touchable';
import { formatShortDate, getHandleText, STATUS_COLORS } from '@/ui/deals/dealText';
import { useActionCount } from '@/ui/deals/queries';
import { SPACING } from '@/ui/tokens';
import { CoverPair } from '@/ui/trades/CoverPair';
import { useTrades } from '@/ui/trades/queries';
import { getCounterparty, getSide, OTHER_ROLES } from '@/ui/trades/tradeSides';
import { abbreviateSide, getTradeHeadline } from '@/ui/trades/tradeText';

/** The user's trades. The server puts those that need action first. */
export function TradeList() {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useTrades()}
      onRefresh={useActionCount('trades').refetch}
      renderItem={(trade) => <TradeRow trade={trade} />}
      emptyState={
        <EmptyState
          icon={ArrowLeftRight}
          title={t('trades.list.emptyTitle')}
          message={t('trades.list.emptyMessage')}
        >
          <Button label={t('market.detail.browse')} onPress={() => router.dismissTo('/market')} />
        </EmptyState>
      }
    />
  );
}

function TradeRow({ trade }: { trade: Schemas['TradeSummary'] }) {
  const { t } = useTranslation();
  const given = getSide(trade.terms, trade.role);
  const received = getSide(trade.terms, OTHER_ROLES[trade.role]);
  const deadline = trade.group === 'needs_action' ? trade.deadline_at : null;
  return (
    <Touchable onPress={() => router.push(`/trade/${trade.id}`)}>
      <Row gap="md" style={styles.row}>
        <CoverPair trade={trade} />
        <Column isFlexible>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {t('trades.list.exchange', {
              given: abbreviateSide(given),
              received: abbreviateSide(received),
            })}
          </AppText>
          <AppText variant="detail" color="textMuted" numberOfLines={1}>
            {joinDetails([
              formatShortDate(trade.created_at),
              t('trades.list.with', { handle: getHandleText(getCounterparty(trade)) }),
            ])}
          </AppText>
          <AppText variant="detailStrong" color={STATUS_COLORS[trade.group]}>
            {joinDetails([
              getTradeHeadline(trade),
              deadline && t('trades.list.deadline', { deadline: formatShortDate(deadline) }),
            ])}
          </AppText>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.sm + 2 } });
