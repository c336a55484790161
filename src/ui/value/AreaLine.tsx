import { memo } from 'react';
import { Circle, Path } from 'react-native-svg';

import { useColors } from '@/ui/theme';
import type { PlottedPoint } from '@/ui/value/chartGeometry';

interface AreaLineProps {
  points: readonly PlottedPoint[];
  /** The y at which the tinted area ends. */
  baseline: number;
}

/** The SVG elements of a line with a tinted area under it and a dot on its last point. */
export const AreaLine = memo(function AreaLine({ points, baseline }: AreaLineProps) {
  const { accent } = useColors();
  const lastPoint = points.at(-1);
  if (!lastPoint) return null;
  const line = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  return (
    <>
      <Path d={`${line}V${baseline}H0z`} fill={accent} fillOpacity={0.16} />
      <Path d={line} fill="none" stroke={accent} strokeWidth={2.25} strokeLinejoin="round" />
      <Circle cx={lastPoint.x} cy={lastPoint.y} r={4} fill={accent} />
    </>
  );
});
