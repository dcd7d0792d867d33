import { type ErrorBoundaryProps, router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

type FailureScreenProps = {
  icon: LucideIcon;
  title: string;
  message: string;
  onLeave?: () => void;
};

function FailureScreen({ onLeave, ...content }: FailureScreenProps) {
  const { t } = useTranslation();

  function openPanchang(): void {
    router.replace('/');
    onLeave?.();
  }

  return (
    <Screen header={null}>
      <EmptyState
        {...content}
        action={{ icon: House, label: t('errors.goHome'), onPress: openPanchang }}
      />
    </Screen>
  );
}

/** The router's error boundary. `retry` remounts the navigator that failed. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <FailureScreen
      icon={TriangleAlert}
      title={t('errors.crashTitle')}
      message={t('errors.crashMessage')}
      onLeave={() => void retry()}
    />
  );
}

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <FailureScreen
      icon={MapPinOff}
      title={t('errors.notFoundTitle')}
      message={t('errors.notFoundMessage')}
    />
  );
}
