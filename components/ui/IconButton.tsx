import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorToken } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/use-colors';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  outline: { background: 'card', foreground: 'foreground' },
  plain: { background: null, foreground: 'mutedForeground' },
  accent: { background: 'primary', foreground: 'primaryForeground' },
  hero: { background: 'heroOverlay', foreground: 'heroForeground' },
  video: { background: 'scrim', foreground: 'videoForeground' },
} as const;

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
  isFilled?: boolean;
  isDirectional?: boolean;
  isDisabled?: boolean;
  /** Makes the button a switch in this state. */
  isChecked?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outline',
  color,
  isFilled,
  isDirectional,
  isDisabled = false,
  isChecked,
}: IconButtonProps) {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-checked={isChecked}
      disabled={isDisabled}
      className={clsx('h-12 w-12 items-center justify-center', isDisabled && 'opacity-40')}
    >
      <View
        className={clsx(
          'h-11 w-11 items-center justify-center rounded-full',
          variant === 'outline' && 'border border-border',
        )}
        style={background && { backgroundColor: colors[background] }}
      >
        <Icon
          icon={icon}
          color={color ?? foreground}
          isFilled={isFilled}
          isDirectional={isDirectional}
        />
      </View>
    </Touchable>
  );
}
