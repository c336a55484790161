import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { OfflineBanner } from '@/ui/components/Banner';
import { Sheet, type SheetProps } from '@/ui/components/Sheet';
import { SubmitButton } from '@/ui/components/SubmitButton';
import { FormTextField } from '@/ui/components/TextField';

export interface ReferenceSheetProps extends SheetProps {
  label: string;
  hint: string;
  requiredMessage: string;
  submitLabel: string;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSubmit: (reference: string) => Promise<unknown>;
}

const MAX_REFERENCE_LENGTH = 100;

/** Asks for one reference number, such as that of a parcel or a bank transfer. */
export function ReferenceSheet({
  label,
  hint,
  requiredMessage,
  submitLabel,
  onSubmit,
  ...sheetProps
}: ReferenceSheetProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ reference: z.string().trim().min(1, requiredMessage) })),
    defaultValues: { reference: '' },
  });
  const submission = useMutation({
    mutationFn: (reference: string) => onSubmit(reference),
    onSuccess: () => sheetProps.onClose(),
  });
  return (
    <Sheet {...sheetProps}>
      <OfflineBanner />
      <FormTextField
        control={control}
        name="reference"
        label={label}
        hint={hint}
        Input={BottomSheetTextInput}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_REFERENCE_LENGTH}
      />
      <SubmitButton
        label={submitLabel}
        mutation={submission}
        onPress={handleSubmit(({ reference }) => submission.mutate(reference))}
      />
    </Sheet>
  );
}
