import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Spin } from '@/core/types';
import { useRecord, useRepositories } from '@/hooks/useCollection';
import { joinDetails } from '@/i18n/format';
import { formatTime } from '@/i18n/formatDay';
import { IconButton } from '@/ui/components/IconButton';
import { Column, Row } from '@/ui/components/Layout';
import { RecordRow } from '@/ui/components/RecordRow';
import { playHaptic } from '@/ui/haptics';
import { showErrorToast, showToast } from '@/ui/toast';
import { SPACING } from '@/ui/tokens';

interface SpinRowProps {
  spin: Spin;
  /** Called before the spin's record opens. */
  onNavigate?: () => void;
}

/** A row of a ListCard. It opens the record, and removes the spin with Undo. */
export function SpinRow({ spin, onNavigate }: SpinRowProps) {
  const { t } = useTranslation();
  const { spins } = useRepositories();
  const record = useRecord(spin.record_id);
  const source = record ?? { artist: '', title: t('listening.history.unknownRecord') };
  const time = formatTime(new Date(spin.played_at));

  function openRecord() {
    onNavigate?.();
    router.push(`/record/${spin.record_id}`);
  }

  async function removeSpin() {
    await spins.remove(spin.id);
    playHaptic('impact');
    showToast({
      message: t('listening.history.removed'),
      action: {
        label: t('common.undo'),
        onPress: () => void spins.restore(spin).catch(showErrorToast),
      },
    });
  }

  return (
    <Row gap="xs" style={styles.row}>
      <Column isFlexible>
        <RecordRow
          record={source}
          subtitle={source.artist}
          detail={joinDetails([time, record?.deleted && t('listening.history.noLongerOwned')])}
          onPress={record && !record.deleted ? openRecord : undefined}
        />
      </Column>
      <IconButton
        icon={Trash}
        accessibilityLabel={t('listening.history.remove', { time, title: source.title })}
        onPress={() => void removeSpin().catch(showErrorToast)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginRight: -SPACING.md } });
