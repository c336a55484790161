import type { RecapCardProps } from '@/ui/recaps/cards/CardParts';
import { MosaicCard } from '@/ui/recaps/cards/MosaicCard';
import { SleeveCard } from '@/ui/recaps/cards/SleeveCard';
import { SpotlightCard } from '@/ui/recaps/cards/SpotlightCard';

export const CARD_STYLES = ['spotlight', 'mosaic', 'sleeve'] as const;
export type CardStyle = (typeof CARD_STYLES)[number];

const CARD_COMPONENTS = { spotlight: SpotlightCard, mosaic: MosaicCard, sleeve: SleeveCard };

export function RecapCard({ cardStyle, ...props }: RecapCardProps & { cardStyle: CardStyle }) {
  const Card = CARD_COMPONENTS[cardStyle];
  return <Card {...props} />;
}
