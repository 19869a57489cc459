import { Injectable, StreamableFile } from '@nestjs/common';
import { inBatches, type MoneyRow, type Order, type Query } from '@tallyrun/contract';
import type { Db } from '../database/connection';
import { Database } from '../database/database';
import { listEntries } from '../ledger/ledger.repository';
import type { ActingCompany, Caller } from '../platform/actor';
import { periodOf, type Dates } from '../platform/company-day';
import { DEBT_COLUMNS, HANDOFF_COLUMNS, LEDGER_COLUMNS, ORDER_COLUMNS } from './export-columns';
import {
  debtMovements,
  handoffMovements,
  numbersOfOrders,
  ordersNumbered,
} from './exports.repository';
import { spreadsheet, type Columns } from './spreadsheet';

const BATCH = 1000;

type Wanted = Query<'exportOrders'>;

function download<Row>(
  { company }: Caller,
  wanted: Wanted,
  name: string,
  columns: Columns<Row>,
  rows: AsyncIterable<Row[]> | Row[][],
) {
  const { from, to, decimalComma = false } = wanted;
  return new StreamableFile(
    spreadsheet(columns, rows, { timezone: company.timezone, decimalComma }),
    {
      type: 'text/csv; charset=utf-8',
      disposition: `attachment; filename="tallyrun-${name}-${from}-${to}.csv"`,
    },
  );
}

/** Orders and the ledger can be long, so they are read in batches as the download goes on. */
@Injectable()
export class ExportsService {
  constructor(private readonly database: Database) {}

  async orders(caller: Caller, wanted: Wanted): Promise<StreamableFile> {
    const numbers = await numbersOfOrders(caller.db, periodOf(wanted, caller.company.timezone));
    return download(
      caller,
      wanted,
      'orders',
      ORDER_COLUMNS,
      this.orderBatches(caller.company, numbers),
    );
  }

  ledger(caller: Caller, wanted: Wanted): StreamableFile {
    return download(
      caller,
      wanted,
      'ledger',
      LEDGER_COLUMNS,
      this.ledgerBatches(caller.company, wanted),
    );
  }

  async handoffs(caller: Caller, wanted: Wanted): Promise<StreamableFile> {
    const rows = await handoffMovements(caller.db, periodOf(wanted, caller.company.timezone));
    return download(caller, wanted, 'handoffs', HANDOFF_COLUMNS, [rows]);
  }

  async debts(caller: Caller, wanted: Wanted): Promise<StreamableFile> {
    const rows = await debtMovements(caller.db, periodOf(wanted, caller.company.timezone));
    return download(caller, wanted, 'debts', DEBT_COLUMNS, [rows]);
  }

  private async *orderBatches(company: ActingCompany, numbers: number[]): AsyncIterable<Order[]> {
    for (const batch of inBatches(numbers, BATCH)) {
      yield await this.readFor(company, (db) => ordersNumbered(db, batch));
    }
  }

  private async *ledgerBatches(
    company: ActingCompany,
    { from, to }: Dates,
  ): AsyncIterable<MoneyRow[]> {
    let cursor: string | undefined;
    do {
      const page = await this.readFor(company, (db) =>
        listEntries(db, { from, to, cursor, limit: BATCH }, company.timezone),
      );
      yield page.items.map((entry) => entry.row);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }

  /** The request's own transaction has ended by now, so that a slow download holds no connection. */
  private readFor<Result>(
    company: ActingCompany,
    read: (db: Db) => Promise<Result>,
  ): Promise<Result> {
    return this.database.read((tx) => {
      tx.enterCompany(company.id);
      return read(tx.db);
    });
  }
}
