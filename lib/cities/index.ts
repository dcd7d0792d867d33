export { DEFAULT_CITY_ID, getCity, getCityName, listCities, type City } from './cities';
export { createCitySearch } from './city-search';
export { FIELD_SEPARATOR, parseLocalizedNames, type LocalizedNames } from './localized-names';
export { findNearestCity, type NearestCity } from './nearest-city';
export { getNamesByStateCode, getStateName } from './states';
