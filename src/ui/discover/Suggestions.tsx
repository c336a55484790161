import { type Href, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import type { Schemas } from '@/core/types';
import { RoomRow } from '@/ui/chat/RoomRow';
import { ListCard } from '@/ui/components/Card';
import { Column, Row } from '@/ui/components/Layout';
import { QueryContent } from '@/ui/components/QueryContent';
import { ScrollScreen } from '@/ui/components/Screen';
import { Section } from '@/ui/components/Section';
import { ListSkeleton, Skeleton, SkeletonBlock } from '@/ui/components/Skeleton';
import { useRefreshControl } from '@/ui/components/useRefreshControl';
import { CollectorSuggestionList } from '@/ui/discover/CollectorSuggestionList';
import { formatReason } from '@/ui/discover/formatReason';
import { NoPressings } from '@/ui/discover/NoSuggestions';
import { PressingTile } from '@/ui/discover/PressingTile';
import { useSuggestions } from '@/ui/discover/queries';
import { GUTTER, SPACING } from '@/ui/tokens';

/** Leaves the edge of a third tile in view, at any width. */
const TILE_WIDTH_RATIO = 0.37;
const CAROUSEL_PRESSING_COUNT = 10;
const PREVIEW_COLLECTOR_COUNT = 3;

function useTileSize(): number {
  return Math.round(useWindowDimensions().width * TILE_WIDTH_RATIO);
}

export function Suggestions() {
  const query = useSuggestions();
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <ScrollScreen refreshControl={refreshControl} contentStyle={styles.content}>
      <QueryContent query={query} skeleton={<SuggestionsSkeleton />}>
        {(suggestions) => <SuggestionSections suggestions={suggestions} />}
      </QueryContent>
    </ScrollScreen>
  );
}

function SuggestionSections({ suggestions }: { suggestions: Schemas['Suggestions'] }) {
  const { t } = useTranslation();
  const { pressings, collectors, rooms, joined_rooms: joinedRooms } = suggestions;

  function createSeeAllAction(path: Href, isShown = true) {
    return isShown ? { label: t('common.seeAll'), onPress: () => router.push(path) } : undefined;
  }

  const roomSection = rooms.length > 0 && (
    <Section title={t('discover.rooms.title')} action={createSeeAllAction('/discover/rooms')}>
      <ListCard>
        {rooms.map(({ room, reason }) => (
          <RoomRow key={room.id} room={room} detail={formatReason(reason)} />
        ))}
      </ListCard>
    </Section>
  );
  // On a new server, rooms are the only thing to act on.
  const areRoomsFirst = pressings.length === 0 && collectors.length === 0;

  return (
    <>
      {areRoomsFirst && roomSection}
      <Section
        title={t('discover.pressings.title')}
        action={createSeeAllAction('/discover/pressings', pressings.length > 0)}
      >
        {pressings.length > 0 ? <PressingCarousel pressings={pressings} /> : <NoPressings />}
      </Section>
      <Section
        title={t('discover.collectors.title')}
        action={createSeeAllAction(
          '/discover/collectors',
          collectors.length > PREVIEW_COLLECTOR_COUNT,
        )}
      >
        <CollectorSuggestionList collectors={collectors.slice(0, PREVIEW_COLLECTOR_COUNT)} />
      </Section>
      {!areRoomsFirst && roomSection}
      {joinedRooms.length > 0 && (
        <Section
          title={t('discover.rooms.joinedTitle')}
          action={createSeeAllAction('/discover/rooms', rooms.length === 0)}
        >
          <ListCard>
            {joinedRooms.map((room) => (
              <RoomRow key={room.id} room={room} />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}

function PressingCarousel({ pressings }: { pressings: Schemas['PressingSuggestion'][] }) {
  const tileSize = useTileSize();
  return (
    <FlatList
      horizontal
      data={pressings.slice(0, CAROUSEL_PRESSING_COUNT)}
      keyExtractor={({ release }) => String(release.release_id)}
      renderItem={({ item }) => <PressingTile suggestion={item} size={tileSize} />}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.carousel}
      contentContainerStyle={styles.carouselContent}
    />
  );
}

function SuggestionsSkeleton() {
  const tileSize = useTileSize();
  return (
    <Column gap="md" style={styles.skeleton}>
      <Skeleton>
        <SkeletonBlock width={170} height={22} />
        <Row gap="md" style={styles.skeletonCarousel}>
          {[0, 1, 2].map((index) => (
            <Column key={index} gap="sm">
              <SkeletonBlock width={tileSize} height={tileSize} />
              <SkeletonBlock width="70%" />
              <SkeletonBlock width="50%" height={12} />
            </Column>
          ))}
        </Row>
        <SkeletonBlock width={190} height={22} />
      </Skeleton>
      <ListSkeleton rowCount={PREVIEW_COLLECTOR_COUNT} />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingTop: 0 },
  carousel: { marginHorizontal: -GUTTER },
  carouselContent: { gap: SPACING.md, paddingHorizontal: GUTTER },
  skeleton: { marginTop: SPACING.sm },
  skeletonCarousel: { marginRight: -GUTTER, marginBottom: SPACING.md, overflow: 'hidden' },
});
