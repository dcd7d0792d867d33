import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { City } from '@/lib/cities';
import { useServices } from '@/lib/services';

import { locateCity, type LocationFailure } from './locate-city';

export function LocateButton({ onLocate }: { onLocate: (city: City) => void }) {
  const { t } = useTranslation();
  const { location } = useServices();
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<LocationFailure | null>(null);

  async function handlePress(): Promise<void> {
    setIsLocating(true);
    setFailure(null);
    const result = await locateCity(location);
    setIsLocating(false);
    if ('city' in result) onLocate(result.city);
    else setFailure(result.failure);
  }

  return (
    <>
      <Button
        variant="outline"
        icon={LocateFixed}
        label={t('city.useLocation')}
        isBusy={isLocating}
        onPress={() => void handlePress()}
      />
      {failure && (
        <Notice tone="error" icon={LocateOff} message={t(`city.locationFailure.${failure}`)} />
      )}
    </>
  );
}
