import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CollectionRecord } from '@/core/types';
import { useRecord } from '@/hooks/useCollection';
import { joinDetails } from '@/i18n/format';
import { useBulkActions } from '@/ui/collection/useBulkActions';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { ListCard } from '@/ui/components/Card';
import { Cover } from '@/ui/components/Cover';
import { SleeveWithDisc } from '@/ui/components/Disc';
import { Column, Row } from '@/ui/components/Layout';
import { ListRow } from '@/ui/components/ListRow';
import { GradeAndValue } from '@/ui/components/RecordRow';
import { Sheet } from '@/ui/components/Sheet';
import { useLogSpin } from '@/ui/listening/useLogSpin';
import { DURATION_MS } from '@/ui/motion';

interface QuickActionsProps {
  onClose: () => void;
  onSelect: (recordId: string) => void;
}

const COVER_SIZE = 96;

function QuickActions({
  record,
  onClose,
  onSelect,
}: QuickActionsProps & { record: CollectionRecord }) {
  const { t } = useTranslation();
  const logSpin = useLogSpin();
  const { deleteRecords } = useBulkActions([record], onClose);
  const [hasLoggedSpin, setHasLoggedSpin] = useState(false);

  useEffect(() => {
    if (!hasLoggedSpin) return;
    const timer = setTimeout(onClose, DURATION_MS.discTurn);
    return () => clearTimeout(timer);
  }, [hasLoggedSpin, onClose]);

  async function handleLogSpin(): Promise<void> {
    setHasLoggedSpin(true);
    if (!(await logSpin(record))) onClose();
  }

  const actions = [
    { title: t('common.edit'), icon: Pencil, run: () => router.push(`/record/${record.id}/edit`) },
    { title: t('collection.actions.select'), icon: CircleCheck, run: () => onSelect(record.id) },
    { title: t('common.delete'), icon: Trash2, run: deleteRecords, isDestructive: true },
  ];

  return (
    <>
      <Row gap="lg">
        <SleeveWithDisc
          size={COVER_SIZE}
          variant={record.variant}
          turnCount={hasLoggedSpin ? 1 : 0}
        >
          <Cover source={record} size={COVER_SIZE} />
        </SleeveWithDisc>
        <Column gap="xs" isFlexible>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {record.artist}
          </AppText>
          <AppText variant="detail" color="textMuted" numberOfLines={3}>
            {joinDetails([record.catno, record.year, record.variant, record.shelf_location])}
          </AppText>
          <GradeAndValue record={record} />
        </Column>
      </Row>
      <Button
        label={t(hasLoggedSpin ? 'collection.actions.spinLogged' : 'collection.actions.logSpin')}
        icon={Disc3}
        isDisabled={hasLoggedSpin}
        onPress={handleLogSpin}
      />
      <ListCard>
        {actions.map(({ run, ...row }) => (
          <ListRow
            key={row.title}
            {...row}
            trailing={null}
            onPress={() => {
              onClose();
              void run();
            }}
          />
        ))}
      </ListCard>
    </>
  );
}

/** What a long press on a record offers. After a spin it stays open while the disc turns. */
export function QuickActionsSheet({
  recordId,
  isOpen,
  ...callbacks
}: QuickActionsProps & { recordId: string; isOpen: boolean }) {
  const record = useRecord(recordId);
  return (
    <Sheet title={record?.title ?? ''} isOpen={isOpen} onClose={callbacks.onClose}>
      {record && <QuickActions record={record} {...callbacks} />}
    </Sheet>
  );
}
