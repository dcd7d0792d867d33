export function createDeviceMediaServices(): object {
  return {};
}
