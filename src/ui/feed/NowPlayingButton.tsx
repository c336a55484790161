import { router } from 'expo-router';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';

import type { CollectionRecord } from '@/core/types';
import { useIsOnline } from '@/providers/SessionProvider';
import { Button } from '@/ui/components/Button';

export function NowPlayingButton({ record }: { record: CollectionRecord }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Button
      icon={Radio}
      variant="secondary"
      label={t('feed.post.nowPlaying')}
      style={{ flexGrow: 1 }}
      isDisabled={!isOnline}
      onPress={() =>
        router.push({ pathname: '/compose', params: { nowPlayingRecordId: record.id } })
      }
    />
  );
}
