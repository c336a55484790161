import { useTranslation } from 'react-i18next';
import Svg, { Circle, Line } from 'react-native-svg';

import { AppText } from '@/ui/components/AppText';
import { Card } from '@/ui/components/Card';
import { Column } from '@/ui/components/Layout';
import { useColors } from '@/ui/theme';

const HEIGHT = 56;
const MIDDLE = HEIGHT / 2;
const FUTURE_DAY_X_OFFSETS = ['21%', '36%', '51%', '66%', '81%', '96%'];

/** Stands in for the chart until a second day exists: today's dot, and the days to come. */
export function FirstDayCard() {
  const { t } = useTranslation();
  const { accent, border, borderStrong, surface } = useColors();
  return (
    <Card>
      <Svg aria-hidden width="100%" height={HEIGHT}>
        <Line
          x1={18}
          x2="96%"
          y1={MIDDLE}
          y2={MIDDLE}
          stroke={border}
          strokeWidth={2}
          strokeDasharray="4 5"
        />
        {FUTURE_DAY_X_OFFSETS.map((x) => (
          <Circle key={x} cx={x} cy={MIDDLE} r={4} fill={surface} stroke={borderStrong} />
        ))}
        <Circle cx={18} cy={MIDDLE} r={18} fill={accent} fillOpacity={0.16} />
        <Circle cx={18} cy={MIDDLE} r={7} fill={accent} />
      </Svg>
      <Column gap="xs">
        <AppText role="heading" variant="heading">
          {t('value.chart.firstDayTitle')}
        </AppText>
        <AppText variant="detail" color="textMuted">
          {t('value.chart.firstDayMessage')}
        </AppText>
      </Column>
    </Card>
  );
}
