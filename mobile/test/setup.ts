jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

// Hermes lacks these, so code that leans on one must fail here as it would on a phone.
for (const [owner, names] of [
  [
    Intl,
    'DisplayNames ListFormat Locale PluralRules RelativeTimeFormat Segmenter supportedValuesOf',
  ],
  [Intl.NumberFormat.prototype, 'formatToParts formatRange'],
  [Intl.DateTimeFormat.prototype, 'formatRange'],
  [Array.prototype, 'toSorted'],
  [Object, 'groupBy'],
  [Map, 'groupBy'],
]) {
  for (const name of names.split(' ')) Reflect.deleteProperty(owner, name);
}
