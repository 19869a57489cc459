/** Metres east and north of the town's centre. */
export type Spot = readonly [x: number, y: number];

/** Every line has a spot this often, so lines meet and keep clear by their spots alone. */
export const STEP = 15;
export const QUARTER_TURN = Math.PI / 2;

export const gap = ([ax, ay]: Spot, [bx, by]: Spot) => Math.hypot(bx - ax, by - ay);

export const walk = ([x, y]: Spot, heading: number, meters: number): Spot => [
  x + Math.cos(heading) * meters,
  y + Math.sin(heading) * meters,
];

const clamped = (line: Spot[], index: number): Spot =>
  line[Math.max(0, Math.min(line.length - 1, index))] ?? [0, 0];

export function headingAt(line: Spot[], index: number): number {
  const [ax, ay] = clamped(line, index - 1);
  const [bx, by] = clamped(line, index + 1);
  return Math.atan2(by - ay, bx - ax);
}

/** A smooth line (a Catmull-Rom spline) through points written as "x,y x,y …". */
export function curve(points: string): Spot[] {
  const through = points.split(' ').map((point): Spot => {
    const [x, y] = point.split(',');
    return [Number(x), Number(y)];
  });
  const along = (position: number, axis: 0 | 1) => {
    const at = (offset: number) => clamped(through, Math.floor(position) + offset)[axis];
    const [a, b, c, d, t] = [at(-1), at(0), at(1), at(2), position % 1];
    return b + (t / 2) * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));
  };
  const line = [clamped(through, 0)];
  for (let position = 0; position < through.length - 1; position += 0.001) {
    const spot: Spot = [along(position, 0), along(position, 1)];
    if (gap(spot, clamped(line, Infinity)) >= STEP) line.push(spot);
  }
  return line;
}

export const beside = (line: Spot[], meters: number) =>
  line.map((spot, index) => walk(spot, headingAt(line, index) + QUARTER_TURN, meters));

export const closed = (ring: Spot[]) => [...ring, clamped(ring, 0)];

export function rectangle(centre: Spot, heading: number, width: number, depth: number): Spot[] {
  const corner = (along: number, across: number) =>
    walk(walk(centre, heading, (along * width) / 2), heading + QUARTER_TURN, (across * depth) / 2);
  return [corner(-1, -1), corner(1, -1), corner(1, 1), corner(-1, 1)];
}

const cellOf = (meters: number) => Math.floor(meters / 40);
const keyOf = (column: number, row: number) => column * 1000 + row;

/** Spots, found by where they are. */
export class Spots {
  private readonly cells = new Map<number, Spot[]>();

  add(spots: Spot[]): this {
    for (const spot of spots) {
      const key = keyOf(cellOf(spot[0]), cellOf(spot[1]));
      this.cells.set(key, [...(this.cells.get(key) ?? []), spot]);
    }
    return this;
  }

  nearest(to: Spot, within: number): Spot | undefined {
    let best: Spot | undefined;
    for (let column = cellOf(to[0] - within); column <= cellOf(to[0] + within); column++)
      for (let row = cellOf(to[1] - within); row <= cellOf(to[1] + within); row++)
        for (const spot of this.cells.get(keyOf(column, row)) ?? [])
          if (gap(to, spot) < (best ? gap(to, best) : within)) best = spot;
    return best;
  }
}
