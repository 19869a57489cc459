import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { createCompany } from './support/company';
import { AACHEN, useAachenServer } from './support/maps';

describe.skipIf(!AACHEN)('real lists on the map of Aachen (needs REFERENCE_DATA_DIR)', () => {
  const server = useAachenServer();
  const located = { status: 'open', flag: null, lat: expect.closeTo(50.77, 1) };

  async function imported(name) {
    const owner = await createCompany(server);
    const file = await readFile(join(process.env.REFERENCE_DATA_DIR, 'imports', name));
    return owner.post('/runs', { name, ...(await owner.upload(file, '/runs/file')) });
  }

  test('a numbered list', async () => {
    const flagged = { status: 'draft', flag: 'not_found', lat: null };
    expect(await imported('pasted-list.txt')).toMatchObject({
      problems: [],
      orders: [
        located,
        located,
        located,
        { ...located, address: expect.stringMatching(/^Opp.*flat 3$/) },
        flagged,
        flagged,
      ],
    });
  });

  test('cells without a header', async () => {
    const customer = { name: 'Corner Café', phone: expect.stringMatching(/5001$/) };
    expect(await imported('pasted-cells.txt')).toMatchObject({
      problems: [],
      orders: [
        { ...located, customer, amountToCollect: 24.5 },
        { ...located, amountToCollect: 1204 },
      ],
    });
  });

  test("Excel's semicolons under a title", async () => {
    expect(await imported('excel-semicolons.csv')).toMatchObject({
      problems: [
        { line: 7, code: 'no_address' },
        { line: 8, code: 'bad_amount' },
      ],
      orders: [
        {
          ...located,
          customer: { name: 'Corner Café' },
          amountToCollect: 24.5,
          note: 'Side door; ring twice',
        },
        { ...located, amountToCollect: 1204 },
      ],
    });
  });

  test("a dispatch program's export", async () => {
    expect(await imported('dispatch-export.csv')).toMatchObject({
      problems: [],
      orders: [
        { ...located, items: '2 crates' },
        { status: 'open', lat: 50.7801, lng: 6.0702 },
      ],
    });
  });

  test("a shop's export", async () => {
    expect(await imported('shop-export.csv')).toMatchObject({
      problems: [],
      orders: [
        {
          ...located,
          reference: '#1001',
          customer: { name: 'Corner Café' },
          items: '2 × Green tea, Teapot',
          amountToCollect: 42,
          courierFee: 0,
        },
        { ...located, reference: '#1002', amountToCollect: 0 },
      ],
    });
  });
});
