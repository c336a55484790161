import { router } from 'expo-router';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { joinDetails } from '@/i18n/format';
import { Button } from '@/ui/components/Button';
import { Chip } from '@/ui/components/Chip';
import { EmptyState } from '@/ui/components/EmptyState';
import { Row } from '@/ui/components/Layout';
import { PagedList } from '@/ui/components/PagedList';
import { RecordRow } from '@/ui/components/RecordRow';
import { formatShortDate } from '@/ui/deals/dealText';
import { AskingPrice } from '@/ui/market/AskingPrice';
import { type ListingSummary, OPEN_STATES, useOwnListings } from '@/ui/market/queries';

const GROUPS = ['open', 'sold', 'withdrawn'] as const;
type Group = (typeof GROUPS)[number];

export function OwnListingList() {
  const { t } = useTranslation();
  const [group, setGroup] = useState<Group>('open');
  const states: Schemas['ListingState'][] = group === 'open' ? OPEN_STATES : [group];
  return (
    <PagedList
      query={useOwnListings({ state: states })}
      header={
        <Row role="radiogroup" isWrapping>
          {GROUPS.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(`market.mine.groups.${option}`)}
              isSelected={option === group}
              onPress={() => setGroup(option)}
            />
          ))}
        </Row>
      }
      renderItem={(listing) => <OwnListingRow listing={listing} />}
      emptyState={
        <EmptyState
          icon={Tag}
          title={t(`market.mine.empty.${group}.title`)}
          message={t(`market.mine.empty.${group}.message`)}
        >
          {group === 'open' && (
            <Button label={t('market.empty.action')} onPress={() => router.dismissTo('/')} />
          )}
        </EmptyState>
      }
    />
  );
}

function OwnListingRow({ listing }: { listing: ListingSummary }) {
  const { t } = useTranslation();
  return (
    <RecordRow
      record={listing}
      subtitle={joinDetails([listing.artist, listing.media_grade])}
      detail={joinDetails([
        t(
          listing.state === 'active'
            ? `market.kinds.${listing.kind}`
            : `market.states.${listing.state}`,
        ),
        t('market.detail.listedOn', { date: formatShortDate(listing.created_at) }),
      ])}
      trailing={<AskingPrice price={listing.price} />}
      onPress={() => router.push(`/listing/${listing.id}`)}
    />
  );
}
