import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/providers/UserProvider';
import { Banner } from '@/ui/components/Banner';

/** Renders nothing unless the signed-in user is suspended. */
export function SuspensionNotice() {
  const { t } = useTranslation();
  if (!useAccount().suspended) return null;
  return (
    <Banner
      icon={ShieldAlert}
      title={t('profiles.suspended.title')}
      message={t('profiles.suspended.message')}
      isError
    />
  );
}
