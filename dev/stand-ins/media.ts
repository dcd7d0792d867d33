export function createFakeMediaServices(): object {
  return {};
}
