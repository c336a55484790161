import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { Schemas } from '@/core/types';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { ErrorBanner, OfflineBanner } from '@/ui/components/Banner';
import { Button } from '@/ui/components/Button';
import { ScrollScreen } from '@/ui/components/Screen';
import { playHaptic } from '@/ui/haptics';
import { goBack } from '@/ui/navigation/goBack';
import {
  type RecordFormFields,
  recordFormSchema,
  toFormValues,
} from '@/ui/record/recordFormSchema';
import { CopyFields, NameFields, PressingFields } from '@/ui/record/RecordFormSections';

interface RecordFormProps {
  initialFields: Partial<RecordFormFields>;
  /** Shows which record this is. With it, the fields of the copy come before artist and title. */
  summary?: ReactNode;
  /** A reserved record offers only its private fields, and a listed one must stay graded. */
  marketState?: Schemas['MarketState'];
  submitLabel: string;
  /** The form closes when this resolves, and shows the error when it rejects. */
  onSubmit: (fields: RecordFormFields) => Promise<void>;
}

export function RecordForm({
  initialFields,
  summary,
  marketState = 'none',
  submitLabel,
  onSubmit,
}: RecordFormProps) {
  const form = useForm({
    resolver: zodResolver(recordFormSchema),
    defaultValues: toFormValues(initialFields),
  });
  const { isDirty, isSubmitting } = form.formState;
  const { allowClose } = useDiscardConfirmation(isDirty);
  const [isSaved, setIsSaved] = useState(false);
  const [saveError, setSaveError] = useState<unknown>(null);

  async function saveFields(fields: RecordFormFields): Promise<void> {
    try {
      await onSubmit(fields);
    } catch (error) {
      playHaptic('error');
      setSaveError(error);
      return;
    }
    setIsSaved(true);
    playHaptic('success');
    allowClose();
    goBack();
  }

  return (
    <ScrollScreen
      footer={
        <>
          <ErrorBanner error={saveError} />
          <Button
            label={submitLabel}
            isBusy={isSubmitting || isSaved}
            onPress={form.handleSubmit(saveFields, () => playHaptic('error'))}
          />
        </>
      }
    >
      <OfflineBanner areEditsSaved />
      {summary ?? <NameFields form={form} />}
      <CopyFields form={form} marketState={marketState} />
      {marketState !== 'reserved' && (
        <PressingFields form={form}>{!!summary && <NameFields form={form} />}</PressingFields>
      )}
    </ScrollScreen>
  );
}
