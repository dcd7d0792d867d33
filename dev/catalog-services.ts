export function createDevCatalogServices(): object {
  return {};
}
