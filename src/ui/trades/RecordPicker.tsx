import { usePreventRemove } from 'expo-router/react-navigation';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Disc3 from 'lucide-react-native/icons/disc-3';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { EmptyState } from '@/ui/components/EmptyState';
import { Icon } from '@/ui/components/Icon';
import { Column } from '@/ui/components/Layout';
import { PagedList } from '@/ui/components/PagedList';
import { BottomBar } from '@/ui/components/Screen';
import { SearchField } from '@/ui/components/SearchField';
import { Touchable } from '@/ui/components/Touchable';
import { playHaptic } from '@/ui/haptics';
import { showToast } from '@/ui/toast';
import { type Negotiation, useCandidates } from '@/ui/trades/candidateQueries';
import { MAX_RECORDS_PER_SIDE } from '@/ui/trades/termsFormSchema';
import { TradeRecordRow } from '@/ui/trades/TradeRecordRow';
import type { TradeRecord, TradeRole } from '@/ui/trades/tradeSides';

interface RecordPickerProps {
  negotiation: Negotiation;
  ownerRole: TradeRole;
  records: TradeRecord[];
  /** A record that cannot be taken out. */
  requiredRecordId?: string;
  onChange: (records: TradeRecord[]) => void;
  onDone: () => void;
}

const MAX_SEARCH_LENGTH = 100;

/** Chooses the records of one side. It takes the place of the form while it is open. */
export function RecordPicker(props: RecordPickerProps) {
  const { negotiation, ownerRole, records, requiredRecordId, onChange, onDone } = props;
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim());
  const query = useCandidates(negotiation, ownerRole, search);
  const isOwn = ownerRole === negotiation.role;
  const handle = negotiation.otherHandle;
  // Close and Android's back button return to the form instead of leaving it.
  usePreventRemove(true, onDone);

  function toggleRecord(record: TradeRecord) {
    const otherRecords = records.filter(({ record_id }) => record_id !== record.record_id);
    if (otherRecords.length >= MAX_RECORDS_PER_SIDE) {
      showToast({ message: t('trades.picker.limit', { count: MAX_RECORDS_PER_SIDE }) });
      return;
    }
    playHaptic('selection');
    onChange(otherRecords.length < records.length ? otherRecords : [...records, record]);
  }

  function renderRecord(record: TradeRecord) {
    const isSelected = records.some(({ record_id }) => record_id === record.record_id);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        disabled={record.record_id === requiredRecordId}
        onPress={() => toggleRecord(record)}
      >
        <TradeRecordRow
          record={record}
          trailing={
            <Icon
              icon={isSelected ? CircleCheck : Circle}
              color={isSelected ? 'accentText' : 'textMuted'}
            />
          }
        />
      </Touchable>
    );
  }

  return (
    <Column isFlexible>
      <PagedList
        query={query}
        renderItem={renderRecord}
        header={
          <>
            <SearchField
              placeholder={t('trades.picker.search')}
              maxLength={MAX_SEARCH_LENGTH}
              value={text}
              onChangeText={setText}
            />
            {!isOwn && (
              <AppText variant="detail" color="textMuted">
                {t('trades.picker.otherScope', { handle })}
              </AppText>
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon={Disc3}
            title={t(search ? 'trades.picker.noMatchTitle' : 'trades.picker.emptyTitle')}
            message={
              search
                ? t('trades.picker.noMatchMessage')
                : t(`trades.picker.${isOwn ? 'emptyOwnMessage' : 'emptyOtherMessage'}`, { handle })
            }
          />
        }
      />
      <BottomBar>
        <Button label={t('trades.picker.done', { count: records.length })} onPress={onDone} />
      </BottomBar>
    </Column>
  );
}
