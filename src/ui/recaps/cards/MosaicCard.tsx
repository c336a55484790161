import { View } from 'react-native';

import type { RankedRecord } from '@/core/recap';
import { Disc } from '@/ui/components/Disc';
import { CardCover } from '@/ui/recaps/CardCover';
import { CardFooter, type RecapCardProps } from '@/ui/recaps/cards/CardParts';
import { getMosaicLayout } from '@/ui/recaps/cards/coverLayouts';
import { CoverTiles } from '@/ui/recaps/cards/CoverTiles';
import { SingleRecord, SpinMultiplier } from '@/ui/recaps/cards/RecordList';
import { SpinSummary } from '@/ui/recaps/cards/SpinSummary';
import { formatHeadline, formatRecapLabel, LISTED_RECORD_COUNT } from '@/ui/recaps/recapText';
import {
  CARD_PADDING,
  CardText,
  createCardStyles,
  ShareCardFrame,
  useCardUnit,
} from '@/ui/recaps/ShareCardFrame';
import { LIGHT_COLORS } from '@/ui/tokens';

/** A grid of covers from edge to edge, above the ranking on orange. */
export function MosaicCard({ recap, handleText, width }: RecapCardProps) {
  const { topRecords } = recap;
  return (
    <ShareCardFrame
      width={width}
      scheme="light"
      backgroundColor={LIGHT_COLORS.accent}
      accessibilityLabel={formatRecapLabel(recap)}
    >
      <CoverTiles
        layout={getMosaicLayout(topRecords.length)}
        renderTile={(index, size) =>
          topRecords[index] ? (
            <CardCover source={topRecords[index].item} size={size} radius={0} />
          ) : (
            <DiscTile size={size} variant={topRecords[index % topRecords.length]?.item.variant} />
          )
        }
      />
      <MosaicContent recap={recap} handleText={handleText} />
    </ShareCardFrame>
  );
}

function DiscTile({ size, variant }: { size: number; variant?: string }) {
  const styles = useStyles();
  const tileSize = size * useCardUnit();
  return (
    <View style={[styles.discTile, { width: tileSize, height: tileSize }]}>
      <Disc size={tileSize * 0.88} variant={variant} />
    </View>
  );
}

function MosaicContent({ recap, handleText }: Omit<RecapCardProps, 'width'>) {
  const styles = useStyles();
  const { period, topRecords } = recap;
  return (
    <View style={styles.content}>
      <CardText font="bold" size={14}>
        {formatHeadline(period)}
      </CardText>
      <View style={styles.summary}>
        <SpinSummary recap={recap} size={68} />
      </View>
      <Ranking entries={topRecords.slice(0, LISTED_RECORD_COUNT)} />
      <CardFooter note={handleText} />
    </View>
  );
}

function Ranking({ entries }: { entries: readonly RankedRecord[] }) {
  const styles = useStyles();
  if (entries.length === 1 && entries[0]) {
    return (
      <View style={[styles.ranking, styles.ruled]}>
        <SingleRecord entry={entries[0]} />
      </View>
    );
  }
  return (
    <View style={styles.ranking}>
      {entries.map(({ item: record, spinCount }, index) => (
        <View key={record.id} style={[styles.row, styles.ruled]}>
          <CardText font="heading" size={15} style={styles.rank}>
            {index + 1}
          </CardText>
          <CardText font="bold" size={14} style={styles.names}>
            {record.title}
            <CardText size={14}> · {record.artist}</CardText>
          </CardText>
          <SpinMultiplier count={spinCount} size={14} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createCardStyles((unit) => ({
  discTile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: LIGHT_COLORS.background,
  },
  content: { flex: 1, padding: CARD_PADDING * unit, paddingTop: 18 * unit },
  summary: { height: 86 * unit, justifyContent: 'center' },
  ranking: { flex: 1, marginBottom: 10 * unit },
  ruled: { borderTopWidth: unit, borderTopColor: LIGHT_COLORS.onAccent },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 * unit },
  rank: { width: 13 * unit },
  names: { flex: 1 },
}));
