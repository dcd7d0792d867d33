export function createFakeCatalogServices(): object {
  return {};
}
