import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useSyncError } from '@/hooks/useSync';
import { useIsOnline } from '@/providers/SessionProvider';
import { Banner, OfflineBanner } from '@/ui/components/Banner';
import { useOutboxCount } from '@/ui/sync/useUnsentCount';

const openUnsentChanges = () => router.push('/sync');

/** Reports refused edits, edits that cannot be sent yet, or being offline. Otherwise nothing. */
export function SyncBanner() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const syncError = useSyncError();
  const failedCount = useOutboxCount('failed');
  const pendingCount = useOutboxCount('pending');

  if (failedCount > 0) {
    return (
      <Banner
        icon={CircleAlert}
        isError
        message={t('sync.banner.refused', { count: failedCount })}
        action={{ label: t('sync.banner.review'), onPress: openUnsentChanges }}
      />
    );
  }
  if (pendingCount > 0 && (!isOnline || syncError)) {
    return (
      <Banner
        icon={isOnline ? CloudUpload : WifiOff}
        title={t(isOnline ? 'sync.banner.delayed' : 'common.offline.title')}
        message={t('sync.banner.waiting', { count: pendingCount })}
        action={{ label: t('sync.banner.view'), onPress: openUnsentChanges }}
      />
    );
  }
  return <OfflineBanner areEditsSaved />;
}
