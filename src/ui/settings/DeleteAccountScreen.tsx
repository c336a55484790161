import { Stack, useFocusEffect } from 'expo-router';
import Disc3 from 'lucide-react-native/icons/disc-3';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Receipt from 'lucide-react-native/icons/receipt';
import Shield from 'lucide-react-native/icons/shield';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/useConfirm';
import { useIsOnline } from '@/providers/SessionProvider';
import { useAccount } from '@/providers/UserProvider';
import { AppText } from '@/ui/components/AppText';
import { ErrorBanner, OfflineBanner } from '@/ui/components/Banner';
import { Button } from '@/ui/components/Button';
import { ListCard } from '@/ui/components/Card';
import { ListRow } from '@/ui/components/ListRow';
import { ScrollScreen } from '@/ui/components/Screen';
import { Section } from '@/ui/components/Section';
import { DeletionBlockers } from '@/ui/settings/DeletionBlockers';
import { useDeleteAccount, useDeletionBlockers } from '@/ui/settings/deletionQueries';
import { ExportRow } from '@/ui/settings/ExportRow';

const TOPICS = {
  deleted: [
    ['collection', Disc3],
    ['profile', UserRound],
    ['community', MessageCircle],
    ['market', Tag],
  ],
  kept: [
    ['orders', Receipt],
    ['moderation', Shield],
  ],
} as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const handle = useAccount().handle ?? '';
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const deleteAccount = useDeleteAccount();
  // The server checks again, so a failure to load the blockers does not prevent deletion.
  const { data: blockers = [], isLoading, refetch } = useDeletionBlockers();
  const isBlocked = blockers.length > 0;

  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('account.deletion.confirmTitle', { handle }),
      message: t('account.deletion.confirmMessage'),
      confirmLabel: t('account.deletion.confirm'),
      cancelLabel: t('account.deletion.keep'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount.mutate();
  }

  return (
    <ScrollScreen
      footer={
        <>
          <ErrorBanner error={deleteAccount.error} />
          <Button
            label={t('account.deletion.action')}
            icon={Trash}
            variant="destructive"
            isDisabled={!isOnline || isLoading || isBlocked}
            isBusy={deleteAccount.isPending}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <Stack.Screen options={{ title: t('account.deletion.title') }} />
      <OfflineBanner />
      <AppText>{t('account.deletion.message', { handle })}</AppText>
      <ListCard>
        <ExportRow title={t('account.deletion.export')} />
      </ListCard>
      {isBlocked && <DeletionBlockers blockers={blockers} />}
      <TopicSection group="deleted" />
      <TopicSection group="kept" />
    </ScrollScreen>
  );
}

function TopicSection({ group }: { group: keyof typeof TOPICS }) {
  const { t } = useTranslation();
  return (
    <Section title={t(`account.deletion.${group}`)}>
      <ListCard>
        {TOPICS[group].map(([topic, icon]) => (
          <ListRow
            key={topic}
            icon={icon}
            title={t(`account.deletion.topics.${topic}.title`)}
            subtitle={t(`account.deletion.topics.${topic}.detail`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
