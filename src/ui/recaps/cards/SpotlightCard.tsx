import { View } from 'react-native';

import { getArtworkPalette } from '@/ui/artworkPalettes';
import { CardCover } from '@/ui/recaps/CardCover';
import {
  CardFooter,
  CardHeader,
  type RecapCardProps,
  useStreakNote,
} from '@/ui/recaps/cards/CardParts';
import { CoverBackdrop } from '@/ui/recaps/cards/CoverBackdrop';
import { getSpotlightLayout } from '@/ui/recaps/cards/coverLayouts';
import { CoverTiles } from '@/ui/recaps/cards/CoverTiles';
import { RecordList } from '@/ui/recaps/cards/RecordList';
import { SpinSummary } from '@/ui/recaps/cards/SpinSummary';
import { formatRecapLabel } from '@/ui/recaps/recapText';
import { CARD_PADDING, createCardStyles, ShareCardFrame } from '@/ui/recaps/ShareCardFrame';

/** The top covers and the ranking, on the blurred cover of the most-played record. */
export function SpotlightCard({ recap, handleText, width }: RecapCardProps) {
  const topRecord = recap.topRecords[0]?.item;
  if (!topRecord) return null;
  return (
    <ShareCardFrame
      width={width}
      scheme="dark"
      backgroundColor={getArtworkPalette(topRecord.artist + topRecord.title).background}
      accessibilityLabel={formatRecapLabel(recap)}
    >
      <CoverBackdrop source={topRecord} />
      <SpotlightContent recap={recap} handleText={handleText} />
    </ShareCardFrame>
  );
}

function SpotlightContent({ recap, handleText }: Omit<RecapCardProps, 'width'>) {
  const styles = useStyles();
  const { topRecords } = recap;
  return (
    <View style={styles.content}>
      <CardHeader recap={recap} handleText={handleText} />
      <View style={styles.summary}>
        <SpinSummary recap={recap} size={84} hasGenreTag />
      </View>
      <CoverTiles
        layout={getSpotlightLayout(topRecords.length)}
        renderTile={(index, size) =>
          topRecords[index] && (
            <View style={styles.cover}>
              <CardCover source={topRecords[index].item} size={size} />
            </View>
          )
        }
      />
      <RecordList entries={topRecords} />
      <CardFooter note={useStreakNote(recap)} />
    </View>
  );
}

const useStyles = createCardStyles((unit) => ({
  content: { flex: 1, padding: CARD_PADDING * unit },
  summary: { height: 110 * unit, justifyContent: 'center' },
  cover: { borderRadius: 3 * unit, boxShadow: `0 ${4 * unit}px ${16 * unit}px #00000059` },
}));
