import { Stack } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CollectionRecord } from '@/core/types';
import { useRepositories } from '@/hooks/useCollection';
import { useConfirm } from '@/hooks/useConfirm';
import { joinDetails } from '@/i18n/format';
import { CatalogSearch } from '@/ui/catalog/CatalogSearch';
import {
  getMatchChanges,
  getReleasePreview,
  type ReleaseSummary,
} from '@/ui/catalog/releaseFields';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { EmptyState } from '@/ui/components/EmptyState';
import { ScrollScreen } from '@/ui/components/Screen';
import { playHaptic } from '@/ui/haptics';
import { goBack } from '@/ui/navigation/goBack';
import { formatPressing } from '@/ui/record/formatPressing';
import { RecordGuard } from '@/ui/record/RecordGuard';
import { showErrorToast, showToast } from '@/ui/toast';
import { GUTTER } from '@/ui/tokens';

/** The API's limit on the search text. */
const MAX_SEARCH_LENGTH = 200;

export function MatchRecordScreen({ recordId }: { recordId: string }) {
  return (
    <RecordGuard recordId={recordId}>{(record) => <MatchSearch record={record} />}</RecordGuard>
  );
}

function MatchSearch({ record }: { record: CollectionRecord }) {
  const { t } = useTranslation();
  const { records } = useRepositories();
  const confirm = useConfirm();

  async function matchRelease(release: ReleaseSummary): Promise<void> {
    const shouldMatch = await confirm({
      title: t('catalog.match.confirmTitle'),
      message: t('catalog.match.confirmMessage', {
        pressing: joinDetails([release.title, formatPressing(release)]),
      }),
      confirmLabel: t('catalog.match.confirm'),
    });
    if (!shouldMatch) return;
    await records.update(record, getMatchChanges(record, release), getReleasePreview(release));
    playHaptic('success');
    showToast({ message: t('catalog.match.done') });
    goBack();
  }

  const title = t(record.release_id === null ? 'record.menu.match' : 'record.menu.correct');
  if (record.market_state !== 'none') {
    return (
      <ScrollScreen>
        <Stack.Screen options={{ title }} />
        <EmptyState
          icon={Lock}
          title={t('catalog.match.lockedTitle')}
          message={t(`record.menu.${record.market_state}`)}
        >
          <Button label={t('common.back')} variant="secondary" onPress={goBack} />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <>
      <Stack.Screen options={{ title }} />
      <AppText variant="detail" color="textMuted" style={styles.hint}>
        {t('catalog.match.hint')}
      </AppText>
      <CatalogSearch
        initialText={`${record.artist} ${record.title}`.slice(0, MAX_SEARCH_LENGTH)}
        currentReleaseId={record.release_id}
        onSelect={(release) => matchRelease(release).catch(showErrorToast)}
        intro={
          <EmptyState
            icon={Search}
            title={t('catalog.intro.title')}
            message={t('catalog.intro.message')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: GUTTER } });
