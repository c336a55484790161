import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { ListCard } from '@/ui/components/Card';
import { Section } from '@/ui/components/Section';
import { Touchable } from '@/ui/components/Touchable';
import { BalanceCard } from '@/ui/trades/BalanceCard';
import { TopUpRow, TradeRecordRow } from '@/ui/trades/TradeRecordRow';
import { getSide, OTHER_ROLES, type Trade, type TradeRole } from '@/ui/trades/tradeSides';

/** Both sides of the current terms, with their values. */
export function TradeTerms({ trade }: { trade: Trade }) {
  const { terms, role } = trade;
  return (
    <>
      <SideSection trade={trade} ownerRole={role} />
      <SideSection trade={trade} ownerRole={OTHER_ROLES[role]} />
      <BalanceCard given={getSide(terms, role)} received={getSide(terms, OTHER_ROLES[role])} />
    </>
  );
}

function SideSection({ trade, ownerRole }: { trade: Trade; ownerRole: TradeRole }) {
  const { t } = useTranslation();
  const { records, topUp } = getSide(trade.terms, ownerRole);
  const isOwn = ownerRole === trade.role;

  function renderItem(item: Schemas['TradeItem']) {
    const { record_id: recordId, new_record_id: newRecordId } = item;
    if (newRecordId && !isOwn) {
      return (
        <Touchable key={recordId} onPress={() => router.push(`/record/${newRecordId}`)}>
          <TradeRecordRow
            record={item}
            note={{ text: t('trades.openRecord'), color: 'accentText' }}
          />
        </Touchable>
      );
    }
    const isOutdated = trade.outdated_record_ids.includes(recordId);
    return (
      <TradeRecordRow
        key={recordId}
        record={item}
        note={isOutdated ? { text: t('trades.outdated'), color: 'danger' } : undefined}
      />
    );
  }

  return (
    <Section title={t(isOwn ? 'trades.give' : 'trades.get')}>
      <ListCard>
        {records.map(renderItem)}
        {topUp > 0 && <TopUpRow terms={trade.terms} />}
      </ListCard>
    </Section>
  );
}
