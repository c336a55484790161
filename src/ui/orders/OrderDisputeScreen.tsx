import { DisputeForm } from '@/ui/deals/DisputeForm';
import { useDisputeOrder } from '@/ui/orders/queries';

export function OrderDisputeScreen({ orderId }: { orderId: string }) {
  return <DisputeForm onSubmit={useDisputeOrder(orderId).mutateAsync} />;
}
