import { useIsFocused, useLocalSearchParams, useNavigation } from 'expo-router';

import { isSupportedDate } from '@/lib/civil-date';

type DateNavigation = { setParams: (params: { date: string | undefined }) => void };

type OpenDate = {
  openDate: string | null;
  setOpenDate: (date: string | null) => void;
  isParameterInvalid: boolean;
};

/** The date whose Day sheet is open, which is the route's `date` parameter. */
export function useOpenDate(): OpenDate {
  const { date } = useLocalSearchParams();
  const navigation = useNavigation<DateNavigation>();
  const isFocused = useIsFocused();
  return {
    openDate: isFocused && isSupportedDate(date) ? date : null,
    setOpenDate: (newDate) => navigation.setParams({ date: newDate ?? undefined }),
    isParameterInvalid: date !== undefined && !isSupportedDate(date),
  };
}
