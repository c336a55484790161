import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { OfflineBanner } from '@/ui/components/Banner';
import { ChoiceList } from '@/ui/components/ChoiceList';
import { Sheet } from '@/ui/components/Sheet';
import { SubmitButton } from '@/ui/components/SubmitButton';
import { FormTextField } from '@/ui/components/TextField';
import { useSettleDispute } from '@/ui/moderation/dealQueries';

const OUTCOMES = ['refunded', 'completed'] as const;
const MAX_NOTE_LENGTH = 1000;

const settlementSchema = z.object({ outcome: z.enum(OUTCOMES), note: z.string().trim() });

interface SettlementSheetProps {
  disputeId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function SettlementSheet({ disputeId, isOpen, onClose }: SettlementSheetProps) {
  const { t } = useTranslation();
  const settlement = useSettleDispute(disputeId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(settlementSchema),
    defaultValues: { note: '' },
  });
  const { field: outcome } = useController({ control, name: 'outcome' });

  return (
    <Sheet title={t('orders.disputeQueue.sheetTitle')} isOpen={isOpen} onClose={onClose}>
      <OfflineBanner />
      <ChoiceList
        choices={OUTCOMES.map((value) => ({
          value,
          title: t(`orders.disputeQueue.${value}`),
          subtitle: t(`orders.disputeQueue.${value}Detail`),
        }))}
        value={outcome.value}
        onChange={outcome.onChange}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('orders.disputeQueue.noteLabel')}
        hint={t('orders.disputeQueue.noteHint')}
        Input={BottomSheetTextInput}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      <SubmitButton
        label={t('orders.disputeQueue.submit')}
        mutation={settlement}
        isDisabled={!outcome.value}
        onPress={handleSubmit((values) => settlement.mutate(values, { onSuccess: onClose }))}
      />
    </Sheet>
  );
}
