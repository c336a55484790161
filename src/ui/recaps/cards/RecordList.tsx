import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RankedRecord } from '@/core/recap';
import { CardCover } from '@/ui/recaps/CardCover';
import { LISTED_RECORD_COUNT } from '@/ui/recaps/recapText';
import { CardText, createCardStyles } from '@/ui/recaps/ShareCardFrame';

/** The title and artist of a card's only record, set large. */
export function SingleRecord({ entry }: { entry: RankedRecord }) {
  return (
    <View style={useStyles().single}>
      <CardText font="heading" size={entry.item.title.length > 24 ? 20 : 26} numberOfLines={2}>
        {entry.item.title}
      </CardText>
      <CardText size={16}>{entry.item.artist}</CardText>
    </View>
  );
}

export function SpinMultiplier({ count, size }: { count: number; size: number }) {
  const { t } = useTranslation();
  return (
    <CardText font="bold" size={size} style={useStyles().fixed}>
      {t('recaps.card.multiplier', { count })}
    </CardText>
  );
}

function getRowSizes(rowCount: number): { coverSize: number; titleSize: number } {
  if (rowCount <= 3) return { coverSize: 48, titleSize: 16 };
  return { coverSize: rowCount === 4 ? 35 : 33, titleSize: 14 };
}

/** The most-played records with their covers. It fills the height that the card has left. */
export function RecordList({ entries }: { entries: readonly RankedRecord[] }) {
  const styles = useStyles();
  const rows = entries.slice(0, LISTED_RECORD_COUNT);
  const { coverSize, titleSize } = getRowSizes(rows.length);
  if (rows.length === 1 && rows[0]) return <SingleRecord entry={rows[0]} />;
  return (
    <View style={styles.list}>
      {rows.map(({ item: record, spinCount }, index) => (
        <View key={record.id} style={styles.row}>
          <CardText font="heading" size={titleSize + 1} style={styles.rank}>
            {index + 1}
          </CardText>
          <CardCover source={record} size={coverSize} />
          <View style={styles.names}>
            <CardText font="bold" size={titleSize}>
              {record.title}
            </CardText>
            <CardText size={titleSize - 2}>{record.artist}</CardText>
          </View>
          <SpinMultiplier count={spinCount} size={titleSize - 1} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createCardStyles((unit) => ({
  single: { flex: 1, justifyContent: 'center' },
  list: { flex: 1, justifyContent: 'space-evenly', paddingVertical: 8 * unit },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 * unit },
  rank: { width: 13 * unit },
  names: { flex: 1 },
  fixed: { flexShrink: 0 },
}));
