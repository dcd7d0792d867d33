import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { MIRRORED_STYLE } from '@/components/ui/Icon';
import { useDirection } from '@/lib/i18n/use-language';
import type { PanchangDay } from '@/lib/panchang';
import { useColors } from '@/lib/theme/use-colors';

import { useClockFraction } from './use-clock-fraction';

const WIDTH = 300;
const HEIGHT = 66;
const HORIZON_Y = 64;
const MARGIN_X = 18;
const ARC_HEIGHT = 50;

/** The point at `fraction` of the way along the parabola. */
function getArcPoint(fraction: number): { x: number; y: number } {
  return {
    x: MARGIN_X + (WIDTH - 2 * MARGIN_X) * fraction,
    y: HORIZON_Y - 4 * ARC_HEIGHT * fraction * (1 - fraction),
  };
}

/** The parabola from its start to `fraction`, as a quadratic Bézier curve. */
function buildArcPath(fraction: number): string {
  const end = getArcPoint(fraction);
  const controlX = (MARGIN_X + end.x) / 2;
  const controlY = HORIZON_Y - 2 * ARC_HEIGHT * fraction;
  return `M${MARGIN_X} ${HORIZON_Y}Q${controlX} ${controlY} ${end.x} ${end.y}`;
}

/** The Sun's path, with its current position while it is up. */
export function SunArc({ day }: { day: PanchangDay }) {
  const colors = useColors();
  const isRightToLeft = useDirection() === 'rtl';
  const fraction = useClockFraction(day.sunrise, day.sunset);
  const sun = fraction === null ? null : getArcPoint(fraction);

  return (
    <View aria-hidden style={[{ aspectRatio: WIDTH / HEIGHT }, isRightToLeft && MIRRORED_STYLE]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path
          d={buildArcPath(1)}
          fill={colors.primarySurface}
          fillOpacity={0.6}
          stroke={colors.primary}
          strokeOpacity={0.5}
          strokeWidth={1.5}
          strokeDasharray="3 5"
        />
        <Path d={`M0 ${HORIZON_Y}H${WIDTH}`} stroke={colors.border} />
        {fraction !== null && (
          <Path
            d={buildArcPath(fraction)}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        )}
        {sun && <Circle cx={sun.x} cy={sun.y} r={8} fill={colors.primary} />}
      </Svg>
    </View>
  );
}
