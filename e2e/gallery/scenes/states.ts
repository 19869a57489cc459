import { loseSignal, scene } from '../steps';

const nameOf = (link) =>
  link
    .replace(/:|view=|side=/g, '')
    .match(/\w+/g)
    .join('-');

const scenesOf = (state, linksByPerson, ...steps) =>
  Object.entries(linksByPerson).flatMap(([who, links]) =>
    links.map((link) => scene(`${nameOf(link)}-${state}`, who, link, ...steps)),
  );

const viewsOf = (tab) => ['ledger', 'cash', 'debts'].map((view) => `${tab}?view=${view}`);
const COURIER_LISTS = ['/today', '/pool', '/my-orders', ...viewsOf('/my-money')];
const OWNER_LISTS = [
  '/command',
  '/orders',
  '/orders?side=runs',
  ...viewsOf('/money'),
  '/team',
  '/alerts',
  '/desk',
  '/handoffs',
  '/differences?from=2020-01-01&to=2020-01-31',
  '/order?view=goods',
  '/shifts',
  '/vehicles',
  '/reports',
];

export const empty = scenesOf('empty', {
  idle: [...COURIER_LISTS, '/earnings/:idle', '/member/:idle', '/outbox'],
  founder: OWNER_LISTS,
  owner: ['/correction?order=:pooled'],
});

const READING = {
  ana: [
    ...COURIER_LISTS,
    '/order/:carried/proof',
    '/entry/:fuel',
    '/shift/:openShift/end',
    '/handoff/new',
  ],
  owner: [
    ...OWNER_LISTS,
    '/order/:large',
    '/run/:run',
    '/member/:max',
    '/cash/:max',
    '/earnings/:max',
    '/handoff/:waitingHandoff',
    '/money-event/:fuelEvent',
    '/customer/:customer',
    '/shift/:closedShift',
    '/vehicle/:van',
  ],
};

/** The server says who is signed in, and treats every other call this way. */
const answering = (treat) => (phone) =>
  phone.page.route(/\/api\/(?!me$|health$)/, (route) => treat(route, phone));
const never = answering((route, phone) => phone.leaveUnanswered(route));
const cutOff = answering((route) => route.abort());
const badly = answering((route) =>
  route.fulfill({ status: 500, json: { code: 'server_error', message: '' } }),
);

export const unavailable = [
  { title: 'loading', prepare: never, scenes: scenesOf('loading', READING) },
  { title: 'error', prepare: badly, scenes: scenesOf('error', READING) },
  { title: 'unsaved', prepare: cutOff, scenes: scenesOf('unsaved', READING, loseSignal) },
];
