import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toMinorUnits } from '@/core/money';
import { AppText } from '@/ui/components/AppText';
import { PriceTag } from '@/ui/components/PriceTag';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

interface AskingPriceProps {
  /** Null for a trade-only listing. */
  price: string | null;
  size?: keyof typeof TEXT_VARIANTS;
}

const TEXT_VARIANTS = { small: 'price', medium: 'heading', large: 'title' } as const;

export function AskingPrice({ price, size = 'small' }: AskingPriceProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (price !== null) {
    return (
      <PriceTag value={{ amount: toMinorUnits(price), isEstimate: false }} size={size} isExact />
    );
  }
  return (
    <View style={styles.tradeTag}>
      <AppText variant={TEXT_VARIANTS[size]} color="background">
        {t('market.tradeTag')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tradeTag: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.cover,
    backgroundColor: colors.text,
  },
}));
