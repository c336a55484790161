import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/ui/components/AppText';
import { Icon, type IconComponent } from '@/ui/components/Icon';
import { Column, Row } from '@/ui/components/Layout';
import { useColors } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconComponent;
  illustration?: ReactNode;
}

/** Says what belongs here and what to do next. `children` are its buttons. */
export function EmptyState({
  title,
  message,
  icon,
  illustration,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  const colors = useColors();
  return (
    <Column gap="lg" style={styles.container}>
      {illustration}
      {icon && (
        <View style={[styles.iconBadge, { backgroundColor: colors.surfaceMuted }]}>
          <Icon icon={icon} size={28} />
        </View>
      )}
      <Column gap="xs">
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        <AppText color="textMuted">{message}</AppText>
      </Column>
      {!!children && <Row isWrapping>{children}</Row>}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.xxl },
  iconBadge: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
  title: { fontSize: 26, lineHeight: 32 },
});
