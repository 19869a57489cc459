import { screen, waitFor } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { queryClient } from '@/services/query-client';
import { APP_DIR, openApp } from './support/open-app';

/** Who opens a route, a text that it must show, and the record that its link names. */
const ROUTES = [
  ['stranger', '/sign-in', 'Send code'],
  ['newcomer', '/onboarding', 'Start a company'],

  ['owner', '/', 'Ana Ruiz'],
  ['owner', '/+not-found', 'Nothing here'],
  ['owner', '/alerts', /Ana Ruiz/],
  ['owner', '/cash/[memberId]', '€17.50', 'worker'],
  ['owner', '/command', 'Ana Ruiz'],
  ['owner', '/company', /Berlin/],
  ['owner', '/company/close', /Swift Couriers/],
  ['owner', '/correction?order=[id]', /€30\.00/, 'delivered'],
  ['owner', '/customer/[id]', '€20.00', 'customer'],
  ['owner', '/customer/[id]/adjustment', /€20\.00/, 'customer'],
  ['owner', '/customer/[id]/edit', 'Save customer', 'customer'],
  ['owner', '/customer/new', 'Name'],
  ['owner', '/desk', '€75.00'],
  ['owner', '/differences?from=2020-01-01&to=2099-12-31', /Not part of profit/],
  ['owner', '/earnings/[memberId]', '€5.00', 'worker'],
  ['owner', '/handoff/[id]', '€17.50', 'handoff'],
  ['owner', '/handoffs', '€17.50'],
  ['owner', '/invite', /Share/],
  ['owner', '/ledger', /€12\.50/],
  ['owner', '/ledger/[memberId]', /€12\.50/, 'worker'],
  ['owner', '/member/[id]', '€17.50', 'worker'],
  ['owner', '/member/[id]/document', 'Ana Ruiz', 'worker'],
  ['owner', '/member/[id]/limits', 'Ana Ruiz', 'worker'],
  ['owner', '/money', /€12\.50/],
  ['owner', '/money-event/[id]', /€75\.00/, 'event'],
  ['owner', '/more', 'Swift Couriers'],
  ['owner', '/order?view=delivered', '21 Mill Lane'],
  ['owner', '/order/[id]', /M\. Weber/, 'delivered'],
  ['owner', '/order/[id]/address', 'Remove pin', 'order'],
  ['owner', '/order/[id]/edit', /Save/, 'order'],
  ['owner', '/order/new', 'Address'],
  ['owner', '/orders', '8 Theatre Street'],
  ['owner', '/profile', 'Olga Brandt'],
  ['owner', '/reports', /€12\.50/],
  ['owner', '/run/[id]', 'The dairy', 'run'],
  ['owner', '/shifts', /Ana Ruiz/],
  ['owner', '/team', 'Ben Okafor'],
  ['owner', '/transfer', /€75\.00/],
  ['owner', '/vehicle/[id]', /North yard/, 'vehicle'],
  ['owner', '/vehicle/[id]/edit', /Plate/, 'vehicle'],
  ['owner', '/vehicle/[id]/insurance', /AC TR 204/, 'vehicle'],
  ['owner', '/vehicle/[id]/service', /AC TR 204/, 'vehicle'],
  ['owner', '/vehicle/new', /Plate/],
  ['owner', '/vehicles', /AC TR 204/],

  ['worker', '/customer/[id]/payment', /€20\.00/, 'customer'],
  ['worker', '/entry/[id]', /€12\.50/, 'entry'],
  ['worker', '/entry/[id]/edit', 'Fuel', 'entry'],
  ['worker', '/entry/new?type=expense', 'Fuel'],
  ['worker', '/handoff/new', 'View hand-off'],
  ['worker', '/me', 'Ana Ruiz'],
  ['worker', '/my-money', /€12\.50/],
  ['worker', '/my-orders', '5 Dock Road'],
  ['worker', '/order/[id]', '5 Dock Road', 'order'],
  ['worker', '/order/[id]/proof', 'Received by', 'order'],
  ['worker', '/order/[id]/refuse', 'Nobody home', 'order'],
  ['worker', '/order/[id]/return', 'Nobody home', 'order'],
  ['worker', '/outbox', /sent/],
  ['worker', '/pool', /8 Theatre Street/],
  ['worker', '/profile/contact', /Save/],
  ['worker', '/profile/delete', /€17\.50/],
  ['worker', '/profile/leave', /€17\.50/],
  ['worker', '/shift/[id]', /€12\.50/, 'shift'],
  ['worker', '/shift/[id]/end', /€17\.50/, 'shift'],
  ['worker', '/today', '5 Dock Road'],
  ['resting', '/shift/start', 'Car'],
];

const routeOf = (file) => `/${file}`.replace(/\/\(\w+\)|\/index|\.tsx$/g, '') || '/';

test('every route has a row', () => {
  const routes = readdirSync(APP_DIR, { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => routeOf(file.replaceAll('\\', '/')));
  expect(new Set(ROUTES.map(([, route]) => route.split('?')[0]))).toEqual(new Set(routes));
});

test.each(ROUTES)('%s: %s shows its content', async (...[person, route, content, record]) => {
  const complaints = jest.spyOn(console, 'error').mockClear();
  await openApp(person, route, record);
  await screen.findAllByText(content);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(screen.queryByText('Try again')).toBeNull();
  expect(complaints).not.toHaveBeenCalled();
});
