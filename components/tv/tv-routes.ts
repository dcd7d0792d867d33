import { router } from 'expo-router';

export const CHANNEL_LIST_PATH = '/tv';

export function isTvPath(pathname: string): boolean {
  return pathname === CHANNEL_LIST_PATH || pathname.startsWith(`${CHANNEL_LIST_PATH}/`);
}

export function openPlayerScreen(channelId: string): void {
  router.navigate({ pathname: '/tv/[channelId]', params: { channelId } });
}

/** Works after a deep link too, when the list is not yet in the stack. */
export function returnToChannelList(): void {
  router.dismissTo(CHANNEL_LIST_PATH);
}
