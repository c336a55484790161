import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/ui/components/AppText';
import { Row } from '@/ui/components/Layout';

/** A muted label with its figures, `children`, at the end of the line. */
export function AmountRow({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <Row accessible>
      <AppText variant="detail" color="textMuted" style={styles.label}>
        {label}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
