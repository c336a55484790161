import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { OutboxEntry } from '@/db/outbox';
import { useCollection, useRepositories } from '@/hooks/useCollection';
import { useConfirm } from '@/hooks/useConfirm';
import { formatDate, joinDetails } from '@/i18n/format';
import { useUserData } from '@/providers/UserProvider';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { Cover } from '@/ui/components/Cover';
import { Icon } from '@/ui/components/Icon';
import { Column, Row } from '@/ui/components/Layout';
import { describeOperation, type OperationDescription } from '@/ui/sync/describeOperation';
import { describeRefusal } from '@/ui/sync/describeRefusal';
import { showErrorToast } from '@/ui/toast';
import { SPACING } from '@/ui/tokens';

const TIME_FORMAT = { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' } as const;

export function OutboxEntryCard({ entry }: { entry: OutboxEntry }) {
  const { t } = useTranslation();
  const records = useCollection((state) => state.records);
  const gear = useUserData().collection.getGearBeforeDeletions();
  const { subject, cover, enteredValues } = describeOperation(entry.operation, { records, gear });
  const isFailed = entry.status === 'failed';
  return (
    <Card style={styles.card}>
      <Row gap="md">
        {cover && <Cover source={cover} size={44} />}
        <Column isFlexible>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {subject}
          </AppText>
          <AppText variant="detail" color="textMuted">
            {joinDetails([
              t(`sync.actions.${entry.operation.type}`),
              formatDate(new Date(entry.editedAt), TIME_FORMAT),
            ])}
          </AppText>
        </Column>
        {!isFailed && <Icon icon={CloudUpload} color="textMuted" />}
      </Row>
      {isFailed && <Refusal entry={entry} enteredValues={enteredValues} />}
    </Card>
  );
}

function Refusal({
  entry,
  enteredValues,
}: { entry: OutboxEntry } & Pick<OperationDescription, 'enteredValues'>) {
  const { t } = useTranslation();
  const { outbox } = useRepositories();
  const confirm = useConfirm();
  const records = useCollection((state) => state.records);

  async function discardEntry(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('sync.discardPrompt.title'),
      message: t('sync.discardPrompt.message'),
      confirmLabel: t('sync.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await outbox.discard(entry);
  }

  return (
    <>
      {describeRefusal(entry, records).map(({ reason, titles }) => (
        <Column key={reason}>
          <AppText variant="detailStrong" color="danger">
            {reason}
          </AppText>
          {titles.length > 0 && (
            <AppText variant="detail" numberOfLines={4}>
              {joinDetails(titles)}
            </AppText>
          )}
        </Column>
      ))}
      {enteredValues.length > 0 && (
        <Column gap="xs">
          {enteredValues.map(({ label, value }) => (
            <AppText key={label} variant="detail" selectable>
              <AppText variant="detail" color="textMuted">{`${label}: `}</AppText>
              {value}
            </AppText>
          ))}
        </Column>
      )}
      <Row isWrapping>
        <Button
          label={t('common.tryAgain')}
          variant="secondary"
          isCompact
          onPress={() => outbox.retry(entry).catch(showErrorToast)}
        />
        <Button
          label={t('sync.discard')}
          variant="destructive"
          isCompact
          onPress={() => discardEntry().catch(showErrorToast)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.md, marginBottom: SPACING.sm } });
