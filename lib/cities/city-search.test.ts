import { createCitySearch, listCities } from '.';

const searchCities = createCitySearch();

function findFirstName(query: string): string | undefined {
  return searchCities(query)[0]?.names.en;
}

describe('createCitySearch', () => {
  it('lists every city, largest first, for a blank query', () => {
    expect(searchCities(' ')).toEqual(listCities());
  });

  it('finds each of the 200 largest cities by each of its names', () => {
    const missedNames = listCities()
      .slice(0, 200)
      .flatMap((city) =>
        Object.values(city.names).filter((name) => !searchCities(name).slice(0, 3).includes(city)),
      );
    expect(missedNames).toEqual([]);
  });

  it.each([
    ['Bombay', 'Mumbai'],
    ['Madras', 'Chennai'],
    ['Calcutta', 'Kolkata'],
    ['Bangalore', 'Bengaluru'],
    ['Allahabad', 'Prayagraj'],
    ['Gurgaon', 'Gurugram'],
    ['Trivandrum', 'Thiruvananthapuram'],
    ['Vizag', 'Visakhapatnam'],
    ['Benares', 'Varanasi'],
    ['Poona', 'Pune'],
    ['Baroda', 'Vadodara'],
    ['Port Blair', 'Sri Vijaya Puram'],
    ['इलाहाबाद', 'Prayagraj'],
    ['பம்பாய்', 'Mumbai'],
  ])('finds the former name %s as %s', (query, expected) => {
    expect(findFirstName(query)).toBe(expected);
  });

  it('finds a town in a script in which it is not named', () => {
    expect(findFirstName('தெனாலி')).toBe('Tenali');
  });

  it('narrows a shared name by its state', () => {
    expect(searchCities('aurangabad bihar')).toMatchObject([
      { names: { en: 'Aurangabad' }, stateCode: 'IN-BR' },
    ]);
  });

  it('lists the cities of a state for its name', () => {
    expect(searchCities('ਸਿੱਕਮ')).toEqual(
      listCities().filter(({ stateCode }) => stateCode === 'IN-SK'),
    );
  });

  it.each(['London', 'zzzz', 'न्यूयॉर्क'])('finds nothing for %s', (query) => {
    expect(searchCities(query)).toEqual([]);
  });
});
