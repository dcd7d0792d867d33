import { clsx } from 'clsx';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-control border border-border bg-card"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            onPress={() => onChange(option.value)}
            className="max-w-full grow p-1"
          >
            <View
              className={clsx(
                'grow justify-center rounded-[10px] px-1',
                isSelected && 'bg-secondary',
              )}
            >
              <Text
                size="small"
                align="center"
                weight={isSelected ? 'semibold' : 'regular'}
                color={isSelected ? 'secondaryForeground' : 'foreground'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
