// The money rules, written a second time in whole cents. Nothing here comes from the product.

/**
 * A fact names its `worker` (none for the owner), `customer`, `shift`, `day` and `method`, and has
 * any of these amounts: due, received, spent, fee, adjusted, floated, paidOut, deposited,
 * withdrawn, expected, counted. A correction adds the old fact again as `undone`.
 */
export function sums(facts) {
  const sum = (amount, method) =>
    facts
      .filter((fact) => !method || fact.method === method)
      .reduce((cents, fact) => cents + (fact.undone ? -1 : 1) * (fact[amount] ?? 0), 0);
  const takings = sum('received', 'cash') - sum('spent', 'cash');
  const differences = sum('counted') - sum('expected');
  return {
    totals: {
      income: sum('received') / 100,
      expenses: sum('spent') / 100,
      earnings: sum('fee') / 100,
      profit: (sum('received') - sum('spent') - sum('fee')) / 100,
    },
    differences,
    cashInHand: takings + sum('floated') - sum('expected'),
    allCash: sum('deposited') - sum('withdrawn') + takings - sum('paidOut', 'cash') + differences,
    debt: sum('due') - sum('received') + sum('adjusted'),
    owed: sum('fee') - sum('paidOut'),
  };
}

/** Whole kilometres at a rate in hundredths of a cent, rounded half up. */
export const mileageCents = (km, rate) => Math.floor((km * rate + 50) / 100);

export class Model {
  facts = [];
  day = 0;

  add(fact) {
    this.facts.push({ ...fact, day: this.day });
  }

  correct(fact, changes) {
    this.add({ ...fact, undone: true });
    this.add({ ...fact, ...changes, corrected: true });
    fact.replaced = true;
  }

  where(key, value) {
    return this.facts.filter((fact) => fact[key] === value);
  }

  /** A worker's facts that no correction has taken back. */
  standing(worker) {
    return this.where('worker', worker).filter(({ undone, replaced }) => !undone && !replaced);
  }
}
