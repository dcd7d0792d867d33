import { router } from 'expo-router';

/** Shows the Panchang or the Calendar tab, at `date` if it is given, from any screen. */
export function openTab(pathname: '/' | '/calendar', date?: string): void {
  // From a stack screen, `navigate` alone would push a second copy of the tabs.
  if (router.canDismiss()) router.dismissAll();
  router.navigate({ pathname, params: date ? { date } : {} });
}
