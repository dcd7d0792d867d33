import { LANGUAGES } from '@/lib/i18n/languages';
import { SCRIPT_PATTERN_BY_LANGUAGE } from '@/tests/script-patterns';

import {
  DEFAULT_CITY_ID,
  getCity,
  getCityName,
  getStateName,
  getStatesByCode,
  listCities,
  type City,
} from '.';

const CAPITAL_BY_STATE_CODE = {
  'IN-AN': 'Sri Vijaya Puram',
  'IN-AP': 'Amaravati',
  'IN-AR': 'Itanagar',
  'IN-AS': 'Dispur',
  'IN-BR': 'Patna',
  'IN-CG': 'Raipur',
  'IN-CH': 'Chandigarh',
  'IN-DH': 'Daman',
  'IN-DL': 'New Delhi',
  'IN-GA': 'Panaji',
  'IN-GJ': 'Gandhinagar',
  'IN-HP': 'Shimla',
  'IN-JH': 'Ranchi',
  'IN-JK': 'Srinagar',
  'IN-KA': 'Bengaluru',
  'IN-KL': 'Thiruvananthapuram',
  'IN-LA': 'Leh',
  'IN-LD': 'Kavaratti',
  'IN-MH': 'Mumbai',
  'IN-ML': 'Shillong',
  'IN-MN': 'Imphal',
  'IN-MP': 'Bhopal',
  'IN-MZ': 'Aizawl',
  'IN-NL': 'Kohima',
  'IN-OD': 'Bhubaneswar',
  'IN-PY': 'Puducherry',
  'IN-RJ': 'Jaipur',
  'IN-SK': 'Gangtok',
  'IN-TN': 'Chennai',
  'IN-TR': 'Agartala',
  'IN-TS': 'Hyderabad',
  'IN-UK': 'Dehradun',
  'IN-UP': 'Lucknow',
  'IN-WB': 'Kolkata',
};

function findCity(englishName: string, stateCode: string): City {
  const city = listCities().find(
    (city) => city.names.en === englishName && city.stateCode === stateCode,
  );
  if (!city) throw new Error(`No city has englishName ${englishName} and stateCode ${stateCode}`);
  return city;
}

function listEnglishNames(cities: readonly City[]): string[] {
  return cities.map(({ names }) => names.en);
}

function lacksTranslation({ names }: City): boolean {
  return LANGUAGES.some((language) => !names[language]);
}

describe('the city list', () => {
  const cities = listCities();

  it('has at least 1,500 cities', () => {
    expect(cities.length).toBeGreaterThanOrEqual(1500);
  });

  it('has unique ids', () => {
    expect(new Set(cities.map(({ id }) => id)).size).toBe(cities.length);
  });

  it('has no two cities of one name in one state', () => {
    const labels = cities.map(({ names, stateCode }) => `${names.en} ${stateCode}`);
    expect(labels.filter((label, index) => labels.indexOf(label) !== index)).toEqual([]);
  });

  it('has coordinates within the bounds of India', () => {
    const outliers = cities.filter(
      ({ lat, lon }) => !(lat > 6.5 && lat < 36 && lon > 68 && lon < 97.5),
    );
    expect(listEnglishNames(outliers)).toEqual([]);
  });

  it('has cities in exactly the bundled states', () => {
    expect(new Set(cities.map(({ stateCode }) => stateCode))).toEqual(
      new Set(getStatesByCode().keys()),
    );
  });

  it('starts with the largest cities of the 2011 census', () => {
    expect(listEnglishNames(cities.slice(0, 15))).toEqual([
      'Mumbai',
      'Delhi',
      'Bengaluru',
      'Hyderabad',
      'Ahmedabad',
      'Chennai',
      'Kolkata',
      'Surat',
      'Pune',
      'Jaipur',
      'Kanpur',
      'Lucknow',
      'Nagpur',
      'Indore',
      'Thane',
    ]);
  });

  it('names the 200 largest cities in every language', () => {
    expect(listEnglishNames(cities.slice(0, 200).filter(lacksTranslation))).toEqual([]);
  });

  it('names every capital in every language', () => {
    const capitals = Object.entries(CAPITAL_BY_STATE_CODE).map(([code, name]) =>
      findCity(name, code),
    );
    expect(listEnglishNames(capitals.filter(lacksTranslation))).toEqual([]);
  });

  it.each(LANGUAGES)('writes every %s name in the script of that language', (language) => {
    const names = cities.flatMap((city) => city.names[language] ?? []);
    expect(names.filter((name) => !SCRIPT_PATTERN_BY_LANGUAGE[language].test(name))).toEqual([]);
  });

  it('writes Assamese names with ৰ, not the Bengali র', () => {
    expect(listEnglishNames(cities.filter(({ names }) => names.as?.includes('র')))).toEqual([]);
  });
});

describe('getCity', () => {
  it('returns Delhi for the default id', () => {
    expect(getCity(DEFAULT_CITY_ID)).toMatchObject({
      id: '1273294',
      stateCode: 'IN-DL',
      lat: expect.closeTo(28.652, 3),
      lon: expect.closeTo(77.231, 2),
      names: { en: 'Delhi' },
    });
  });

  it('returns the same object as listCities', () => {
    expect(listCities()).toContain(getCity(DEFAULT_CITY_ID));
  });

  it.each(['', '0', '127329', '1273294|IN-DL', 'constructor'])(
    'returns undefined for id %j',
    (id) => {
      expect(getCity(id)).toBeUndefined();
    },
  );
});

describe('getCityName', () => {
  it.each([
    ['Chennai', 'IN-TN', 'ta', 'சென்னை'],
    ['Prayagraj', 'IN-UP', 'hi', 'प्रयागराज'],
    ['Gurugram', 'IN-HR', 'hi', 'गुरुग्राम'],
    ['Kalaburagi', 'IN-KA', 'kn', 'ಕಲಬುರಗಿ'],
    ['Chhatrapati Sambhajinagar', 'IN-MH', 'mr', 'छत्रपती संभाजीनगर'],
  ] as const)(
    'returns the current name of %s (%s) in %s',
    (name, stateCode, language, expected) => {
      expect(getCityName(findCity(name, stateCode), language)).toBe(expected);
    },
  );

  it('falls back to English', () => {
    const city = { ...findCity('Tenali', 'IN-AP'), names: { en: 'Tenali' } };
    expect(getCityName(city, 'pa')).toBe('Tenali');
  });
});

describe('getStateName', () => {
  it('returns the name in the given language', () => {
    expect(getStateName('IN-TN', 'ta')).toBe('தமிழ்நாடு');
  });

  it.each(LANGUAGES)(
    'names all 36 states and union territories in the script of %s',
    (language) => {
      const names = [...getStatesByCode().keys()].map((code) => getStateName(code, language) ?? '');
      expect(names.filter((name) => SCRIPT_PATTERN_BY_LANGUAGE[language].test(name))).toHaveLength(
        36,
      );
    },
  );

  it.each(['national', 'IN-XX', 'constructor'])(
    'returns undefined for stateCode %j',
    (stateCode) => {
      expect(getStateName(stateCode, 'en')).toBeUndefined();
    },
  );
});
