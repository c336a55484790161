import { Stack } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Schemas } from '@/core/types';
import { useAllRooms } from '@/ui/chat/roomQueries';
import { RoomRow } from '@/ui/chat/RoomRow';
import { OfflineBanner } from '@/ui/components/Banner';
import { DiscogsAttribution } from '@/ui/components/DiscogsAttribution';
import { EmptyState } from '@/ui/components/EmptyState';
import { Row } from '@/ui/components/Layout';
import { PagedList } from '@/ui/components/PagedList';
import { QueryContent } from '@/ui/components/QueryContent';
import { ScrollScreen } from '@/ui/components/Screen';
import { ListSkeleton } from '@/ui/components/Skeleton';
import { useRefreshControl } from '@/ui/components/useRefreshControl';
import { CollectorSuggestionList } from '@/ui/discover/CollectorSuggestionList';
import { NoPressings } from '@/ui/discover/NoSuggestions';
import { PressingTile } from '@/ui/discover/PressingTile';
import { useSuggestions } from '@/ui/discover/queries';
import { GUTTER, SPACING } from '@/ui/tokens';

interface SuggestionsScreenProps {
  title: string;
  children: (suggestions: Schemas['Suggestions']) => ReactNode;
}

function SuggestionsScreen({ title, children }: SuggestionsScreenProps) {
  const query = useSuggestions();
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <ScrollScreen refreshControl={refreshControl}>
      <Stack.Screen options={{ title }} />
      <OfflineBanner />
      <QueryContent query={query} skeleton={<ListSkeleton />}>
        {children}
      </QueryContent>
    </ScrollScreen>
  );
}

export function AllPressingsScreen() {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const size = Math.floor((width - 2 * GUTTER - SPACING.md) / 2);
  return (
    <SuggestionsScreen title={t('discover.pressings.title')}>
      {({ pressings }) =>
        pressings.length === 0 ? (
          <NoPressings />
        ) : (
          <>
            <Row gap="md" isWrapping style={styles.grid}>
              {pressings.map((pressing) => (
                <PressingTile key={pressing.release.release_id} suggestion={pressing} size={size} />
              ))}
            </Row>
            <DiscogsAttribution />
          </>
        )
      }
    </SuggestionsScreen>
  );
}

export function AllCollectorsScreen() {
  const { t } = useTranslation();
  return (
    <SuggestionsScreen title={t('discover.collectors.title')}>
      {({ collectors }) => <CollectorSuggestionList collectors={collectors} />}
    </SuggestionsScreen>
  );
}

export function AllRoomsScreen() {
  const { t } = useTranslation();
  const query = useAllRooms();
  return (
    <>
      <Stack.Screen options={{ title: t('discover.rooms.allTitle') }} />
      <PagedList
        query={query}
        renderItem={(room) => <RoomRow room={room} detail={room.topic} />}
        emptyState={
          <EmptyState
            icon={MessagesSquare}
            title={t('discover.rooms.emptyTitle')}
            message={t('discover.rooms.emptyMessage')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ grid: { alignItems: 'flex-start', rowGap: SPACING.lg } });
