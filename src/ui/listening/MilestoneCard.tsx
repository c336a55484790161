import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type LocalDate, parseLocalDate } from '@/core/localDate';
import type { Milestone } from '@/core/milestones';
import { formatDate, formatNumber } from '@/i18n/format';
import { useAccount } from '@/providers/UserProvider';
import { Disc } from '@/ui/components/Disc';
import { Logo } from '@/ui/components/Logo';
import { StreakFlame } from '@/ui/listening/StreakFlame';
import { useDayRecord } from '@/ui/listening/useDayRecord';
import { CardCover } from '@/ui/recaps/CardCover';
import {
  CARD_PADDING,
  CARD_SIZE,
  CardText,
  createCardStyles,
  ShareCardFrame,
  useCardUnit,
} from '@/ui/recaps/ShareCardFrame';
import { LIGHT_COLORS } from '@/ui/tokens';

interface MilestoneCardProps {
  milestone: Milestone;
  /** The days of the streak, oldest first. */
  dates: readonly LocalDate[];
  width: number;
}

/** A year has too many days for a cover each, so its grid samples them evenly. */
const GRIDS: Record<Milestone, { columnCount: number; coverCount: number }> = {
  7: { columnCount: 3, coverCount: 7 },
  30: { columnCount: 5, coverCount: 30 },
  100: { columnCount: 10, coverCount: 100 },
  365: { columnCount: 10, coverCount: 100 },
};

/** A share card with the covers that were played during the streak. */
export function MilestoneCard(props: MilestoneCardProps) {
  const { t } = useTranslation();
  return (
    <ShareCardFrame
      width={props.width}
      scheme="light"
      backgroundColor={LIGHT_COLORS.accent}
      accessibilityLabel={t('listening.milestone.title', { dayCount: props.milestone })}
    >
      <CoverGrid {...props} />
      <Caption {...props} />
    </ShareCardFrame>
  );
}

function CoverGrid({ milestone, dates }: MilestoneCardProps) {
  const styles = useStyles();
  const unit = useCardUnit();
  const { columnCount, coverCount } = GRIDS[milestone];
  const size = CARD_SIZE.width / columnCount;
  const cells = Array.from({ length: coverCount }, (_, index) => {
    const date = dates[Math.floor((index * dates.length) / coverCount)];
    return date && <DayCover key={date} date={date} size={size} />;
  });
  if (milestone === 7) {
    cells.push(
      <Disc key="disc" size={size * unit * 0.84} />,
      <StreakFlame key="flame" size={size * unit * 0.6} isActive />,
    );
  }
  return Array.from({ length: cells.length / columnCount }, (_, rowIndex) => (
    <View key={rowIndex} style={[styles.gridRow, { height: size * unit }]}>
      {cells.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount).map((cell, index) => (
        <View key={index} style={styles.gridCell}>
          {cell}
        </View>
      ))}
    </View>
  ));
}

function DayCover({ date, size }: { date: LocalDate; size: number }) {
  const record = useDayRecord(date);
  return record && <CardCover source={record} size={size} radius={0} />;
}

function Caption({ milestone, dates }: MilestoneCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const unit = useCardUnit();
  const { handle } = useAccount();
  const [start = '', end = ''] = [dates[0], dates.at(-1)].map(
    (date) => date && formatDate(parseLocalDate(date)),
  );
  return (
    <View style={styles.caption}>
      <CardText size={15} font="bold">
        {t('listening.milestone.dateRange', { start, end })}
      </CardText>
      <View style={styles.headline}>
        <CardText size={milestone === 7 ? 132 : 92} font="display" style={styles.number}>
          {formatNumber(milestone)}
        </CardText>
        <CardText size={30} font="heading" numberOfLines={2} style={styles.unit}>
          {t('listening.milestone.cardUnit')}
        </CardText>
      </View>
      <View style={styles.footer}>
        <Logo size={22 * unit} />
        <CardText size={14}>@{handle}</CardText>
      </View>
    </View>
  );
}

const useStyles = createCardStyles((unit) => ({
  gridRow: { flexDirection: 'row', backgroundColor: LIGHT_COLORS.background },
  gridCell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  caption: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: CARD_PADDING * unit,
    paddingVertical: 20 * unit,
  },
  headline: { flexDirection: 'row', alignItems: 'center', gap: 12 * unit },
  number: { letterSpacing: -3 * unit },
  unit: { lineHeight: 32 * unit },
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
