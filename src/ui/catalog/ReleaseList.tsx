import { FlashList } from '@shopify/flash-list';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { useCatalogSearch } from '@/ui/catalog/queries';
import type { ReleaseSummary } from '@/ui/catalog/releaseFields';
import { ReleaseRow } from '@/ui/catalog/ReleaseRow';
import { Banner } from '@/ui/components/Banner';
import { ListCardItem } from '@/ui/components/Card';
import { Column } from '@/ui/components/Layout';
import { ListSkeleton } from '@/ui/components/Skeleton';
import { getErrorText } from '@/ui/errors';
import { GUTTER, SPACING } from '@/ui/tokens';

interface ReleaseListProps {
  search: ReturnType<typeof useCatalogSearch>;
  onSelect: (release: ReleaseSummary) => void;
  currentReleaseId?: number | null;
  header?: ReactElement;
  /** Shown while `search` has no releases, for whatever reason. */
  placeholder: ReactElement;
  /** Shown after the last page. */
  footer?: ReactNode;
}

/** The releases of a catalog search. Scrolling to the end fetches the next page. */
export function ReleaseList(props: ReleaseListProps) {
  const { search, onSelect, currentReleaseId, header, placeholder, footer } = props;
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const releases = search.data ?? [];
  const hasPageFailed = search.isFetchNextPageError && !search.isFetching;

  return (
    <FlashList
      data={releases}
      keyExtractor={(release) => String(release.release_id)}
      renderItem={({ item: release, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === releases.length - 1}>
          <ReleaseRow
            release={release}
            currentReleaseId={currentReleaseId}
            onPress={() => onSelect(release)}
          />
        </ListCardItem>
      )}
      onEndReached={() => {
        if (search.hasNextPage && !search.isFetching && !hasPageFailed) void search.fetchNextPage();
      }}
      maintainVisibleContentPosition={{ disabled: true }}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottom + SPACING.xl }}
      ListHeaderComponent={header}
      ListEmptyComponent={placeholder}
      ListFooterComponent={
        releases.length > 0 ? (
          <Column gap="lg" style={styles.footer}>
            {search.isFetchingNextPage && <ListSkeleton rowCount={2} />}
            {hasPageFailed && (
              <Banner
                icon={CircleAlert}
                message={getErrorText(search.error)}
                isError
                action={{ label: t('common.tryAgain'), onPress: search.fetchNextPage }}
              />
            )}
            {!search.hasNextPage && footer}
          </Column>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: SPACING.md } });
