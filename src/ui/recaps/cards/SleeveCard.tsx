import { View } from 'react-native';

import type { RankedRecord } from '@/core/recap';
import { joinDetails } from '@/i18n/format';
import { SleeveWithDisc } from '@/ui/components/Disc';
import { formatSpinCount } from '@/ui/listening/formatSpinCount';
import { CardCover } from '@/ui/recaps/CardCover';
import {
  CardFooter,
  CardHeader,
  type RecapCardProps,
  useStreakNote,
} from '@/ui/recaps/cards/CardParts';
import { RecordList } from '@/ui/recaps/cards/RecordList';
import { SpinSummary } from '@/ui/recaps/cards/SpinSummary';
import { formatRecapLabel, LISTED_RECORD_COUNT } from '@/ui/recaps/recapText';
import {
  CARD_PADDING,
  CARD_SIZE,
  CardText,
  createCardStyles,
  ShareCardFrame,
  useCardUnit,
} from '@/ui/recaps/ShareCardFrame';
import { LIGHT_COLORS } from '@/ui/tokens';

const SLEEVE_SIZE = 213;
const COLUMN_GAP = 8;
/** With more records than this, the first has a caption under its sleeve instead of a column. */
const MAX_COLUMN_COUNT = 4;

/** The most-played record sliding out of its sleeve, on paper. */
export function SleeveCard({ recap, handleText, width }: RecapCardProps) {
  return (
    <ShareCardFrame
      width={width}
      scheme="light"
      backgroundColor={LIGHT_COLORS.background}
      accessibilityLabel={formatRecapLabel(recap)}
    >
      <SleeveContent recap={recap} handleText={handleText} />
    </ShareCardFrame>
  );
}

function SleeveContent({ recap, handleText }: Omit<RecapCardProps, 'width'>) {
  const styles = useStyles();
  const entries = recap.topRecords.slice(0, LISTED_RECORD_COUNT);
  return (
    <View style={styles.content}>
      <CardHeader recap={recap} handleText={handleText} />
      {entries[0] && (
        <TopSleeve entry={entries[0]} hasCaption={entries.length > MAX_COLUMN_COUNT} />
      )}
      <SpinSummary recap={recap} size={entries.length === 1 ? 96 : 72} hasGenreTag />
      {entries.length <= 2 ? (
        <View style={[styles.list, entries.length === 1 && styles.shortList]}>
          <RecordList entries={entries} />
        </View>
      ) : (
        <RecordColumns entries={entries.slice(-MAX_COLUMN_COUNT)} />
      )}
      <CardFooter note={useStreakNote(recap)} />
    </View>
  );
}

function TopSleeve({ entry, hasCaption }: { entry: RankedRecord; hasCaption: boolean }) {
  const styles = useStyles();
  const { item: record, spinCount } = entry;
  return (
    <View style={styles.topSleeve}>
      <SleeveWithDisc size={SLEEVE_SIZE * useCardUnit()} variant={record.variant}>
        <View style={styles.sleeve}>
          <CardCover source={record} size={SLEEVE_SIZE} />
        </View>
      </SleeveWithDisc>
      {hasCaption && (
        <View>
          <CardText font="heading" size={18}>
            {record.title}
          </CardText>
          <CardText size={13}>{joinDetails([formatSpinCount(spinCount), record.artist])}</CardText>
        </View>
      )}
    </View>
  );
}

function RecordColumns({ entries }: { entries: readonly RankedRecord[] }) {
  const styles = useStyles();
  const columnCount = entries.length;
  const size = (CARD_SIZE.width - 2 * CARD_PADDING - (columnCount - 1) * COLUMN_GAP) / columnCount;
  const textSize = columnCount < MAX_COLUMN_COUNT ? 12.5 : 11;
  return (
    <View style={styles.columns}>
      {entries.map(({ item: record, spinCount }) => (
        <View key={record.id} style={styles.column}>
          <CardCover source={record} size={size} />
          <CardText size={textSize} style={styles.columnCount}>
            {formatSpinCount(spinCount)}
          </CardText>
          <CardText font="bold" size={textSize} numberOfLines={2}>
            {record.title}
          </CardText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createCardStyles((unit) => ({
  content: { flex: 1, justifyContent: 'space-between', padding: CARD_PADDING * unit },
  topSleeve: { gap: 14 * unit, marginTop: 12 * unit },
  sleeve: {
    alignSelf: 'flex-start',
    borderRadius: 3 * unit,
    boxShadow: `0 ${8 * unit}px ${18 * unit}px #00000040`,
  },
  list: { height: 140 * unit, borderTopWidth: unit, borderTopColor: LIGHT_COLORS.text },
  shortList: { height: 104 * unit },
  columns: { flexDirection: 'row', gap: COLUMN_GAP * unit, marginBottom: 6 * unit },
  column: { flex: 1 },
  columnCount: { marginTop: 6 * unit },
}));
