export function createDeviceNotifications(): object {
  return {};
}
