import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Schemas } from '@/core/types';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsOnline } from '@/providers/SessionProvider';
import { ReleaseRow } from '@/ui/catalog/ReleaseRow';
import { RoomRow } from '@/ui/chat/RoomRow';
import { ListCard } from '@/ui/components/Card';
import { Chip } from '@/ui/components/Chip';
import { DiscogsAttribution } from '@/ui/components/DiscogsAttribution';
import { EmptyState } from '@/ui/components/EmptyState';
import { ListRow } from '@/ui/components/ListRow';
import { QueryContent } from '@/ui/components/QueryContent';
import { ScrollScreen } from '@/ui/components/Screen';
import { Section } from '@/ui/components/Section';
import { ListSkeleton } from '@/ui/components/Skeleton';
import { UserRow } from '@/ui/components/UserRow';
import { formatGenres } from '@/ui/discover/formatReason';
import { useSearch } from '@/ui/discover/queries';
import { useOpenRelease } from '@/ui/discover/useOpenRelease';
import { FollowButton } from '@/ui/profile/FollowButton';
import { GUTTER, SPACING } from '@/ui/tokens';

type Results = Schemas['SearchResults'];
type ResultKind = keyof Results;
type Filter = ResultKind | 'all';

const RESULT_KINDS: ResultKind[] = ['releases', 'collectors', 'rooms'];
const FILTERS: Filter[] = ['all', ...RESULT_KINDS];
const PREVIEW_ROW_COUNT = 3;

export function SearchResults({ text }: { text: string }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<Filter>('all');
  const searchText = useDebouncedValue(text);
  const query = useSearch(searchText);
  return (
    <>
      <ScrollView
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.filters}
        contentContainerStyle={styles.filtersContent}
      >
        {FILTERS.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`discover.search.kinds.${option}`)}
            isSelected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
      </ScrollView>
      <ScrollScreen key={filter}>
        <QueryContent query={query} skeleton={<ListSkeleton />}>
          {(results) => (
            <>
              <Matches results={results} text={searchText} filter={filter} onSeeAll={setFilter} />
              {(filter === 'all' || filter === 'releases') && (
                <>
                  <CatalogLink text={searchText} />
                  {results.releases.length > 0 && <DiscogsAttribution />}
                </>
              )}
            </>
          )}
        </QueryContent>
      </ScrollScreen>
    </>
  );
}

interface MatchesProps {
  results: Results;
  text: string;
  filter: Filter;
  onSeeAll: (kind: ResultKind) => void;
}

function Matches({ results, text, filter, onSeeAll }: MatchesProps) {
  const { t } = useTranslation();
  const rows = useResultRows(results);
  const kinds = (filter === 'all' ? RESULT_KINDS : [filter]).filter((kind) => rows[kind].length);

  if (kinds.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t(`discover.search.emptyTitles.${filter}`)}
        message={t('discover.search.emptyMessage', { text })}
      />
    );
  }
  if (filter !== 'all') return <ListCard>{rows[filter]}</ListCard>;
  return kinds.map((kind) => (
    <Section
      key={kind}
      title={t(`discover.search.kinds.${kind}`)}
      action={
        rows[kind].length > PREVIEW_ROW_COUNT
          ? { label: t('discover.seeAll'), onPress: () => onSeeAll(kind) }
          : undefined
      }
    >
      <ListCard>{rows[kind].slice(0, PREVIEW_ROW_COUNT)}</ListCard>
    </Section>
  ));
}

function useResultRows(results: Results): Record<ResultKind, ReactElement[]> {
  const { releases, collectors, rooms } = results;
  const openRelease = useOpenRelease();
  return {
    releases: releases.map((release) => (
      <ReleaseRow key={release.release_id} release={release} onPress={() => openRelease(release)} />
    )),
    collectors: collectors.map((user) => (
      <UserRow
        key={user.id}
        user={user}
        subtitle={formatGenres(user.genres)}
        trailing={<FollowButton handle={user.handle} isFollowing={user.is_following} />}
      />
    )),
    rooms: rooms.map((room) => <RoomRow key={room.id} room={room} detail={room.topic} />),
  };
}

function CatalogLink({ text }: { text: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <ListCard>
      <ListRow
        icon={Globe}
        title={t('discover.search.catalog')}
        subtitle={t('discover.search.catalogDetail', { text })}
        isDisabled={!isOnline}
        onPress={() => router.push({ pathname: '/add', params: { query: text } })}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  filters: { flexGrow: 0, flexShrink: 0 },
  filtersContent: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
});
