import MonitorOff from 'lucide-react-native/icons/monitor-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePlaybackController } from '@/lib/playback/use-playback';
import { useIsLargeText } from '@/lib/theme/use-is-large-text';

export const FAILURES = {
  offline: { icon: MonitorOff, messageKey: 'tv.notBroadcasting' },
  error: { icon: WifiOff, messageKey: 'playback.noConnection' },
} as const;

export function VideoFailure({ status }: { status: keyof typeof FAILURES }) {
  const { t } = useTranslation();
  const controller = usePlaybackController();
  const isLargeText = useIsLargeText();
  const { icon, messageKey } = FAILURES[status];
  const message = t(messageKey);

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <ScrollView contentContainerClassName="grow items-center justify-center gap-2.5 px-4 py-2">
      {!isLargeText && <Icon icon={icon} size={36} color="heroMutedForeground" />}
      <Text
        role="alert"
        size={isLargeText ? 'cell' : 'body'}
        weight="semibold"
        color="videoForeground"
        align="center"
        className="self-stretch"
      >
        {message}
      </Text>
      <Button
        variant="accent"
        icon={RotateCw}
        label={t('common.retry')}
        onPress={() => controller.resume('tv')}
        className="max-w-full"
      />
    </ScrollView>
  );
}
