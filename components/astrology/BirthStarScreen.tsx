import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack, Screen, ScreenHeader } from '@/components/ui/Screen';
import { BIRTH_DETAILS_STORE, type BirthDetails } from '@/lib/birth-details/birth-details-store';
import {
  useBirthDetails,
  useBirthResult,
  useIsBirthDetailsLoaded,
} from '@/lib/birth-details/use-birth-details';
import { usePersistentStore } from '@/lib/storage/use-persistent-store';

import { BirthDetailsForm } from './BirthDetailsForm';
import { BirthStarResult } from './BirthStarResult';
import { HeroSkeleton } from './HeroSkeleton';

export function BirthStarScreen() {
  const { t } = useTranslation();
  const store = usePersistentStore(BIRTH_DETAILS_STORE);
  const isLoaded = useIsBirthDetailsLoaded();
  const details = useBirthDetails();
  const result = useBirthResult();
  const [isEditing, setIsEditing] = useState(false);

  function handleSave(newDetails: BirthDetails): void {
    void store.update({ details: newDetails });
    setIsEditing(false);
  }

  if (isLoaded && (isEditing || !details)) {
    return (
      <BirthDetailsForm
        savedDetails={details}
        onSave={handleSave}
        onCancel={() => setIsEditing(false)}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('birthStar.title')} onBack={navigateBack} />}>
      {details && result ? (
        <BirthStarResult
          details={details}
          result={result}
          onEdit={() => setIsEditing(true)}
          onDelete={() => void store.clear()}
        />
      ) : (
        <HeroSkeleton />
      )}
    </Screen>
  );
}
