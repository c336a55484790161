import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';

import type { Account } from '@/core/types';
import { useConfirm } from '@/hooks/useConfirm';
import { useIsOnline } from '@/providers/SessionProvider';
import { useAccount } from '@/providers/UserProvider';
import { AppText } from '@/ui/components/AppText';
import { Banner, ErrorBanner } from '@/ui/components/Banner';
import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { Icon } from '@/ui/components/Icon';
import { Column, Row } from '@/ui/components/Layout';
import { hasUsableLink, isUnfinished } from '@/ui/import/importJob';
import { ImportStatusLine } from '@/ui/import/ImportStatusLine';
import { useImportJob, useStartImport } from '@/ui/import/queries';
import { useLinkDiscogs, useUnlinkDiscogs } from '@/ui/import/useDiscogsLink';

interface DiscogsLinkCardProps {
  /** Starts the import once the account is linked, and shows its progress. */
  startsImport?: boolean;
}

/** Connects, reconnects and disconnects the user's Discogs account. */
export function DiscogsLinkCard({ startsImport }: DiscogsLinkCardProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const startImport = useStartImport();
  const link = useLinkDiscogs(startsImport ? startImport.mutate : undefined);
  const unlink = useUnlinkDiscogs();
  const isUsable = hasUsableLink(account);

  async function confirmUnlink() {
    const isConfirmed = await confirm({
      title: t('imports.link.disconnectTitle'),
      message: t('imports.link.disconnectMessage'),
      confirmLabel: t('imports.link.disconnect'),
      isDestructive: true,
    });
    if (isConfirmed) resetAndRun(unlink.mutate);
  }

  /** Clears the outcome of the previous action, so that only the latest is shown. */
  function resetAndRun(action: () => void) {
    for (const mutation of [startImport, link, unlink]) mutation.reset();
    action();
  }

  return (
    <Card>
      <Column gap="xs">
        <Row>
          <Icon
            icon={isUsable ? Check : account.catalog_linked ? Unlink : Link}
            color={isUsable ? 'success' : 'text'}
          />
          <AppText role="heading" variant="heading">
            {t('imports.link.title')}
          </AppText>
        </Row>
        <AppText color="textMuted">{describeLink(t, account)}</AppText>
      </Column>
      {link.data === 'declined' && <Banner icon={Info} message={t('imports.link.declined')} />}
      <ErrorBanner error={link.error ?? unlink.error ?? startImport.error} />
      {account.catalog_available && !isUsable && (
        <Button
          label={t(account.catalog_linked ? 'imports.link.reconnect' : 'imports.link.connect')}
          isBusy={link.isPending}
          isDisabled={!isOnline}
          onPress={() => resetAndRun(link.mutate)}
        />
      )}
      {account.catalog_available && isUsable && startsImport && (
        <ImportControls
          isStarting={startImport.isPending}
          onStart={() => resetAndRun(startImport.mutate)}
        />
      )}
      {account.catalog_linked && (
        <Button
          label={t('imports.link.disconnect')}
          variant={isUsable && !startsImport ? 'secondary' : 'plain'}
          isCompact
          isBusy={unlink.isPending}
          isDisabled={!isOnline}
          onPress={confirmUnlink}
        />
      )}
    </Card>
  );
}

function ImportControls({ isStarting, onStart }: { isStarting: boolean; onStart: () => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: job } = useImportJob();
  const hasImported = job?.source === 'discogs' && job.state === 'done';
  const importLabel = t(hasImported ? 'imports.link.importAgain' : 'imports.link.import');
  return (
    <>
      {job && (isUnfinished(job) || hasImported) && <ImportStatusLine job={job} />}
      {job?.state !== 'running' && (
        <Button
          label={job?.state === 'paused' ? t('imports.progress.resume') : importLabel}
          variant={hasImported ? 'secondary' : 'primary'}
          isBusy={isStarting}
          isDisabled={!isOnline}
          onPress={onStart}
        />
      )}
    </>
  );
}

function describeLink(t: TFunction, account: Account): string {
  const username = account.catalog_username ?? '';
  if (!account.catalog_available) return t('imports.link.unavailable');
  if (account.catalog_needs_reconnect) return t('imports.link.needsReconnect', { username });
  if (account.catalog_linked) return t('imports.link.linked', { username });
  return t('imports.link.notLinked');
}
