import Svg, { G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/lib/theme/use-colors';

import { LOGO_SHAPES } from './logo-shapes';

export function Logo({ size }: { size: number }) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={colors.heroStart} />
      <Path d={LOGO_SHAPES.sun} fill={colors.primary} />
      <G fill="none" strokeWidth={LOGO_SHAPES.strokeWidth} strokeLinecap="round">
        <Path d={LOGO_SHAPES.innerWave} stroke={colors.primary} />
        <Path
          d={LOGO_SHAPES.outerWave}
          stroke={colors.primary}
          opacity={LOGO_SHAPES.outerWaveOpacity}
        />
        <Path d={LOGO_SHAPES.horizon} stroke={colors.heroForeground} />
      </G>
    </Svg>
  );
}
