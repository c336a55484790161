import { StyleSheet } from 'react-native';

import { AppText } from '@/ui/components/AppText';
import { Column } from '@/ui/components/Layout';
import { SPACING } from '@/ui/tokens';

/** The title and explanation of one step of Sign-in or Setup. */
export function StepHeading({ title, message }: { title: string; message: string }) {
  return (
    <Column gap="sm" style={styles.heading}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="textMuted">{message}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { marginBottom: SPACING.md } });
