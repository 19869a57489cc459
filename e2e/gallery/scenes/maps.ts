import { streetsDrawn } from '../../support/town';
import { STOPS } from '../sample-orders';
import { scene, tap, type } from '../steps';

const LIST = [
  'Address;Customer;Amount;Shelf',
  `${STOPS[0]};Corner Café;24.50;A`,
  `${STOPS[0]};Corner Café;24.50;A`,
  '12 Hihg Street;Hermanos Rodríguez-Etxeberria Wholesale;1234567.89;B',
  'The blue house behind the station;Al;ask me;C',
].join('\n');

const tapMarker =
  (name) =>
  ({ page }) =>
    page.locator('.maplibregl-map').getByRole('button', { name }).click();

// A phone loads the map's code when it first shows one.
const seeStreets = ({ page }) => streetsDrawn(page);

const IMPORT = '/order/new?side=many';

export const maps = [
  scene('import-invalid', 'owner', IMPORT, tap('importing.check')),
  scene(
    'import-preview',
    'owner',
    IMPORT,
    type('importing.list', LIST),
    tap('importing.check'),
    seeStreets,
  ),
  scene('import-columns', 'owner', null, tap('importing.columns')),
  scene('import-defaults', 'owner', null, tap('importing.defaults')),
  scene('import-line', 'owner', null, tap(/Hihg/)),
  scene('command-map', 'owner', '/command'),
  scene('command-courier', 'owner', null, tapMarker(/Ana Ruiz/)),
  scene('run', 'owner', '/run/:run'),
  scene('run-best-order', 'owner', null, tap('runs.bestOrder')),
  scene('order-draft', 'owner', '/order/:draft'),
  scene('order-address', 'owner', '/order/:draft/address'),
  scene('order-carried', 'ana', '/order/:carried', seeStreets),
];
