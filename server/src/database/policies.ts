import { sql, type SQL } from 'drizzle-orm';
import { pgPolicy } from 'drizzle-orm/pg-core';

// As a sub-select, a setting is read once per statement and can drive an index.
const setting = (name: string) =>
  sql.raw(`(select nullif(current_setting('app.${name}', true), '')::uuid)`);
const scopeIs = (scope: string) =>
  sql.raw(`(select current_setting('app.scope', true) = '${scope}')`);

export const THIS_USER = setting('user_id');
export const THIS_COMPANY = setting('company_id');
export const THIS_MEMBER = setting('member_id');

export const EVERY_MEMBER = sql`true`;
/** The owner, or the server acting for the company. */
export const OWNER = scopeIs('company');
/** The server looking for a company before it has one to act for. */
export const DIRECTORY = scopeIs('directory');

export const ownerOr = (worker: SQL) => sql`(${OWNER} or (${worker}))`;
export const OWNER_OR_OWN = ownerOr(sql`member_id = ${THIS_MEMBER}`);

type Command = 'select' | 'insert' | 'update' | 'delete';
type Rules = Partial<Record<Command, SQL>>;

/** One policy per command. A command that has no rule is open to nobody. */
export function policies(rules: Rules, within: SQL = sql`true`) {
  return (Object.entries(rules) as [Command, SQL][]).map(([command, rule]) =>
    pgPolicy(`may_${command}`, {
      for: command,
      [command === 'insert' ? 'withCheck' : 'using']: sql`${within} and (${rule})`,
    }),
  );
}

export const companyPolicies = (rules: Rules) => policies(rules, sql`company_id = ${THIS_COMPANY}`);

/** Locking a row takes an update policy. Those that the rule admits can lock, but change nothing. */
export const ownerUpdatesOthersLock = (rule: SQL) =>
  pgPolicy('may_update', {
    for: 'update',
    using: sql`company_id = ${THIS_COMPANY} and (${rule})`,
    withCheck: sql`company_id = ${THIS_COMPANY} and ${OWNER}`,
  });
