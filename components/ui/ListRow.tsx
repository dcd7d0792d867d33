import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/lib/theme/use-is-large-text';

import { Icon, IconTile } from './Icon';
import { SwitchIndicator } from './SwitchIndicator';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASS = 'min-h-[60px] flex-1 flex-row items-center gap-3 px-3.5 py-2';

type RowContentProps = {
  title: string;
  subtitle?: string;
  /** Drawn on a tinted tile, unless `leading` is given or large text needs the width. */
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
};

function RowContent({ title, subtitle, icon, leading, trailing }: RowContentProps) {
  const isLargeText = useIsLargeText();
  return (
    <>
      {leading ?? (icon && !isLargeText && <IconTile icon={icon} />)}
      <View className="flex-1">
        {/* Twice the body size would break long Malayalam and Tamil words. */}
        <Text size={isLargeText ? 'small' : 'body'} weight="semibold">
          {title}
        </Text>
        {subtitle ? (
          <Text size="small" color="mutedForeground">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
}

function getRowLabel({ title, subtitle }: RowContentProps): string {
  return subtitle ? `${title}, ${subtitle}` : title;
}

type ListRowProps = RowContentProps & {
  /** Makes the row a button, with a chevron unless `trailing` or `action` is given. */
  onPress?: () => void;
  /** Replaces the announced title and subtitle. */
  label?: string;
  /** A second control, beside the row's own touch target. */
  action?: ReactNode;
};

export function ListRow({ onPress, label, action, ...content }: ListRowProps) {
  const chevron = action ? null : (
    <Icon icon={ChevronRight} color="mutedForeground" isDirectional />
  );
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Touchable label={label ?? getRowLabel(content)} onPress={onPress} className={ROW_CLASS}>
          <RowContent {...content} trailing={content.trailing ?? chevron} />
        </Touchable>
      ) : (
        <View accessible className={ROW_CLASS}>
          <RowContent {...content} />
        </View>
      )}
      {action ? <View className="-ms-3 pe-1">{action}</View> : null}
    </View>
  );
}

type OptionRowProps = Omit<RowContentProps, 'trailing'> & {
  isSelected: boolean;
  onPress: () => void;
};

/** One choice of several. */
export function OptionRow({ isSelected, onPress, ...content }: OptionRowProps) {
  return (
    <View className="flex-row">
      <Touchable
        role="radio"
        aria-checked={isSelected}
        label={getRowLabel(content)}
        onPress={onPress}
        className={ROW_CLASS}
      >
        <RowContent
          {...content}
          trailing={isSelected && <Icon icon={CircleCheck} size={24} color="secondary" />}
        />
      </Touchable>
    </View>
  );
}

type SwitchRowProps = Omit<RowContentProps, 'trailing'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
  /** Replaces the announced title and subtitle. */
  label?: string;
};

/** The whole row is the switch's touch target. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled = false,
  label,
  ...content
}: SwitchRowProps) {
  return (
    <View className="flex-row">
      <Touchable
        role="switch"
        aria-checked={isOn}
        disabled={isDisabled}
        label={label ?? getRowLabel(content)}
        onPress={() => onChange(!isOn)}
        className={ROW_CLASS}
      >
        <RowContent
          {...content}
          trailing={<SwitchIndicator isOn={isOn} isDisabled={isDisabled} />}
        />
      </Touchable>
    </View>
  );
}
