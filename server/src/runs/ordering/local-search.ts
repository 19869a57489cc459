import type { Cost, Tour } from './tour';

// Rounding must not pass for a gain, or two moves could undo each other for ever.
export const LEAST_GAIN = 1e-4;
const LONGEST_KICKED_STRETCH = 30;

/** Improves a tour by small moves between near neighbours, looking only where it has just changed. */
export class LocalSearch {
  private readonly waiting: number[];
  private readonly isWaiting: Uint8Array;

  constructor(
    private readonly tour: Tour,
    private readonly cost: Cost,
    /** For each place, the cheapest places to go on to, in that order. */
    private readonly neighbours: readonly number[][],
  ) {
    this.waiting = tour.order();
    this.isWaiting = new Uint8Array(tour.size).fill(1);
  }

  get settled(): boolean {
    return this.waiting.length === 0;
  }

  /** Tries the moves around one place, and gives what was saved. */
  step(): number {
    const place = this.waiting.pop() ?? 0;
    this.isWaiting[place] = 0;
    return this.tryReversing(place) || this.tryExchanging(place);
  }

  /** A double bridge: three short stretches in the opposite order, which no single move undoes. */
  kick(random: () => number): number {
    const { tour } = this;
    const stretch = (room: number) =>
      1 + Math.floor(random() * Math.min(room, LONGEST_KICKED_STRETCH));
    const a = stretch(tour.size - 3);
    const b = stretch(tour.size - 2 - a);
    const c = stretch(tour.size - 1 - a - b);
    const first = Math.floor(random() * (tour.size - a - b - c));
    return (
      this.exchange(first, first + a, first + a + b + c) +
      this.exchange(first, first + b, first + b + c)
    );
  }

  /** 2-opt. */
  private tryReversing(place: number): number {
    const { tour, cost } = this;
    const out = tour.legFrom(place);
    const into = tour.legInto(place);
    const dearer = Math.max(cost(place, tour.at(out + 1)), cost(tour.at(into), place));
    for (const neighbour of this.neighbours[place] ?? []) {
      if (cost(place, neighbour) >= dearer) break;
      const gain =
        this.reverseIfBetter(out, tour.legFrom(neighbour)) ||
        this.reverseIfBetter(into, tour.legInto(neighbour));
      if (gain) return gain;
    }
    return 0;
  }

  private reverseIfBetter(leg: number, otherLeg: number): number {
    const first = Math.min(leg, otherLeg);
    const last = Math.max(leg, otherLeg);
    const gain = this.tour.gainOfReversing(first, last);
    if (gain < LEAST_GAIN) return 0;
    this.wake(first);
    this.wake(last);
    this.tour.reverse(first, last);
    return gain;
  }

  /** The 3-opt move that reverses nothing, and so suits one-way streets. */
  private tryExchanging(place: number): number {
    const { tour, cost, neighbours } = this;
    const first = tour.legFrom(place);
    const next = tour.at(first + 1);
    const ahead = (leg: number) => (leg < first ? leg + tour.size : leg);
    for (const neighbour of neighbours[place] ?? []) {
      const firstGain = cost(place, next) - cost(place, neighbour);
      if (firstGain <= 0) break;
      const middle = tour.legInto(neighbour);
      const loose = tour.at(middle);
      for (const onward of neighbours[loose] ?? []) {
        const secondGain = firstGain + cost(loose, neighbour) - cost(loose, onward);
        if (secondGain <= 0) break;
        const last = tour.legInto(onward);
        if (ahead(last) <= ahead(middle)) continue;
        const closing = tour.at(last);
        if (secondGain + cost(closing, onward) - cost(closing, next) < LEAST_GAIN) continue;
        const least = Math.min(first, middle, last);
        const most = Math.max(first, middle, last);
        return this.exchange(least, first + middle + last - least - most, most);
      }
    }
    return 0;
  }

  private exchange(first: number, middle: number, last: number): number {
    const gain = this.relink(first, middle) + this.relink(middle, last) + this.relink(last, first);
    this.tour.exchange(first, middle, last);
    return gain;
  }

  /** What it saves to let one leg end where another does. */
  private relink(leg: number, otherLeg: number): number {
    const { tour, cost } = this;
    this.wake(leg);
    return cost(tour.at(leg), tour.at(leg + 1)) - cost(tour.at(leg), tour.at(otherLeg + 1));
  }

  private wake(leg: number): void {
    for (let position = leg; position <= leg + 1; position++) {
      const place = this.tour.at(position);
      if (!this.isWaiting[place]) this.waiting.push(place);
      this.isWaiting[place] = 1;
    }
  }
}
