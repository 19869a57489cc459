import { isDeepStrictEqual } from 'node:util';
import { effectOf } from '@tallyrun/contract';
import { listCompanies } from '../companies/companies.repository';
import type { Db } from '../database/connection';
import type { Database } from '../database/database';
import { linesByShape, unevenBalances, unevenRecords, type Mismatch } from './audit.repository';

async function misappliedRules(db: Db): Promise<Mismatch[]> {
  return (await linesByShape(db))
    .filter(({ line, stored }) => !isDeepStrictEqual(stored, effectOf([line])))
    .map(({ line, stored }) => ({
      what: `effect of ${line.kind} rows`,
      stored: JSON.stringify(stored),
      recomputed: JSON.stringify(effectOf([line])),
    }));
}

/** Recomputes every company's books from their rows, and describes what does not agree. */
export async function auditBooks(
  database: Database,
): Promise<{ companies: number; mismatches: string[] }> {
  const companies = await database.read((tx) => {
    tx.setScope('directory');
    return listCompanies(tx.db);
  });
  const mismatches: string[] = [];
  for (const { id } of companies) {
    const found = await database.read((tx) => {
      tx.enterCompany(id);
      return Promise.all([unevenBalances(tx.db), unevenRecords(tx.db), misappliedRules(tx.db)]);
    });
    for (const { what, stored, recomputed } of found.flat()) {
      mismatches.push(`Company ${id}: the ${what} is ${stored}, but its rows give ${recomputed}.`);
    }
  }
  return { companies: companies.length, mismatches };
}
