export function createDeviceCatalogServices(): object {
  return {};
}
