import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useConfirm } from '@/hooks/useConfirm';
import { useIsOnline } from '@/providers/SessionProvider';
import { Button } from '@/ui/components/Button';
import { Row } from '@/ui/components/Layout';
import { type Listing, useWithdrawListing } from '@/ui/market/queries';
import { showErrorToast, showToast } from '@/ui/toast';

/** What its seller can do with an active listing. */
export function SellerActions({ listing: { id, title } }: { listing: Listing }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const withdrawal = useWithdrawListing();

  async function withdrawListing(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('market.withdrawal.title', { title }),
      message: t('market.withdrawal.message'),
      confirmLabel: t('market.detail.withdraw'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await withdrawal.mutateAsync(id);
    showToast({ message: t('market.withdrawal.done', { title }) });
  }

  return (
    <Row isWrapping>
      <Button
        label={t('market.detail.withdraw')}
        variant="secondary"
        isDisabled={!isOnline}
        isBusy={withdrawal.isPending}
        onPress={() => withdrawListing().catch(showErrorToast)}
        style={styles.secondary}
      />
      <Button
        label={t('market.detail.edit')}
        icon={Pencil}
        isDisabled={!isOnline}
        onPress={() => router.push(`/listing/${id}/edit`)}
        style={styles.primary}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ primary: { flexGrow: 6 }, secondary: { flexGrow: 1 } });
