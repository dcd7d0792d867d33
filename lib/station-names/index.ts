export { getStationName, listStationSearchTexts } from './station-names';
