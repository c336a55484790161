import { router } from 'expo-router';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getSpinStatisticsByRecordId } from '@/core/spinStatistics';
import type { CollectionRecord } from '@/core/types';
import { useSpins } from '@/hooks/useCollection';
import { OfflineBanner } from '@/ui/components/Banner';
import { Button } from '@/ui/components/Button';
import { IconButton } from '@/ui/components/IconButton';
import { Row } from '@/ui/components/Layout';
import { NowPlayingButton } from '@/ui/feed/NowPlayingButton';
import { useLogSpin } from '@/ui/listening/useLogSpin';
import { SellButton } from '@/ui/market/SellButton';
import { HeroLayout } from '@/ui/record/HeroLayout';
import { PhotosSection } from '@/ui/record/PhotosSection';
import { RecordGuard } from '@/ui/record/RecordGuard';
import { RecordHero } from '@/ui/record/RecordHero';
import { RecordMenu } from '@/ui/record/RecordMenu';
import {
  CopySection,
  OtherCopiesSection,
  PressingSection,
  ReleaseSections,
} from '@/ui/record/RecordSections';
import { RecordStatistics } from '@/ui/record/RecordStatistics';
import { RecordValuePanel } from '@/ui/value/RecordValuePanel';

export function RecordDetailScreen({ recordId }: { recordId: string }) {
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <RecordGuard recordId={recordId} allowsDeleted={isDeleting}>
      {(record) => <RecordDetail record={record} onDeleteStart={() => setIsDeleting(true)} />}
    </RecordGuard>
  );
}

function RecordDetail(props: { record: CollectionRecord; onDeleteStart: () => void }) {
  const { record } = props;
  const { t } = useTranslation();
  const logSpin = useLogSpin();
  const spinStatistics = getSpinStatisticsByRecordId(useSpins()).get(record.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <HeroLayout
        title={record.title}
        headerAction={
          <IconButton
            icon={Ellipsis}
            accessibilityLabel={t('record.moreActions')}
            onPress={() => setIsMenuOpen(true)}
          />
        }
        hero={<RecordHero record={record} spinCount={spinStatistics?.spinCount ?? 0} />}
        footer={
          <Row style={styles.actions}>
            <Button
              label={t('record.logSpin')}
              icon={Disc3}
              onPress={() => logSpin(record)}
              style={styles.mainAction}
            />
            <IconButton
              icon={Pencil}
              variant="secondary"
              accessibilityLabel={t('record.edit')}
              onPress={() => router.push(`/record/${record.id}/edit`)}
            />
          </Row>
        }
      >
        <OfflineBanner areEditsSaved />
        <RecordValuePanel record={record} />
        <RecordStatistics record={record} spinStatistics={spinStatistics} />
        <Row isWrapping>
          <NowPlayingButton record={record} />
          <SellButton record={record} />
        </Row>
        <CopySection record={record} />
        <PhotosSection record={record} />
        <OtherCopiesSection record={record} />
        <PressingSection record={record} />
        {record.release_id !== null && <ReleaseSections releaseId={record.release_id} />}
      </HeroLayout>
      <RecordMenu {...props} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'stretch' },
  mainAction: { flex: 1 },
});
