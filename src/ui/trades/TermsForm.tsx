import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useApi } from '@/providers/SessionProvider';
import { hasErrorCode } from '@/services/api/errors';
import { Banner } from '@/ui/components/Banner';
import { OnlineFormScreen } from '@/ui/components/OnlineFormScreen';
import { QueryScreen } from '@/ui/components/QueryScreen';
import { ListSkeleton } from '@/ui/components/Skeleton';
import { FormTextField } from '@/ui/components/TextField';
import { BalanceCard } from '@/ui/trades/BalanceCard';
import {
  fetchCurrentRecords,
  type Negotiation,
  type RecordIdsByRole,
  type RecordsByRole,
  useInitialRecords,
} from '@/ui/trades/candidateQueries';
import { RecordPicker } from '@/ui/trades/RecordPicker';
import { RecordsField, TopUpField } from '@/ui/trades/TermsFields';
import {
  getFormSide,
  getRecordIds,
  MAX_MESSAGE_LENGTH,
  termsFormSchema,
  type TermsFormValues,
  type TermsInput,
  toTermsInput,
} from '@/ui/trades/termsFormSchema';
import { OTHER_ROLES, type Trade, type TradeRole } from '@/ui/trades/tradeSides';

interface TermsFormProps {
  title: string;
  submitLabel: string;
  negotiation: Negotiation;
  initialRecordIds: RecordIdsByRole;
  initialTopUp?: Pick<TermsFormValues, 'payer' | 'amount'>;
  /** A record that cannot be taken out. */
  requiredRecordId?: string;
  onSubmit: (terms: TermsInput) => Promise<Trade>;
  onSent: (trade: Trade) => void;
}

const OUTDATED_RECORD_CODES = ['trade_record_changed', 'trade_record_unavailable'];

/** The form of a proposal or a counter. It starts from the records as they are described now. */
export function TermsForm(props: TermsFormProps) {
  const query = useInitialRecords(props.negotiation, props.initialRecordIds);
  return (
    <QueryScreen query={query} skeleton={<ListSkeleton rowCount={3} />}>
      {(records) => <LoadedTermsForm {...props} initialRecords={records} />}
    </QueryScreen>
  );
}

function LoadedTermsForm(props: TermsFormProps & { initialRecords: RecordsByRole }) {
  const { negotiation, initialRecordIds, initialRecords, requiredRecordId } = props;
  const { t } = useTranslation();
  const api = useApi();
  const [pickerRole, setPickerRole] = useState<TradeRole | null>(null);
  const { control, handleSubmit, formState, setValue } = useForm<TermsFormValues>({
    resolver: zodResolver(termsFormSchema),
    defaultValues: {
      ...initialRecords,
      payer: 'none',
      amount: '',
      ...props.initialTopUp,
      message: '',
    },
  });
  const values = useWatch({ control, compute: (current: TermsFormValues) => current });
  const { allowClose } = useDiscardConfirmation(formState.isDirty && !pickerRole);
  const roles = [negotiation.role, OTHER_ROLES[negotiation.role]] as const;
  const hasDroppedRecords = roles.some(
    (role) => initialRecords[role].length < initialRecordIds[role].length,
  );

  function setRecords(role: TradeRole, records: RecordsByRole[TradeRole]) {
    setValue(role, records, { shouldDirty: true, shouldValidate: true });
  }

  const submission = useMutation({
    mutationFn: (validValues: TermsFormValues) => props.onSubmit(toTermsInput(validValues)),
    async onError(error, sentValues) {
      if (!OUTDATED_RECORD_CODES.some((code) => hasErrorCode(error, code))) return;
      // If the reload fails, the records stay as they are and the next attempt is refused again.
      const records = await fetchCurrentRecords(api, negotiation, getRecordIds(sentValues)).catch(
        () => sentValues,
      );
      for (const role of roles) setRecords(role, records[role]);
    },
  });
  const submitTerms = handleSubmit((validValues) =>
    submission.mutate(validValues, {
      onSuccess(trade) {
        allowClose();
        props.onSent(trade);
      },
    }),
  );

  if (pickerRole) {
    return (
      <>
        <Stack.Screen
          options={{ title: t(pickerRole === negotiation.role ? 'trades.give' : 'trades.get') }}
        />
        <RecordPicker
          negotiation={negotiation}
          ownerRole={pickerRole}
          records={values[pickerRole]}
          requiredRecordId={requiredRecordId}
          onChange={(records) => setRecords(pickerRole, records)}
          onDone={() => setPickerRole(null)}
        />
      </>
    );
  }
  return (
    <OnlineFormScreen
      submit={{ label: props.submitLabel, mutation: submission, onPress: submitTerms }}
    >
      <Stack.Screen options={{ title: props.title }} />
      {hasDroppedRecords && <Banner icon={Info} message={t('trades.form.droppedRecords')} />}
      {roles.map((role) => (
        <RecordsField
          key={role}
          control={control}
          negotiation={negotiation}
          ownerRole={role}
          requiredRecordId={requiredRecordId}
          onAdd={() => setPickerRole(role)}
        />
      ))}
      <TopUpField control={control} negotiation={negotiation} />
      {roles.every((role) => values[role].length > 0) && (
        <BalanceCard
          given={getFormSide(values, roles[0])}
          received={getFormSide(values, roles[1])}
        />
      )}
      <FormTextField
        control={control}
        name="message"
        label={t('trades.form.message')}
        placeholder={t('trades.form.messagePlaceholder')}
        maxLength={MAX_MESSAGE_LENGTH}
        multiline
      />
    </OnlineFormScreen>
  );
}
