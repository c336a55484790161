import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Recap } from '@/core/recap';
import { AppText } from '@/ui/components/AppText';
import { Card } from '@/ui/components/Card';
import { Row } from '@/ui/components/Layout';
import { Section } from '@/ui/components/Section';
import { getGenreMix } from '@/ui/recaps/genreMix';
import { useColors } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';

export function GenreMixSection({ genres }: Pick<Recap, 'genres'>) {
  const { t } = useTranslation();
  const colors = useColors();
  const sliceColors = [
    colors.accent,
    colors.text,
    colors.success,
    colors.borderStrong,
    colors.border,
  ];
  const slices = getGenreMix(genres).map(({ genre, percent }, index) => ({
    name: genre ?? t('recaps.details.otherGenres'),
    percent,
    backgroundColor: sliceColors[index],
  }));
  return (
    <Section title={t('recaps.details.genreMix')}>
      <Card>
        <View aria-hidden style={styles.bar}>
          {slices.map(({ name, percent, backgroundColor }) => (
            <View key={name} style={{ flexGrow: percent, backgroundColor }} />
          ))}
        </View>
        {slices.map(({ name, percent, backgroundColor }) => (
          <Row key={name} accessible gap="md">
            <View style={[styles.swatch, { backgroundColor }]} />
            <AppText style={styles.name}>{name}</AppText>
            <AppText variant="bodyStrong">{t('recaps.details.percent', { percent })}</AppText>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  bar: { height: 28, flexDirection: 'row', gap: 2, borderRadius: RADIUS.cover, overflow: 'hidden' },
  swatch: { width: 12, height: 12, borderRadius: RADIUS.cover },
  name: { flex: 1 },
});
