import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CollectionRecord } from '@/core/types';
import { useRecordValue } from '@/hooks/useCollection';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { joinDetails } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Cover, type CoverSource } from '@/ui/components/Cover';
import { GradeChip } from '@/ui/components/GradeChip';
import { Column, Row } from '@/ui/components/Layout';
import { PriceTag } from '@/ui/components/PriceTag';
import { Touchable } from '@/ui/components/Touchable';
import { SPACING } from '@/ui/tokens';

interface RecordRowProps {
  record: CoverSource & { year?: number | null };
  /** Defaults to the artist and year. */
  subtitle?: string;
  /** A third line. */
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
}

const COVER_SIZE = 56;

/** A cover with its title, as a row of a ListCard. */
export function RecordRow({
  record,
  subtitle = joinDetails([record.artist, record.year]),
  detail,
  leading,
  trailing,
  onPress,
  onLongPress,
}: RecordRowProps) {
  const isNarrow = useIsNarrow();
  const content = (
    <Row gap="md" style={styles.row}>
      {leading}
      <Cover source={record} size={COVER_SIZE} />
      <Column isFlexible>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {record.title}
        </AppText>
        <AppText variant="detail" color="textMuted" numberOfLines={isNarrow ? 2 : 1}>
          {subtitle}
        </AppText>
        {!!detail && (
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            {detail}
          </AppText>
        )}
      </Column>
      {trailing}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable onPress={() => onPress()} onLongPress={onLongPress}>
      {content}
    </Touchable>
  );
}

/** The media grade and live value of an owned record, for a row's `trailing`. */
export function GradeAndValue({ record }: { record: CollectionRecord }) {
  const value = useRecordValue(record);
  const isNarrow = useIsNarrow();
  return (
    <Row style={isNarrow && styles.stacked}>
      {record.media_grade && <GradeChip label={record.media_grade} />}
      <PriceTag value={value} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm + 2 },
  stacked: { flexDirection: 'column-reverse', alignItems: 'flex-end', gap: SPACING.xs },
});
