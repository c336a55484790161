import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/ui/components/Icon';
import { Row } from '@/ui/components/Layout';
import { Touchable } from '@/ui/components/Touchable';
import { playHaptic } from '@/ui/haptics';
import { SPACING } from '@/ui/tokens';

const STAR_COUNTS = [1, 2, 3, 4, 5];

function StarIcon({ isFilled, size }: { isFilled: boolean; size: number }) {
  const color = isFilled ? 'accent' : 'borderStrong';
  return <Icon icon={Star} size={size} color={color} fill={isFilled ? color : undefined} />;
}

export function Stars({ value }: { value: number }) {
  const { t } = useTranslation();
  return (
    <Row accessible role="img" aria-label={t('orders.rating.stars', { count: value })} gap="xs">
      {STAR_COUNTS.map((count) => (
        <StarIcon key={count} isFilled={count <= value} size={16} />
      ))}
    </Row>
  );
}

export function StarPicker({
  value,
  onChange,
}: {
  value: number;
  onChange: (stars: number) => void;
}) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" gap="xs" style={styles.picker}>
      {STAR_COUNTS.map((count) => (
        <Touchable
          key={count}
          role="radio"
          aria-checked={count === value}
          aria-label={t('orders.rating.stars', { count })}
          onPress={() => {
            playHaptic('selection');
            onChange(count);
          }}
          style={styles.option}
        >
          <StarIcon isFilled={count <= value} size={36} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  picker: { justifyContent: 'center' },
  option: { padding: SPACING.sm },
});
