import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';

import { useColors } from '@/lib/theme/use-colors';
import { useIsLargeText } from '@/lib/theme/use-is-large-text';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: { surfaceClass: 'bg-secondary px-5', color: 'secondaryForeground' },
  accent: { surfaceClass: 'bg-primary px-5', color: 'primaryForeground' },
  outline: { surfaceClass: 'border border-border bg-card px-5', color: 'secondary' },
  danger: { surfaceClass: 'bg-inauspicious-surface px-5', color: 'inauspicious' },
  plain: { surfaceClass: 'px-2', color: 'secondary' },
} as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDisabled = false,
  isBusy = false,
  className,
}: ButtonProps) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { surfaceClass, color } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      className={clsx(
        'min-w-12 flex-row items-center justify-center gap-2 rounded-control py-1.5',
        surfaceClass,
        isDisabled && 'opacity-50',
        className,
      )}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && !isLargeText && <Icon icon={icon} color={color} />
      )}
      <Text weight="semibold" color={color} align="center" className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
