import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  info: { surfaceClass: 'bg-primary-surface', iconColor: 'primaryText' },
  error: { surfaceClass: 'bg-inauspicious-surface', iconColor: 'inauspicious' },
} as const;

type NoticeProps = {
  icon: LucideIcon;
  message: string;
  tone?: keyof typeof TONES;
  action?: { label: string; onPress: () => void };
};

/** An inline message about the content around it. */
export function Notice({ icon, message, tone = 'info', action }: NoticeProps) {
  const { surfaceClass, iconColor } = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      className={clsx(
        'flex-row flex-wrap items-center justify-end gap-x-2 rounded-card px-3.5',
        surfaceClass,
      )}
    >
      <View className="shrink grow basis-48 flex-row items-center gap-3 py-2.5">
        <Icon icon={icon} color={iconColor} />
        <Text size="small" className="flex-1">
          {message}
        </Text>
      </View>
      {action && <Button variant="plain" {...action} className="max-w-full" />}
    </View>
  );
}
