import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/core/types';
import { useConfirm } from '@/hooks/useConfirm';
import { useIsOnline } from '@/providers/SessionProvider';
import { useAccount } from '@/providers/UserProvider';
import { ActionSheet, type SheetAction } from '@/ui/components/ActionSheet';
import { IconButton } from '@/ui/components/IconButton';
import { ReportSheet } from '@/ui/moderation/ReportSheet';
import { useBlockAction } from '@/ui/profile/useBlockAction';
import { showErrorToast } from '@/ui/toast';
import { SPACING } from '@/ui/tokens';

interface ContentMenuProps {
  type: 'post' | 'comment';
  content: { id: string; author: Schemas['UserSummary'] };
  /** Called after the user has confirmed. A rejection is shown as a toast. */
  onDelete: () => Promise<unknown>;
}

/** Offers Delete on the user's own post or comment, and Report and Block on anyone else's. */
export function ContentMenu({ type, content: { id, author }, onDelete }: ContentMenuProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const blockAction = useBlockAction(author.handle);
  // The sheets and the report form are mounted at the first tap, which keeps list rows cheap.
  const [hasOpened, setHasOpened] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isReportOpen, setIsReportOpen] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const shouldDelete = await confirm({
      title: t(`feed.menu.${type}.deleteTitle`),
      message: t(`feed.menu.${type}.deleteMessage`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (shouldDelete) await onDelete();
  }

  const deleteAction: SheetAction = {
    title: t(`feed.menu.${type}.delete`),
    icon: Trash,
    isDestructive: true,
    onPress: () => confirmDeletion().catch(showErrorToast),
  };
  const reportAction: SheetAction = {
    title: t(`feed.menu.${type}.report`),
    icon: Flag,
    onPress: () => setIsReportOpen(true),
  };

  return (
    <View style={styles.menu}>
      <IconButton
        icon={Ellipsis}
        accessibilityLabel={t(`feed.menu.${type}.open`, { handle: author.handle })}
        isDisabled={!isOnline}
        onPress={() => {
          setHasOpened(true);
          setIsMenuOpen(true);
        }}
      />
      {hasOpened && (
        <>
          <ActionSheet
            title={t(`feed.menu.${type}.title`, { handle: author.handle })}
            actions={author.id === account.id ? [deleteAction] : [reportAction, blockAction]}
            isOpen={isMenuOpen}
            onClose={() => setIsMenuOpen(false)}
          />
          <ReportSheet
            targetType={type}
            targetId={id}
            isOpen={isReportOpen}
            onClose={() => setIsReportOpen(false)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ menu: { marginRight: -SPACING.md } });
