import { useLocalSearchParams } from 'expo-router';

import { isSupportedDate } from '@/lib/civil-date';
import { useToday } from '@/lib/clock/use-clock';

/** The route's `date` parameter, or today when it is absent or invalid. */
export function useRouteDate(): { date: string; today: string; isParameterInvalid: boolean } {
  const { date: parameter } = useLocalSearchParams();
  const today = useToday();
  if (isSupportedDate(parameter)) return { date: parameter, today, isParameterInvalid: false };
  return { date: today, today, isParameterInvalid: parameter !== undefined };
}
