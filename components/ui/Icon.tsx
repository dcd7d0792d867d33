import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useDirection } from '@/lib/i18n/use-language';
import type { ColorToken } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/use-colors';

export const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

type IconProps = {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  isFilled?: boolean;
  /** Mirrors the icon in a right-to-left layout, as arrows need. */
  isDirectional?: boolean;
};

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'foreground',
  isFilled = false,
  isDirectional = false,
}: IconProps) {
  const colors = useColors();
  const isRightToLeft = useDirection() === 'rtl';
  return (
    <View aria-hidden style={isDirectional && isRightToLeft ? MIRRORED_STYLE : undefined}>
      <Glyph
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        strokeWidth={1.75}
      />
    </View>
  );
}

/** An icon on a tinted square, at the start of a list row. */
export function IconTile({ icon }: { icon: LucideIcon }) {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-xl bg-primary-surface">
      <Icon icon={icon} color="primaryText" />
    </View>
  );
}
