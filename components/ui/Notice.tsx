import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsLargeText } from '@/lib/theme/use-is-large-text';

import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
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
  /** Shows a close button. */
  onClose?: () => void;
};

/** An inline message about the content around it. */
export function Notice({ icon, message, tone = 'info', action, onClose }: NoticeProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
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
      <View
        className={clsx(
          'shrink grow flex-row items-center gap-3 py-2.5',
          onClose || isLargeText ? 'basis-full' : 'basis-48',
        )}
      >
        {!isLargeText && <Icon icon={icon} color={iconColor} />}
        <Text size="small" className="flex-1">
          {message}
        </Text>
        {onClose && (
          <View className="-me-3 -ms-3">
            <IconButton icon={X} variant="plain" label={t('common.close')} onPress={onClose} />
          </View>
        )}
      </View>
      {action && <Button variant="plain" {...action} className="max-w-full" />}
    </View>
  );
}
