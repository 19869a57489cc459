import { metersBetween } from '@tallyrun/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import { refused } from './support/client';
import { addOrder, createCompany } from './support/company';
import { addressTags, newExtract, spot, walls } from './support/extracts';
import { importExtracts } from './support/maps';
import { useServer } from './support/server';

const TOWNS = {
  'Ashby|LE65 1AB': {
    'Mill Lane': ['12', '12a', '14', '21', '120', '30-36', '40;42', '50a-c'],
    'High Street': ['1', '3'],
    "St John's Road": ['7'],
    'Flat Lane': ['4'],
  },
  'Barton|DN18 5ER': { 'High Street': ['1'] },
  'New York|10036': {
    'West 42nd Street': ['350'],
    '5th Avenue': ['12'],
    '125th Avenue': ['9'],
    'North Main Street': ['12', '12 1/2', '10450'],
    'Main Street': ['12'],
    '74th Street': ['37-12', '37-41'],
  },
  'Madrid|28014': {
    'Calle de Alcalá': ['23'],
    'Avenida de América': ['4'],
    'Paseo del Prado': ['8'],
  },
  'Saint-Étienne|42000': { "Rue de l'Église": ['5', '5 bis'], 'Boulevard du 8 Mai 1945': ['2'] },
  'Köln|50667': { Müllerstraße: ['3'], 'Karl-Marx-Platz': ['1'], 'Straße des 17. Juni': ['100'] },
};

const server = useServer();
const places = {};
let owner;

beforeAll(async () => {
  const extract = newExtract();
  for (const [column, [locality, streets]] of Object.entries(TOWNS).entries()) {
    const [town, postcode] = locality.split('|');
    for (const [row, [street, numbers]] of Object.entries(streets).entries()) {
      for (const [index, number] of numbers.entries()) {
        const point = spot(column * 40_000 + index * 40, row * 100);
        places[`${number} ${street}, ${town}`] = point;
        extract.node(point, addressTags(street, number, town, postcode));
      }
    }
  }
  extract.way(walls(0, -100), addressTags('Orchard Close', '2'));
  const courtyard = [{ id: extract.way(walls(40, -100)), role: 'outer' }];
  extract.relation(courtyard, { type: 'multipolygon', ...addressTags('Orchard Close', '4') });
  const member = [{ id: extract.way(walls(80, -100), addressTags(null, '6')), role: 'house' }];
  extract.relation(member, { type: 'associatedStreet', name: 'Orchard Close' });
  extract.node(spot(0, 9000), { place: 'village', name: 'Coton' });
  extract.node(spot(0, 9200), addressTags('High Street', '1'));
  Object.assign(places, {
    building: spot(0, -100),
    courtyard: spot(40, -100),
    'member of a street': spot(80, -100),
    'village house': spot(0, 9200),
  });
  await importExtracts(server, extract);
  owner = await createCompany(server);
});

const suggestions = async (q) => (await owner.get(`/geocode?${new URLSearchParams({ q })}`)).items;

describe('an address is pinned however it is typed', () => {
  test.each(
    Object.entries({
      '21 Mill Lane, Ashby': [
        'mill lane 21',
        'No. 21, MILL LN., Ashby LE651AB, UK',
        'Flat 2, 21 Mill Lane, Ashby, Leicestershire, LE65 1AB, United Kingdom',
        'Corner Café\n21 Mill Lane\nAshby',
        '21 Mill Lane (3rd floor), LE65',
      ],
      '12a Mill Lane, Ashby': ['12 A Mill Lane', 'Mill Lane 12A', 'Mill Lane 12-a, Ashby'],
      '12 Mill Lane, Ashby': ['12-14 Mill Lane', '12 Mill Lane, Flat A', 'Flat 14 12 Mill Lane'],
      '30-36 Mill Lane, Ashby': ['34 Mill Lane', '30 – 36 Mill Lane'],
      '40;42 Mill Lane, Ashby': ['42 Mill Lane'],
      '50a-c Mill Lane, Ashby': ['50b Mill Lane'],
      "7 St John's Road, Ashby": ['7 Saint Johns Rd', '7 St. John’s Road'],
      '4 Flat Lane, Ashby': ['Flat 1, 4 Flat Lane'],
      '1 High Street, Barton': ['1 High St, Barton', '1 High Street DN18 5ER'],
      '350 West 42nd Street, New York': [
        '350 W 42nd St Apt 4B, New York, NY 10036-1234, USA',
        '350 West Forty-Second Street #12',
        '350 w. 42 st, suite 200',
      ],
      '12 5th Avenue, New York': ['12 5th Ave', '12 Fifth Avenue'],
      '12 North Main Street, New York': ['12 N Main St', '12 N. Main Street, New York'],
      '12 1/2 North Main Street, New York': ['12 1/2 N Main St'],
      '10450 North Main Street, New York': ['10450 N Main St 10036'],
      '37-12 74th Street, New York': ['37-12 74th St'],
      '23 Calle de Alcalá, Madrid': [
        'C/ Alcalá, 23, 3º B, 28014 Madrid, España',
        'calle alcala nº 23 2.º izda',
        'Alcalá 23, bajo',
      ],
      '4 Avenida de América, Madrid': ['Avda. America 4, piso 2'],
      '8 Paseo del Prado, Madrid': ['Pº del Prado, 8'],
      "5 bis Rue de l'Église, Saint-Étienne": ["5bis r. de l'eglise, 42000 St Etienne, France"],
      "5 Rue de l'Église, Saint-Étienne": ['5, rue de l’Église, Bât. B, 2ème étage'],
      '2 Boulevard du 8 Mai 1945, Saint-Étienne': ['2 bd du 8 mai 1945'],
      '3 Müllerstraße, Köln': [
        'Muellerstr.3',
        'MULLER STRASSE 3 D-50667 Koeln',
        '50667 Köln, Müllerstr 3, 2. OG links',
        'Müllerstraße3',
      ],
      '1 Karl-Marx-Platz, Köln': ['Karl Marx Pl. 1'],
      '100 Straße des 17. Juni, Köln': ['Str. des 17. Juni 100'],
      building: ['2 Orchard Close', '2 Orchard Cl, Ashby LE65 9ZZ'],
      courtyard: ['4 Orchard Close'],
      'member of a street': ['6 Orchard Close'],
      'village house': ['1 High Street, Coton'],
    }).flatMap(([place, forms]) => forms.map((typed) => [typed, place])),
  )('%j', async (typed, place) => {
    const [best] = await suggestions(typed);
    expect(best).toMatchObject({ exact: true });
    expect(metersBetween(best, places[place])).toBeLessThan(1);
  });
});

