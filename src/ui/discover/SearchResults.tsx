import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsOnline } from '@/providers/SessionProvider';
import { ListCard } from '@/ui/components/Card';
import { Chip } from '@/ui/components/Chip';
import { DiscogsAttribution } from '@/ui/components/DiscogsAttribution';
import { ListRow } from '@/ui/components/ListRow';
import { QueryContent } from '@/ui/components/QueryContent';
import { ScrollScreen } from '@/ui/components/Screen';
import { ListSkeleton } from '@/ui/components/Skeleton';
import { useSearch } from '@/ui/discover/queries';
import { RESULT_KINDS, type SearchFilter, SearchMatches } from '@/ui/discover/SearchMatches';
import { GUTTER, SPACING } from '@/ui/tokens';

const FILTERS: SearchFilter[] = ['all', ...RESULT_KINDS];

export function SearchResults({ text }: { text: string }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<SearchFilter>('all');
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
              <SearchMatches
                results={results}
                text={searchText}
                filter={filter}
                onSeeAll={setFilter}
              />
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
