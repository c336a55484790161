import { router } from 'expo-router';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

import { getSpinStatisticsByRecordId } from '@/core/spinStatistics';
import type { CollectionRecord } from '@/core/types';
import { useSpins } from '@/hooks/useCollection';
import { OfflineBanner } from '@/ui/components/Banner';
import { Button } from '@/ui/components/Button';
import { IconButton } from '@/ui/components/IconButton';
import { Column, Row } from '@/ui/components/Layout';
import { BottomBar } from '@/ui/components/Screen';
import { useLogSpin } from '@/ui/listening/useLogSpin';
import { DarkHeader } from '@/ui/record/DarkHeader';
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
import { createThemedStyles } from '@/ui/theme';
import { DARK_COLORS, GUTTER, SPACING } from '@/ui/tokens';
import { RecordValuePanel } from '@/ui/value/RecordValuePanel';

/** The scroll offsets between which the header turns opaque. */
const HEADER_FADE_RANGE = [8, 96];
const PANEL_RADIUS = 20;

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
  const styles = useStyles();
  const logSpin = useLogSpin();
  const spinStatistics = getSpinStatisticsByRecordId(useSpins()).get(record.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const headerOpacity = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    headerOpacity.set(interpolate(contentOffset.y, HEADER_FADE_RANGE, [0, 1], 'clamp'));
  });

  return (
    <Column isFlexible>
      <DarkHeader
        title={record.title}
        opacity={headerOpacity}
        action={
          <IconButton
            icon={Ellipsis}
            accessibilityLabel={t('record.moreActions')}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      <Animated.ScrollView onScroll={handleScroll} scrollEventThrottle={16}>
        <View style={styles.overscroll} />
        <RecordHero record={record} spinCount={spinStatistics?.spinCount ?? 0} />
        <Column gap="md" style={styles.panel}>
          <OfflineBanner areEditsSaved />
          <RecordValuePanel record={record} />
          <RecordStatistics record={record} spinStatistics={spinStatistics} />
          <CopySection record={record} />
          <PhotosSection record={record} />
          <OtherCopiesSection record={record} />
          <PressingSection record={record} />
          {record.release_id !== null && <ReleaseSections releaseId={record.release_id} />}
        </Column>
      </Animated.ScrollView>
      <BottomBar>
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
      </BottomBar>
      <RecordMenu {...props} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Keeps the light header buttons on a dark ground while iOS bounces at the top.
  overscroll: { height: 1000, marginTop: -1000, backgroundColor: DARK_COLORS.background },
  panel: {
    marginTop: -PANEL_RADIUS,
    padding: GUTTER,
    paddingBottom: SPACING.xl,
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
    backgroundColor: colors.background,
  },
  actions: { alignItems: 'stretch' },
  mainAction: { flex: 1 },
}));
