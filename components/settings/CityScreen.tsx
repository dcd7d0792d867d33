import { useTranslation } from 'react-i18next';

import { CityPicker } from '@/components/cities/CityPicker';
import { navigateBack } from '@/components/ui/Screen';
import type { City } from '@/lib/cities';
import { useCity, useUpdateSettings } from '@/lib/settings/use-settings';

export function CityScreen() {
  const { t } = useTranslation();
  const currentCity = useCity();
  const updateSettings = useUpdateSettings();

  function handleSave(city: City): void {
    updateSettings({ cityId: city.id });
    navigateBack();
  }

  return (
    <CityPicker
      title={t('city.title')}
      hint={t('city.hint')}
      initialCity={currentCity}
      canUseLocation
      onBack={navigateBack}
      onSave={handleSave}
    />
  );
}
