import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { CityPicker } from '@/components/cities/CityPicker';
import { DateField } from '@/components/forms/DateField';
import { Footnote } from '@/components/forms/Footnote';
import { FormScreen } from '@/components/forms/FormScreen';
import { PickerField } from '@/components/forms/PickerField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SwitchRow } from '@/components/ui/ListRow';
import { navigateBack, ScreenHeader } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { BirthDetails } from '@/lib/birth-details/birth-details-store';
import {
  areFormsEqual,
  type BirthForm,
  createBirthForm,
  validateBirthForm,
} from '@/lib/birth-details/birth-form';
import { getCity, getCityName } from '@/lib/cities';
import { useCurrentMinute } from '@/lib/clock/use-clock';
import { useLanguage } from '@/lib/i18n/use-language';

import { BirthTimeFields } from './BirthTimeFields';

type BirthDetailsFormProps = {
  savedDetails: BirthDetails | null;
  onSave: (details: BirthDetails) => void;
  /** Returns to `savedDetails`. */
  onCancel: () => void;
};

/** The city picker replaces the form instead of opening a route, so no detail enters a URL. */
export function BirthDetailsForm({ savedDetails, onSave, onCancel }: BirthDetailsFormProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const now = useCurrentMinute();
  const [form, setForm] = useState(() => createBirthForm(savedDetails));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isPickingCity, setIsPickingCity] = useState(false);
  const [pendingExit, setPendingExit] = useState<{ run: () => void } | null>(null);

  const hasChanges = !areFormsEqual(form, createBirthForm(savedDetails));
  const city = (form.cityId && getCity(form.cityId)) || null;
  const { details, errors } = validateBirthForm(form, now);
  // Before Save, an incomplete field is not a mistake, but a future date or time is.
  const dateError = hasSubmitted || errors.date === 'futureDate' ? errors.date : undefined;
  const timeError = hasSubmitted || errors.time === 'futureTime' ? errors.time : undefined;
  const cityError = hasSubmitted ? errors.city : undefined;

  usePreventRemove(hasChanges || isPickingCity, ({ data }) => {
    if (isPickingCity) setIsPickingCity(false);
    else setPendingExit({ run: () => navigation.dispatch(data.action) });
  });

  function updateForm(change: Partial<BirthForm>): void {
    setForm((current) => ({ ...current, ...change }));
  }

  function handleSave(): void {
    Keyboard.dismiss();
    setHasSubmitted(true);
    if (details) onSave(details);
  }

  function handleBack(): void {
    if (!savedDetails) navigateBack();
    else if (hasChanges) setPendingExit({ run: onCancel });
    else onCancel();
  }

  if (isPickingCity) {
    return (
      <CityPicker
        title={t('birthStar.place')}
        hint={t('birthStar.placeHint')}
        initialCity={city}
        onBack={() => setIsPickingCity(false)}
        onSave={({ id }) => {
          updateForm({ cityId: id });
          setIsPickingCity(false);
        }}
      />
    );
  }

  return (
    <FormScreen
      header={<ScreenHeader title={t('birthStar.title')} onBack={handleBack} />}
      footer={<Button label={t('common.save')} onPress={handleSave} />}
    >
      <DateField
        label={t('birthStar.date')}
        value={form.date}
        isBirthDate
        error={dateError && t(`birthStar.errors.${dateError}`)}
        onChange={(date) => updateForm({ date })}
      />
      <PickerField
        label={t('birthStar.place')}
        value={city && getCityName(city, language)}
        placeholder={t('birthStar.chooseCity')}
        icon={MapPin}
        error={cityError && t(`birthStar.errors.${cityError}`)}
        onPress={() => setIsPickingCity(true)}
      />
      <SectionTitle>{t('birthStar.time')}</SectionTitle>
      {!form.isTimeUnknown && (
        <BirthTimeFields form={form} error={timeError} onChange={updateForm} />
      )}
      <Card>
        <SwitchRow
          title={t('birthStar.unknownTime')}
          isOn={form.isTimeUnknown}
          onChange={(isTimeUnknown) => updateForm({ isTimeUnknown })}
        />
      </Card>
      <Footnote>{t('birthStar.privacy')}</Footnote>
      {pendingExit && (
        <ConfirmSheet
          title={t('birthStar.discardTitle')}
          message={t('birthStar.discardMessage')}
          confirmLabel={t('birthStar.discard')}
          onConfirm={pendingExit.run}
          onClose={() => setPendingExit(null)}
        />
      )}
    </FormScreen>
  );
}
