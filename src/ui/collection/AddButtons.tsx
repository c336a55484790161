import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/ui/components/ActionSheet';
import { IconButton } from '@/ui/components/IconButton';

const ADD_METHODS = [
  { name: 'search', icon: Search, path: '/add' },
  { name: 'scan', icon: ScanBarcode, path: '/scan' },
  { name: 'manual', icon: PencilLine, path: '/record/new' },
  { name: 'import', icon: Download, path: '/import' },
] as const;

export function AddRecordsButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Plus}
        variant="primary"
        accessibilityLabel={t('collection.add.title')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={t('collection.add.title')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={ADD_METHODS.map(({ name, icon, path }) => ({
          title: t(`collection.add.${name}`),
          subtitle: t(`collection.add.${name}Hint`),
          icon,
          onPress: () => router.push(path),
        }))}
      />
    </>
  );
}

export function AddGearButton() {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={Plus}
      variant="primary"
      accessibilityLabel={t('gear.add')}
      onPress={() => router.push('/gear/new')}
    />
  );
}