describe('a doubtful address leaves a flagged draft with the typed text', () => {
  test.each([
    ['21 Mill Lnae', 'check_spelling', '21 Mill Lane, Ashby LE65 1AB'],
    ['21 Mil Ln', 'check_spelling', '21 Mill Lane, Ashby LE65 1AB'],
    ['21 Mill Lane, Ashbi', 'check_spelling', '21 Mill Lane, Ashby LE65 1AB'],
    ['Müllerstrase 3', 'check_spelling', 'Müllerstraße 3, 50667 Köln'],
    ['Old Mill Lane 21, Ashby', 'check_spelling', 'Mill Lane 21, LE65 1AB Ashby'],
    ['12 Main St NW', 'check_spelling', '12 Main Street, New York 10036'],
    ['1 High Street', 'ambiguous', '1 High Street, Ashby LE65 1AB'],
    ['3 High Street', 'ambiguous', '3 High Street, Ashby LE65 1AB'],
    ['21 Mill Lane, Ashby LE67 2CD', 'ambiguous', '21 Mill Lane, Ashby LE65 1AB'],
    ['3 High Street, Barton', 'not_found', '1 High Street, Barton DN18 5ER'],
    ['21 Mill Lane, Barton', 'not_found', '21 Mill Lane, Ashby LE65 1AB'],
    ['21 Mill Lane, Glasgow', 'not_found', '21 Mill Lane, Ashby LE65 1AB'],
    ['21 Mill Lane, Little Ashby', 'not_found', '21 Mill Lane, Ashby LE65 1AB'],
    ['23 Mill Lane', 'not_found', '21 Mill Lane, Ashby LE65 1AB'],
    ['21 B Mill Lane', 'not_found', '21 Mill Lane, Ashby LE65 1AB'],
    ['Müllerstraße 3 e 50667 Köln', 'not_found', 'Müllerstraße 3, 50667 Köln'],
    ['33 Mill Lane', 'not_found', '30-36 Mill Lane, Ashby LE65 1AB'],
    ['39 74th Street', 'not_found', '37-12 74th Street, New York 10036'],
    ['Müllerstraße, 50667 Köln', 'not_found', 'Müllerstraße, Köln'],
    ['behind the old windmill', 'not_found', undefined],
    ['%_\\ ((', 'not_found', undefined],
  ])('%j is %s', async (address, flag, label) => {
    const order = await addOrder(owner, { address });
    expect(order).toMatchObject({ status: 'draft', flag, address, lat: null });
    expect(order.suggestion?.label).toBe(label);
    expect((await suggestions(address)).filter(({ exact }) => exact)).toEqual([]);
  });
});

describe('suggestions as you type', () => {
  test.each([
    ['mil', ['Mill Lane, Ashby']],
    ['alca', ['Calle de Alcalá, Madrid']],
    ['high stre', ['High Street, Ashby', 'High Street, Barton', 'High Street, Coton']],
    ['21 mi', ['21 Mill Lane, Ashby LE65 1AB']],
    ['350 w 4', ['350 West 42nd Street, New York 10036']],
    ['21 Mill Lane, Ash', ['21 Mill Lane, Ashby LE65 1AB']],
    ['Mill Lane 12', ['12', '12a', '120'].map((number) => `Mill Lane ${number}, LE65 1AB Ashby`)],
    ['zzz', []],
  ])('%j', async (typed, labels) => {
    expect((await suggestions(typed)).map(({ label }) => label)).toEqual(labels);
  });

  test('an empty or overlong text is refused, and a long one finds nothing', async () => {
    expect(await owner.try.get('/geocode?q=')).toMatchObject(refused(400, 'invalid_input'));
    expect(await owner.try.get(`/geocode?q=${'a'.repeat(2001)}`)).toMatchObject(
      refused(400, 'invalid_input'),
    );
    expect(await suggestions('1 a '.repeat(500))).toEqual([]);
  });
});
