import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Recap } from '@/core/recap';
import { Logo } from '@/ui/components/Logo';
import { formatHeadline, formatPeriod } from '@/ui/recaps/recapText';
import { CardText, createCardStyles, useCardUnit } from '@/ui/recaps/ShareCardFrame';

export interface RecapCardProps {
  /** Has at least one top record. */
  recap: Recap;
  /** With its "@", or empty. */
  handleText: string;
  /** In points. */
  width: number;
}

export function CardHeader({ recap: { period }, handleText }: Omit<RecapCardProps, 'width'>) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <CardText size={14} font="bold">
        {period.kind === 'year' ? formatHeadline(period) : formatPeriod(period)}
      </CardText>
      <CardText size={13} style={styles.shrinking}>
        {handleText}
      </CardText>
    </View>
  );
}

export function CardFooter({ note }: { note: string }) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Logo size={20 * useCardUnit()} />
      <CardText size={13} style={styles.shrinking}>
        {note}
      </CardText>
    </View>
  );
}

/** Returns the footer's note about the streak, which is empty for a single day. */
export function useStreakNote({ longestStreakDays: count }: Recap): string {
  const { t } = useTranslation();
  return count > 1 ? t('recaps.card.streak', { count }) : '';
}

const useStyles = createCardStyles((unit) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12 * unit,
  },
  shrinking: { flexShrink: 1 },
}));
