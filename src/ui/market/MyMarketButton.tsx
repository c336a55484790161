import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/components/Button';
import { CountBadge } from '@/ui/components/CountBadge';
import { useActionCounts } from '@/ui/market/useActionCounts';

export function MyMarketButton() {
  const { t } = useTranslation();
  const { orders, trades } = useActionCounts();
  const count = orders + trades;
  return (
    <View>
      <Button
        label={t('market.mine.title')}
        accessibilityLabel={count > 0 ? t('market.mine.titleWithActions', { count }) : undefined}
        variant="secondary"
        isCompact
        onPress={() => router.push('/my-market')}
      />
      <CountBadge count={count} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -7, right: -7, pointerEvents: 'none' },
});
