export function createBrowserNotifications(): object {
  return {};
}
