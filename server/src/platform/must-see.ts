import { sql } from 'drizzle-orm';
import { Refusal } from '../http/refusal';
import type { Actor } from './actor';

const TABLES = {
  memberId: 'members',
  assigneeId: 'members',
  customerId: 'customers',
  runId: 'runs',
  shiftId: 'shifts',
  vehicleId: 'vehicles',
} as const;

type References = Partial<Record<keyof typeof TABLES, string | null>>;

/** Refuses a filter or a body that names a hidden record. An empty list would pass for an answer. */
export async function mustSee({ db }: Actor, references: References): Promise<void> {
  for (const [field, table] of Object.entries(TABLES)) {
    const id = references[field as keyof References];
    if (!id) continue;
    const { rowCount } = await db.execute(
      sql`select from ${sql.identifier(table)} where id = ${id}`,
    );
    if (rowCount === 0) throw new Refusal('access_denied');
  }
}
