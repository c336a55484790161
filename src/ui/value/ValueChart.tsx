import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line } from 'react-native-svg';

import type { ValuePoint } from '@/core/valueHistory';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { AppText } from '@/ui/components/AppText';
import { Column, Row } from '@/ui/components/Layout';
import { useColors } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { AreaLine } from '@/ui/value/AreaLine';
import {
  CHART_INSET,
  countDays,
  findNearestPoint,
  getAmountDomain,
  getAmountTicks,
  getDateTicks,
  getY,
  plotPoints,
} from '@/ui/value/chartGeometry';
import { formatUtcDate } from '@/ui/value/format';

interface ValueChartProps {
  /** At least two, oldest first. */
  points: readonly ValuePoint[];
  selectedDate: string | undefined;
  /** Called with the point under the finger, and with null when it lifts. */
  onSelect: (point: ValuePoint | null) => void;
}

export const CHART_HEIGHT = 140;
const AXIS_LINE_HEIGHT = 16;
const MAX_DAY_LABEL_SPAN = 200;
const SCRUB_THRESHOLD = 8;

export function ValueChart({ points, selectedDate, onSelect }: ValueChartProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatRounded } = useMoneyFormat();
  const [width, setWidth] = useState(0);
  const { dataDomain, ticks, plottedPoints } = useMemo(() => {
    const domain = getAmountDomain(points);
    const amounts = getAmountTicks(domain);
    const axisDomain = { min: Math.min(...amounts), max: Math.max(...amounts) };
    return {
      dataDomain: domain,
      ticks: amounts.map((amount) => ({ amount, y: getY(amount, axisDomain, CHART_HEIGHT) })),
      plottedPoints: plotPoints(points, axisDomain, { width, height: CHART_HEIGHT }),
    };
  }, [points, width]);
  const scrubGesture = useMemo(() => {
    const selectPoint = ({ x }: { x: number }) => onSelect(findNearestPoint(plottedPoints, x));
    // A vertical drag fails the gesture, so that the screen scrolls.
    return Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-SCRUB_THRESHOLD, SCRUB_THRESHOLD])
      .failOffsetY([-SCRUB_THRESHOLD, SCRUB_THRESHOLD])
      .onBegin(selectPoint)
      .onUpdate(selectPoint)
      .onFinalize(() => onSelect(null));
  }, [onSelect, plottedPoints]);

  const [firstPoint, lastPoint] = [points[0], points.at(-1)];
  if (!firstPoint || !lastPoint) return null;
  const selectedPoint = plottedPoints.find(({ date }) => date === selectedDate);
  const description = t('value.chart.description', {
    firstAmount: formatRounded(firstPoint.amount),
    firstDate: formatUtcDate(firstPoint.date),
    lastAmount: formatRounded(lastPoint.amount),
    low: formatRounded(dataDomain.min),
    high: formatRounded(dataDomain.max),
  });

  return (
    <Row accessible role="img" aria-label={description} style={styles.chart}>
      <AmountAxis amounts={ticks.map(({ amount }) => amount)} />
      <Column isFlexible gap="xs">
        <GestureDetector gesture={scrubGesture} touchAction="pan-y">
          <View
            collapsable={false}
            style={styles.plot}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          >
            {width > 0 && (
              <Svg width={width} height={CHART_HEIGHT}>
                {ticks.map(({ amount, y }) => (
                  <Line key={amount} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
                ))}
                <AreaLine points={plottedPoints} baseline={ticks[0]?.y ?? CHART_HEIGHT} />
                {selectedPoint && <Cursor {...selectedPoint} />}
              </Svg>
            )}
          </View>
        </GestureDetector>
        <DateAxis firstDate={firstPoint.date} lastDate={lastPoint.date} width={width} />
      </Column>
    </Row>
  );
}

function AxisLabel({ children }: { children: string }) {
  return (
    <AppText
      variant="caption"
      color="textMuted"
      maxFontSizeMultiplier={1.1}
      style={styles.axisLabel}
    >
      {children}
    </AppText>
  );
}

function AmountAxis({ amounts }: { amounts: readonly number[] }) {
  const { formatRounded } = useMoneyFormat();
  return (
    <View style={styles.amountAxis}>
      {amounts.map((amount) => (
        <AxisLabel key={amount}>{formatRounded(amount)}</AxisLabel>
      ))}
    </View>
  );
}

function Cursor({ x, y }: { x: number; y: number }) {
  const { text, surface } = useColors();
  return (
    <>
      <Line x1={x} x2={x} y1={0} y2={CHART_HEIGHT} stroke={text} strokeDasharray="2 3" />
      <Circle cx={x} cy={y} r={5} fill={text} stroke={surface} strokeWidth={2} />
    </>
  );
}

interface DateAxisProps {
  firstDate: string;
  lastDate: string;
  width: number;
}

function DateAxis({ firstDate, lastDate, width }: DateAxisProps) {
  const { t } = useTranslation();
  const options: Intl.DateTimeFormatOptions =
    countDays(firstDate, lastDate) > MAX_DAY_LABEL_SPAN
      ? { month: 'short', year: 'numeric' }
      : { month: 'short', day: 'numeric' };
  return (
    <Row gap="xs" style={styles.dateAxis}>
      {getDateTicks(firstDate, lastDate, width).map((date) => (
        <AxisLabel key={date}>
          {date === lastDate ? t('value.chart.today') : formatUtcDate(date, options)}
        </AxisLabel>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT },
  chart: { alignItems: 'flex-start', marginTop: SPACING.xs },
  axisLabel: { fontSize: 12, lineHeight: AXIS_LINE_HEIGHT },
  // Centres the first and last labels on their grid lines.
  amountAxis: {
    height: CHART_HEIGHT - 2 * CHART_INSET + AXIS_LINE_HEIGHT,
    marginTop: CHART_INSET - AXIS_LINE_HEIGHT / 2,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  dateAxis: { justifyContent: 'space-between' },
});
