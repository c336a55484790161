import { Stack } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useApi } from '@/providers/SessionProvider';
import { unwrap } from '@/services/api/client';
import { EmptyState } from '@/ui/components/EmptyState';
import { PagedList } from '@/ui/components/PagedList';
import { RatingCard } from '@/ui/deals/RatingCard';

export function RatingsScreen({ handle }: { handle: string }) {
  const { t } = useTranslation();
  const api = useApi();
  const ratings = usePagedQuery(['ratings', handle], (cursor) =>
    unwrap(api.GET('/ratings', { params: { query: { handle, cursor } } })),
  );
  return (
    <>
      <Stack.Screen options={{ title: t('orders.rating.listTitle') }} />
      <PagedList
        query={ratings}
        layout="cards"
        renderItem={(rating) => <RatingCard rating={rating} />}
        emptyState={
          <EmptyState
            icon={Star}
            title={t('orders.rating.emptyTitle')}
            message={t('orders.rating.emptyMessage', { handle })}
          />
        }
      />
    </>
  );
}
