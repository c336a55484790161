import { View } from 'react-native';

import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { AppText } from '@/ui/components/AppText';
import { Column, Row } from '@/ui/components/Layout';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';

/** A horizontal bar chart of amounts. On a narrow screen each bar goes under its label. */
export function AmountBars({ bars }: { bars: readonly { label: string; amount: number }[] }) {
  const styles = useStyles();
  const { formatRounded } = useMoneyFormat();
  const isInline = !useIsNarrow();
  const maxAmount = Math.max(1, ...bars.map(({ amount }) => amount));
  return bars.map(({ label, amount }) => {
    const bar = <View style={[styles.bar, { width: `${(amount / maxAmount) * 100}%` }]} />;
    return (
      <Column key={label} accessible gap="xs">
        <Row>
          <AppText variant="detail" style={isInline ? styles.inlineLabel : styles.stackedLabel}>
            {label}
          </AppText>
          {isInline && <Column isFlexible>{bar}</Column>}
          <AppText variant="detailStrong" style={styles.amount}>
            {formatRounded(amount)}
          </AppText>
        </Row>
        {!isInline && bar}
      </Column>
    );
  });
}

const useStyles = createThemedStyles((colors) => ({
  inlineLabel: { width: '32%' },
  stackedLabel: { flex: 1 },
  bar: { height: 10, minWidth: 3, borderRadius: RADIUS.cover, backgroundColor: colors.text },
  amount: { minWidth: 60, textAlign: 'right' },
}));
