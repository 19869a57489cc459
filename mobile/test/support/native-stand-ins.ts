import { WebSocket } from 'ws';

// What a phone has and jest-expo lacks.

globalThis.WebSocket = class extends WebSocket {
  constructor(url) {
    super(url);
    // Node throws an error that nothing listens for. A phone only closes the socket.
    this.on('error', jest.fn());
  }
};

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
// Nothing is laid out here, and FlashList draws no row until it has been measured.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));
jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  return { __esModule: true, default: View, Marker: View, Polyline: View };
});
// Jest has no import().
jest.mock('@/features/later/fetch-screens', () => ({
  fetchScreens: async () => jest.requireActual('@/features/later/screens'),
}));
