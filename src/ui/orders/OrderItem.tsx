import { joinDetails } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Cover, type CoverSource } from '@/ui/components/Cover';
import { Column, Row } from '@/ui/components/Layout';
import { GradeChips, type Grades } from '@/ui/market/GradeChips';
import { omitPhotos } from '@/ui/market/omitPhotos';

interface OrderItemProps {
  item: CoverSource & Grades;
  /** Follows the artist. */
  detail?: string;
}

const COVER_SIZE = 64;

/** The record of an order or a listing, with both grades. */
export function OrderItem({ item, detail }: OrderItemProps) {
  return (
    <Row gap="md">
      <Cover source={omitPhotos(item)} size={COVER_SIZE} />
      <Column isFlexible gap="xs">
        <Column>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {item.title}
          </AppText>
          <AppText variant="detail" color="textMuted">
            {joinDetails([item.artist, detail])}
          </AppText>
        </Column>
        <Row gap="xs" isWrapping>
          <GradeChips grades={item} />
        </Row>
      </Column>
    </Row>
  );
}
