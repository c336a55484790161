import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { formatDate } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Card } from '@/ui/components/Card';
import { Column, Row } from '@/ui/components/Layout';
import { UserRow } from '@/ui/components/UserRow';
import { Stars } from '@/ui/deals/Stars';

/** A rating under `title`, or under its author and date without one. */
export function RatingCard({ rating, title }: { rating: Schemas['Rating']; title?: string }) {
  const stars = <Stars value={rating.stars} />;
  return (
    <Card>
      {title ? (
        <Row>
          <Column isFlexible>
            <AppText variant="bodyStrong">{title}</AppText>
          </Column>
          {stars}
        </Row>
      ) : (
        <>
          <UserRow
            user={rating.rater}
            subtitle={formatDate(new Date(rating.created_at))}
            isCompact
          />
          {stars}
        </>
      )}
      {!!rating.text && <AppText>{rating.text}</AppText>}
    </Card>
  );
}

interface PartyRatingsProps {
  ratings: readonly Schemas['Rating'][];
  counterpartyId: string | undefined;
}

/** The ratings that the two parties of an order or a trade gave each other. */
export function PartyRatings({ ratings, counterpartyId }: PartyRatingsProps) {
  const { t } = useTranslation();
  return ratings.map((rating) => (
    <RatingCard
      key={rating.id}
      rating={rating}
      title={t(`orders.rating.${rating.ratee_id === counterpartyId ? 'given' : 'received'}`, {
        handle: rating.rater.handle,
      })}
    />
  ));
}
