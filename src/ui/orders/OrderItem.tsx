import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Cover, type CoverSource } from '@/ui/components/Cover';
import { GradeChip } from '@/ui/components/GradeChip';
import { Column, Row } from '@/ui/components/Layout';

interface OrderItemProps {
  item: CoverSource & { media_grade: string | null; sleeve_grade: string | null };
  /** Follows the artist. */
  detail?: string;
}

const COVER_SIZE = 64;

/** The record of an order or a listing, with both grades. */
export function OrderItem({ item, detail }: OrderItemProps) {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Cover source={item} size={COVER_SIZE} />
      <Column isFlexible gap="xs">
        <Column>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {item.title}
          </AppText>
          <AppText variant="detail" color="textMuted" numberOfLines={2}>
            {joinDetails([item.artist, detail])}
          </AppText>
        </Column>
        <Row gap="xs" isWrapping>
          <GradeChip label={`${t('common.grade.media')} ${item.media_grade}`} />
          <GradeChip label={`${t('common.grade.sleeve')} ${item.sleeve_grade}`} />
        </Row>
      </Column>
    </Row>
  );
}
