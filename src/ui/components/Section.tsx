import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/ui/components/AppText';
import { Column, Row } from '@/ui/components/Layout';
import { Touchable } from '@/ui/components/Touchable';
import { SPACING } from '@/ui/tokens';

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function Section({ title, action, children }: PropsWithChildren<SectionProps>) {
  return (
    <Column gap="sm" style={styles.section}>
      <Row>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {action && (
          <Touchable onPress={() => action.onPress()} hitSlop={SPACING.lg}>
            <AppText variant="detailStrong" color="accentText">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.sm },
  title: { flex: 1 },
});
