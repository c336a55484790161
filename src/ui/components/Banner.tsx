import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/providers/SessionProvider';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Icon, type IconComponent } from '@/ui/components/Icon';
import { Row } from '@/ui/components/Layout';
import { getErrorText } from '@/ui/errors';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

interface BannerProps {
  icon: IconComponent;
  /** Bold words before the message. */
  title?: string;
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, title, message, isError, action }: BannerProps) {
  const styles = useStyles();
  const color = isError ? 'danger' : 'text';
  useAnnouncement(isError ? message : undefined);
  return (
    <Row
      role={isError ? 'alert' : 'status'}
      aria-live={isError ? 'off' : 'polite'}
      style={styles.banner}
    >
      <Icon icon={icon} size={18} color={color} />
      <AppText variant="detail" color={color} style={styles.message}>
        {!!title && (
          <AppText variant="detailStrong" color={color}>
            {title}{' '}
          </AppText>
        )}
        {message}
      </AppText>
      {action && <Button {...action} variant="secondary" isCompact />}
    </Row>
  );
}

/** Shows why an action failed. Renders nothing without an error. */
export function ErrorBanner({ error }: { error: unknown }) {
  return error ? <Banner icon={CircleAlert} message={getErrorText(error)} isError /> : null;
}

/** Renders nothing while the server can be reached. */
export function OfflineBanner({ areEditsSaved }: { areEditsSaved?: boolean }) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Banner
      icon={WifiOff}
      title={t('common.offline.title')}
      message={t(areEditsSaved ? 'common.offline.editsAreSaved' : 'common.offline.needsConnection')}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    minHeight: 44,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  message: { flex: 1 },
}));
