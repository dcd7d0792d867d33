import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Rangoli } from '@/components/artwork/Rangoli';
import { useIsLargeText } from '@/lib/theme/use-is-large-text';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

type EmptyStateProps = {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: { label: string; icon?: LucideIcon; onPress: () => void };
};

/** An empty or error state: artwork, one sentence and one action. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  // At a large text size the artwork would push the action off the screen.
  const isLargeText = useIsLargeText();
  return (
    <View className="grow items-center justify-center gap-2 px-1 py-6">
      {!isLargeText && (
        <View className="mb-2 items-center justify-center">
          <Rangoli size={152} opacity={0.7} />
          <View className="absolute">
            <Icon icon={icon} size={28} color="primaryText" />
          </View>
        </View>
      )}
      <Text role="heading" size="title" weight="semibold" align="center" className="self-stretch">
        {title}
      </Text>
      {message ? (
        <Text
          size={isLargeText ? 'small' : 'body'}
          color="mutedForeground"
          align="center"
          className="self-stretch"
        >
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} className="mt-3 max-w-full" />}
    </View>
  );
}
