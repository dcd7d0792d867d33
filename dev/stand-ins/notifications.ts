export function createFakeNotifications(): object {
  return {};
}
