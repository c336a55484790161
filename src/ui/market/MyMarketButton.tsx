import { router } from 'expo-router';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/ui/components/Button';
import { CountBadge } from '@/ui/components/CountBadge';
import { IconButton } from '@/ui/components/IconButton';
import { useActionCounts } from '@/ui/market/useActionCounts';

/** Below this window width divided by the font scale, the label would truncate the tab's title. */
const MIN_WIDTH_WITH_LABEL = 300;

export function MyMarketButton() {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { orders, trades } = useActionCounts();
  const count = orders + trades;
  const label = t('market.mine.title');
  const buttonProps = {
    accessibilityLabel: count > 0 ? t('market.mine.titleWithActions', { count }) : label,
    variant: 'secondary',
    onPress: () => router.push('/my-market'),
  } as const;
  if (width / fontScale < MIN_WIDTH_WITH_LABEL) {
    return <IconButton {...buttonProps} icon={Tag} badgeCount={count} />;
  }
  return (
    <View>
      <Button {...buttonProps} label={label} isCompact />
      <CountBadge count={count} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -7, right: -7, pointerEvents: 'none' },
});
