import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { toMinorUnits } from '@/core/money';
import type { ValuePeriod } from '@/core/valueHistory';
import { useCollection } from '@/hooks/useCollection';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { joinDetails } from '@/i18n/format';
import { ListCard } from '@/ui/components/Card';
import { RecordRow } from '@/ui/components/RecordRow';
import { Section } from '@/ui/components/Section';
import { ChangeText } from '@/ui/value/ChangeText';
import { useMovers } from '@/ui/value/queries';
import { useCollapsibleList } from '@/ui/value/useCollapsibleList';

const COLLAPSED_MOVER_COUNT = 3;

interface MoverSectionProps {
  direction: 'risers' | 'fallers';
  period: ValuePeriod;
}

/** The records whose price moved most in `period`. Renders nothing while there is none. */
export function MoverSection({ direction, period }: MoverSectionProps) {
  const { t } = useTranslation();
  const { formatExact } = useMoneyFormat();
  const records = useCollection((state) => state.records);
  const movers = (useMovers(period).data?.[direction] ?? []).flatMap((mover) => {
    const record = records.get(mover.record_id);
    if (!record || record.deleted) return [];
    return [
      { record, previous: toMinorUnits(mover.previous_value), current: toMinorUnits(mover.value) },
    ];
  });
  const { visibleItems, action } = useCollapsibleList(movers, COLLAPSED_MOVER_COUNT);
  if (movers.length === 0) return null;

  return (
    <Section title={t(`value.movers.${direction}`)} action={action}>
      <ListCard>
        {visibleItems.map(({ record, previous, current }) => (
          <RecordRow
            key={record.id}
            record={record}
            subtitle={record.artist}
            detail={joinDetails([
              t('value.movers.prices', {
                previous: formatExact(previous),
                current: formatExact(current),
              }),
              t(`value.periods.names.${period}`),
            ])}
            trailing={<ChangeText amount={current - previous} variant="bodyStrong" />}
            onPress={() => router.push(`/record/${record.id}`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
