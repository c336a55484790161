import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { NetworkError } from '@/services/api/errors';
import { Button } from '@/ui/components/Button';
import { EmptyState } from '@/ui/components/EmptyState';
import { getErrorText } from '@/ui/errors';

/** Takes the place of content that failed to load. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const isOffline = error instanceof NetworkError;
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CircleAlert}
      title={t(isOffline ? 'common.loadFailed.offlineTitle' : 'common.loadFailed.title')}
      message={getErrorText(error)}
    >
      <Button label={t('common.tryAgain')} variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
