import './native-stand-ins';
import { QueryClientProvider } from '@tanstack/react-query';
import { configure, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import '@/locales/i18n';
import { queryClient } from '@/services/query-client';
import { useSessionStore } from '@/stores/session.store';
import { provideTestDevice } from './test-device';

export const APP_DIR = join(__dirname, '../../app');

let server;
let day;

configure({ asyncUtilTimeout: 20_000 });
provideTestDevice();
// Timers that clear the cache would keep Jest from ending.
queryClient.setQueryDefaults([], { gcTime: Infinity });

async function signIn(session = null) {
  useSessionStore.setState({ session });
  await waitFor(() => expect(useSessionStore.getState().openToken).toBe(session?.token ?? null));
}

/** Starts the whole app at a route, with a person and a record of the server's `working-day.ts`. */
export async function openApp(person, route, record = '') {
  await signIn(day.sessions[person]);
  // Made anew, or Android's router would return to the last screen.
  const routes = getMockContext(APP_DIR);
  // Not `renderRouter`, which stops the clock: the server answers in real time.
  render(
    <QueryClientProvider client={queryClient}>
      <ExpoRoot context={routes} location={route.replace(/\[\w+]/, day.ids[record])} />
    </QueryClientProvider>,
  );
}

beforeAll(async () => {
  // A real server's answers cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  server = fork('test/support/working-day.ts', {
    cwd: join(__dirname, '../../../server'),
    execArgv: ['--import', '@swc-node/register/esm-register'],
  });
  [day] = await Promise.race([once(server, 'message'), once(server, 'exit')]);
  if (!day.url) throw new Error('The built server did not start. Run `npm run build` first.');
  process.env.EXPO_PUBLIC_SERVER_URL = day.url;

  // The app reads its address, and begins to follow the session, when it first starts.
  await openApp('stranger', '/');
  await screen.findByText('Send code');
  screen.unmount();
}, 300_000);

afterAll(async () => {
  await signIn().finally(() => server.disconnect());
  await once(server, 'exit');
});
