import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  LINE_PROBLEMS,
  pinOf,
  sumOf,
  type Body,
  type ImportedRun,
  type LineProblem,
  type ListedOrder,
  type PreviewRow,
  type RunPreview,
} from '@tallyrun/contract';
import { getCompany } from '../companies/companies.repository';
import { Refusal } from '../http/refusal';
import { Geocoder } from '../maps/addresses/geocoder';
import { IntakeService, type NewOrder } from '../orders/intake.service';
import type { Caller } from '../platform/actor';
import { mustSee } from '../platform/must-see';
import { farAwayCheck, type Placement } from './far-away';
import { LookUps } from './look-ups';
import { previewRows } from './preview-rows';
import { textOfFile } from './reading/file-text';
import { readList } from './reading/read-list';
import { insertRun, ordersOfRun } from './runs.repository';
import { RunsService } from './runs.service';

const MOST_PROBLEMS_IN_A_REFUSAL = 5;

function newOrders(rows: PreviewRow[]): NewOrder[] {
  return rows.flatMap((row) => {
    const { address, lat, lng, items, note, reference, flag, suggestion } = row;
    const { amountToCollect, courierFee, customerName: name, phone } = row;
    const taken = row.mark !== 'left_out' && !row.problem;
    if (!taken || amountToCollect === null || courierFee === null) return [];
    const place = { address, lat, lng, flag, suggestion };
    return {
      ...place,
      customer: { name, phone },
      items,
      note,
      reference,
      amountToCollect,
      courierFee,
    };
  });
}

const problemsOf = (rows: PreviewRow[]): LineProblem[] =>
  rows.flatMap(({ line, mark, problem }) => {
    if (!problem || mark === 'left_out') return [];
    const { code, cell } = problem;
    return { line, code, message: LINE_PROBLEMS[code] + (cell && ` It reads "${cell}".`) };
  });

function nothingToImport(problems: LineProblem[]): Refusal {
  const causes = problems
    .slice(0, MOST_PROBLEMS_IN_A_REFUSAL)
    .map(({ line, message }) => `Line ${line}: ${message}`);
  return new Refusal('empty_list', ['No line of the list can be imported.', ...causes].join(' '));
}

/** Turns a list into a run. An import saves exactly what its preview shows. */
@Injectable()
export class RunImportsService {
  constructor(
    private readonly runs: RunsService,
    private readonly intake: IntakeService,
    private readonly geocoder: Geocoder,
    private readonly lookUps: LookUps,
  ) {}

  async readFile({ tx }: Caller, file: Buffer): Promise<{ text: string }> {
    return { text: await tx.offConnection('file', () => textOfFile(file)) };
  }

  async preview(caller: Caller, body: Body<'previewRun'>): Promise<RunPreview> {
    const list = readList(body, caller.company.currency);
    if (!list) throw new Refusal('too_many_rows');
    const leftOut = new Set(body.leftOut);
    const wanted = list.orders.filter(({ line, problem }) => !problem && !leftOut.has(line));
    const rows = previewRows(list.orders, await this.place(caller, wanted), leftOut);
    return {
      columns: list.columns,
      headingLines: list.headingLines,
      rows,
      orderCount: wanted.length,
      totalToCollect: sumOf(wanted, (order) => order.amountToCollect ?? 0),
    };
  }

  async create(caller: Caller, body: Body<'createRun'>): Promise<ImportedRun> {
    const { id = randomUUID(), name, assigneeId = null, ...list } = body;
    await mustSee(caller, { assigneeId });
    const { rows } = await this.preview(caller, list);
    const problems = problemsOf(rows);
    const stops = newOrders(rows).map((order, index) => ({ ...order, runId: id, stop: index + 1 }));
    if (stops.length === 0) throw nothingToImport(problems);

    await insertRun(caller.db, { id, name, assigneeId, createdAt: caller.now });
    await this.intake.create(caller, stops, assigneeId);
    if (stops.some(({ flag }) => flag === 'locating')) this.lookUps.startAfter(caller);
    const [run, orders] = await Promise.all([
      this.runs.get(caller, id),
      ordersOfRun(caller.db, id),
    ]);
    return { ...run, orders, problems };
  }

  /** Looks up the orders that bring no position of their own. */
  private async place({ db, company }: Caller, orders: ListedOrder[]) {
    const sought = orders.filter((order) => !pinOf(order));
    const { base } = await getCompany(db, company.id, 'owner');
    const answers = await this.geocoder.locateAll(
      db,
      sought.map(({ address }) => address),
    );
    const pins = [base, ...orders.map(pinOf), ...answers.map(({ pin }) => pin)];
    const checked = farAwayCheck(pins.filter((pin) => pin !== null));
    return new Map(
      sought.flatMap((order, index): [ListedOrder, Placement][] => {
        const answer = answers[index];
        return answer ? [[order, checked(order.address, answer)]] : [];
      }),
    );
  }
}
