import { useTranslation } from 'react-i18next';

import { CityPicker } from '@/components/cities/CityPicker';
import { navigateBack } from '@/components/ui/Screen';
import { useUpdateSettings } from '@/lib/settings/use-settings';

/** Setting `onboarded` swaps the root navigator's protected routes, which opens the Panchang. */
export function WelcomeCityScreen() {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <CityPicker
      title={t('city.title')}
      hint={t('city.hint')}
      initialCity={null}
      canUseLocation
      onBack={navigateBack}
      onSave={(city) => updateSettings({ cityId: city.id, onboarded: true })}
    />
  );
}
