import { type Href, router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { SleeveWithDisc } from '@/ui/components/Disc';
import { Icon } from '@/ui/components/Icon';
import { Column, Row } from '@/ui/components/Layout';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';

const ILLUSTRATION_SIZE = 56;

interface EmptySectionProps {
  kind: 'pressings' | 'collectors';
  illustration: ReactNode;
  actionPath: Href;
}

export function NoPressings() {
  const illustration = <SleeveWithDisc size={ILLUSTRATION_SIZE} />;
  return <EmptySection kind="pressings" illustration={illustration} actionPath="/add" />;
}

export function NoCollectors() {
  const illustration = (
    <View style={useStyles().badge}>
      <Icon icon={Users} size={26} />
    </View>
  );
  return (
    <EmptySection kind="collectors" illustration={illustration} actionPath="/settings/profile" />
  );
}

function EmptySection({ kind, illustration, actionPath }: EmptySectionProps) {
  const { t } = useTranslation();
  return (
    <Card>
      {illustration}
      <Column gap="xs">
        <AppText variant="bodyStrong">{t(`discover.${kind}.emptyTitle`)}</AppText>
        <AppText variant="detail" color="textMuted">
          {t(`discover.${kind}.emptyMessage`)}
        </AppText>
      </Column>
      <Row>
        <Button
          label={t(`discover.${kind}.emptyAction`)}
          variant="secondary"
          isCompact
          onPress={() => router.push(actionPath)}
        />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    width: ILLUSTRATION_SIZE,
    height: ILLUSTRATION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
