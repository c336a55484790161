import Check from 'lucide-react-native/icons/check';
import { memo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { CollectionRecord } from '@/core/types';
import { useRecordValue } from '@/hooks/useCollection';
import { joinDetails } from '@/i18n/format';
import { GRID_GAP } from '@/ui/collection/useGridLayout';
import { AppText } from '@/ui/components/AppText';
import { ListCardItem } from '@/ui/components/Card';
import { Cover } from '@/ui/components/Cover';
import { GradeChip } from '@/ui/components/GradeChip';
import { Icon } from '@/ui/components/Icon';
import { Row } from '@/ui/components/Layout';
import { PriceTag } from '@/ui/components/PriceTag';
import { RecordRow } from '@/ui/components/RecordRow';
import { Touchable } from '@/ui/components/Touchable';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

/** Every prop is a primitive or keeps its identity, so that an edit renders only its own item. */
interface RecordItemProps {
  record: CollectionRecord;
  copyCount: number;
  /** The spin count or last played, while the collection is sorted by it. */
  spinDetail?: string;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onPress: (recordId: string) => void;
  onLongPress: (recordId: string) => void;
}

function RecordTouchable({
  record,
  isSelected,
  onPress,
  onLongPress,
  style,
  children,
}: PropsWithChildren<RecordItemProps & { style?: StyleProp<ViewStyle> }>) {
  const { t } = useTranslation();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      accessibilityActions={[{ name: 'longpress', label: t('collection.actions.open') }]}
      onAccessibilityAction={() => onLongPress(record.id)}
      onPress={() => onPress(record.id)}
      onLongPress={() => onLongPress(record.id)}
      style={style}
    >
      {children}
    </Touchable>
  );
}

function SelectionMark({ isSelected }: { isSelected: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selectedMark]}>
      {isSelected && <Icon icon={Check} size={16} color="onAccent" />}
    </View>
  );
}

function RecordTags({ record, style }: { record: CollectionRecord; style: StyleProp<ViewStyle> }) {
  return (
    <Row style={style}>
      <PriceTag value={useRecordValue(record)} />
      {record.media_grade && <GradeChip label={record.media_grade} />}
    </Row>
  );
}

export const RecordTile = memo(function RecordTile(props: RecordItemProps & { coverSize: number }) {
  const { record, copyCount, spinDetail, isSelected, coverSize } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <RecordTouchable {...props} style={styles.tile}>
      <View style={styles.cover}>
        <Cover source={record} size={coverSize} />
        {isSelected && <View style={styles.selectedOutline} />}
        {isSelected !== undefined && (
          <View style={styles.tileMark}>
            <SelectionMark isSelected={isSelected} />
          </View>
        )}
        {copyCount > 1 && (
          <View style={styles.copyBadge}>
            <AppText variant="tag" aria-label={t('collection.copyCount', { count: copyCount })}>
              {t('collection.copyBadge', { count: copyCount })}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant="detailStrong" numberOfLines={1}>
        {record.title}
      </AppText>
      <AppText variant="caption" color="textMuted" numberOfLines={1}>
        {record.artist}
      </AppText>
      {!!spinDetail && (
        <AppText variant="caption" color="accentText" numberOfLines={1}>
          {spinDetail}
        </AppText>
      )}
      <RecordTags record={record} style={styles.tileTags} />
    </RecordTouchable>
  );
});

export const RecordListItem = memo(function RecordListItem(
  props: RecordItemProps & { isFirst: boolean; isLast: boolean; isNarrow: boolean },
) {
  const { record, copyCount, spinDetail, isSelected, isFirst, isLast, isNarrow } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const copyDetail = copyCount > 1 && t('collection.copyCount', { count: copyCount });
  const areTagsStacked = isNarrow || isSelected !== undefined;
  return (
    <View style={styles.listItem}>
      <ListCardItem isFirst={isFirst} isLast={isLast}>
        <RecordTouchable {...props}>
          <RecordRow
            record={record}
            detail={joinDetails([spinDetail, copyDetail])}
            leading={isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
            trailing={
              <RecordTags
                record={record}
                style={areTagsStacked ? styles.stackedTags : styles.rowTags}
              />
            }
          />
        </RecordTouchable>
      </ListCardItem>
    </View>
  );
});

const MARK_SIZE = 24;
const COVER_INSET = 6;

const useStyles = createThemedStyles((colors) => ({
  tile: { paddingHorizontal: GRID_GAP / 2, paddingBottom: SPACING.md + 2 },
  cover: { marginBottom: COVER_INSET },
  tileTags: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 2,
    marginTop: SPACING.xs,
  },
  tileMark: { position: 'absolute', bottom: COVER_INSET, left: COVER_INSET },
  selectedOutline: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.cover,
    borderWidth: 3,
    borderColor: colors.accent,
  },
  copyBadge: {
    position: 'absolute',
    right: COVER_INSET,
    bottom: COVER_INSET,
    paddingHorizontal: COVER_INSET,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  listItem: { paddingHorizontal: GRID_GAP / 2 },
  rowTags: { flexDirection: 'row-reverse' },
  stackedTags: { flexDirection: 'column', alignItems: 'flex-end', gap: SPACING.xs },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  selectedMark: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
