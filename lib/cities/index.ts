export { DEFAULT_CITY_ID, getCity, getCityName, listCities, type City } from './cities';
export { createCitySearch } from './city-search';
export { FIELD_SEPARATOR, parseNameRecord, type NameRecord } from './name-record';
export { findNearestCity } from './nearest-city';
export { getStateName, getStatesByCode } from './states';
