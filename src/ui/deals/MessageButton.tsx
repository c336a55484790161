import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { useIsOnline } from '@/providers/SessionProvider';
import { useOpenThread } from '@/ui/chat/useOpenThread';
import { IconButton } from '@/ui/components/IconButton';

interface MessageButtonProps {
  listingId: string | null;
  counterparty: Schemas['RatedUser'] | null;
}

/** Opens the thread of an order or a trade. Renders nothing once an account is deleted. */
export function MessageButton({ listingId, counterparty }: MessageButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const openThread = useOpenThread();
  if (!counterparty || !listingId) return null;
  return (
    <IconButton
      icon={MessagesSquare}
      accessibilityLabel={t('orders.message', { handle: counterparty.handle })}
      isDisabled={!isOnline}
      onPress={() => openThread({ listingId, counterpartyId: counterparty.id })}
    />
  );
}
