import { type ErrorBoundaryProps, router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

/** The router's error boundary. `retry` remounts the failed navigator at its first screen. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Screen header={null}>
      <EmptyState
        icon={TriangleAlert}
        title={t('errors.crashTitle')}
        message={t('errors.crashMessage')}
        action={{ icon: House, label: t('errors.goHome'), onPress: () => void retry() }}
      />
    </Screen>
  );
}

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={null}>
      <EmptyState
        icon={MapPinOff}
        title={t('errors.notFoundTitle')}
        message={t('errors.notFoundMessage')}
        action={{ icon: House, label: t('errors.goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
