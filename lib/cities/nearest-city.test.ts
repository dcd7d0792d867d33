import { findNearestCity } from '.';

describe('findNearestCity', () => {
  it('returns Chennai for Chennai Central station', () => {
    expect(findNearestCity({ lat: 13.0827, lon: 80.2757 }).city.names.en).toBe('Chennai');
  });

  it('measures one degree of latitude as 111.2 km', () => {
    // Minicoy is at 8.28 N 73.05 E, with open sea to its south.
    const { city } = findNearestCity({ lat: 8.28, lon: 73.05 });
    expect(findNearestCity({ lat: city.lat - 1, lon: city.lon }).distanceKm).toBeCloseTo(111.2, 1);
  });

  it.each([
    ['Indira Point', 6.76, 93.83],
    ['Car Nicobar', 9.16, 92.77],
    ['Little Andaman', 10.6, 92.54],
    ['Bitra', 11.6, 72.18],
    ['Demchok', 32.7, 79.45],
    ['Hanle', 32.78, 78.96],
    ['Turtuk', 34.85, 76.83],
    ['Kibithu', 28.28, 97.02],
    ['Tanot', 27.8, 70.35],
    ['Koteshwar', 23.69, 68.53],
  ])('accepts %s, a remote part of India', (_name, lat, lon) => {
    expect(findNearestCity({ lat, lon }).isFarOutsideIndia).toBe(false);
  });

  it.each([
    ['London', 51.51, -0.13],
    ['Dubai', 25.2, 55.27],
    ['Singapore', 1.35, 103.82],
    ['Colombo', 6.93, 79.85],
    ['Karachi', 24.86, 67],
    ['the antipode of Delhi', -28.652, -102.7685],
    ['latitude 0, longitude 0', 0, 0],
  ])('reports %s as far outside India', (_name, lat, lon) => {
    expect(findNearestCity({ lat, lon }).isFarOutsideIndia).toBe(true);
  });

  it.each([
    [{ lat: NaN, lon: 77 }, 'lat must be between -90 and 90, received NaN'],
    [{ lat: 91, lon: 77 }, 'lat must be between -90 and 90, received 91'],
    [{ lat: 28, lon: -181 }, 'lon must be between -180 and 180, received -181'],
  ])('rejects %j', (position, message) => {
    expect(() => findNearestCity(position)).toThrow(new RangeError(message));
  });
});
