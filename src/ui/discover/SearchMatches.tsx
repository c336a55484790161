import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { ReleaseRow } from '@/ui/catalog/ReleaseRow';
import { RoomRow } from '@/ui/chat/RoomRow';
import { ListCard } from '@/ui/components/Card';
import { EmptyState } from '@/ui/components/EmptyState';
import { Section } from '@/ui/components/Section';
import { formatGenres } from '@/ui/discover/formatReason';
import { useOpenRelease } from '@/ui/discover/useOpenRelease';
import { CollectorRow } from '@/ui/profile/CollectorRow';

type Results = Schemas['SearchResults'];
type ResultKind = keyof Results;
export type SearchFilter = ResultKind | 'all';

export const RESULT_KINDS: ResultKind[] = ['releases', 'collectors', 'rooms'];
const PREVIEW_ROW_COUNT = 3;

interface SearchMatchesProps {
  results: Results;
  text: string;
  filter: SearchFilter;
  onSeeAll: (kind: ResultKind) => void;
}

/** The rows of one kind, or the first few of each kind. */
export function SearchMatches({ results, text, filter, onSeeAll }: SearchMatchesProps) {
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
          ? { label: t('common.seeAll'), onPress: () => onSeeAll(kind) }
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
      <CollectorRow
        key={user.id}
        user={user}
        subtitle={formatGenres(user.genres)}
        isFollowing={user.is_following}
      />
    )),
    rooms: rooms.map((room) => <RoomRow key={room.id} room={room} detail={room.topic} />),
  };
}
