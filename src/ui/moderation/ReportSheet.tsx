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
import { AppText } from '@/ui/components/AppText';
import { OfflineBanner } from '@/ui/components/Banner';
import { ChoiceList } from '@/ui/components/ChoiceList';
import { FieldError } from '@/ui/components/FieldError';
import { Sheet } from '@/ui/components/Sheet';
import { SubmitButton } from '@/ui/components/SubmitButton';
import { FormTextField } from '@/ui/components/TextField';
import { playHaptic } from '@/ui/haptics';
import { showToast } from '@/ui/toast';

const CATEGORIES = ['spam', 'abuse', 'inappropriate', 'fraud', 'other'] as const;
const MAX_REASON_LENGTH = 500;

const reportSchema = z
  .object({
    category: z.enum(CATEGORIES, { error: () => i18n.t('moderation.report.categoryRequired') }),
    reason: z.string().trim(),
  })
  .refine(({ category, reason }) => category !== 'other' || reason !== '', {
    path: ['reason'],
    error: () => i18n.t('moderation.report.reasonRequired'),
  });

interface ReportSheetProps {
  targetType: Schemas['ReportTargetType'];
  targetId: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Reports content to the moderators. The draft survives closing, until `targetId` changes. */
export function ReportSheet(props: ReportSheetProps) {
  return <TargetReportSheet key={props.targetId} {...props} />;
}

function TargetReportSheet({ targetType, targetId, isOpen, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: { reason: '' },
  });
  const { field: category, fieldState } = useController({ control, name: 'category' });
  const report = useMutation({
    mutationFn: (values: z.output<typeof reportSchema>) =>
      unwrap(
        api.POST('/reports', { body: { target_type: targetType, target_id: targetId, ...values } }),
      ),
    onSuccess: ({ state }) => {
      playHaptic('success');
      showToast({
        message: t(
          state === 'open' ? 'moderation.report.sent' : 'moderation.report.alreadyReviewed',
        ),
      });
      onClose();
      reset();
      // This report may be the one that hides the post.
      if (targetType === 'post') void queryClient.invalidateQueries({ queryKey: ['posts'] });
    },
  });

  return (
    <Sheet title={t(`moderation.report.titles.${targetType}`)} isOpen={isOpen} onClose={onClose}>
      <OfflineBanner />
      <AppText color="textMuted">{t('moderation.report.intro')}</AppText>
      <ChoiceList
        choices={CATEGORIES.map((value) => ({ value, title: t(`moderation.categories.${value}`) }))}
        value={category.value}
        onChange={category.onChange}
      />
      <FieldError message={fieldState.error?.message} />
      <FormTextField
        control={control}
        name="reason"
        label={t(
          category.value === 'other'
            ? 'moderation.report.reasonLabel'
            : 'moderation.report.optionalReasonLabel',
        )}
        Input={BottomSheetTextInput}
        maxLength={MAX_REASON_LENGTH}
        multiline
      />
      <SubmitButton
        label={t('moderation.report.send')}
        mutation={report}
        onPress={handleSubmit((values) => report.mutate(values))}
      />
    </Sheet>
  );
}
