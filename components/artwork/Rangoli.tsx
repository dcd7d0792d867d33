import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/lib/theme/use-colors';

const PETAL_COUNT = 16;
const PETAL_ANGLE = (2 * Math.PI) / PETAL_COUNT;

function formatPoint(radius: number, angle: number): string {
  return `${(radius * Math.cos(angle)).toFixed(1)} ${(radius * Math.sin(angle)).toFixed(1)}`;
}

function buildCirclePath(radius: number, center = '0 0'): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${center}m${-radius} 0${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

function buildPetalPath(innerRadius: number, outerRadius: number, angle: number): string {
  const base = formatPoint(innerRadius, angle);
  const middleRadius = (innerRadius + outerRadius) / 2;
  const bulge = PETAL_ANGLE * 0.75;
  return `M${base}Q${formatPoint(middleRadius, angle - bulge)} ${formatPoint(outerRadius, angle)}Q${formatPoint(middleRadius, angle + bulge)} ${base}`;
}

function buildSectorPath(index: number): string {
  const angle = index * PETAL_ANGLE;
  const offsetAngle = angle + PETAL_ANGLE / 2;
  return (
    buildPetalPath(36, 60, offsetAngle) +
    buildPetalPath(60, 98, angle) +
    buildCirclePath(1.5, formatPoint(91, offsetAngle))
  );
}

const RANGOLI_PATH = [
  ...[36, 60, 98].map((radius) => buildCirclePath(radius)),
  ...Array.from({ length: PETAL_COUNT }, (_, index) => buildSectorPath(index)),
].join('');

export function Rangoli({ size, opacity }: { size: number; opacity: number }) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="-100 -100 200 200">
      <Path d={RANGOLI_PATH} fill="none" stroke={colors.primary} strokeOpacity={opacity} />
    </Svg>
  );
}
