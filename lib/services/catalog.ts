export type CatalogServices = object;
