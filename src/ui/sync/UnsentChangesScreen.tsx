import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCollection } from '@/hooks/useCollection';
import { useRequestSync, useSyncError } from '@/hooks/useSync';
import { useIsOnline } from '@/providers/SessionProvider';
import { AppText } from '@/ui/components/AppText';
import { ErrorBanner, OfflineBanner } from '@/ui/components/Banner';
import { Button } from '@/ui/components/Button';
import { EmptyState } from '@/ui/components/EmptyState';
import { Column } from '@/ui/components/Layout';
import { BottomBar } from '@/ui/components/Screen';
import { Section } from '@/ui/components/Section';
import { OutboxEntryCard } from '@/ui/sync/OutboxEntryCard';
import { GUTTER, SPACING } from '@/ui/tokens';

export function UnsentChangesScreen() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const syncError = useSyncError();
  const sync = useMutation({ mutationFn: useRequestSync() });
  const outbox = useCollection((state) => state.outbox);
  const failedEntries = outbox.filter(({ status }) => status === 'failed');
  const pendingEntries = outbox.filter(({ status }) => status === 'pending');

  return (
    <Column isFlexible>
      <Stack.Screen options={{ title: t('sync.title') }} />
      <FlashList
        data={[...failedEntries, ...pendingEntries]}
        keyExtractor={({ sequence }) => String(sequence)}
        contentContainerStyle={{
          paddingTop: SPACING.sm,
          paddingHorizontal: GUTTER,
          paddingBottom: bottom + SPACING.lg,
        }}
        ListHeaderComponent={
          isOnline ? <ErrorBanner error={syncError} /> : <OfflineBanner areEditsSaved />
        }
        ListEmptyComponent={
          <EmptyState
            icon={CloudCheck}
            title={t('sync.empty.title')}
            message={t('sync.empty.message')}
          />
        }
        renderItem={({ item: entry }) => (
          <Column gap="sm">
            {entry === failedEntries[0] && <Section title={t('sync.refusedTitle')} />}
            {entry === pendingEntries[0] && (
              <Section title={t('sync.waitingTitle')}>
                <AppText variant="detail" color="textMuted" style={styles.sectionNote}>
                  {t('sync.waitingMessage')}
                </AppText>
              </Section>
            )}
            <OutboxEntryCard entry={entry} />
          </Column>
        )}
      />
      {pendingEntries.length > 0 && (
        <BottomBar>
          <Button label={t('sync.syncNow')} isBusy={sync.isPending} onPress={sync.mutate} />
        </BottomBar>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ sectionNote: { marginTop: -SPACING.xs } });
