import { accessFaults, controlFaults, textFaults } from '../support/audit';
import { addOrder, addWorker, createCompany, deliverNew, expect, test } from '../support/fixtures';
import { choose, heading, openTab, tap, text } from '../support/gestures';

const SMALL_PHONE = { viewport: { width: 360, height: 640 } };

const faultsOf = async (page) =>
  (await Promise.all([accessFaults(page), controlFaults(page), textFaults(page)])).flat();

async function expectSound(page, once) {
  await text(page, once).first().waitFor();
  await expect.poll(() => faultsOf(page), `the screen with "${once}"`).toEqual([]);
}

async function companyAtWork(server) {
  const owner = await createCompany(server);
  const worker = await addWorker(owner, { name: 'Maximiliano Fernández de Córdoba' });
  await deliverNew(owner, worker, { amountToCollect: 1_234_567.89 });
  await addOrder(owner, { assigneeId: worker.id });
  await addOrder(owner, { address: '3 Oak Road' });
  await worker.post('/handoffs', {});
  return { owner, worker };
}

test('a courier’s main screens meet WCAG A and AA and fit a small phone, by night', async ({
  server,
  open,
}) => {
  const { worker } = await companyAtWork(server);
  const page = await open(worker, '/pool', { ...SMALL_PHONE, colorScheme: 'dark' });
  await expectSound(page, '3 Oak Road');
  await openTab(page, 'Money');
  await expectSound(page, 'This shift');
  await openTab(page, 'Today');
  await expectSound(page, '21 Mill Lane');
  await tap(page, 'Deliver');
  await expectSound(page, 'Paid in full');
});

test('the owner’s main screens meet WCAG A and AA and fit a small phone, by day', async ({
  server,
  open,
}) => {
  const { owner } = await companyAtWork(server);
  const page = await open(owner, '/money?view=cash', SMALL_PHONE);
  await expectSound(page, 'To count');
  await openTab(page, 'Command');
  await expectSound(page, 'Profit today');
  await openTab(page, 'Orders');
  await expectSound(page, '3 Oak Road');
  await openTab(page, 'Team');
  await tap(page, /Maximiliano/);
  await expectSound(page, 'Claim orders');
});

test('the page’s title and language follow the app', async ({ server, open }) => {
  const page = await open(await createCompany(server), '/more');
  await tap(page, /Language, appearance/);
  await expect(page).toHaveTitle('Me · Tallyrun');
  await choose(page, 'Español');
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  await tap(page, 'Atrás');
  await heading(page, 'Más').waitFor();
  await expect(page).toHaveTitle('Más · Tallyrun');
});

test('these checks notice each kind of fault', async ({ page }) => {
  await page.setContent(`
    <div style="color: silver">Faint</div>
    <div style="cursor: pointer">Tap</div>
    <button>OK</button>
    <button></button>
    <div style="width: 20px">Overflowing</div>
    <div style="width: 20px; word-wrap: break-word">Broken</div>
    <div style="width: 20px; overflow: hidden; text-overflow: ellipsis">€1,250.00</div>`);
  const kinds = (await faultsOf(page)).map((fault) => fault.split(':')[0]);
  expect(kinds).toEqual(
    expect.arrayContaining([
      'color-contrast',
      'no role',
      'under 44 px',
      'no name',
      'overflows',
      'broken word',
      'amount cut off',
    ]),
  );
});
