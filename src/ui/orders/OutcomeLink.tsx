import { router } from 'expo-router';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { ListCard } from '@/ui/components/Card';
import { ListRow } from '@/ui/components/ListRow';

function getLink({ state, role, listing_id, buyer_record_id }: Schemas['Order']) {
  if (state === 'cancelled' && listing_id) {
    return { name: 'listing', icon: Tag, href: `/listing/${listing_id}` } as const;
  }
  if (state === 'completed' && role === 'seller') {
    return { name: 'earnings', icon: Wallet, href: '/my-market?section=earnings' } as const;
  }
  if (state === 'completed' && buyer_record_id) {
    return { name: 'record', icon: Disc3, href: `/record/${buyer_record_id}` } as const;
  }
  return null;
}

/** Links a closed order to the buyer's record, the seller's payout or the released listing. */
export function OutcomeLink({ order }: { order: Schemas['Order'] }) {
  const { t } = useTranslation();
  const link = getLink(order);
  if (!link) return null;
  return (
    <ListCard>
      <ListRow
        icon={link.icon}
        title={t(`orders.links.${link.name}`)}
        onPress={() => router.push(link.href)}
      />
    </ListCard>
  );
}
