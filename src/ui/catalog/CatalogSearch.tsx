import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { hasErrorCode, NetworkError } from '@/services/api/errors';
import { useCatalogSearch } from '@/ui/catalog/queries';
import type { ReleaseSummary } from '@/ui/catalog/releaseFields';
import { ReleaseList } from '@/ui/catalog/ReleaseList';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { DiscogsAttribution } from '@/ui/components/DiscogsAttribution';
import { EmptyState } from '@/ui/components/EmptyState';
import { Column, Row } from '@/ui/components/Layout';
import { SearchField } from '@/ui/components/SearchField';
import { ListSkeleton } from '@/ui/components/Skeleton';
import { getErrorText } from '@/ui/errors';
import { GUTTER, SPACING } from '@/ui/tokens';

interface CatalogSearchProps {
  initialText?: string;
  currentReleaseId?: number | null;
  onSelect: (release: ReleaseSummary) => void;
  /** Shown while the field is empty. */
  intro: ReactElement;
  /** Shown beside the field. */
  fieldAction?: ReactNode;
  /** The button to offer whenever the search does not lead to a release. */
  fallbackAction?: ReactNode;
}

/** A search field over the catalog's pressings, with its loading, empty and failed states. */
export function CatalogSearch(props: CatalogSearchProps) {
  const { initialText = '', intro, fieldAction, fallbackAction, ...listProps } = props;
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const debouncedText = useDebouncedValue(text.trim());
  const searchText = text.trim() && debouncedText;
  const search = useCatalogSearch(searchText ? { q: searchText } : null);

  function renderPlaceholder(): ReactElement {
    if (!text.trim()) return intro;
    if (search.isPending || search.isFetching) return <ListSkeleton />;
    if (search.error) {
      return (
        <SearchFailure error={search.error} onRetry={search.refetch} action={fallbackAction} />
      );
    }
    return (
      <EmptyState
        icon={SearchX}
        title={t('catalog.noResults.title')}
        message={t('catalog.noResults.message', { text: searchText })}
      >
        {fallbackAction}
      </EmptyState>
    );
  }

  return (
    <Column isFlexible>
      <Column gap="sm" style={styles.toolbar}>
        <Row>
          <Column isFlexible>
            <SearchField
              placeholder={t('catalog.searchPlaceholder')}
              value={text}
              onChangeText={setText}
            />
          </Column>
          {fieldAction}
        </Row>
        {!!search.data?.length && <DiscogsAttribution />}
      </Column>
      <ReleaseList
        key={searchText}
        {...listProps}
        search={search}
        placeholder={renderPlaceholder()}
        footer={
          !!fallbackAction && (
            <Column gap="sm">
              <AppText color="textMuted">{t('catalog.notListed')}</AppText>
              {fallbackAction}
            </Column>
          )
        }
      />
    </Column>
  );
}

export function CatalogNotConfigured({ action }: { action: ReactNode }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Unplug}
      title={t('catalog.notConfigured.title')}
      message={t('catalog.notConfigured.message')}
    >
      {action}
    </EmptyState>
  );
}

function SearchFailure(props: { error: Error; onRetry: () => void; action: ReactNode }) {
  const { error, onRetry, action } = props;
  const { t } = useTranslation();
  const isOffline = error instanceof NetworkError;
  if (hasErrorCode(error, 'catalog_not_configured'))
    return <CatalogNotConfigured action={action} />;
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CircleAlert}
      title={t(isOffline ? 'catalog.offline.title' : 'catalog.searchFailedTitle')}
      message={isOffline ? t('catalog.offline.message') : getErrorText(error)}
    >
      {action}
      <Button label={t('common.tryAgain')} variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: GUTTER, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
