import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { OWNER_LOGIN, WORKER_LOGIN } from '../test-logins';
import { clientFor } from './demo-client';

const POOL = [
  {
    customer: { name: 'Corner Café' },
    address: '21 Mill Lane',
    items: '5 × water',
    amountToCollect: 50,
    courierFee: 5,
  },
  {
    customer: { name: 'Flower Stall' },
    address: '8 Theatre Street',
    items: 'Tulips',
    amountToCollect: 24.5,
    courierFee: 4,
  },
];

/** Makes the demo company, unless it is there already. */
export async function seedDemo(app: NestFastifyApplication): Promise<void> {
  const owner = await clientFor(app, OWNER_LOGIN.identity);
  if ((await owner('getMe', {})).company) return;

  const { timeZone: timezone } = Intl.DateTimeFormat().resolvedOptions();
  const { company } = await owner('createCompany', {
    body: { name: 'Swift Couriers', currency: 'EUR', timezone, ownerName: OWNER_LOGIN.name },
  });
  const worker = await clientFor(app, WORKER_LOGIN.identity);
  const { member } = await worker('joinCompany', {
    body: { inviteCode: company.inviteCode ?? '', name: WORKER_LOGIN.name },
  });
  await owner('updateMember', {
    params: { id: member.id },
    body: { canClaim: true, canHandleCash: true },
  });
  for (const body of POOL) await owner('createOrder', { body });
}
