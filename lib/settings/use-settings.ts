import { type CalendarStyle, getDefaultCalendarStyle } from '@/lib/calendar';
import { type City, getCity } from '@/lib/cities';
import { useLanguage } from '@/lib/i18n/use-language';
import { usePersistentStore, useStoredField } from '@/lib/storage/use-persistent-store';

import { type Settings, SETTINGS_STORE } from './settings-store';

export function useSetting<Field extends keyof Settings>(field: Field): Settings[Field] {
  return useStoredField(SETTINGS_STORE, field);
}

/** A failed write is reported by the save failure banner. */
export function useUpdateSettings(): (change: Partial<Settings>) => void {
  const store = usePersistentStore(SETTINGS_STORE);
  return (change) => void store.update(change);
}

export function useCity(): City {
  const cityId = useSetting('cityId');
  const city = getCity(cityId);
  if (!city) throw new Error(`settings.cityId ${cityId} is not a bundled city`);
  return city;
}

export function useDefaultCalendarStyle(): CalendarStyle {
  return getDefaultCalendarStyle(useLanguage(), useCity().stateCode);
}

export function useCalendarStyle(): CalendarStyle {
  const defaultStyle = useDefaultCalendarStyle();
  return useSetting('calendarStyle') ?? defaultStyle;
}
