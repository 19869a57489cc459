import { and, eq, sql, type Column } from 'drizzle-orm';
import { prepared, type Db } from '../database/connection';
import { balances, type BookAccount } from './books.tables';

export interface Movement {
  account: BookAccount;
  holderId: string;
  amount: number;
}

const moving = prepared((db) =>
  db
    .insert(balances)
    // In one order for everyone, so that two bookings cannot lock each other out.
    .select(
      sql`select ${sql.placeholder('companyId')}::uuid, account, "holderId", sum(amount),
            case when sum(amount) > 0 then ${sql.placeholder('at')}::timestamptz end
          from json_to_recordset(${sql.placeholder('movements')}) as moved (account text, "holderId" uuid, amount numeric)
          group by 2, 3 order by 2, 3`,
    )
    .onConflictDoUpdate({
      target: [balances.companyId, balances.account, balances.holderId],
      set: {
        amount: sql`balances.amount + excluded.amount`,
        positiveSince: sql`case when balances.amount + excluded.amount > 0
          then coalesce(balances.positive_since, excluded.positive_since) end`,
      },
    })
    .returning({
      holderId: balances.holderId,
      amount: balances.amount,
      cashLimit: sql<
        number | null
      >`(select cash_limit::float8 from members where account = 'cash' and id = holder_id)`,
    }),
);

/** Gives the new balances; a worker's cash comes with their limit. */
export const moveBalances = (db: Db, companyId: string, movements: Movement[], at: string) =>
  moving(db).execute({ companyId, at, movements: JSON.stringify(movements) });

const reading = prepared((db) =>
  db
    .select({ amount: balances.amount })
    .from(balances)
    .where(
      and(
        eq(balances.account, sql.placeholder('account')),
        eq(balances.holderId, sql.placeholder('holderId')),
      ),
    ),
);

export async function getBalance(db: Db, account: BookAccount, holderId: string): Promise<number> {
  const [balance] = await reading(db).execute({ account, holderId });
  return balance?.amount ?? 0;
}

/** A balance as a column of another query. */
export const balanceOf = (account: BookAccount, holder: Column) =>
  sql`coalesce((select amount from ${balances} where account = ${account} and holder_id = ${holder}), 0)`.mapWith(
    Number,
  );
