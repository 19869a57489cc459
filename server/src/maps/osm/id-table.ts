/** A growing list of numbers, kept off the JavaScript heap. */
class Column {
  values = new Float64Array(1024);
  length = 0;

  push(value: number): void {
    if (this.length === this.values.length) {
      const larger = new Float64Array(this.length * 2);
      larger.set(this.values);
      this.values = larger;
    }
    this.values[this.length++] = value;
  }

  at(index: number): number {
    return this.values[index] ?? NaN;
  }
}

/** Numbers by ascending id. A `Map` holds 16 million entries, and a large city has more nodes. */
export class IdTable {
  private readonly ids = new Column();
  private readonly ends = new Column();
  private readonly numbers = new Column();

  add(id: number, numbers: number[]): void {
    if (id <= this.ids.at(this.ids.length - 1)) throw new Error('its ids are not sorted');
    for (const number of numbers) this.numbers.push(number);
    this.ids.push(id);
    this.ends.push(this.numbers.length);
  }

  /** Empty for an id that the extract's edge cut off. */
  get(id: number): number[] {
    let [low, high] = [0, this.ids.length - 1];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.ids.at(middle) < id) low = middle + 1;
      else high = middle;
    }
    const found: number[] = [];
    if (this.ids.at(low) !== id) return found;
    for (let index = low && this.ends.at(low - 1); index < this.ends.at(low); index++) {
      found.push(this.numbers.at(index));
    }
    return found;
  }
}
