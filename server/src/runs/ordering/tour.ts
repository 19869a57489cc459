/** The cost of going from one place to another, which need not be that of coming back. */
export type Cost = (from: number, to: number) => number;

/**
 * A closed tour that starts and ends at place 0. Leg `i` leads from the place at position `i` to the
 * next. Every change costs as much as the stretch that it rewrites, and can be taken back.
 */
export class Tour {
  readonly size: number;
  private readonly places: Int32Array;
  private readonly positions: Int32Array;
  /** For each position, how much dearer the way up to it is when it is driven backwards. */
  private readonly skews: Float64Array;
  private readonly kept: Int32Array;
  private changed = { from: Infinity, to: 0 };

  constructor(
    order: readonly number[],
    private readonly cost: Cost,
  ) {
    this.size = order.length;
    this.places = Int32Array.from([...order, 0]);
    this.kept = this.places.slice();
    this.positions = new Int32Array(this.size);
    this.skews = new Float64Array(this.size + 1);
    this.reindex(1, this.size - 1);
  }

  at(position: number): number {
    return this.places[position] ?? 0;
  }

  legFrom(place: number): number {
    return this.positions[place] ?? 0;
  }

  legInto(place: number): number {
    return (place === 0 ? this.size : this.legFrom(place)) - 1;
  }

  order(): number[] {
    return [...this.places.subarray(0, this.size)];
  }

  /** What it saves to drive the stretch between two legs the other way round. */
  gainOfReversing(first: number, last: number): number {
    const { cost, skews } = this;
    const before = this.at(first);
    const head = this.at(first + 1);
    const tail = this.at(last);
    const after = this.at(last + 1);
    const skew = (skews[last] ?? 0) - (skews[first + 1] ?? 0);
    return cost(before, head) + cost(tail, after) - cost(before, tail) - cost(head, after) - skew;
  }

  reverse(first: number, last: number): void {
    this.places.subarray(first + 1, last + 1).reverse();
    this.reindex(first + 1, last);
  }

  /** Lets the two stretches between three legs change places. Each keeps its direction. */
  exchange(first: number, middle: number, last: number): void {
    const earlier = this.places.slice(first + 1, middle + 1);
    this.places.copyWithin(first + 1, middle + 1, last + 1);
    this.places.set(earlier, first + 1 + last - middle);
    this.reindex(first + 1, last);
  }

  keepChanges(): void {
    this.kept.set(this.places);
    this.changed = { from: Infinity, to: 0 };
  }

  undoChanges(): void {
    this.places.set(this.kept);
    this.reindex(this.changed.from, this.changed.to);
    this.changed = { from: Infinity, to: 0 };
  }

  private reindex(from: number, to: number): void {
    const { cost, skews, changed } = this;
    const skewBehind = skews[to + 1] ?? 0;
    let skew = skews[from - 1] ?? 0;
    for (let position = from; position <= to + 1; position++) {
      const place = this.at(position);
      const previous = this.at(position - 1);
      if (place !== 0) this.positions[place] = position;
      skews[position] = skew += cost(place, previous) - cost(previous, place);
    }
    const shift = skew - skewBehind;
    for (let position = to + 2; shift !== 0 && position <= this.size; position++) {
      skews[position] = (skews[position] ?? 0) + shift;
    }
    changed.from = Math.min(changed.from, from);
    changed.to = Math.max(changed.to, to);
  }
}
