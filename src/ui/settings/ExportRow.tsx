import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/ui/components/ListRow';
import { useExportCsv } from '@/ui/csv/useExportCsv';
import { useColors } from '@/ui/theme';
import { showErrorToast } from '@/ui/toast';

export function ExportRow({ title }: { title: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  const exportCsv = useExportCsv();
  return (
    <ListRow
      icon={Share}
      title={title}
      subtitle={t('account.settings.exportDetail')}
      trailing={exportCsv.isPending && <ActivityIndicator color={colors.textMuted} />}
      isDisabled={exportCsv.isPending}
      onPress={() => exportCsv.mutate(undefined, { onError: showErrorToast })}
    />
  );
}
