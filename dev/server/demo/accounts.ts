import { users } from '@tallyrun/server/accounts/accounts.tables';
import { Database } from '@tallyrun/server/database/database';
import { like } from 'drizzle-orm';
import { COMPANY } from './cast';
import { Person, type Stage } from './person';

/**
 * Signs in as one of the cast. Where their address has gone to a company that the user made, the
 * part passes to `handle+2@example.com`, and so on.
 */
export async function accountOf(stage: Stage, handle: string): Promise<Person> {
  const namesakes = await stage.app.get(Database).read(({ db }) =>
    db
      .select()
      .from(users)
      .where(like(users.identity, `${handle}%@example.com`))
      .execute(),
  );
  const ofThisPart = new RegExp(`^${handle}(\\+\\d+)?@`);
  const playing = namesakes.find(
    (user) => user.activeCompanyId === COMPANY.id && ofThisPart.test(user.identity),
  );
  if (playing) return Person.signIn(stage, playing.identity);

  const taken = namesakes.filter((user) => user.activeCompanyId).map((user) => user.identity);
  let identity = `${handle}@example.com`;
  for (let turn = 2; taken.includes(identity); turn++) identity = `${handle}+${turn}@example.com`;
  return Person.signIn(stage, identity);
}
