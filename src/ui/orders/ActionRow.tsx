import { StyleSheet } from 'react-native';

import { useIsOnline } from '@/providers/SessionProvider';
import { Button } from '@/ui/components/Button';
import { Row } from '@/ui/components/Layout';

export interface ActionHandler {
  onPress: () => void;
  isBusy?: boolean;
  isDisabled?: boolean;
}

interface Action extends ActionHandler {
  label: string;
  variant: 'primary' | 'secondary';
}

/** The buttons of an order or a trade. All of them need a connection. */
export function ActionRow({ actions }: { actions: readonly Action[] }) {
  const isOnline = useIsOnline();
  return (
    <Row isWrapping>
      {actions.map((action) => (
        <Button
          key={action.label}
          {...action}
          isDisabled={!isOnline || action.isDisabled}
          style={styles[action.variant]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  primary: { flexGrow: 6, flexShrink: 1 },
  secondary: { flexGrow: 1, flexShrink: 1 },
});
