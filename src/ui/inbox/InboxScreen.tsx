import { router, Stack } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/ui/components/EmptyState';
import { IconButton } from '@/ui/components/IconButton';
import { PagedList } from '@/ui/components/PagedList';
import { InboxRow } from '@/ui/inbox/InboxRow';
import { useInbox } from '@/ui/inbox/queries';
import { FindCollectorsButton } from '@/ui/profile/FindCollectorsButton';
import { SuspensionNotice } from '@/ui/profile/SuspensionNotice';

export function InboxScreen() {
  const { t } = useTranslation();
  const inbox = useInbox();
  return (
    <>
      <Stack.Screen
        options={{
          title: t('inbox.title'),
          headerRight: () => (
            <IconButton
              icon={SlidersHorizontal}
              accessibilityLabel={t('inbox.settings.open')}
              onPress={() => router.push('/settings/notifications')}
            />
          ),
        }}
      />
      <PagedList
        query={inbox}
        header={<SuspensionNotice />}
        renderItem={(entry) => <InboxRow entry={entry} />}
        emptyState={
          <EmptyState icon={Bell} title={t('inbox.emptyTitle')} message={t('inbox.emptyMessage')}>
            <FindCollectorsButton />
          </EmptyState>
        }
      />
    </>
  );
}
