import type { Photo } from '@/core/types';
import { AppText } from '@/ui/components/AppText';
import { Column } from '@/ui/components/Layout';
import { PhotoRow } from '@/ui/deals/PhotoRow';

interface EvidenceProps {
  title: string;
  text: string;
  photos?: readonly Photo[];
}

/** What someone said about a record, with their photos, as a part of a card. */
export function Evidence({ title, text, photos = [] }: EvidenceProps) {
  return (
    <Column gap="sm">
      <AppText role="heading" variant="bodyStrong">
        {title}
      </AppText>
      {!!text && <AppText>{text}</AppText>}
      <PhotoRow photos={photos} />
    </Column>
  );
}
