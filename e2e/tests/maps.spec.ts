import { button, field, tap, text, type } from '../support/gestures';
import {
  addOrder,
  addWorker,
  createCompany,
  expect,
  house,
  streetsDrawn,
  test,
} from '../support/town';

// One worker, so the town is imported once.
test.describe.configure({ mode: 'default' });

const DOOR = house('17 Abbey Road');
const BASE = house('4 Station Road');
const ROAD_TRIP = /^[\d.]+\sk?m · \d+\smin$/;

const marker = (page, name) => page.getByRole('img', { name, exact: true });

async function orderUnderWay(server) {
  const owner = await createCompany(server);
  await owner.patch('/company', { base: BASE });
  const worker = await addWorker(owner);
  return { worker, order: await addOrder(owner, { ...DOOR, assigneeId: worker.id }) };
}

test('an order shows the road to its door on our own street map, and asks no other host', async ({
  server,
  open,
}) => {
  const { worker, order } = await orderUnderWay(server);
  const geolocation = { latitude: BASE.lat, longitude: BASE.lng };
  const page = await open(worker, 'about:blank', { geolocation, permissions: ['geolocation'] });
  const asked = [];
  page.context().on('request', (request) => asked.push(new URL(request.url())));

  await page.goto(`/order/${order.id}`);

  await expect(marker(page, 'Your position')).toBeVisible();
  await streetsDrawn(page);
  await expect(text(page, ROAD_TRIP)).toBeVisible();
  await expect(text(page, '© OpenStreetMap contributors')).toBeVisible();
  expect(asked.some(({ pathname }) => pathname.startsWith('/api/map/tiles/'))).toBe(true);
  expect(new Set(asked.map(({ origin }) => origin))).toEqual(new Set([server.url]));
  await expect(marker(page, DOOR.address)).toBeInViewport();
});

test('with location denied the route starts at the base, and shows without WebGL too', async ({
  server,
  open,
}) => {
  const { worker, order } = await orderUnderWay(server);
  const page = await open(worker, 'about:blank', { permissions: [] });
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));

  await page.goto(`/order/${order.id}`);

  await expect(text(page, 'This device cannot draw streets')).toBeVisible();
  await expect(text(page, ROAD_TRIP)).toBeVisible();
  await expect(marker(page, 'Base')).toBeInViewport();
  await expect(marker(page, DOOR.address)).toBeInViewport();
  await expect(marker(page, 'Your position')).toHaveCount(0);
});

test('a map first opened offline shows the pin, and gains its streets with the signal', async ({
  server,
  open,
}) => {
  const { worker } = await orderUnderWay(server);
  const page = await open(worker, '/my-orders');
  await expect(text(page, DOOR.address)).toBeVisible();
  await page.context().setOffline(true);

  await text(page, DOOR.address).click();
  await expect(text(page, 'Streets show when you are online')).toBeVisible();
  await expect(marker(page, DOOR.address)).toBeInViewport();

  await page.context().setOffline(false);
  await streetsDrawn(page);
});

test('a misspelt address is only suggested, and the order keeps the pin where it was dragged', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server);
  const page = await open(owner, '/order/new');
  const pin = marker(page, 'Pin');

  await type(page, 'Address', '12 high st');
  await expect(pin).toBeVisible();
  await type(page, 'Address', '17 Abbay Road');
  await expect(button(page, /17 Abbey Road/)).toBeVisible();
  await expect(pin).toHaveCount(0);

  await tap(page, /17 Abbey Road/);
  await expect(field(page, 'Address')).toHaveValue(/^17 Abbey Road/);
  await streetsDrawn(page);
  await pin.hover();
  const { x, y, width, height } = await pin.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 70, y + height / 2, { steps: 3 });
  await page.mouse.up();
  await type(page, 'Customer', 'Corner Café');
  await type(page, 'To collect', '20');
  await type(page, 'Courier fee', '4');
  await tap(page, 'Create order');

  const saved = async () => (await owner.get('/orders')).items;
  // At a street's zoom, 70 pixels are 0.00075 degrees east.
  await expect
    .poll(saved)
    .toMatchObject([
      { lat: expect.closeTo(DOOR.lat, 4), lng: expect.closeTo(DOOR.lng + 0.00075, 4) },
    ]);
});
