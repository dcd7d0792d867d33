import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { FieldError, FieldLabel } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsLargeText } from '@/lib/theme/use-is-large-text';

type PickerFieldProps = {
  label: string;
  value: string | null;
  placeholder: string;
  icon: LucideIcon;
  error?: string;
  onPress: () => void;
};

/** Looks like a Field, and opens a picker instead of the keyboard. */
export function PickerField({ label, value, placeholder, icon, error, onPress }: PickerFieldProps) {
  const isLargeText = useIsLargeText();
  return (
    <View className="gap-1">
      <FieldLabel>{label}</FieldLabel>
      <Touchable
        label={`${label}, ${value ?? placeholder}`}
        onPress={onPress}
        className={clsx(
          'flex-row items-center gap-2 rounded-control border bg-card px-3.5 py-1',
          error ? 'border-inauspicious' : 'border-border',
        )}
      >
        <Text
          size={isLargeText ? 'small' : 'body'}
          weight={value === null ? 'regular' : 'semibold'}
          color={value === null ? 'mutedForeground' : 'foreground'}
          className="flex-1"
        >
          {value ?? placeholder}
        </Text>
        <Icon icon={icon} color="mutedForeground" />
      </Touchable>
      {error ? <FieldError>{error}</FieldError> : null}
    </View>
  );
}
