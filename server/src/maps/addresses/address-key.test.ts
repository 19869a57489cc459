import { expect, test } from 'vitest';
import { keyOfAddress } from './address-key';

test.each([
  ['21 Mill Lane', 'mill ln. 21'],
  ['Müllerstraße 12a, Köln', 'Muellerstr. 12 A Koeln'],
  ['Flat 2, 21 Mill Lane', '21 Mill Lane, flat 2'],
  ['12 N Main St', '12 North Main Street'],
  ['Calle de Alcalá 23, 3º B', 'C/ Alcala, nº 23, 3ºB'],
])('%j and %j are one door', (first, second) => {
  expect(keyOfAddress(first)).toBe(keyOfAddress(second));
});

test('neighbours never share a key', () => {
  const doors = [
    ...['1', '12', '12a', '12b', '1-2', '1/2', '121'].map((number) => `${number} Mill Lane`),
    ...[
      'Flat 1',
      'Flat 2',
      'Flat A',
      '#1',
      '1st floor',
      '1º A',
      '1º B',
      '1º izda',
      '1º dcha',
      'Ashby',
    ].map((more) => `12 Mill Lane, ${more}`),
    'Flat 12, 1 Mill Lane',
    '12 5th Avenue',
    '1 25th Avenue',
  ];
  expect(new Set(doors.map(keyOfAddress)).size).toBe(doors.length);
});
