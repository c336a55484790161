import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Replace from 'lucide-react-native/icons/replace';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { CollectionRecord } from '@/core/types';
import { useRepositories } from '@/hooks/useCollection';
import { useConfirm } from '@/hooks/useConfirm';
import { ActionSheet } from '@/ui/components/ActionSheet';
import type { SheetProps } from '@/ui/components/Sheet';
import { useLogSpin } from '@/ui/listening/useLogSpin';
import { goBack } from '@/ui/navigation/goBack';
import { showErrorToast, showToast } from '@/ui/toast';

interface RecordMenuProps extends Omit<SheetProps, 'title'> {
  record: CollectionRecord;
  /** Called after the confirmation, before the record becomes a tombstone. */
  onDeleteStart: () => void;
}

export function RecordMenu({ record, onDeleteStart, ...sheet }: RecordMenuProps) {
  const { t } = useTranslation();
  const { records } = useRepositories();
  const confirm = useConfirm();
  const logSpin = useLogSpin();
  const matchAction = record.release_id === null ? 'match' : 'correct';
  const marketReason =
    record.market_state === 'none' ? undefined : t(`record.menu.${record.market_state}`);

  async function deleteRecord(): Promise<void> {
    const shouldDelete = await confirm({
      title: t('record.deletion.title', { title: record.title }),
      message: t('record.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!shouldDelete) return;
    onDeleteStart();
    await records.remove(record.id);
    showToast({ message: t('record.deletion.done', { title: record.title }) });
    goBack();
  }

  return (
    <ActionSheet
      {...sheet}
      title={record.title}
      actions={[
        {
          title: t('record.menu.logYesterday'),
          icon: CalendarClock,
          onPress: () => logSpin(record, 'yesterday'),
        },
        {
          title: t(`record.menu.${matchAction}`),
          subtitle: marketReason ?? t(`record.menu.${matchAction}Detail`),
          isDisabled: !!marketReason,
          icon: matchAction === 'match' ? Search : Replace,
          onPress: () => router.push(`/record/${record.id}/match`),
        },
        {
          title: t('record.menu.delete'),
          subtitle: marketReason,
          isDisabled: !!marketReason,
          icon: Trash,
          isDestructive: true,
          onPress: () => deleteRecord().catch(showErrorToast),
        },
      ]}
    />
  );
}
