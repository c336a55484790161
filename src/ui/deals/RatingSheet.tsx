import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schemas } from '@/core/types';
import { i18n } from '@/i18n';
import { useApi } from '@/providers/SessionProvider';
import { unwrap } from '@/services/api/client';
import { OfflineBanner } from '@/ui/components/Banner';
import { FieldError } from '@/ui/components/FieldError';
import { Sheet } from '@/ui/components/Sheet';
import { SubmitButton } from '@/ui/components/SubmitButton';
import { FormTextField } from '@/ui/components/TextField';
import { StarPicker } from '@/ui/deals/Stars';
import { useRequestId } from '@/ui/deals/useRequestId';
import { playHaptic } from '@/ui/haptics';
import { showToast } from '@/ui/toast';

const MAX_TEXT_LENGTH = 500;
const RESOURCES_WITH_RATINGS = ['orders', 'trades', 'ratings', 'users', 'listings'];

const ratingSchema = z.object({
  stars: z.number().min(1, { error: () => i18n.t('orders.rating.starsRequired') }),
  text: z.string().trim(),
});

interface RatingSheetProps {
  /** The id of the order or trade. */
  subject: Omit<Schemas['RatingCreateRequest'], 'id' | 'stars' | 'text'>;
  handle: string;
  isOpen: boolean;
  onClose: () => void;
}

export function RatingSheet({ subject, handle, isOpen, onClose }: RatingSheetProps) {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const getRequestId = useRequestId();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(ratingSchema),
    defaultValues: { stars: 0, text: '' },
  });
  const { field: stars, fieldState } = useController({ control, name: 'stars' });
  const rating = useMutation({
    mutationFn: (values: z.output<typeof ratingSchema>) =>
      unwrap(api.POST('/ratings', { body: { id: getRequestId(values), ...subject, ...values } })),
    onSuccess() {
      playHaptic('success');
      showToast({ message: t('orders.rating.sent') });
      onClose();
      for (const resource of RESOURCES_WITH_RATINGS) {
        void queryClient.invalidateQueries({ queryKey: [resource] });
      }
    },
  });

  return (
    <Sheet title={t('orders.rating.title', { handle })} isOpen={isOpen} onClose={onClose}>
      <OfflineBanner />
      <StarPicker value={stars.value} onChange={stars.onChange} />
      <FieldError message={fieldState.error?.message} />
      <FormTextField
        control={control}
        name="text"
        label={t('orders.rating.textLabel')}
        hint={t('orders.rating.hint')}
        Input={BottomSheetTextInput}
        maxLength={MAX_TEXT_LENGTH}
        multiline
      />
      <SubmitButton
        label={t('orders.rating.submit')}
        mutation={rating}
        onPress={handleSubmit((values) => rating.mutate(values))}
      />
    </Sheet>
  );
}
