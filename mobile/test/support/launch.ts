import { fileSystemOn, limitedStore } from './phone-storage';

// Each launch loads the services anew.
jest.setTimeout(60_000);

export const ANA = { token: 'token-of-ana', userId: 'ana' };

/** What outlasts the app. */
export const newPhone = () => ({
  documents: 'file:///first-container/Documents',
  files: new Map(),
  values: new Map(),
  keychain: new Map([['session', JSON.stringify({ state: { session: ANA }, version: 1 })]]),
});

export const settle = () => jest.advanceTimersByTimeAsync(1000);

/**
 * Kills the app and starts its services from cold, under fake timers. `server` answers their calls;
 * without one there is no signal.
 */
export async function launch(phone, server) {
  jest.useFakeTimers({ now: Date.now() });
  jest.resetModules();
  const load = (...paths) =>
    Object.assign({}, ...paths.map((path) => jest.requireActual(`@/${path}`)));
  const { ApiError } = load('services/api-error');
  const transport = server ?? (() => Promise.reject(new ApiError('offline')));
  const keychain = limitedStore(phone.keychain);
  jest.doMock('@react-native-async-storage/async-storage', () => limitedStore(phone.values));
  jest.doMock('expo-file-system', () => fileSystemOn(phone));
  jest.doMock('expo-crypto', () => ({ getRandomValues: (bytes) => crypto.getRandomValues(bytes) }));
  jest.doMock('@/services/secret-storage', () => ({ secretStorage: keychain }));
  jest.doMock('@/services/api', () => ({ transportFor: () => transport, send: transport }));

  const app = load(
    ...['account', 'api-error', 'kept-files', 'query-client', 'reads', 'server-clock'].map(
      (name) => `services/${name}`,
    ),
    ...['enqueue', 'preview'].map((name) => `services/outbox/${name}`),
    ...['drafts', 'outbox', 'preferences', 'session'].map((name) => `stores/${name}.store`),
  );
  await app.restoreAccount();
  await settle();
  return { ...app, items: () => app.useOutboxStore.getState().items };
}
