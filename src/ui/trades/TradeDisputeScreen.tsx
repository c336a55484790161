import { DisputeForm } from '@/ui/deals/DisputeForm';
import { useDisputeTrade } from '@/ui/trades/queries';

export function TradeDisputeScreen({ tradeId }: { tradeId: string }) {
  return <DisputeForm onSubmit={useDisputeTrade(tradeId).mutateAsync} />;
}
