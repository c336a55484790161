import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useConfirm } from '@/hooks/useConfirm';
import { useIsOnline } from '@/providers/SessionProvider';
import type { Confirmation } from '@/services/device/dialogs';
import { Button } from '@/ui/components/Button';
import { Row } from '@/ui/components/Layout';
import { getHandleText } from '@/ui/deals/dealText';
import { RatingSheet } from '@/ui/deals/RatingSheet';
import { TrackingSheet } from '@/ui/deals/TrackingSheet';

/** The actions that DealActions handles itself, since orders and trades share them. */
type SharedAction = 'ship' | 'rate' | 'dispute';

export interface ActionHandler {
  onPress: () => void;
  /** The dialog that the user must confirm before `onPress` is called. */
  confirmation?: Confirmation;
  isBusy?: boolean;
  isDisabled?: boolean;
}

interface DealActionsProps<Action extends string> {
  kind: 'order' | 'trade';
  dealId: string;
  counterparty: { handle: string } | null;
  secondaryActions: readonly Action[];
  primaryAction: Action | undefined;
  getLabel: (action: Action) => string;
  handlers: Record<Exclude<Action, SharedAction>, ActionHandler>;
  onShip: (tracking: string) => Promise<unknown>;
}

/** The buttons of an order or a trade, with their sheets. All of them need a connection. */
export function DealActions<Action extends string>(props: DealActionsProps<Action>) {
  const { kind, dealId, secondaryActions, primaryAction } = props;
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const [openSheet, setOpenSheet] = useState<'tracking' | 'rating' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const handlers = {
    ...props.handlers,
    ship: { onPress: () => setOpenSheet('tracking') },
    rate: { onPress: () => setOpenSheet('rating') },
    dispute: { onPress: () => router.push(`/${kind}/${dealId}/dispute`) },
  } as Record<Action | SharedAction, ActionHandler>;

  function renderButton(action: Action, variant: 'primary' | 'secondary') {
    const { onPress, confirmation, isBusy, isDisabled } = handlers[action];
    return (
      <Button
        key={action}
        label={props.getLabel(action)}
        variant={variant}
        isBusy={isBusy}
        isDisabled={!isOnline || isDisabled}
        onPress={async () => {
          if (!confirmation || (await confirm(confirmation))) onPress();
        }}
        style={styles[variant]}
      />
    );
  }

  return (
    <>
      <Row isWrapping>
        {secondaryActions.map((action) => renderButton(action, 'secondary'))}
        {primaryAction && renderButton(primaryAction, 'primary')}
      </Row>
      <TrackingSheet
        isOpen={openSheet === 'tracking'}
        onClose={closeSheet}
        onSubmit={props.onShip}
      />
      <RatingSheet
        subject={kind === 'order' ? { order_id: dealId } : { trade_id: dealId }}
        handle={getHandleText(props.counterparty)}
        isOpen={openSheet === 'rating'}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  primary: { flexGrow: 6, flexShrink: 1 },
  secondary: { flexGrow: 1, flexShrink: 1 },
});
