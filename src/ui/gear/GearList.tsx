import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Gear } from '@/core/types';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { EmptyState } from '@/ui/components/EmptyState';
import { Column, Row } from '@/ui/components/Layout';
import { Touchable } from '@/ui/components/Touchable';
import { getGearName, sortBySignalPath } from '@/ui/gear/gearDetails';
import { GearPicture } from '@/ui/gear/GearPicture';
import { SPACING } from '@/ui/tokens';

function GearCard({ gear }: { gear: Gear }) {
  const { t } = useTranslation();
  const gearName = getGearName(gear);
  return (
    <Touchable onPress={() => router.push(`/gear/${gear.id}`)}>
      <Card style={styles.card}>
        <GearPicture
          type={gear.type}
          size={104}
          photo={gear.photo && { url: gear.photo.thumbnail_url, gearName }}
        />
        <Column isFlexible>
          <AppText variant="tag" color="accentText" style={styles.type}>
            {t(`gear.types.${gear.type}`)}
          </AppText>
          <AppText variant="heading" numberOfLines={2}>
            {gearName}
          </AppText>
          {gear.notes !== '' && (
            <AppText variant="detail" color="textMuted" numberOfLines={2}>
              {gear.notes}
            </AppText>
          )}
        </Column>
      </Card>
    </Touchable>
  );
}

export function GearList({ gear }: { gear: readonly Gear[] }) {
  return sortBySignalPath(gear).map((item) => <GearCard key={item.id} gear={item} />);
}

export function NoGear() {
  const { t } = useTranslation();
  return (
    <EmptyState
      title={t('gear.empty.title')}
      message={t('gear.empty.message')}
      illustration={
        <Row>
          {(['turntable', 'amp', 'speakers'] as const).map((type) => (
            <GearPicture key={type} type={type} size={88} />
          ))}
        </Row>
      }
    >
      <Button label={t('gear.empty.add')} icon={Plus} onPress={() => router.push('/gear/new')} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md + 2, padding: SPACING.sm },
  type: { letterSpacing: 0.6, textTransform: 'uppercase' },
});
