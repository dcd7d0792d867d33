import { useMemo } from 'react';

import { useIsStoreLoaded, useStoredField } from '@/lib/storage/use-persistent-store';

import { BIRTH_DETAILS_STORE, type BirthDetails } from './birth-details-store';
import { type BirthResult, computeBirthResult, type SavedBirthStar } from './birth-result';

export function useIsBirthDetailsLoaded(): boolean {
  return useIsStoreLoaded(BIRTH_DETAILS_STORE);
}

export function useBirthDetails(): BirthDetails | null {
  return useStoredField(BIRTH_DETAILS_STORE, 'details');
}

export function useBirthResult(): BirthResult | null {
  const details = useBirthDetails();
  return useMemo(() => details && computeBirthResult(details.date, details.time), [details]);
}

/** `null` when nothing is saved, or when an unknown time leaves more than one possible star. */
export function useSavedBirthStar(): SavedBirthStar | null {
  return useBirthResult()?.star ?? null;
}
