import { readFile } from 'node:fs/promises';
import { addWorker, createCompany, deliverNew, expect, test } from '../support/fixtures';
import { button, choose, figure, heading, tap, type } from '../support/gestures';

test('a report adds up, and its ledger downloads with a formula kept as text', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server);
  const ana = await addWorker(owner);
  await deliverNew(owner, ana);
  await ana.post('/ledger', { type: 'expense', category: 'fuel', amount: 12.5, note: '=1+1' });
  const page = await open(owner, '/more');

  await tap(page, /Reports/);
  await expect(figure(page, 'Profit')).toContainText('€32.50');
  await tap(page, /Fuel.*€12.50/);
  await expect(button(page, /=1\+1/)).toContainText('−€12.50');
  await expect(figure(page, 'Income')).toHaveCount(0);
  await tap(page, 'Back');

  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, /^Ledger/)]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    "expense,fuel,12.50,cash,,,'=1+1",
  );
});

test('the owner sets the goal, changes language and closes the company', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server);
  const ana = await addWorker(owner);
  const page = await open(owner, '/more');

  await tap(page, /^Company/);
  await type(page, 'Daily goal', '300');
  await tap(page, 'Save');
  await expect.poll(async () => (await ana.get('/today')).dailyGoal).toBe(300);

  await tap(page, /^Me/);
  await choose(page, 'Español');
  await tap(page, /Cerrar la empresa/);
  await expect(button(page, /Eliminarlo todo/)).toBeDisabled();
  await type(page, /Escribe el nombre/, 'Swift Couriers');
  await tap(page, 'Eliminarlo todo');

  await expect(heading(page, 'Iniciar sesión')).toBeVisible();
  expect((await ana.get('/me')).company).toBeNull();
});
