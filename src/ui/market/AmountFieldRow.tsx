import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from '@/ui/components/Layout';

const MIN_FIELD_WIDTH = 130;

/** Lays out amount fields side by side, and stacks them when the text is large. */
export function AmountFieldRow({ children }: PropsWithChildren) {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row gap="md" isWrapping style={styles.row}>
      {Children.map(children, (field) => (
        <View style={{ flexBasis, flexGrow: 1 }}>{field}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
