import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '@/lib/theme/use-colors';

const RADIUS = 48;

/** The lit limb is on the right while the Moon waxes, as seen from India. */
function buildLitPath(elongationDegrees: number): string {
  const isWaxing = elongationDegrees < 180;
  const cosine = Math.cos((elongationDegrees * Math.PI) / 180);
  const isCrescent = cosine > 0;
  const terminatorRadius = (RADIUS * Math.abs(cosine)).toFixed(2);
  const limbSweep = isWaxing ? 1 : 0;
  const terminatorSweep = isWaxing === isCrescent ? 0 : 1;
  return `M0 ${-RADIUS}A${RADIUS} ${RADIUS} 0 0 ${limbSweep} 0 ${RADIUS}A${terminatorRadius} ${RADIUS} 0 0 ${terminatorSweep} 0 ${-RADIUS}`;
}

export function MoonPhase({
  elongationDegrees,
  size,
}: {
  elongationDegrees: number;
  size: number;
}) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      <Circle
        r={RADIUS}
        fill={colors.heroEnd}
        stroke={colors.primary}
        strokeOpacity={0.5}
        strokeWidth={1.5}
      />
      <Path d={buildLitPath(elongationDegrees)} fill={colors.moonLit} />
    </Svg>
  );
}
